import { Image } from 'expo-image'
import { useTheme } from '../../theme/index.js'

/** A round's square picture. It is decrypted, so it is never cached on disk. */
export function RoundPicture ({ round, size, radius, style }) {
  const { colors, radii } = useTheme()
  return (
    <Image
      source={{ uri: round.pictureUri }}
      cachePolicy='memory'
      contentFit='cover'
      style={[{ width: size, height: size, borderRadius: radius ?? radii.thumbnail, backgroundColor: colors.surfaceMuted }, style]}
    />
  )
}
