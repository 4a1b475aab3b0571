import { ActivityIndicator, View } from 'react-native'
import { PersonAvatar } from '../../../components/people/PersonAvatar.js'
import { Icon, Touchable } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useLibrary } from '../../../hooks/index.js'
import { useStyles, useTheme } from '../../../theme/index.js'
import { useAddPhotos } from './useAddPhotos.js'

export function PortraitButton ({ person, size }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { media } = useLibrary()
  const openActionMenu = useActionMenu()
  const addPhotos = useAddPhotos(person.id)
  const removePortrait = useAction(() => media.setPortrait(person.id, null))

  const openPortraitMenu = () => openActionMenu({
    title: 'Portrait',
    actions: [
      { label: 'Choose a photo', icon: 'images-outline', onPress: () => addPhotos.run({ source: 'library', isPortrait: true }) },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhotos.run({ source: 'camera', isPortrait: true }) },
      person.portrait && { label: 'Use initials instead', icon: 'text-outline', onPress: removePortrait.run }
    ].filter(Boolean)
  })

  if (!person.canEdit) return <View style={styles.frame}><PersonAvatar person={person} size={size} /></View>
  return (
    <Touchable aria-label={person.portrait ? 'Change portrait' : 'Add a portrait'} onPress={openPortraitMenu} style={styles.frame}>
      <PersonAvatar person={person} size={size} />
      {(!person.portrait || addPhotos.isPending) && (
        <View style={styles.badge}>
          {addPhotos.isPending ? <ActivityIndicator aria-label='Adding the portrait' color={colors.onPrimary} /> : <Icon name='camera' size={18} color='onPrimary' />}
        </View>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  frame: { padding: spacing.xs, marginBottom: spacing.sm, borderRadius: radii.round, backgroundColor: colors.surface, boxShadow: shadows.floating },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.surface,
    backgroundColor: colors.primary
  }
})
