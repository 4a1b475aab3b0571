import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { MediaImage } from '../../../components/media/MediaImage.js'
import { useTemporaryFile } from '../../../components/media/useMediaFile.js'
import { Banner, getErrorMessage } from '../../../components/ui/index.js'
import { useAdapters } from '../../../hooks/index.js'
import { useTheme } from '../../../theme/index.js'

/** Only the page on screen downloads, decrypts and plays its video. */
export function VideoPage ({ media, isCurrent }) {
  return (
    <View style={styles.page}>
      {isCurrent ? <PlayingVideo media={media} /> : <MediaImage media={media} contentFit='contain' />}
    </View>
  )
}

function PlayingVideo ({ media }) {
  const { components: { VideoPlayer } } = useAdapters()
  const { colors, spacing } = useTheme()
  const { uri, error } = useTemporaryFile(media)
  if (uri) return <VideoPlayer uri={uri} style={StyleSheet.absoluteFill} />
  return (
    <>
      <MediaImage media={media} contentFit='contain' />
      {error
        ? <Banner icon='cloud-offline-outline' message={getErrorMessage(error)} style={{ margin: spacing.gutter }} />
        : <ActivityIndicator aria-label='Opening the video' size='large' color={colors.onPhoto} />}
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' }
})
