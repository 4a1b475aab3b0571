import { View } from 'react-native'
import { getPortraitCrop } from '../../domain/faces/boxes.js'
import { THUMBNAIL_SIDE } from '../../domain/mediaRules.js'
import { useLibraryQuery } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { MediaImage } from '../media/MediaImage.js'

/** A crop with fewer pixels than this in the thumbnail is cut from the full photo. */
const MIN_THUMBNAIL_CROP_SIDE = 140

export const formatPercentage = (fraction) => `${fraction * 100}%`

/**
 * A square picture of one face. Without `size` it takes its parent's width.
 * @param {object} props
 * @param {{ mediaId: string, box: import('../../domain/faces/boxes.js').Box, media?: object }} props.face Its photo is loaded unless it has `media`.
 * @param {number} [props.size]
 * @param {boolean} [props.isSharp] Always uses the full photo, for a large crop.
 */
export function FaceCrop ({ face, size, isSharp = false, style }) {
  const styles = useStyles(createStyles)
  const query = useLibraryQuery({ key: ['facePhoto', face.mediaId], topics: [], load: ({ records }) => records.get('media', face.mediaId), enabled: !face.media })
  const media = face.media ?? query.data
  return (
    <View aria-hidden style={[styles.frame, { width: size ?? '100%' }, style]}>
      {media && <CroppedPhoto media={media} crop={getPortraitCrop(face.box, media)} isSharp={isSharp} />}
    </View>
  )
}

function CroppedPhoto ({ media, crop: { x, y, w, h }, isSharp }) {
  const position = { left: formatPercentage(-x / w), top: formatPercentage(-y / h), width: formatPercentage(1 / w), height: formatPercentage(1 / h) }
  return (
    <View style={{ position: 'absolute', ...position }}>
      <MediaImage media={media} isSharp={isSharp || Math.min(w, h) * THUMBNAIL_SIDE < MIN_THUMBNAIL_CROP_SIDE} />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted }
})
