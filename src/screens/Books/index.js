import { useRouter } from 'expo-router'
import { useState } from 'react'
import { formatCount } from '../../components/formatCount.js'
import { PersonPickerSheet } from '../../components/people/PersonPickerSheet.js'
import { Card, EmptyState, Header, ListRow, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useLibraryQuery } from '../../hooks/index.js'
import { useOpenCollections } from '../../hooks/useCollections.js'
import { useStyles } from '../../theme/index.js'
import { Shelf } from './components/Shelf.js'

const describeSource = (sourceType, sourceId, title, detail) => ({ href: `/book/${sourceType}/${sourceId}`, sourceType, title, detail })

async function loadShelves ({ books, people, trees }) {
  return {
    hasPeople: await people.countPeople() > 0,
    sharedBooks: (await books.listSharedBooks()).map((book) => ({ ...book, href: `/shared-book/${book.id}`, detail: formatCount(book.pageCount, 'page') })),
    treeBooks: (await trees.listTrees()).map((tree) => describeSource('tree', tree.id, tree.name, 'From your tree')),
    yearBooks: (await books.listSuggestedYears()).map(({ year, memoryCount }) => describeSource('year', year, `Our ${year}`, formatCount(memoryCount, 'memory', 'memories')))
  }
}

export default function Books () {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const query = useLibraryQuery({ key: ['bookShelves'], topics: ['book', 'tree', 'memory', 'person'], load: loadShelves })
  const collectionBooks = useOpenCollections()
    .filter((collection) => collection.kind === 'memories')
    .map(({ id, details }) => describeSource('collection', id, details.name, 'From a collection'))

  function openPersonBook (person) {
    setIsPickerOpen(false)
    router.push(`/book/person/${person.id}`)
  }

  function renderShelves ({ hasPeople, sharedBooks, treeBooks, yearBooks }) {
    if (!hasPeople && [sharedBooks, treeBooks, yearBooks, collectionBooks].flat().length === 0) {
      return <EmptyState icon='book' title='Your family, in print' message='Add people and memories, and Kinleaf lays them out as a book to print or give.' action={{ label: 'Add a person', onPress: () => router.push('/person/new') }} />
    }
    return (
      <>
        {hasPeople && (
          <Card isPadded={false} style={styles.card}>
            <ListRow icon='person-outline' title='A book about someone' subtitle='Their stories and photos, in order' hasChevron onPress={() => setIsPickerOpen(true)} />
          </Card>
        )}
        <Shelf title='Ready to make' books={[...treeBooks, ...collectionBooks]} />
        <Shelf title='A year in a book' books={yearBooks} />
        <Shelf title='Shared books' books={sharedBooks} />
      </>
    )
  }

  return (
    <Screen isScrollable contentStyle={styles.content} header={<Header title='Books' leading='menu' />}>
      <QueryBoundary query={query}>{renderShelves}</QueryBoundary>
      <PersonPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title='Who is it about?' canAddPerson={false} onSelect={openPersonBook} />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: 0 },
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, paddingVertical: spacing.xs }
})
