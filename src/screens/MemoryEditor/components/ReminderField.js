import { useState } from 'react'
import { useController } from 'react-hook-form'
import { TIME_ERROR, TimeField } from '../../../components/reminders/TimeField.js'
import { Button, Card, ListRow, Sheet, TextField } from '../../../components/ui/index.js'
import { isExactDate } from '../../../domain/dates/calendarDate.js'
import { getLocalTimestamp, parseTypedTime } from '../../../domain/dates/clockTime.js'
import { addDays } from '../../../domain/dates/dayArithmetic.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { parseTypedDate } from '../../../domain/dates/parseTypedDate.js'
import { useLibraryQuery, useToday } from '../../../hooks/index.js'
import { useReminderPreferences } from '../../../hooks/useReminders.js'

function getScheduleErrors ({ date, time }) {
  if (!isExactDate(date)) return { date: 'Enter a full date, such as 12 March 2030.' }
  if (!time) return { time: TIME_ERROR }
  return getLocalTimestamp(date, time) > Date.now() ? null : { date: 'Choose a date and time in the future.' }
}

/** The form's `reminder`: undefined while unchanged, null once removed, otherwise a date and a time. */
export function ReminderField ({ control, memoryId }) {
  const today = useToday()
  const { field } = useController({ control, name: 'reminder' })
  const [isOpen, setIsOpen] = useState(false)
  const { data: preferences } = useReminderPreferences()
  const { data: savedSchedule } = useLibraryQuery({ key: ['memorySchedule', memoryId], topics: ['reminder'], load: ({ reminders }) => memoryId && reminders.getMemorySchedule(memoryId) })
  const schedule = field.value === undefined ? savedSchedule : field.value

  function changeSchedule (nextSchedule) {
    field.onChange(nextSchedule)
    setIsOpen(false)
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={schedule ? 'notifications' : 'notifications-outline'}
        title={schedule ? 'Reminder' : 'Remind me'}
        subtitle={schedule ? `${formatDate(schedule.date)} at ${schedule.time}` : 'Bring this back on a day you choose'}
        hasChevron
        isDisabled={!preferences}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title='Remind me'>
        <ScheduleForm initialSchedule={schedule ?? { date: addDays(today, 1), time: preferences?.reminderTime }} onSubmit={changeSchedule} />
        {schedule && <Button variant='destructiveText' label='Remove reminder' onPress={() => changeSchedule(null)} />}
      </Sheet>
    </Card>
  )
}

function ScheduleForm ({ initialSchedule, onSubmit }) {
  const [dateText, setDateText] = useState(formatDate(initialSchedule.date))
  const [timeText, setTimeText] = useState(initialSchedule.time)
  const [errors, setErrors] = useState(null)
  const schedule = { date: parseTypedDate(dateText), time: parseTypedTime(timeText) }
  const dateInWords = formatDate(schedule.date)

  function submit () {
    const nextErrors = getScheduleErrors(schedule)
    setErrors(nextErrors)
    if (!nextErrors) onSubmit(schedule)
  }

  return (
    <>
      <TextField label='Day' icon='calendar-clear-outline' autoCorrect={false} value={dateText} onChangeText={setDateText} hint={dateInWords === dateText ? undefined : dateInWords} error={errors?.date} />
      <TimeField value={timeText} onChange={setTimeText} error={errors?.time} />
      <Button label='Set reminder' onPress={submit} />
    </>
  )
}
