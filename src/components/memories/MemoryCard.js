import { View } from 'react-native'
import { formatRecentDate } from '../../domain/dates/formatDate.js'
import { MEMORY_TYPE_LABELS, getExcerpt, getMemoryTitle } from '../../domain/memoryText.js'
import { joinDetails } from '../../domain/personText.js'
import { useToday } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Card, Text } from '../ui/index.js'

/** A memory on a timeline, where the year stands beside it. */
export function MemoryCard ({ memory, onPress }) {
  const styles = useStyles(createStyles)
  const today = useToday()
  const excerpt = getExcerpt(memory.body)
  return (
    <Card isPadded={false} onPress={onPress}>
      <View style={styles.texts}>
        <Text variant='bodyStrong' numberOfLines={2}>{getMemoryTitle(memory)}</Text>
        {excerpt !== '' && <Text variant='secondary' numberOfLines={2}>{excerpt}</Text>}
        <Text variant='caption'>{joinDetails([formatRecentDate(memory.date, today, { includeYear: false }), MEMORY_TYPE_LABELS[memory.type]])}</Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
})
