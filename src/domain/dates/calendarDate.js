/**
 * A calendar date as text: `1950-03-12`, `1950-03`, `1950` or `--03-12` (no year), optionally
 * prefixed with `about `, `before ` or `after `. It never passes through a time zone.
 * @typedef {string} CalendarDate
 *
 * @typedef {object} DateParts
 * @property {'about' | 'before' | 'after' | null} qualifier
 * @property {number | null} year
 * @property {number | null} month 1 to 12
 * @property {number | null} day
 */

const DATE_PATTERN = /^(?:(about|before|after) )?(\d{4}|-)(?:-(\d\d)(?:-(\d\d))?)?$/
const LEAP_YEAR = 2000
const ABOUT_MARGIN_YEARS = 5

const padNumber = (value, length) => String(value).padStart(length, '0')

export function getDaysInMonth (year, month) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)
  return [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1]
}

function arePartsValid ({ year, month, day }) {
  if (year === null && day === null) return false
  if (year !== null && (year < 1 || year > 9999)) return false
  if (month === null) return day === null
  if (month < 1 || month > 12) return false
  return day === null || (day >= 1 && day <= getDaysInMonth(year ?? LEAP_YEAR, month))
}

/** @returns {DateParts | null} null if `date` is not a valid CalendarDate. */
export function getDateParts (date) {
  const match = DATE_PATTERN.exec(date ?? '')
  if (!match) return null
  const parts = {
    qualifier: match[1] ?? null,
    year: match[2] === '-' ? null : Number(match[2]),
    month: match[3] ? Number(match[3]) : null,
    day: match[4] ? Number(match[4]) : null
  }
  return arePartsValid(parts) ? parts : null
}

/** @returns {CalendarDate | null} null if the parts name no real date. */
export function createCalendarDate ({ qualifier = null, year = null, month = null, day = null }) {
  if (!arePartsValid({ year, month, day })) return null
  const segments = [year === null ? '-' : padNumber(year, 4)]
  if (month !== null) segments.push(padNumber(month, 2))
  if (day !== null) segments.push(padNumber(day, 2))
  return (qualifier ? `${qualifier} ` : '') + segments.join('-')
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate (instant = new Date()) {
  return createCalendarDate({ year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate() })
}

export function getYear (date) {
  return getDateParts(date)?.year ?? null
}

const formatDateKey = (year, month, day) => `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`

/** Returns `YYYY-MM-DD` with zeros for unknown parts, or '' for a date without a year. */
export function getDateSortKey (date) {
  const parts = getDateParts(date)
  return parts?.year ? formatDateKey(parts.year, parts.month ?? 0, parts.day ?? 0) : ''
}

/**
 * Returns the first and last day that `date` can mean, as strings that compare in date order.
 * @returns {{ first: string, last: string } | null} null for a date without a year.
 */
export function getDateInterval (date) {
  const parts = getDateParts(date)
  if (!parts?.year) return null
  const { qualifier, year, month, day } = parts
  const margin = qualifier === 'about' && month === null ? ABOUT_MARGIN_YEARS : 0
  return {
    first: qualifier === 'before' ? '0000-00-00' : formatDateKey(Math.max(year - margin, 0), month ?? 1, day ?? 1),
    last: qualifier === 'after' ? '9999-12-31' : formatDateKey(Math.min(year + margin, 9999), month ?? 12, day ?? 31)
  }
}

/** Returns true if every day that `date` can mean is earlier than every day that `otherDate` can mean. */
export function isCertainlyBefore (date, otherDate) {
  const interval = getDateInterval(date)
  const otherInterval = getDateInterval(otherDate)
  return interval !== null && otherInterval !== null && interval.last < otherInterval.first
}

export function isExactDate (date) {
  const parts = getDateParts(date)
  return parts !== null && parts.qualifier === null && parts.year !== null && parts.day !== null
}

/** Returns the day in `year` on which `date` recurs, or null if its day is unknown or qualified. */
export function getAnniversaryDate (date, year) {
  const parts = getDateParts(date)
  if (!parts?.day || parts.qualifier) return null
  return createCalendarDate({ year, month: parts.month, day: Math.min(parts.day, getDaysInMonth(year, parts.month)) })
}

/**
 * Returns the age in whole years on `date`.
 * @returns {{ years: number, isExact: boolean } | null} null if a date has no year or is open-ended, or the age is negative.
 */
export function getAge (birthDate, date) {
  const birth = getDateParts(birthDate)
  const target = getDateParts(date)
  const hasYear = (parts) => parts?.year && (parts.qualifier === null || parts.qualifier === 'about')
  if (!hasYear(birth) || !hasYear(target)) return null
  const isExact = isExactDate(birthDate) && isExactDate(date)
  const isBeforeBirthday = isExact
    ? date < getAnniversaryDate(birthDate, target.year)
    : birth.month !== null && target.month !== null && target.month < birth.month
  const years = target.year - birth.year - (isBeforeBirthday ? 1 : 0)
  return years < 0 ? null : { years, isExact }
}
