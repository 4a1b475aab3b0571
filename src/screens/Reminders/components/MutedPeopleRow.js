import { useState } from 'react'
import { formatCount } from '../../../components/formatCount.js'
import { PersonPickerSheet } from '../../../components/people/PersonPickerSheet.js'
import { ListRow } from '../../../components/ui/index.js'
import { useAction, useLibrary } from '../../../hooks/index.js'
import { usePeopleByIds } from '../../../hooks/usePeople.js'
import { useMutedPersonIds } from '../../../hooks/useReminders.js'

export function MutedPeopleRow () {
  const { reminders } = useLibrary()
  const [isOpen, setIsOpen] = useState(false)
  const { data: mutedIds = [] } = useMutedPersonIds()
  const { data: mutedPeople = [] } = usePeopleByIds(mutedIds)
  const toggleMuted = useAction((person) => reminders.setPersonMuted(person.id, !mutedIds.includes(person.id)))
  return (
    <>
      <ListRow
        icon='notifications-off-outline'
        title='Muted people'
        subtitle={mutedPeople.length > 0 ? `${formatCount(mutedPeople.length, 'person', 'people')} left out` : 'Leave someone out of reminders'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <PersonPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title='Muted people' selectedIds={mutedIds} canAddPerson={false} onSelect={toggleMuted.run} />
    </>
  )
}
