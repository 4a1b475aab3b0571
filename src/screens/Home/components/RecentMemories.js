import { useRouter } from 'expo-router'
import { useSetAtom } from 'jotai'
import { MemoryRow } from '../../../components/memories/MemoryRow.js'
import { ListRow, QueryBoundary, SectionHeader, SkeletonRows } from '../../../components/ui/index.js'
import { useLibraryQuery } from '../../../hooks/index.js'
import { MEMORY_TOPICS } from '../../../hooks/topics.js'
import { isQuickCaptureOpenAtom } from '../../../state/atoms.js'
import { useTheme } from '../../../theme/index.js'

const MEMORY_COUNT = 6

export function RecentMemories () {
  const router = useRouter()
  const { radii, spacing } = useTheme()
  const setIsQuickCaptureOpen = useSetAtom(isQuickCaptureOpenAtom)
  const query = useLibraryQuery({ key: ['recentMemories'], topics: MEMORY_TOPICS, load: ({ memories }) => memories.listMemories({ limit: MEMORY_COUNT }) })
  const seeAllAction = query.data?.length > 0 ? { label: 'See all', onPress: () => router.navigate('/memories') } : undefined
  return (
    <>
      <SectionHeader title='Recent memories' action={seeAllAction} style={{ marginHorizontal: spacing.gutter, marginTop: spacing.sm }} />
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={3} pictureSize={64} pictureRadius={radii.thumbnail} />}>
        {(memories) => memories.length === 0
          ? <ListRow icon='sparkles-outline' title='Keep your first memory' subtitle='A meal, a meeting or a moment. It takes three taps.' hasChevron onPress={() => setIsQuickCaptureOpen(true)} />
          : memories.map((memory) => <MemoryRow key={memory.id} memory={memory} onPress={() => router.push(`/memory/${memory.id}`)} />)}
      </QueryBoundary>
    </>
  )
}
