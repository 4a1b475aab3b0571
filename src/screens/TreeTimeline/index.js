import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useMemo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TimelineRow } from '../../components/memories/TimelineRow.js'
import { MissingRecord } from '../../components/MissingRecord.js'
import { EmptyState, Header, QueryBoundary, Screen, Text, Touchable } from '../../components/ui/index.js'
import { buildTimeline } from '../../domain/timeline.js'
import { getTreeEvents } from '../../domain/trees/treeEvents.js'
import { useGoBack } from '../../hooks/index.js'
import { useTreeGraph } from '../../hooks/useTrees.js'
import { useTheme } from '../../theme/index.js'

export default function TreeTimeline () {
  const { id } = useLocalSearchParams()
  const query = useTreeGraph(id)
  return (
    <Screen header={<Header title='Timeline' />}>
      <QueryBoundary query={query}>{(graph) => graph ? <TreeEventList graph={graph} /> : <MissingRecord noun='tree' />}</QueryBoundary>
    </Screen>
  )
}

function TreeEventList ({ graph }) {
  const router = useRouter()
  const goBack = useGoBack()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const entries = useMemo(() => buildTimeline({ lifeEvents: getTreeEvents(graph), memories: [], hasMoreMemories: false }), [graph])
  if (entries.length === 0) {
    return (
      <EmptyState
        icon='time'
        title='No dates yet'
        message='Add a birthday or a wedding day to someone in this tree, and it appears here.'
        action={{ label: 'Back to the tree', onPress: goBack }}
      />
    )
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      renderItem={({ item }) => <Touchable onPress={() => router.push(`/person/${item.personId}`)}><TimelineRow entry={item} /></Touchable>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<Text variant='title' style={{ padding: spacing.gutter }}>{graph.tree.name}</Text>}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}
