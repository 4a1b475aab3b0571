import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useMemo, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PeopleSearchField } from '../../../components/people/PeopleSearchField.js'
import { PersonRow } from '../../../components/people/PersonRow.js'
import { Sheet, Text } from '../../../components/ui/index.js'
import { getNameSortKey } from '../../../domain/entities/person.js'
import { compareText } from '../../../domain/trees/layout/familyGraph.js'
import { useTheme } from '../../../theme/index.js'

/** Chooses one of the tree's `people`. It also lets a screen reader reach those whose cards are not drawn. */
export function FindPersonSheet ({ isOpen, onClose, title, people, onSelect }) {
  return <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall><MemberList people={people} onSelect={onSelect} /></Sheet>
}

function MemberList ({ people, onSelect }) {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const [queryText, setQueryText] = useState('')
  const entries = useMemo(() => people
    .map((person) => ({ person, searchText: getNameSortKey(`${person.name} ${person.birthName} ${person.nickname}`) }))
    .sort((entry, otherEntry) => compareText(entry.searchText, otherEntry.searchText)), [people])
  const words = getNameSortKey(queryText).split(' ')
  return (
    <>
      <PeopleSearchField value={queryText} onChange={setQueryText} placeholder='Name or nickname' />
      <BottomSheetFlatList
        data={entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)))}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item: { person } }) => <PersonRow person={person} onPress={() => onSelect(person)} />}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={<Text color='textSecondary' align='center' style={{ padding: spacing.xl }}>Nobody by that name in this tree.</Text>}
      />
    </>
  )
}
