import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAction, useLibrary } from '../../hooks/index.js'
import { usePeoplePages } from '../../hooks/usePeople.js'
import { useTheme } from '../../theme/index.js'
import { Button, Icon, ListRow, QueryBoundary, Sheet, Text } from '../ui/index.js'
import { PeopleSearchField } from './PeopleSearchField.js'
import { PersonRow } from './PersonRow.js'

/** Returns `ids` with `id` added, or removed if it was there. */
export const toggleId = (ids, id) => ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]

/**
 * Finds a person, or adds one by name.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {(person: import('../../services/people/peopleService.js').Person) => void} props.onSelect
 * @param {string[]} [props.selectedIds] Makes it a multiple choice, with check marks and a Done button.
 * @param {string[]} [props.excludedIds]
 * @param {string} [props.collectionId] Offers only the people shared in this collection.
 * @param {boolean} [props.canAddPerson]
 * @param {(name: string) => void} [props.onAddName] Replaces saving a new person and selecting them.
 */
export function PersonPickerSheet ({ isOpen, title, ...props }) {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title} isTall>
      <PersonPicker {...props} />
    </Sheet>
  )
}

function PersonPicker ({ onClose, onSelect, onAddName, selectedIds, excludedIds = [], collectionId, canAddPerson = true }) {
  const { people } = useLibrary()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const [queryText, setQueryText] = useState('')
  const query = usePeoplePages(queryText, { collectionId })
  const name = queryText.trim()

  const addPerson = useAction(async () => {
    if (onAddName) onAddName(name)
    else onSelect(await people.getPerson(await people.savePerson({ name })))
    setQueryText('')
  })

  function renderPerson ({ item: person }) {
    if (!selectedIds) return <PersonRow person={person} onPress={() => onSelect(person)} />
    const isSelected = selectedIds.includes(person.id)
    const checkMark = <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={isSelected ? 'primary' : 'textSecondary'} />
    return <PersonRow person={person} role='checkbox' aria-checked={isSelected} trailing={checkMark} onPress={() => onSelect(person)} />
  }

  const canAddName = canAddPerson && name !== ''
  const emptyText = name ? 'Nobody by that name.' : 'Nobody here yet. Type a name to add someone.'
  return (
    <>
      <PeopleSearchField value={queryText} onChange={setQueryText} />
      <QueryBoundary query={query}>
        {(foundPeople) => (
          <BottomSheetFlatList
            data={foundPeople.filter((person) => !excludedIds.includes(person.id))}
            extraData={selectedIds}
            keyExtractor={(person) => person.id}
            renderItem={renderPerson}
            onEndReached={query.loadMore}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            ListEmptyComponent={canAddName ? null : <Text color='textSecondary' align='center' style={{ padding: spacing.xl }}>{emptyText}</Text>}
            ListFooterComponent={canAddName ? <ListRow icon='person-add-outline' title={`Add “${name}”`} subtitle='As someone new' onPress={addPerson.run} /> : null}
          />
        )}
      </QueryBoundary>
      {selectedIds && <Button label='Done' onPress={onClose} style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }} />}
    </>
  )
}
