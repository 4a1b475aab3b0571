import { Image } from 'expo-image'
import { StyleSheet, Text, View } from 'react-native'
import { useTheme } from '../../theme/index.js'

const MIN_SIZE_FOR_TWO_INITIALS = 36

function getInitials (name, maxCount) {
  const initials = name.split(/\s+/).map((word) => word.match(/[\p{L}\p{N}]\p{M}*/u)?.[0]).filter(Boolean)
  if (initials.length === 0) return '?'
  return (initials.length > 1 && maxCount > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase()
}

function getTintIndex (id, tintCount) {
  return [...id].reduce((sum, character) => sum + character.codePointAt(0), 0) % tintCount
}

/**
 * A portrait, or serif initials on a tint that `id` selects. It is decorative: show or announce the name beside it.
 * @param {{ id?: string, name: string, size?: number, uri?: string }} props
 */
export function Avatar ({ id, name, size = 48, uri, style }) {
  const { avatarTints, fonts } = useTheme()
  const tint = avatarTints[getTintIndex(id ?? name, avatarTints.length)]
  const hasTwoInitials = size >= MIN_SIZE_FOR_TWO_INITIALS
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background }, style]}>
      {uri
        ? <Image source={{ uri }} accessibilityLabel='' cachePolicy='memory' recyclingKey={id} contentFit='cover' style={StyleSheet.absoluteFill} />
        : (
          <Text allowFontScaling={false} style={{ fontFamily: fonts.serif, fontSize: size * (hasTwoInitials ? 0.37 : 0.48), color: tint.text }}>
            {getInitials(name, hasTwoInitials ? 2 : 1)}
          </Text>
          )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }
})
