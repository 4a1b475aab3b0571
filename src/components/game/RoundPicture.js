import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/index.js'

/** A round's square picture, hidden from screen readers. It is decrypted, so it is never cached on disk. */
export function RoundPicture ({ round, size, radius }) {
  const { colors, radii } = useTheme()
  return (
    <View aria-hidden style={{ width: size, height: size, overflow: 'hidden', borderRadius: radius ?? radii.thumbnail, backgroundColor: colors.surfaceMuted }}>
      <Image source={{ uri: round.pictureUri }} accessibilityLabel='' cachePolicy='memory' contentFit='cover' style={StyleSheet.absoluteFill} />
    </View>
  )
}
