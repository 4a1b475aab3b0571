import { useRouter } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MemoryGrid } from '../../../components/memories/MemoryGrid.js'
import { getCollectionSubtitle } from '../../../components/sharing/CollectionCard.js'
import { PostFeed } from '../../../components/sharing/PostFeed.js'
import { SharingProgress } from '../../../components/sharing/SharingProgress.js'
import { Banner, Button, QueryBoundary, SegmentedControl, Text, getErrorMessage } from '../../../components/ui/index.js'
import { canAddRecords } from '../../../domain/sharing/permissions.js'
import { useLibraryPages } from '../../../hooks/index.js'
import { MEMORY_TOPICS } from '../../../hooks/topics.js'
import { useCollectionSummary } from '../../../hooks/useCollections.js'
import { useStyles } from '../../../theme/index.js'
import { AddMemoriesButton } from './AddMemoriesButton.js'

const TABS = [{ value: 'memories', label: 'Memories' }, { value: 'posts', label: 'Posts' }]

export function CollectionContent ({ collection }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { id, kind, role, problem } = collection
  const { data: summary } = useCollectionSummary(id)
  const [tabName, setTabName] = useState(kind === 'tree' ? 'posts' : 'memories')

  const header = (
    <View style={styles.header}>
      <View>
        <Text role='heading' variant='display'>{collection.details.name}</Text>
        <Text color='textSecondary'>{getCollectionSubtitle(collection, summary)}</Text>
      </View>
      {problem && <Banner tone='error' icon='shield-outline' message={getErrorMessage({ code: problem })} />}
      <SharingProgress collectionId={id} />
      {summary?.treeId && <Button icon='git-network-outline' label='Open the tree' onPress={() => router.push(`/tree/${summary.treeId}`)} />}
      <View style={styles.buttons}>
        <Button variant='secondary' isCompact icon='people-outline' label='Members' onPress={() => router.push(`/collection/${id}/members`)} style={styles.button} />
        {!problem && tabName === 'posts' && <Button variant='secondary' isCompact icon='create-outline' label='Write a post' onPress={() => router.push(`/post/new?collectionId=${id}`)} style={styles.button} />}
        {!problem && tabName === 'memories' && canAddRecords(role) && <AddMemoriesButton collection={collection} style={styles.button} />}
      </View>
      {kind === 'memories' && <SegmentedControl role='tab' label='Sections' options={TABS} value={tabName} onChange={setTabName} />}
    </View>
  )

  const createEmptyText = (text) => <Text color='textSecondary' align='center' style={styles.emptyText}>{text}</Text>
  if (tabName === 'posts') return <PostFeed collectionId={id} header={header} emptyState={createEmptyText('No posts yet. Ask a question, or tell a story.')} bottomInset={insets.bottom} />
  return <CollectionMemories collectionId={id} header={header} emptyState={createEmptyText('No memories in this collection yet.')} />
}

function CollectionMemories ({ collectionId, header, emptyState }) {
  const query = useLibraryPages({ key: ['collectionMemories', collectionId], topics: MEMORY_TOPICS, load: ({ collections }, page) => collections.listMemories(collectionId, page) })
  return (
    <MemoryGrid
      memories={query.data ?? []}
      onEndReached={query.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
    />
  )
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  emptyText: { padding: spacing.xxl }
})
