import { useState } from 'react'
import { View } from 'react-native'
import { BUBBLE_SIZE, Bubble, PersonBubble } from '../../../components/people/PersonBubble.js'
import { PersonPickerSheet, toggleId } from '../../../components/people/PersonPickerSheet.js'
import { IconDisc, Text } from '../../../components/ui/index.js'
import { useRecentPeople } from '../../../hooks/usePeople.js'
import { useStyles } from '../../../theme/index.js'

const RECENT_PERSON_COUNT = 4

/** The recent people, then anyone else who was chosen, then a button that finds more. */
export function PeopleChooser ({ selectedIds, selectedPeople, onChange }) {
  const styles = useStyles(createStyles)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { data: recentPeople = [] } = useRecentPeople(RECENT_PERSON_COUNT)
  const otherPeople = selectedPeople.filter((person) => !recentPeople.some((recentPerson) => recentPerson.id === person.id))
  const togglePerson = (person) => onChange(toggleId(selectedIds, person.id))
  return (
    <View style={styles.chooser}>
      <Text variant='overline'>Who was there?</Text>
      <View style={styles.people}>
        {[...recentPeople, ...otherPeople].map((person) => {
          const isSelected = selectedIds.includes(person.id)
          return <PersonBubble key={person.id} person={person} role='checkbox' aria-checked={isSelected} isSelected={isSelected} onPress={() => togglePerson(person)} />
        })}
        <Bubble aria-label='Find more people' label='More' onPress={() => setIsPickerOpen(true)}>
          <IconDisc icon='search' size={BUBBLE_SIZE} />
        </Bubble>
      </View>
      <PersonPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title='Who was there?' selectedIds={selectedIds} onSelect={togglePerson} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  chooser: { gap: spacing.sm },
  people: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginLeft: -spacing.xs, marginRight: -spacing.gutter }
})
