import { View } from 'react-native'
import { Avatar, Icon, IconButton, ListRow, Text } from '../../../components/ui/index.js'
import { formatDate, formatLifeYears } from '../../../domain/dates/formatDate.js'
import { capitalize, joinDetails } from '../../../domain/personText.js'
import { useStyles } from '../../../theme/index.js'

const PARENT_TEXTS = { birth: 'Parent', adoptive: 'Adoptive parent', step: 'Step-parent', foster: 'Foster parent' }
const KIND_TEXTS = { spouse: 'Partner', sibling: 'Sibling' }

/** A row that is a checkbox, with a separate button for corrections. Also takes the props of ListRow. */
function CheckRow ({ person, isChecked, onChange, editLabel, onEdit, ...props }) {
  const styles = useStyles(createStyles)
  const leading = (
    <View style={styles.leading}>
      <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={isChecked ? 'primary' : 'textSecondary'} />
      <Avatar id={person.match?.id ?? person.importKey} name={person.name} uri={person.photoUri} size={44} />
    </View>
  )
  return (
    <View style={styles.row}>
      <ListRow role='checkbox' aria-checked={isChecked} onPress={() => onChange(!isChecked)} leading={leading} title={person.name} titleVariant='name' style={styles.checkbox} {...props} />
      <IconButton icon='create-outline' variant='plain' label={editLabel} onPress={onEdit} />
    </View>
  )
}

export function DraftPersonRow ({ person, onChange, onEdit }) {
  const details = joinDetails([formatLifeYears(person) || formatDate(person.birthDate), person.birthPlace || person.phone || person.email])
  const subtitle = person.match && person.isMatchAccepted
    ? <><Text variant='label' color='secondary'>Already in Kinleaf</Text>{details && ` · ${details}`}</>
    : capitalize(details)
  return <CheckRow person={person} subtitle={subtitle} isChecked={person.isIncluded} onChange={onChange} editLabel={`Correct ${person.name}`} onEdit={onEdit} />
}

export function DraftRelationRow ({ item: { relation, isIncluded }, peopleById, onChange, onEdit }) {
  const person = peopleById.get(relation.fromPersonId)
  const otherPerson = peopleById.get(relation.toPersonId)
  const roleText = KIND_TEXTS[relation.kind] ?? PARENT_TEXTS[relation.parentType ?? 'birth']
  return (
    <CheckRow
      person={person}
      titleVariant='nameSmall'
      title={<>{person.name} <Text variant='caption'>{formatLifeYears(person)}</Text></>}
      subtitle={joinDetails([`${roleText} of ${otherPerson.name}`, formatLifeYears(otherPerson)])}
      isChecked={isIncluded}
      onChange={onChange}
      editLabel={`Change how ${person.name} is related to ${otherPerson.name}`}
      onEdit={onEdit}
    />
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  checkbox: { flex: 1, paddingRight: 0 },
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md }
})
