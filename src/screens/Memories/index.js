import { useRouter } from 'expo-router'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MemoryRow } from '../../components/memories/MemoryRow.js'
import { SectionedList } from '../../components/SectionedList.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen } from '../../components/ui/index.js'
import { getYear } from '../../domain/dates/calendarDate.js'
import { useMemoryPages } from '../../hooks/useMemories.js'

const getYearTitle = (memory) => String(getYear(memory.date) ?? 'Undated')

export default function Memories () {
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const query = useMemoryPages()
  const addMemory = () => router.push('/memory/new')
  return (
    <Screen header={<Header title='Memories' leading='menu' trailing={<IconButton icon='add' label='New memory' onPress={addMemory} />} />}>
      <QueryBoundary query={query}>
        {(memories) => memories.length === 0
          ? <EmptyState icon='sparkles' title='No memories yet' message='Write down one small thing before it slips away.' action={{ label: 'Write a memory', onPress: addMemory }} />
          : (
            <SectionedList
              items={memories}
              getSectionTitle={getYearTitle}
              renderItem={(memory) => <MemoryRow memory={memory} onPress={() => router.push(`/memory/${memory.id}`)} />}
              onEndReached={query.loadMore}
              contentContainerStyle={{ paddingBottom: insets.bottom }}
            />
            )}
      </QueryBoundary>
    </Screen>
  )
}
