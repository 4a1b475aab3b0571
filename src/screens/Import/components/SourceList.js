import { ActivityIndicator, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Banner, Card, ListRow, Text, getErrorMessage } from '../../../components/ui/index.js'
import { useActionMenu, useSyncState } from '../../../hooks/index.js'
import { useStyles, useTheme } from '../../../theme/index.js'

/** @param {{ sources: ReturnType<typeof import('../useImportSources.js').useImportSources> }} props */
export function SourceList ({ sources }) {
  const { colors, spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const openActionMenu = useActionMenu()
  const { isOnline } = useSyncState()

  if (sources.isPending) {
    return (
      <View accessible role='progressbar' aria-label='Looking for people' style={styles.pending}>
        <ActivityIndicator size='large' color={colors.primary} />
        <Text variant='title' align='center'>Looking for people</Text>
        <Text color='textSecondary' align='center'>You’ll see everyone before anything is saved.</Text>
      </View>
    )
  }

  const chooseChartOrigin = () => openActionMenu({
    title: 'Photo of a chart',
    actions: [
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => sources.readChart('camera') },
      { label: 'Choose a photo', icon: 'images-outline', onPress: () => sources.readChart('library') }
    ]
  })

  const rows = [
    { title: 'Contacts', icon: 'people-outline', subtitle: 'Names, photos and birthdays of the people you choose', onPress: sources.readContacts },
    {
      title: 'Photo of a chart',
      icon: isOnline ? 'camera-outline' : 'cloud-offline-outline',
      subtitle: isOnline ? 'A printed family tree, with each name in a box' : 'Needs connection',
      isDisabled: !isOnline,
      onPress: chooseChartOrigin
    },
    { title: 'GEDCOM file', icon: 'document-text-outline', subtitle: 'A tree from Ancestry, MyHeritage, Gramps or another program', onPress: sources.readGedcom }
  ]

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
      <View style={styles.introduction}>
        <Text role='heading' variant='display'>Bring your family in</Text>
        <Text color='textSecondary'>Start from what you already have. You’ll check everyone before anything is saved.</Text>
      </View>
      {sources.error && <Banner tone='error' icon='alert-circle-outline' message={getErrorMessage(sources.error)} />}
      {rows.map((row) => <Card key={row.title} isPadded={false}><ListRow {...row} hasChevron style={styles.row} /></Card>)}
      <Banner tone='secondary' icon='lock-closed-outline' message='Contacts and files are read on this phone, and saved so that only you can read them.' />
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { paddingVertical: spacing.lg },
  pending: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl }
})
