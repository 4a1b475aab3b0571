import { View } from 'react-native'
import { getCollectionSubtitle } from '../../../components/sharing/CollectionCard.js'
import { ListRow, Sheet, Text } from '../../../components/ui/index.js'
import { canAddRecords } from '../../../domain/sharing/permissions.js'
import { useOpenCollections } from '../../../hooks/useCollections.js'
import { useTheme } from '../../../theme/index.js'

/** Calls `onShare` with the id of the chosen collection, or with null for a new one. */
export function ShareBookSheet ({ isOpen, title, onShare, onClose }) {
  const { spacing } = useTheme()
  const collections = useOpenCollections().filter((collection) => canAddRecords(collection.role))
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Who can read it?'>
      <Text color='textSecondary'>Only members of the collection you choose can open the link. They see every page, including stories you haven’t shared before.</Text>
      <View style={{ marginHorizontal: -spacing.gutter }}>
        {collections.map((collection) => (
          <ListRow
            key={collection.id}
            icon={collection.kind === 'tree' ? 'git-network-outline' : 'albums-outline'}
            title={collection.details.name}
            subtitle={getCollectionSubtitle(collection)}
            onPress={() => onShare(collection.id)}
          />
        ))}
        <ListRow icon='add' title='New collection' subtitle={`Called “${title}”. Invite people next.`} onPress={() => onShare(null)} />
      </View>
    </Sheet>
  )
}
