import { View } from 'react-native'
import { formatRecentDate } from '../../domain/dates/formatDate.js'
import { getMemorySummary, getMemoryTitle } from '../../domain/memoryText.js'
import { joinDetails } from '../../domain/personText.js'
import { getSharedFromText } from '../../domain/sharing/sharingText.js'
import { useToday } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Text, Touchable } from '../ui/index.js'
import { MemoryThumbnail } from './MemoryThumbnail.js'

/** A memory in a list: its picture, title, one line about it, and its date. Also takes the props of Touchable. */
export function MemoryRow ({ memory, title = getMemoryTitle(memory), subtitle = getMemorySummary(memory), trailing, ...props }) {
  const styles = useStyles(createStyles)
  const today = useToday()
  return (
    <Touchable style={styles.row} {...props}>
      <MemoryThumbnail memory={memory} />
      <View style={styles.texts}>
        <Text variant='bodyStrong' numberOfLines={2}>{title}</Text>
        <Text variant='secondary' numberOfLines={1}>{subtitle}</Text>
        <Text variant='secondary' numberOfLines={1}>{joinDetails([formatRecentDate(memory.date, today), getSharedFromText(memory)])}</Text>
      </View>
      {trailing}
    </Touchable>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  texts: { flex: 1 }
})
