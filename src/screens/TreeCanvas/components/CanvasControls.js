import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton, Text } from '../../../components/ui/index.js'
import { useStyles, useTheme } from '../../../theme/index.js'

/** The floating buttons, above a panel that holds `children`. A button without a handler is left out. */
export function CanvasControls ({ hint, onUndo, onFind, onFit, children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.controls, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View style={styles.buttonRow}>
        {onUndo && <IconButton icon='arrow-undo-outline' label='Undo' onPress={onUndo} style={styles.floating} />}
        <View style={styles.hint}>{Boolean(hint) && <Text variant='caption' align='center' maxFontSizeMultiplier={1.3}>{hint}</Text>}</View>
        {onFind && <IconButton icon='search' label='Find in this tree' onPress={onFind} style={styles.floating} />}
        {onFit && <IconButton icon='scan-outline' label='Fit to screen' onPress={onFit} style={styles.floating} />}
      </View>
      <View style={[styles.floating, styles.panel]}>{children}</View>
    </View>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  controls: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, gap: spacing.md, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  hint: { flex: 1, pointerEvents: 'none' },
  floating: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, boxShadow: shadows.floating },
  panel: { borderRadius: radii.sheet }
})
