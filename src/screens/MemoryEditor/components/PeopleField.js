import { useState } from 'react'
import { View } from 'react-native'
import { PersonChip } from '../../../components/people/PersonChip.js'
import { PersonPickerSheet, toggleId } from '../../../components/people/PersonPickerSheet.js'
import { Chip, Text } from '../../../components/ui/index.js'
import { usePeopleByIds } from '../../../hooks/usePeople.js'
import { useTheme } from '../../../theme/index.js'

export function PeopleField ({ value: personIds, onChange }) {
  const { spacing } = useTheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { data: people = [] } = usePeopleByIds(personIds)
  const togglePerson = (person) => onChange(toggleId(personIds, person.id))
  return (
    <View>
      <Text variant='labelStrong'>Who was there?</Text>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }}>
        {people.map((person) => (
          <PersonChip key={person.id} person={person} aria-label={`Remove ${person.name}`} trailingIcon='close' onPress={() => togglePerson(person)} />
        ))}
        <Chip icon='add' label='Add people' onPress={() => setIsPickerOpen(true)} />
      </View>
      <PersonPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title='Who was there?' selectedIds={personIds} onSelect={togglePerson} />
    </View>
  )
}
