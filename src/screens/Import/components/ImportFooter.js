import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles, useTheme } from '../../../theme/index.js'

/** Holds the main buttons under a list, and rides on the keyboard. */
export function ImportFooter ({ children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
    </KeyboardStickyView>
  )
}

const createStyles = ({ colors, spacing }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md, backgroundColor: colors.background }
})
