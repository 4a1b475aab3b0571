import { useLocalSearchParams } from 'expo-router'
import { MissingRecord } from '../../components/MissingRecord.js'
import { EmptyState, Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { getKindLabel } from '../../domain/books/layoutBook.js'
import { useGoBack, useLibraryQuery } from '../../hooks/index.js'
import { TREE_TOPICS } from '../../hooks/topics.js'
import { BookWorkspace } from './components/BookWorkspace.js'

export default function BookPreview () {
  const { sourceType, sourceId } = useLocalSearchParams()
  const goBack = useGoBack()
  const query = useLibraryQuery({ key: ['bookSource', sourceType, sourceId], topics: ['memory', ...TREE_TOPICS], load: ({ books }) => books.loadSource(sourceType, sourceId) })
  const source = query.data
  if (source && source.people.length + source.memories.length > 0) return <BookWorkspace source={source} />

  const message = `Add ${sourceType === 'tree' ? 'people to this tree' : 'memories to this collection'}, and the book lays itself out.`
  return (
    <Screen header={<Header title={getKindLabel(sourceType)} />}>
      <QueryBoundary query={query}>
        {() => source ? <EmptyState icon='book' title='Nothing to print yet' message={message} action={{ label: 'Go back', onPress: goBack }} /> : <MissingRecord noun='book' />}
      </QueryBoundary>
    </Screen>
  )
}
