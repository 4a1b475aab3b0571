import { View } from 'react-native'
import { Text } from '../../../components/ui/index.js'
import { getWeekdayName } from '../../../domain/dates/dayArithmetic.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { useToday } from '../../../hooks/index.js'
import { useTheme } from '../../../theme/index.js'

export function DayHeading ({ title }) {
  const { spacing } = useTheme()
  const today = useToday()
  return (
    <View style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
      <Text variant='overline'>{getWeekdayName(today)} {formatDate(today, { includeYear: false })}</Text>
      <Text role='heading' variant='display' numberOfLines={2}>{title}</Text>
    </View>
  )
}
