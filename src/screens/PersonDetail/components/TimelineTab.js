import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TimelineRow } from '../../../components/memories/TimelineRow.js'
import { Button, QueryBoundary } from '../../../components/ui/index.js'
import { getFamilyEvents } from '../../../domain/kinship/closeFamily.js'
import { getFirstName } from '../../../domain/personRules.js'
import { buildTimeline, getLifeEvents } from '../../../domain/timeline.js'
import { useLibraryPages } from '../../../hooks/index.js'
import { MEMORY_TOPICS } from '../../../hooks/topics.js'
import { useCloseFamily } from '../../../hooks/usePeople.js'
import { useTheme } from '../../../theme/index.js'

export function TimelineTab ({ person, header }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const query = useLibraryPages({
    key: ['memoriesOfPerson', person.id],
    topics: MEMORY_TOPICS,
    load: ({ memories }, page) => memories.listMemoriesOfPerson(person.id, page)
  })
  const { data: closeFamily = [] } = useCloseFamily(person.id)
  const lifeEvents = [...getFamilyEvents(person, closeFamily), ...getLifeEvents(person)]
  const entries = query.data ? buildTimeline({ lifeEvents, memories: query.data, hasMoreMemories: query.hasNextPage }) : []

  const footer = (
    <QueryBoundary query={query}>
      {() => (
        <Button
          variant='secondary'
          icon='add'
          label={person.isSelf ? 'Add a memory' : `Add a memory with ${getFirstName(person.name)}`}
          onPress={() => router.push(`/memory/new?personId=${person.id}`)}
          style={{ margin: spacing.gutter }}
        />
      )}
    </QueryBoundary>
  )

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.memory ? 'memory' : 'lifeEvent'}
      renderItem={({ item }) => <TimelineRow entry={item} />}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}
