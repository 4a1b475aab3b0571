import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { MediaTile } from '../../../components/media/MediaTile.js'
import { Text } from '../../../components/ui/index.js'
import { getAspectRatio } from '../../../domain/mediaRules.js'
import { useStyles } from '../../../theme/index.js'

/** A photo or video at full width, with its caption. */
export function MemoryPicture ({ media }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.figure}>
      <MediaTile media={media} isSharp onPress={() => router.push(`/media/${media.id}`)} style={[styles.largeTile, { aspectRatio: getAspectRatio(media) }]} />
      {media.caption !== '' && <Text variant='secondary'>{media.caption}</Text>}
    </View>
  )
}

/** Photos and videos in two columns, with their captions. */
export function MemoryGallery ({ mediaItems }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  if (mediaItems.length === 1) return <MemoryPicture media={mediaItems[0]} />
  return (
    <View style={styles.gallery}>
      {[0, 1].map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {mediaItems.filter((media, index) => index % 2 === columnIndex).map((media) => (
            <View key={media.id} style={styles.figure}>
              <MediaTile media={media} onPress={() => router.push(`/media/${media.id}`)} style={{ aspectRatio: getAspectRatio(media) }} />
              {media.caption !== '' && <Text variant='secondary'>{media.caption}</Text>}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ radii, spacing }) => ({
  gallery: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  figure: { gap: spacing.xs },
  largeTile: { borderRadius: radii.card }
})
