import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'

/**
 * A decorative icon on a tinted disc.
 * @param {{ icon: string, size?: number, tone?: 'primary' | 'secondary' | 'warning' | 'error' }} props
 */
export function IconDisc ({ icon, size = 40, tone = 'primary', style }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[`${tone}Container`] }, style]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' }
})
