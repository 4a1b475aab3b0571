import { useRouter } from 'expo-router'
import { useState } from 'react'
import { PeopleSearchField } from '../../components/people/PeopleSearchField.js'
import { PersonRow } from '../../components/people/PersonRow.js'
import { useDeletePerson } from '../../components/people/useDeletePerson.js'
import { SectionedList } from '../../components/SectionedList.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen } from '../../components/ui/index.js'
import { getNameSortKey } from '../../domain/entities/person.js'
import { useActionMenu } from '../../hooks/index.js'
import { usePeoplePages } from '../../hooks/usePeople.js'
import { useTheme } from '../../theme/index.js'

const getInitialLetter = (person) => getNameSortKey(person.name).match(/^[a-z]/)?.[0].toUpperCase() ?? '#'

export default function People () {
  const router = useRouter()
  const { sizes } = useTheme()
  const openActionMenu = useActionMenu()
  const deletePerson = useDeletePerson()
  const [queryText, setQueryText] = useState('')
  const query = usePeoplePages(queryText)
  const name = queryText.trim()
  const hasNoPeople = name === '' && query.data?.length === 0 && !query.isPlaceholderData

  const addPerson = () => router.push({ pathname: '/person/new', params: name ? { name } : {} })

  const openPersonMenu = (person) => openActionMenu({
    title: person.name,
    actions: [
      { label: 'Add a memory', icon: 'sparkles-outline', onPress: () => router.push(`/memory/new?personId=${person.id}`) },
      person.canEdit && { label: 'Edit', icon: 'create-outline', onPress: () => router.push(`/person/${person.id}/edit`) },
      person.canDelete && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => deletePerson.run(person) }
    ].filter(Boolean)
  })

  function renderPeople (people) {
    if (people.length === 0) {
      return name
        ? <EmptyState icon='search' title='Nobody found' message='Try another spelling, or add them now.' action={{ label: `Add “${name}”`, onPress: addPerson }} />
        : <EmptyState icon='people' title='Your people live here' message='Family, friends, and anyone else whose stories you want to keep.' action={{ label: 'Add a person', onPress: addPerson }} />
    }
    return (
      <SectionedList
        items={people}
        getSectionTitle={name ? undefined : getInitialLetter}
        renderItem={(person) => <PersonRow person={person} onPress={() => router.push(`/person/${person.id}`)} onLongPress={() => openPersonMenu(person)} />}
        onEndReached={query.loadMore}
        contentContainerStyle={{ paddingBottom: sizes.tabScreenInset }}
      />
    )
  }

  const headerButtons = (
    <>
      <IconButton icon='download-outline' label='Import people' onPress={() => router.push('/import')} />
      <IconButton icon='person-add-outline' label='New person' onPress={addPerson} />
    </>
  )

  return (
    <Screen header={<Header title='People' leading='menu' trailing={headerButtons} />}>
      {!hasNoPeople && <PeopleSearchField value={queryText} onChange={setQueryText} />}
      <QueryBoundary query={query}>{renderPeople}</QueryBoundary>
    </Screen>
  )
}
