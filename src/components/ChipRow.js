import { ScrollView } from 'react-native'
import { useStyles } from '../theme/index.js'

export function ChipRow ({ style, children }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='always' style={[styles.row, style]} contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: spacing.sm, paddingHorizontal: spacing.gutter }
})
