import { useRouter } from 'expo-router'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CollectionCard } from '../../components/sharing/CollectionCard.js'
import { InvitationCard } from '../../components/sharing/InvitationCard.js'
import { EmptyState, Header, IconButton, Screen } from '../../components/ui/index.js'
import { useCollections } from '../../hooks/useCollections.js'
import { useTheme } from '../../theme/index.js'

export default function Collections () {
  const router = useRouter()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const newestFirst = useCollections().reverse()
  const createCollection = () => router.push('/collection/new')
  return (
    <Screen header={<Header title='Collections' leading='menu' trailing={<IconButton icon='add' label='New collection' onPress={createCollection} />} />}>
      {newestFirst.length === 0
        ? <EmptyState icon='folder-open' title='Gather what belongs together' message='A summer, a wedding, a grandmother’s stories. Keep it to yourself, or invite your family.' action={{ label: 'Create a collection', onPress: createCollection }} />
        : (
          <FlatList
            data={newestFirst}
            renderItem={({ item }) => item.state === 'active' ? <CollectionCard collection={item} /> : <InvitationCard collection={item} />}
            contentContainerStyle={{ gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm, paddingBottom: insets.bottom + spacing.xl }}
          />
          )}
    </Screen>
  )
}
