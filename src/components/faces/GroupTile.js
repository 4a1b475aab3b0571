import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Icon, Text, Touchable } from '../ui/index.js'
import { FaceCrop } from './FaceCrop.js'
import { formatPhotoCount } from './faceText.js'

/** One cluster in a grid. `isSelected` is undefined outside selection mode. */
export function GroupTile ({ group, unnamedLabel, isSelected, ...props }) {
  const styles = useStyles(createStyles)
  const isSelectable = isSelected !== undefined
  return (
    <Touchable role={isSelectable ? 'checkbox' : 'button'} aria-checked={isSelected} style={styles.tile} {...props}>
      <FaceCrop face={group.faces[0]} style={styles.face} />
      {isSelectable && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon name='checkmark' size={18} color='onPrimary' />}
        </View>
      )}
      {group.person
        ? <Text variant='nameSmall' numberOfLines={2}>{group.person.name}</Text>
        : <Text variant='labelStrong' color='primary'>{unnamedLabel}</Text>}
      <Text variant='secondary'>{formatPhotoCount(group)}</Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: { paddingBottom: spacing.sm },
  face: { marginBottom: spacing.xs },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.onPhoto,
    backgroundColor: colors.photoControl
  },
  selectedMark: { backgroundColor: colors.primary }
})
