import { View } from 'react-native'
import { FaceCrop } from '../../../components/faces/FaceCrop.js'
import { Icon, Touchable } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** One face of a group. With `onRemove` it has a button in its corner that takes it out. */
export function FaceTile ({ face, number, onPress, onRemove }) {
  const styles = useStyles(createStyles)
  return (
    <View>
      <Touchable aria-label={`Face ${number}`} onPress={onPress}><FaceCrop face={face} /></Touchable>
      {onRemove && (
        <Touchable aria-label={`Take face ${number} out`} onPress={onRemove} style={styles.target}>
          <View style={styles.disc}><Icon name='close' size={16} color='onPhoto' /></View>
        </Touchable>
      )}
    </View>
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  target: { position: 'absolute', top: 0, right: 0, width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'flex-end', padding: spacing.xs },
  disc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.photoControl }
})
