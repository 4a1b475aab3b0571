import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { Icon, Touchable } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** A photo that is not saved yet. A tap turns it by a quarter. */
export function PickedPhoto ({ photo: { asset, rotation }, number, onRotate }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={`Rotate photo ${number}`} onPress={onRotate} style={styles.tile}>
      <Image source={{ uri: asset.uri }} accessibilityLabel='' cachePolicy='memory' recyclingKey={asset.uri} style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${rotation}deg` }] }]} />
      <View style={styles.badge}><Icon name='refresh' size={16} color='onPhoto' /></View>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.photoControl }
})
