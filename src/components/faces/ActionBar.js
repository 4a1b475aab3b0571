import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles, useTheme } from '../../theme/index.js'
import { Button } from '../ui/index.js'

/** Buttons side by side, which stack when large text needs the room. @param {{ buttons: object[] }} props The props of each Button. */
export function ButtonRow ({ buttons, style }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.row, style]}>{buttons.map((button) => <Button key={button.label} style={styles.button} {...button} />)}</View>
}

/** A ButtonRow at the foot of a screen. */
export function ActionBar ({ buttons }) {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  return <ButtonRow buttons={buttons} style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: insets.bottom + spacing.lg }} />
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md }
})
