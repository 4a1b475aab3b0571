import { View } from 'react-native'
import { PersonRow } from '../../../components/people/PersonRow.js'
import { IconButton } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'
import { RELATION_ROLES } from '../relationRoles.js'
import { Toolbar } from './Toolbar.js'

/** Replaces the toolbar while a person is selected, and offers what dragging does. */
export function SelectionPanel ({ person, canEdit, onOpen, onOpenMenu, onAddRelative, onClose }) {
  const styles = useStyles(createStyles)
  const items = RELATION_ROLES.map((role) => ({
    label: `Add ${role.noun}`,
    icon: role.icon,
    onPress: () => onAddRelative(role)
  }))
  return (
    <>
      <View style={styles.heading}>
        <PersonRow person={person} aria-label={`Open ${person.name}`} onPress={onOpen} style={styles.person} />
        {canEdit && <IconButton icon='ellipsis-horizontal' label={`Options for ${person.name}`} onPress={onOpenMenu} />}
        <IconButton icon='close' label='Deselect' variant='plain' onPress={onClose} />
      </View>
      {canEdit && <View style={styles.actions}><Toolbar items={items} /></View>}
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, paddingRight: spacing.sm },
  person: { flex: 1, paddingRight: spacing.xs },
  actions: { borderTopWidth: 1, borderTopColor: colors.border }
})
