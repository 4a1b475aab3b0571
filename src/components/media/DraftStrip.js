import { View } from 'react-native'
import { MEDIA_KIND_NOUNS } from '../../domain/mediaText.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon, Skeleton } from '../ui/index.js'
import { MediaTile } from './MediaTile.js'

const TILE_SIZE = 64

/** The media of something that is being written, and a placeholder for each file that is still being prepared. A tap removes one. */
export function DraftStrip ({ mediaItems, preparingCount, onRemove }) {
  const { radii } = useTheme()
  const styles = useStyles(createStyles)
  if (mediaItems.length + preparingCount === 0) return null
  return (
    <View style={styles.strip}>
      {mediaItems.map((media, index) => (
        <MediaTile key={media.id} media={media} aria-label={`Remove ${MEDIA_KIND_NOUNS[media.kind]} ${index + 1}`} onPress={() => onRemove(media)} style={styles.tile}>
          <View style={styles.removeMark}><Icon name='close' size={14} color='onPhoto' /></View>
        </MediaTile>
      ))}
      {Array.from({ length: preparingCount }, (_, index) => <Skeleton key={index} width={TILE_SIZE} height={TILE_SIZE} radius={radii.thumbnail} />)}
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  removeMark: { position: 'absolute', top: spacing.xs, right: spacing.xs, padding: 3, borderRadius: radii.round, backgroundColor: colors.photoControl }
})
