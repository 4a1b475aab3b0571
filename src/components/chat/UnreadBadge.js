import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Text } from '../ui/index.js'

const MAX_SHOWN_COUNT = 99

export function UnreadBadge ({ count, style }) {
  const styles = useStyles(createStyles)
  if (count === 0) return null
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant='caption' color='onPrimary' maxFontSizeMultiplier={1.4}>{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}</Text>
    </View>
  )
}

export const formatUnreadLabel = (label, count) => count > 0 ? `${label}, ${count} unread` : label

const createStyles = ({ colors, radii }) => ({
  badge: { minWidth: 20, minHeight: 20, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.round, backgroundColor: colors.primary, pointerEvents: 'none' }
})
