import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles, useTheme } from '../../theme/index.js'
import { Screen } from './Screen.js'

/**
 * A scrolling form whose `footer` (the Save button) rides on the keyboard. The focused field stays above both.
 * @param {{ header?: import('react').ReactNode, footer: import('react').ReactNode }} props
 */
export function FormScreen ({ header, footer, contentStyle, children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps='handled'
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  )
}

const createStyles = ({ colors, spacing }) => ({
  scrollView: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md, backgroundColor: colors.background }
})
