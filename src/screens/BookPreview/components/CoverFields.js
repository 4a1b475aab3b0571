import { View } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'
import { MediaImage } from '../../../components/media/MediaImage.js'
import { Text, Touchable } from '../../../components/ui/index.js'
import { COVER_STYLES } from '../../../domain/books/bookDesign.js'
import { listCoverPhotos } from '../../../domain/books/bookOptions.js'
import { useStyles } from '../../../theme/index.js'

const CHOICE_SIZE = 52

export function CoverFields ({ source, options, onStyleChange, onPhotoChange }) {
  const styles = useStyles(createStyles)
  const photos = listCoverPhotos(source, options.excludedIds)

  const renderPhoto = ({ item: photo, index }) => (
    <Choice label={photo ? photo.caption || `Photo ${index}` : 'No photo'} isSelected={photo?.id === options.coverPhoto?.id} onPress={() => onPhotoChange(photo)}>
      {photo ? <MediaImage media={photo} /> : <Text variant='caption' color='textSecondary' align='center'>None</Text>}
    </Choice>
  )

  return (
    <View style={styles.fields}>
      <Text variant='labelStrong'>Cover</Text>
      <View role='radiogroup' aria-label='Cover colour' style={styles.colors}>
        {Object.entries(COVER_STYLES).map(([name, { label, background }]) => (
          <Choice key={name} label={label} isSelected={name === options.coverStyle} onPress={() => onStyleChange(name)} style={{ backgroundColor: background }} />
        ))}
      </View>
      {photos.length > 0 && (
        <FlatList role='radiogroup' aria-label='Cover photo' horizontal showsHorizontalScrollIndicator={false} data={[null, ...photos]} keyExtractor={(photo) => photo?.id ?? 'none'} renderItem={renderPhoto} />
      )}
    </View>
  )
}

function Choice ({ label, isSelected, onPress, style, children }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable role='radio' aria-label={label} aria-checked={isSelected} onPress={onPress} style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.swatch, style]}>{children}</View>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  fields: { gap: spacing.xs },
  colors: { flexDirection: 'row' },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.thumbnail + 4, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: CHOICE_SIZE, height: CHOICE_SIZE, justifyContent: 'center', overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted }
})
