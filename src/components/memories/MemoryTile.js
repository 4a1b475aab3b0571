import { View } from 'react-native'
import { MediaImage } from '../media/MediaImage.js'
import { PhotoScrim } from '../media/PhotoScrim.js'
import { MEMORY_TYPE_ICONS } from './memoryTypeIcons.js'
import { Card, Icon, Text } from '../ui/index.js'
import { formatDate } from '../../domain/dates/formatDate.js'
import { getAspectRatio, getCoverMedia } from '../../domain/mediaRules.js'
import { getExcerpt, getMemoryTitle } from '../../domain/memoryText.js'
import { useStyles } from '../../theme/index.js'

const WIDE_TILE_HEIGHT = 200
const PHOTO_TILE_WIDTH = 160
const LINE_HEIGHT = 20
const CHARACTERS_PER_LINE = 19
const MAX_EXCERPT_LINE_COUNT = 4

/** Estimates the tile's height before it stretches to end level with the other column. */
export function getTileHeight (memory) {
  const cover = getCoverMedia(memory.media)
  if (cover) return PHOTO_TILE_WIDTH / getAspectRatio(cover)
  const countLines = (text) => Math.ceil(text.length / CHARACTERS_PER_LINE)
  return LINE_HEIGHT * (2.5 + countLines(getMemoryTitle(memory)) + Math.min(countLines(memory.body), MAX_EXCERPT_LINE_COUNT))
}

export function MemoryTile ({ memory, isWide, onPress }) {
  const styles = useStyles(createStyles)
  const cover = getCoverMedia(memory.media)
  const title = getMemoryTitle(memory)
  const dateText = formatDate(memory.date, { includeYear: false })

  if (cover) {
    // An album scan has nothing to say but "Photo".
    const hasCaption = memory.type !== 'photo' || memory.title !== ''
    return (
      <Card tone='muted' aria-label={`${title}, ${formatDate(memory.date) || 'undated'}`} onPress={onPress} style={[styles.tile, styles.photoTile, { minHeight: isWide ? WIDE_TILE_HEIGHT : getTileHeight(memory) }]}>
        <MediaImage media={cover} />
        {hasCaption && <PhotoScrim />}
        {hasCaption && <Text variant='nameSmall' color='onPhoto' numberOfLines={2}>{title}</Text>}
      </Card>
    )
  }
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.dateRow}>
        <Icon name={`${MEMORY_TYPE_ICONS[memory.type]}-outline`} size={16} color='primary' />
        <Text variant='caption' style={styles.date}>{dateText}</Text>
      </View>
      <Text variant='nameSmall' numberOfLines={3}>{title}</Text>
      {memory.body !== '' && <Text variant='secondary' numberOfLines={MAX_EXCERPT_LINE_COUNT}>{getExcerpt(memory.body)}</Text>}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  tile: { gap: spacing.xs, padding: spacing.md },
  photoTile: { flexGrow: 1, justifyContent: 'flex-end' },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  date: { flexShrink: 1 }
})
