import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { buildTimeline, filterLifeEvents, mergeDecades } from '../../domain/timeline.js'
import { useLibraryPages, useLibraryQuery } from '../../hooks/index.js'
import { MEMORY_TOPICS } from '../../hooks/topics.js'
import { useTheme } from '../../theme/index.js'
import { Button, QueryBoundary, Text } from '../ui/index.js'
import { TimelineFilters } from './TimelineFilters.js'
import { TimelineRow } from './TimelineRow.js'

const NO_FILTER = { type: null, decade: null }

/**
 * `lifeEvents` and the memories of `personIds`, by year.
 * @param {object} props
 * @param {string[]} props.personIds
 * @param {import('../../domain/timeline.js').TimelineEntry[]} props.lifeEvents
 * @param {object} [props.person] Whose age is shown on each memory.
 * @param {import('react').ReactNode} props.header
 * @param {import('react').ReactNode} [props.footer]
 * @param {import('react').ReactNode} [props.emptyState]
 */
export function Timeline ({ personIds, lifeEvents, person, header, footer, emptyState }) {
  const insets = useSafeAreaInsets()
  const [filter, setFilter] = useState(NO_FILTER)
  const query = useLibraryPages({
    key: ['timelineMemories', personIds, filter],
    topics: MEMORY_TOPICS,
    load: ({ timelines }, page) => timelines.listMemories(personIds, filter, page)
  })
  const { data: memoryDecades = [] } = useLibraryQuery({
    key: ['timelineDecades', personIds, filter.type],
    topics: ['memory'],
    load: ({ timelines }) => timelines.listDecades(personIds, filter)
  })
  const decades = mergeDecades(memoryDecades, filterLifeEvents(lifeEvents, { type: filter.type }))
  const entries = query.data ? buildTimeline({ lifeEvents: filterLifeEvents(lifeEvents, filter), memories: query.data, hasMoreMemories: query.hasNextPage, person }) : []
  const isFiltered = filter !== NO_FILTER
  const emptyContent = isFiltered ? <NoMatches onReset={() => setFilter(NO_FILTER)} /> : emptyState

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.memory ? 'memory' : 'lifeEvent'}
      renderItem={({ item }) => <TimelineRow entry={item} />}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<>{header}{(isFiltered || entries.length > 1) && <TimelineFilters filter={filter} decades={decades} onChange={setFilter} />}</>}
      ListFooterComponent={<QueryBoundary query={query}>{() => <>{entries.length === 0 && emptyContent}{footer}</>}</QueryBoundary>}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}

function NoMatches ({ onReset }) {
  const { spacing } = useTheme()
  return (
    <View style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.xl }}>
      <Text color='textSecondary' align='center'>Nothing of that kind here yet.</Text>
      <Button variant='text' label='Show everything' onPress={onReset} />
    </View>
  )
}
