import { View } from 'react-native'
import { formatRecentDate } from '../../domain/dates/formatDate.js'
import { getCoverMedia } from '../../domain/mediaRules.js'
import { formatMediaCounts } from '../../domain/mediaText.js'
import { MEMORY_TYPE_LABELS, getExcerpt, getMemoryTitle } from '../../domain/memoryText.js'
import { joinDetails } from '../../domain/personText.js'
import { getSharedFromText } from '../../domain/sharing/sharingText.js'
import { useToday } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { MediaImage } from '../media/MediaImage.js'
import { Card, Text } from '../ui/index.js'

/** A memory on a timeline, where the year stands beside it. */
export function MemoryCard ({ memory, detail, onPress }) {
  const styles = useStyles(createStyles)
  const today = useToday()
  const cover = getCoverMedia(memory.media)
  const excerpt = cover ? '' : getExcerpt(memory.body)
  const contentText = formatMediaCounts(memory.media) || MEMORY_TYPE_LABELS[memory.type]
  return (
    <Card isPadded={false} onPress={onPress}>
      {cover && <View style={styles.picture}><MediaImage media={cover} /></View>}
      <View style={styles.texts}>
        <Text variant='bodyStrong' numberOfLines={2}>{getMemoryTitle(memory)}</Text>
        {excerpt !== '' && <Text variant='secondary' numberOfLines={2}>{excerpt}</Text>}
        <Text variant='caption'>{joinDetails([formatRecentDate(memory.date, today, { includeYear: false }), contentText, detail, getSharedFromText(memory)])}</Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  picture: { aspectRatio: 2.2 },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
})
