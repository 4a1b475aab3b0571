import { useLocalSearchParams } from 'expo-router'
import { MissingRecord } from '../../components/MissingRecord.js'
import { Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useTreeGraph } from '../../hooks/useTrees.js'
import { CanvasSkeleton } from './components/CanvasSkeleton.js'
import { TreeWorkspace } from './components/TreeWorkspace.js'

export default function TreeCanvas () {
  const { id } = useLocalSearchParams()
  const query = useTreeGraph(id)
  if (query.data) return <TreeWorkspace key={id} graph={query.data} canEdit={query.data.tree.canEdit} />
  return (
    <Screen header={<Header />}>
      <QueryBoundary query={query} skeleton={<CanvasSkeleton />}>{() => <MissingRecord noun='tree' />}</QueryBoundary>
    </Screen>
  )
}
