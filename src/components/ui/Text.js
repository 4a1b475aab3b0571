import { Text as NativeText } from 'react-native'
import { useTheme } from '../../theme/index.js'

const MUTED_VARIANTS = ['secondary', 'caption', 'overline']
/** Titles start large, so they grow less than body text and a long word still fits a line. */
const MAX_FONT_SCALES = { display: 1.4, title: 1.6 }

/**
 * @param {object} props Also takes the props of React Native's Text.
 * @param {keyof import('../../theme/typography.js').TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] The name of a theme colour.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text ({ variant = 'body', color, align, style, ...props }) {
  const { colors, typography } = useTheme()
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary')
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  )
}
