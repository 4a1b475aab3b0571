import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { MediaTile } from '../../../components/media/MediaTile.js'
import { Button, IconButton, SkeletonRows, Text, TextField } from '../../../components/ui/index.js'
import { MAX_NAME_LENGTH } from '../../../domain/limits.js'
import { MAX_MEDIA_PER_MEMORY } from '../../../domain/mediaRules.js'
import { MEDIA_KIND_NOUNS } from '../../../domain/mediaText.js'
import { useActionMenu, useLibrary } from '../../../hooks/index.js'
import { useStyles, useTheme } from '../../../theme/index.js'

const TILE_SIZE = 64

function moveItem (items, fromIndex, toIndex) {
  const otherItems = items.filter((item, index) => index !== fromIndex)
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)]
}

/** @param {{ control: object, capture: ReturnType<typeof import('../../../components/media/useMediaCapture.js').useMediaCapture> }} props */
export function MediaField ({ control, capture }) {
  const { radii } = useTheme()
  const styles = useStyles(createStyles)
  const { canRemoveMedia } = useLibrary().media
  const openActionMenu = useActionMenu()
  const { field: { value: mediaItems, onChange } } = useController({ control, name: 'media' })

  const openItemMenu = (index) => openActionMenu({
    actions: [
      index > 1 && { label: 'Move to the top', icon: 'star-outline', onPress: () => onChange(moveItem(mediaItems, index, 0)) },
      index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => onChange(moveItem(mediaItems, index, index - 1)) },
      index < mediaItems.length - 1 && { label: 'Move down', icon: 'arrow-down', onPress: () => onChange(moveItem(mediaItems, index, index + 1)) },
      canRemoveMedia(mediaItems[index]) && { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: () => onChange(mediaItems.filter((item) => item !== mediaItems[index])) }
    ].filter(Boolean)
  })

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant='labelStrong' style={styles.growing}>Photos, videos and recordings</Text>
        {mediaItems.length > 0 && <Text variant='secondary'>{mediaItems.length} of {MAX_MEDIA_PER_MEMORY}</Text>}
      </View>
      {mediaItems.map((media, index) => {
        const itemName = `${MEDIA_KIND_NOUNS[media.kind]} ${index + 1}`
        const setCaption = (caption) => onChange(mediaItems.map((item) => item === media ? { ...item, caption } : item))
        return (
          <View key={media.id} style={styles.row}>
            <MediaTile media={media} style={styles.tile} />
            <TextField label={`Caption for ${itemName}`} isLabelHidden placeholder='Add a caption' maxLength={MAX_NAME_LENGTH} value={media.caption} onChangeText={setCaption} style={styles.growing} />
            {(mediaItems.length > 1 || canRemoveMedia(media)) && (
              <IconButton variant='plain' icon='ellipsis-vertical' label={`Move or remove ${itemName}`} onPress={() => openItemMenu(index)} />
            )}
          </View>
        )
      })}
      <View style={styles.skeletons}><SkeletonRows rowCount={capture.preparingCount} pictureSize={TILE_SIZE} pictureRadius={radii.thumbnail} /></View>
      <View style={styles.buttons}>
        <Button variant='secondary' isCompact icon='camera-outline' label='Photo or video' onPress={capture.openMediaMenu} style={styles.button} />
        <Button variant='secondary' isCompact icon='mic-outline' label='Record' onPress={capture.startRecording} style={styles.button} />
      </View>
      {capture.recorderSheet}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  skeletons: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 }
})
