import { getAnniversaryDate, getLocalDate } from '../../src/domain/dates/calendarDate.js'

/** Returns the date `dayCount` days from today. */
export function getRelativeDate (dayCount) {
  const date = new Date()
  date.setDate(date.getDate() + dayCount)
  return getLocalDate(date)
}

/** Returns the date in `year` whose anniversary is `dayCount` days from today, so that Home always has something to show. */
export function getUpcomingDateIn (year, dayCount = 0) {
  return getAnniversaryDate(getRelativeDate(dayCount), year)
}
