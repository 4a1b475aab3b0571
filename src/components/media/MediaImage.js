import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Icon } from '../ui/index.js'
import { useMediaImage } from './useMediaFile.js'

/**
 * Fills its parent with the picture of a photo or a video. Lists show the thumbnail only.
 * @param {object} props
 * @param {import('../../services/media/mediaService.js').Media} props.media
 * @param {boolean} [props.isSharp] Also loads a photo's full JPEG, which replaces the thumbnail.
 * @param {'cover' | 'contain'} [props.contentFit]
 */
export function MediaImage ({ media, isSharp = false, contentFit = 'cover' }) {
  const styles = useStyles(createStyles)
  const thumbnail = useMediaImage(media, 'thumbnail')
  const content = useMediaImage(media, 'content', { enabled: isSharp && media.kind === 'photo' })
  const uri = (isSharp && content.data) || thumbnail.data
  return (
    <View aria-hidden aria-busy={thumbnail.isLoading} style={[StyleSheet.absoluteFill, styles.frame, contentFit === 'cover' && styles.placeholder]}>
      {uri && <Image source={{ uri }} accessibilityLabel='' cachePolicy='memory' recyclingKey={media.id} contentFit={contentFit} style={StyleSheet.absoluteFill} />}
      {!uri && thumbnail.isError && <Icon name='cloud-offline-outline' color='textSecondary' />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { backgroundColor: colors.surfaceMuted }
})
