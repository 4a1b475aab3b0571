import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { canAddRecords } from '../../domain/sharing/permissions.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useOpenCollections } from '../../hooks/useCollections.js'
import { useTheme } from '../../theme/index.js'
import { ListRow, Sheet, SwitchRow } from '../ui/index.js'
import { getCollectionSubtitle } from './CollectionCard.js'
import { SharingExplainer } from './SharingExplainer.js'

/** Puts a memory into collections, or takes it out. */
export function ShareMemorySheet ({ memory, isOpen, onClose }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const { collections: service } = useLibrary()
  const collections = useOpenCollections().filter((collection) => collection.kind === 'memories' && canAddRecords(collection.role))
  const setShared = useAction((collectionId, isShared) => isShared ? service.addMemories(collectionId, [memory.id]) : service.removeMemories(collectionId, [memory.id]))

  function createCollection () {
    onClose()
    router.push(`/collection/new?memoryId=${memory.id}`)
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Share this memory'>
      <SharingExplainer kind='memories' />
      <View style={{ marginHorizontal: -spacing.gutter }}>
        {collections.map((collection) => {
          const isShared = memory.collections.some(({ id }) => id === collection.id)
          return (
            <SwitchRow
              key={collection.id}
              icon='albums-outline'
              label={collection.details.name}
              hint={getCollectionSubtitle(collection)}
              value={isShared}
              isDisabled={isShared && !memory.isOwn && collection.role !== 'owner'}
              onChange={(value) => setShared.run(collection.id, value)}
            />
          )
        })}
        <ListRow icon='add' title='New collection' hasChevron onPress={createCollection} />
      </View>
    </Sheet>
  )
}
