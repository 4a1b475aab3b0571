import { View } from 'react-native'
import { getCoverMedia } from '../../domain/mediaRules.js'
import { useStyles } from '../../theme/index.js'
import { MediaImage } from '../media/MediaImage.js'
import { Icon } from '../ui/index.js'
import { MEMORY_TYPE_ICONS } from './memoryTypeIcons.js'

/** @param {{ memory: import('../../services/memories/memoriesService.js').Memory, size?: number }} props */
export function MemoryThumbnail ({ memory, size = 64, style }) {
  const styles = useStyles(createStyles)
  const cover = getCoverMedia(memory.media)
  return (
    <View style={[styles.thumbnail, { width: size, height: size }, style]}>
      {cover ? <MediaImage media={cover} /> : <Icon name={`${MEMORY_TYPE_ICONS[memory.type]}-outline`} size={size * 0.42} color='primary' />}
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.primaryContainer }
})
