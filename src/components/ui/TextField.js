import { useContext, useState } from 'react'
import { TextInput, View } from 'react-native'
import { useAdapters } from '../../hooks/useAdapters.js'
import { IsInSheetContext } from '../../state/contexts.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'

/**
 * @param {object} props Also takes the props of TextInput, `ref` and `multiline` included.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] Keeps `label` for screen readers only.
 * @param {'outlined' | 'pill'} [props.variant] `pill` is the round, muted field of filters and sheets.
 * @param {string} [props.hint]
 * @param {string} [props.error] Replaces `hint`.
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.trailing] Such as a plain IconButton.
 */
export function TextField ({
  label, isLabelHidden = false, variant = 'outlined', hint, error, icon, trailing, style, inputStyle, onFocus, onBlur, ...props
}) {
  const { colors, isDark } = useTheme()
  const styles = useStyles(createStyles)
  const { components } = useAdapters()
  const Input = useContext(IsInSheetContext) ? components.SheetTextInput : TextInput
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text aria-hidden variant='labelStrong'>{label}</Text>}
      <View style={[styles.box, styles[variant], isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color='textSecondary' style={styles.icon} />}
        <Input
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error) && <Text role='alert' aria-live='polite' variant='secondary' color='error'>{error}</Text>}
      {!error && Boolean(hint) && <Text variant='secondary'>{hint}</Text>}
    </View>
  )
}

const createStyles = ({ colors, radii, sizes, spacing, typography }) => ({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, paddingRight: spacing.xs },
  outlined: { borderRadius: radii.field, borderColor: colors.border, backgroundColor: colors.surface },
  pill: { borderRadius: radii.sheet, borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  // Not `primary`, which is too close to the colour of an error.
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.lg },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    color: colors.textPrimary
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { ...typography.body, minHeight: 140, textAlignVertical: 'top' }
})
