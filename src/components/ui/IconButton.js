import { StyleSheet } from 'react-native'
import { useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Touchable } from './Touchable.js'

const COLORS_BY_VARIANT = {
  tinted: { background: 'primaryContainer', glyph: 'primary' },
  filled: { background: 'primary', glyph: 'onPrimary' },
  plain: { background: 'transparent', glyph: 'textSecondary' },
  onPhoto: { background: 'photoControl', glyph: 'onPhoto' }
}

/**
 * A round button without text. `label` is what a screen reader says.
 * @param {{ icon: string, label: string, onPress: () => void, variant?: keyof COLORS_BY_VARIANT, size?: number, isDisabled?: boolean }} props
 */
export function IconButton ({ icon, label, onPress, variant = 'tinted', size = 44, style, ...props }) {
  const { colors } = useTheme()
  const { background, glyph } = COLORS_BY_VARIANT[variant]
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={glyph} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
})
