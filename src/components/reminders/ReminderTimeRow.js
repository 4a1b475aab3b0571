import { useState } from 'react'
import { parseTypedTime } from '../../domain/dates/clockTime.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useReminderPreferences } from '../../hooks/useReminders.js'
import { Button, ListRow, Sheet, Text } from '../ui/index.js'
import { TIME_ERROR, TimeField } from './TimeField.js'

export function ReminderTimeRow () {
  const [isOpen, setIsOpen] = useState(false)
  const reminderTime = useReminderPreferences().data?.reminderTime
  const close = () => setIsOpen(false)
  return (
    <>
      <ListRow
        icon='alarm-outline'
        title='Reminder time'
        subtitle='Skipped on quiet days'
        trailing={<Text variant='bodyStrong' color='primary'>{reminderTime}</Text>}
        isDisabled={!reminderTime}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={close} title='Reminder time'><ReminderTimeForm initialTime={reminderTime} onSaved={close} /></Sheet>
    </>
  )
}

function ReminderTimeForm ({ initialTime, onSaved }) {
  const { settings } = useLibrary()
  const [text, setText] = useState(initialTime)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const time = parseTypedTime(text)
  const save = useAction(async () => {
    setHasSubmitted(true)
    if (!time) return
    await settings.setSetting('reminderTime', time)
    onSaved()
  })
  return (
    <>
      <TimeField value={text} onChange={setText} error={hasSubmitted && !time ? TIME_ERROR : undefined} />
      <Button label='Save' onPress={save.run} isLoading={save.isPending} />
    </>
  )
}
