import { createCalendarDate } from './calendarDate.js'

// These take exact dates. UTC has no daylight saving, so each of its days has the same length.

const DAY_MS = 86_400_000
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

const getUtcMidnight = (date) => new Date(`${date}T00:00:00Z`)

export function countDaysBetween (fromDate, toDate) {
  return (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / DAY_MS
}

export function addDays (date, dayCount) {
  const result = new Date(getUtcMidnight(date).getTime() + dayCount * DAY_MS)
  return createCalendarDate({ year: result.getUTCFullYear(), month: result.getUTCMonth() + 1, day: result.getUTCDate() })
}

export function getWeekdayName (date) {
  return WEEKDAY_NAMES[getUtcMidnight(date).getUTCDay()]
}
