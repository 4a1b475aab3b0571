import { getDateParts } from './calendarDate.js'

/** @typedef {string} ClockTime `HH:mm` on the device's clock, in whichever time zone it is. */

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/
const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?(\d\d))?\s*(?:([ap])\.?m?\.?)?$/i

/** Reads "8", "8.30", "0830" or "8:30 pm". @returns {ClockTime | null} */
export function parseTypedTime (text) {
  const [, hourText, minuteText = '00', period] = TYPED_TIME_PATTERN.exec(text.trim()) ?? []
  if (!hourText || (period && Number(hourText) > 12)) return null
  const hour = period ? Number(hourText) % 12 + (period.toLowerCase() === 'p' ? 12 : 0) : Number(hourText)
  const time = `${String(hour).padStart(2, '0')}:${minuteText}`
  return CLOCK_TIME_PATTERN.test(time) ? time : null
}

/** Returns the instant of `time` on `date` in the device's time zone. A time that daylight saving skips moves forward. */
export function getLocalTimestamp (date, time) {
  const { year, month, day } = getDateParts(date)
  const [hour, minute] = time.split(':').map(Number)
  return new Date(year, month - 1, day, hour, minute).getTime()
}
