import { useLocalSearchParams } from 'expo-router'
import { MissingRecord } from '../../components/MissingRecord.js'
import { Timeline } from '../../components/timeline/Timeline.js'
import { EmptyState, Header, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { getTreeEvents } from '../../domain/trees/treeEvents.js'
import { useGoBack } from '../../hooks/index.js'
import { useTreeGraph } from '../../hooks/useTrees.js'
import { useTheme } from '../../theme/index.js'

export default function TreeTimeline () {
  const { id } = useLocalSearchParams()
  const query = useTreeGraph(id)
  return (
    <Screen header={<Header title='Timeline' />}>
      <QueryBoundary query={query}>{(graph) => graph ? <GraphTimeline graph={graph} /> : <MissingRecord noun='tree' />}</QueryBoundary>
    </Screen>
  )
}

function GraphTimeline ({ graph }) {
  const goBack = useGoBack()
  const { spacing } = useTheme()
  const emptyState = (
    <EmptyState
      icon='time'
      title='No dates yet'
      message='Add a birthday, a wedding day or a memory to someone in this tree, and it appears here.'
      action={{ label: 'Back to the tree', onPress: goBack }}
    />
  )
  return (
    <Timeline
      personIds={graph.people.map((person) => person.id)}
      lifeEvents={getTreeEvents(graph)}
      header={<Text variant='title' style={{ padding: spacing.gutter }}>{graph.tree.name}</Text>}
      emptyState={emptyState}
    />
  )
}
