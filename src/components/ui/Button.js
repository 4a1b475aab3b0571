import { ActivityIndicator } from 'react-native'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'primaryContainer', text: 'primary' },
  neutral: { background: 'surfaceMuted', text: 'textPrimary' },
  text: { background: 'transparent', text: 'primary' },
  destructive: { background: 'error', text: 'onPrimary' },
  destructiveText: { background: 'transparent', text: 'error' }
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof COLORS_BY_VARIANT} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact] 44 pt high instead of 52, for headers and cards.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export function Button ({ label, onPress, variant = 'primary', icon, isCompact = false, isLoading = false, style, ...props }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { background, text } = COLORS_BY_VARIANT[variant]
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <Text variant='bodyStrong' color={text} align='center' style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const createStyles = ({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 }
})
