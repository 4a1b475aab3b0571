import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles, useTheme } from '../../theme/index.js'

/**
 * The root of a screen: the background, the top and side safe areas, and `header`.
 * A screen with its own list pads the end of that list, by `sizes.tabScreenInset` in a tab and by the bottom inset elsewhere.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header]
 * @param {boolean} [props.isScrollable] Puts `children` in a scroll view, with gutters and the bottom inset.
 * @param {import('react').ElementType} [props.ScrollComponent] Replaces that ScrollView.
 */
export function Screen ({ header, isScrollable = false, ScrollComponent = ScrollView, contentStyle, children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {isScrollable
        ? (
          <ScrollComponent
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + spacing.xl }, contentStyle]}
          >
            {children}
          </ScrollComponent>
          )
        : <View style={[styles.content, contentStyle]}>{children}</View>}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter }
})
