import { View } from 'react-native'
import { formatDayHeading } from '../../domain/digest/digestText.js'
import { useTheme } from '../../theme/index.js'
import { Text } from '../ui/index.js'

export function DayHeading ({ date, title, trailing }) {
  const { spacing } = useTheme()
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md }}>
      <View style={{ flex: 1 }}>
        <Text variant='overline'>{formatDayHeading(date)}</Text>
        <Text role='heading' variant='display' numberOfLines={2}>{title}</Text>
      </View>
      {trailing}
    </View>
  )
}
