import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

/**
 * An overline above a section, with an optional link such as "See all". It has no side padding.
 * @param {{ title: string, action?: { label: string, onPress: () => void } }} props
 */
export function SectionHeader ({ title, action, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.header, action && styles.withAction, style]}>
      <Text role='heading' variant='overline' style={styles.title}>{title}</Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant='labelStrong' color='primary'>{action.label}</Text>
        </Touchable>
      )}
    </View>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.sm },
  withAction: { paddingTop: spacing.xs, paddingBottom: 0 },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md }
})
