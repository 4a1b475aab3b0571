import { useLocalSearchParams, useRouter } from 'expo-router'
import { DayHeading } from '../../components/digest/DayHeading.js'
import { Header, IconButton, Screen } from '../../components/ui/index.js'
import { getYear, isExactDate } from '../../domain/dates/calendarDate.js'
import { addDays, countDaysBetween } from '../../domain/dates/dayArithmetic.js'
import { formatDayOffset } from '../../domain/digest/digestText.js'
import { useToday } from '../../hooks/index.js'
import { DayList } from './components/DayList.js'
import { SwipeArea } from './components/SwipeArea.js'

const isSupportedDate = (date) => isExactDate(date) && getYear(date) > 1 && getYear(date) < 9999

export default function OnThisDay () {
  const router = useRouter()
  const today = useToday()
  const { date: requestedDate } = useLocalSearchParams()
  const date = isSupportedDate(requestedDate) ? requestedDate : today
  const showDate = (nextDate) => router.setParams({ date: nextDate })
  const moveByDays = (dayCount) => showDate(addDays(date, dayCount))
  const dayButtons = (
    <>
      <IconButton icon='arrow-back' label='Previous day' onPress={() => moveByDays(-1)} />
      <IconButton icon='arrow-forward' label='Next day' onPress={() => moveByDays(1)} />
    </>
  )
  return (
    <Screen header={<Header title='On this day' trailing={date !== today && <IconButton icon='today-outline' label='Go to today' onPress={() => showDate(today)} />} />}>
      <DayHeading date={date} title={formatDayOffset(countDaysBetween(today, date))} trailing={dayButtons} />
      <SwipeArea onSwipe={moveByDays}><DayList key={date} date={date} onShowDate={showDate} /></SwipeArea>
    </Screen>
  )
}
