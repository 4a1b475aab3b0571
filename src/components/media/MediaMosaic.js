import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { getAspectRatio } from '../../domain/mediaRules.js'
import { useStyles } from '../../theme/index.js'
import { Text } from '../ui/index.js'
import { MediaTile } from './MediaTile.js'

const SIDE_TILE_COUNT = 2

/** One large picture with two beside it, and a count of the rest. Each opens the viewer. */
export function MediaMosaic ({ mediaItems: [firstItem, ...otherItems] }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const hiddenCount = otherItems.length - SIDE_TILE_COUNT
  const openViewer = (media) => router.push(`/media/${media.id}`)
  if (otherItems.length === 0) return <MediaTile media={firstItem} onPress={() => openViewer(firstItem)} style={{ aspectRatio: Math.max(1, getAspectRatio(firstItem)) }} />
  return (
    <View style={styles.mosaic}>
      <MediaTile media={firstItem} onPress={() => openViewer(firstItem)} style={styles.largeTile} />
      <View style={styles.column}>
        {otherItems.slice(0, SIDE_TILE_COUNT).map((media, index) => (
          <MediaTile key={media.id} media={media} onPress={() => openViewer(media)} style={styles.sideTile}>
            {index === SIDE_TILE_COUNT - 1 && hiddenCount > 0 && (
              <View style={[StyleSheet.absoluteFill, styles.overflow]}><Text variant='heading' color='onPhoto'>+{hiddenCount}</Text></View>
            )}
          </MediaTile>
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  mosaic: { aspectRatio: 1.9, flexDirection: 'row', gap: spacing.sm },
  largeTile: { flex: 5 },
  column: { flex: 3, gap: spacing.sm },
  sideTile: { flex: 1 },
  overflow: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.photoControl }
})
