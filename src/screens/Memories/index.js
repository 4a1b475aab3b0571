import { useRouter } from 'expo-router'
import { MemoryGrid } from '../../components/memories/MemoryGrid.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useMemoryPages } from '../../hooks/useMemories.js'

export default function Memories () {
  const router = useRouter()
  const query = useMemoryPages()
  const addMemory = () => router.push('/memory/new')
  return (
    <Screen header={<Header title='Memories' leading='menu' trailing={<IconButton icon='add' label='New memory' onPress={addMemory} />} />}>
      <QueryBoundary query={query}>
        {(memories) => memories.length === 0
          ? <EmptyState icon='sparkles' title='No memories yet' message='Write down one small thing before it slips away.' action={{ label: 'Write a memory', onPress: addMemory }} />
          : <MemoryGrid memories={memories} onEndReached={query.loadMore} />}
      </QueryBoundary>
    </Screen>
  )
}
