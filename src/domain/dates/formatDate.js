import { getDateParts, isExactDate } from './calendarDate.js'
import { MONTH_NAMES, isMonthFirstLocale } from './dateLocale.js'
import { countDaysBetween, getWeekdayName } from './dayArithmetic.js'

const YEAR_PREFIXES = { about: 'c. ', before: 'bef. ', after: 'aft. ' }

/**
 * Formats a CalendarDate as people say it: "12 March 1950", "about 1890". Returns '' for null.
 * @param {{ locale?: string, includeYear?: boolean }} [options]
 */
export function formatDate (date, { locale, includeYear = true } = {}) {
  const parts = getDateParts(date)
  if (!parts) return ''
  const { qualifier, month, day } = parts
  const year = includeYear || month === null ? parts.year : null
  const monthName = month && MONTH_NAMES[month - 1]
  const words = day && isMonthFirstLocale(locale)
    ? [monthName, year ? `${day},` : day, year]
    : [day, monthName, year]
  return [qualifier, ...words].filter(Boolean).join(' ')
}

/** Formats a date of the past week as "Today", "Yesterday" or "Last Sunday", null as "Undated", and any other as `formatDate` does. */
export function formatRecentDate (date, today, options) {
  if (!date) return 'Undated'
  const dayCount = isExactDate(date) ? countDaysBetween(date, today) : -1
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return dayCount > 1 && dayCount < 7 ? `Last ${getWeekdayName(date)}` : formatDate(date, options)
}

/** Formats the year alone: "1950", "c. 1890". Returns '' for a date without a year. */
export function formatYear (date) {
  const parts = getDateParts(date)
  return parts?.year ? `${YEAR_PREFIXES[parts.qualifier] ?? ''}${parts.year}` : ''
}

/** Formats "1924–2011", "born 1950" or "died 1999", which tell namesakes apart. Returns '' if no year is known. */
export function formatLifeYears ({ birthDate, deathDate, isDeceased }) {
  const birthYear = formatYear(birthDate)
  const deathYear = formatYear(deathDate)
  if (!birthYear) return deathYear && `died ${deathYear}`
  if (deathYear) return `${birthYear}–${deathYear}`
  return isDeceased || deathDate ? `${birthYear}–?` : `born ${birthYear}`
}
