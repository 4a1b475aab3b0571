import { View } from 'react-native'
import { MEDIA_KIND_NOUNS, formatDuration } from '../../domain/mediaText.js'
import { capitalize } from '../../domain/personText.js'
import { useStyles } from '../../theme/index.js'
import { Icon, Text, Touchable } from '../ui/index.js'
import { MediaImage } from './MediaImage.js'
import { UPLOAD_STATES, useUploadState } from './uploadStates.js'

export const MEDIA_KIND_ICONS = { photo: 'image-outline', video: 'videocam-outline', audio: 'mic-outline' }

/**
 * A rounded picture, with a video's length and an unfinished upload's state. `style` gives its size. It is a button if it has `onPress`.
 * @param {{ media: import('../../services/media/mediaService.js').Media, isSharp?: boolean }} props
 */
export function MediaTile ({ media, isSharp, style, children, ...props }) {
  const styles = useStyles(createStyles)
  const uploadState = useUploadState(media.id)
  const Container = props.onPress ? Touchable : View
  const label = [media.caption || capitalize(MEDIA_KIND_NOUNS[media.kind]), uploadState !== 'done' && UPLOAD_STATES[uploadState].label].filter(Boolean).join(', ')
  return (
    <Container aria-label={props.onPress && label} style={[styles.tile, style]} {...props}>
      {media.files.thumbnail ? <MediaImage media={media} isSharp={isSharp} /> : <Icon name={MEDIA_KIND_ICONS[media.kind]} size={26} color='primary' />}
      {media.kind !== 'photo' && (
        <View style={[styles.badge, styles.durationBadge]}>
          <Icon name='play' size={11} color='onPhoto' />
          {media.durationSec !== null && <Text variant='caption' color='onPhoto' allowFontScaling={false}>{formatDuration(media.durationSec)}</Text>}
        </View>
      )}
      {uploadState !== 'done' && <View style={[styles.badge, styles.uploadBadge]}><Icon name={UPLOAD_STATES[uploadState].icon} size={16} color='onPhoto' /></View>}
      {children}
    </Container>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: 2, borderRadius: radii.round, backgroundColor: colors.photoControl },
  durationBadge: { left: spacing.xs, bottom: spacing.xs, paddingHorizontal: 6, paddingVertical: 2 },
  uploadBadge: { top: 6, right: 6, padding: spacing.xs }
})
