import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MediaTile } from '../../../components/media/MediaTile.js'
import { Button, QueryBoundary, Text } from '../../../components/ui/index.js'
import { useActionMenu, useLibraryPages } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { useAddPhotos } from './useAddPhotos.js'

const COLUMN_COUNT = 3

export function PhotosTab ({ person, header }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const openActionMenu = useActionMenu()
  const addPhotos = useAddPhotos(person.id)
  const query = useLibraryPages({
    key: ['picturesOfPerson', person.id],
    topics: ['media', 'memory'],
    load: ({ media }, page) => media.listPicturesOfPerson(person.id, page)
  })

  const openSourceMenu = () => openActionMenu({
    actions: [
      { label: 'Choose photos', icon: 'images-outline', onPress: () => addPhotos.run({ source: 'library' }) },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhotos.run({ source: 'camera' }) }
    ]
  })

  const footer = (
    <QueryBoundary query={query}>
      {(pictures) => (
        <View style={styles.footer}>
          {pictures.length === 0 && <Text color='textSecondary' align='center'>Photos you add here, and those from their memories, gather on this page.</Text>}
          <Button variant='secondary' icon='camera-outline' label='Add photos' isLoading={addPhotos.isPending} onPress={openSourceMenu} />
        </View>
      )}
    </QueryBoundary>
  )

  return (
    <FlashList
      data={query.data ?? []}
      numColumns={COLUMN_COUNT}
      keyExtractor={(media) => media.id}
      renderItem={({ item }) => <MediaTile media={item} onPress={() => router.push(`/media/${item.id}?personId=${person.id}`)} style={styles.tile} />}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom }}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.md },
  header: { marginHorizontal: -spacing.md },
  tile: { aspectRatio: 1, margin: spacing.xs },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xs, paddingVertical: spacing.lg }
})
