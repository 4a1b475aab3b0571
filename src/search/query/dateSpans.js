import { createCalendarDate, getDateParts } from '../../domain/dates/calendarDate.js'
import { getMonthNumber } from '../../domain/dates/dateLocale.js'
import { getDateFacet, getYearPrefixFacet, getYearRangeFacets } from '../facets.js'

const LAST_YEAR = 2999
const LEAP_YEAR = 2000
const DECADE_WORDS = ['twenties', 'thirties', 'forties', 'fifties', 'sixties', 'seventies', 'eighties', 'nineties']
const NUMBER_WORDS = ['a', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten']
/** Alone, these begin a name more often than a month. */
const NAME_PREFIXES = new Set(['jan', 'mar', 'marc', 'jun', 'jul'])
const SEASON_MONTHS = { spring: [3, 4, 5], summer: [6, 7, 8], autumn: [9, 10, 11], fall: [9, 10, 11], winter: [1, 2, 12] }

const YEAR = '([12]\\d{3})'
const MONTH = '((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)'
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?'
const GAP = '[\\s.,/-]+(?:of |the )?'

/** A two-digit year stands for each century that has reached it. */
function expandYear (digits, today) {
  return digits.length === 4 ? [Number(digits)] : [1900, 2000].map((century) => century + Number(digits)).filter((year) => year <= today.year)
}

function getPartsFacets (...candidates) {
  return candidates
    .map(({ year, month, day }) => ({ year: year ? Number(year) : null, month: getMonthNumber(month) ?? Number(month), day: day ? Number(day) : null }))
    .filter((parts) => Number.isInteger(parts.month) && createCalendarDate({ ...parts, year: parts.year ?? LEAP_YEAR }))
    .map(getDateFacet)
}

/** Dots put the day first in every locale that uses them. With another separator, both orders are searched. */
function getNumericDateFacets ({ first, separator, second, year }) {
  return getPartsFacets({ year, month: second, day: first }, ...separator === '.' ? [] : [{ year, month: first, day: second }])
}

function getRelativeFacets (unit, distance, { year, month, day }) {
  if (unit === 'year') return year > distance ? [getDateFacet({ year: year - distance })] : []
  const createInstant = (monthOffset, dayOfMonth) => new Date(Date.UTC(year, month - 1 + monthOffset, dayOfMonth))
  const getMonthParts = (instant) => ({ year: instant.getUTCFullYear(), month: instant.getUTCMonth() + 1 })
  if (unit === 'month') return [getDateFacet(getMonthParts(createInstant(-distance, 1)))]
  const monday = day - (createInstant(0, day).getUTCDay() + 6) % 7
  const days = unit === 'day' ? [day - distance] : [0, 1, 2, 3, 4, 5, 6].map((weekday) => monday - 7 * distance + weekday)
  return days.map((dayOfMonth) => createInstant(0, dayOfMonth)).map((instant) => getDateFacet({ ...getMonthParts(instant), day: instant.getUTCDate() }))
}

function getLastMonthFacets (monthName, today) {
  const year = getMonthNumber(monthName) < today.month ? today.year : today.year - 1
  return getPartsFacets({ year, month: monthName })
}

const getDecadeFacets = (digits, today) => expandYear(digits, today).flatMap((year) => getYearRangeFacets(year, year + 9))

/** Longer forms come first. A rule with `isPhrase` holds no word that could be a name. */
const DATE_RULES = [
  { source: `${YEAR}[-./ ](\\d\\d?)[-./ ](\\d\\d?)`, isPhrase: true, getFacets: ([year, month, day]) => getPartsFacets({ year, month, day }) },
  { source: `${YEAR}年(?:(\\d\\d?)月(?:(\\d\\d?)日)?)?`, isPhrase: true, getFacets: ([year, month, day]) => month ? getPartsFacets({ year, month, day }) : [getDateFacet({ year })] },
  {
    source: '(\\d\\d?)([-./ ]) ?(\\d\\d?)\\2 ?([12]\\d{3}|\\d\\d)',
    isPhrase: true,
    getFacets: ([first, separator, second, digits], today) => expandYear(digits, today).flatMap((year) => getNumericDateFacets({ first, separator, second, year }))
  },
  { source: `${DAY}${GAP}${MONTH}${GAP}${YEAR}`, getFacets: ([day, month, year]) => getPartsFacets({ year, month, day }) },
  { source: `${MONTH}${GAP}${DAY}${GAP}${YEAR}`, getFacets: ([month, day, year]) => getPartsFacets({ year, month, day }) },
  { source: `${YEAR}${GAP}${MONTH}(?:${GAP}${DAY})?`, getFacets: ([year, month, day]) => getPartsFacets({ year, month, day }) },
  { source: `${MONTH}${GAP}${YEAR}`, getFacets: ([month, year]) => getPartsFacets({ year, month }) },
  { source: `(spring|summer|autumn|fall|winter)${GAP}${YEAR}`, getFacets: ([season, year]) => SEASON_MONTHS[season].map((month) => getDateFacet({ year, month })) },
  { source: `(?:between )?${YEAR} ?(?:-|–|\\.\\.|to|until) ?${YEAR}`, isPhrase: true, getFacets: ([first, last]) => getYearRangeFacets(Number(first), Number(last)) },
  { source: `between ${YEAR} and ${YEAR}`, isPhrase: true, getFacets: ([first, last]) => getYearRangeFacets(Number(first), Number(last)) },
  { source: `${YEAR}[-./](\\d\\d?)`, isPhrase: true, getFacets: ([year, month]) => getPartsFacets({ year, month }) },
  { source: `(\\d\\d?)[-./]${YEAR}`, isPhrase: true, getFacets: ([month, year]) => getPartsFacets({ year, month }) },
  { source: `${DAY}${GAP}${MONTH}`, getFacets: ([day, month]) => getPartsFacets({ month, day }) },
  { source: `${MONTH}${GAP}${DAY}`, getFacets: ([month, day]) => getPartsFacets({ month, day }) },
  { source: '(\\d\\d?)([./])(\\d\\d?)', isPhrase: true, getFacets: ([first, separator, second]) => getNumericDateFacets({ first, separator, second }) },
  { source: `before ${YEAR}`, isPhrase: true, getFacets: ([year]) => getYearRangeFacets(0, year - 1) },
  { source: `(after|since) ${YEAR}`, isPhrase: true, getFacets: ([word, year]) => getYearRangeFacets(Number(year) + Number(word === 'after'), LAST_YEAR) },
  { source: '((?:[12]\\d)?\\d0)[\'’]?s', isPhrase: true, getFacets: ([digits], today) => getDecadeFacets(digits, today) },
  { source: `(${DECADE_WORDS.join('|')})`, getFacets: ([word], today) => getDecadeFacets(String(20 + 10 * DECADE_WORDS.indexOf(word)), today) },
  { source: '(this|last) (year|month|week)', isPhrase: true, getFacets: ([word, unit], today) => getRelativeFacets(unit, Number(word === 'last'), today) },
  { source: `last ${MONTH}`, getFacets: ([month], today) => getLastMonthFacets(month, today) },
  {
    source: `(\\d{1,3}|${NUMBER_WORDS.join('|')}) (year|month|week|day)s? ago`,
    isPhrase: true,
    getFacets: ([count, unit], today) => getRelativeFacets(unit, /\d/.test(count) ? Number(count) : Math.max(NUMBER_WORDS.indexOf(count), 1), today)
  },
  { source: '(today|yesterday)', getFacets: ([word], today) => getRelativeFacets('day', Number(word === 'yesterday'), today) },
  { source: MONTH, getFacets: ([month]) => NAME_PREFIXES.has(month) ? [] : getPartsFacets({ month }) },
  { source: YEAR, getFacets: ([year]) => [getDateFacet({ year })] },
  { source: '(1[5-9]\\d|20\\d|19)', getFacets: ([digits]) => [getYearPrefixFacet(digits)] }
].map(({ source, ...rule }) => ({ ...rule, pattern: new RegExp(`\\b${source}(?![a-z0-9\\u00df-\\u024f])`, 'g') }))

const DATE_HINT_PATTERN = /\d|ties|ago|day|year|month|week|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/

/**
 * Finds the parts of a query that can be read as dates.
 * @param {string} text In lower case.
 * @param {import('../../domain/dates/calendarDate.js').CalendarDate} today
 * @returns {import('./parseQuery.js').QuerySpan[]}
 */
export function findDateSpans (text, today) {
  if (!DATE_HINT_PATTERN.test(text)) return []
  const todayParts = getDateParts(today)
  const spans = []
  for (const { pattern, getFacets, isPhrase = false } of DATE_RULES) {
    for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
      const start = match.index
      const end = start + match[0].length
      // In "April 1988" the year also counts alone, since April may be a person.
      const isYear = /^\d{4}$/.test(match[0])
      if (spans.some((span) => span.start < end && start < span.end && (span.isPhrase || !isYear))) continue
      const facets = getFacets(match.slice(1), todayParts)
      if (facets.length > 0) spans.push({ start, end, facets, isPhrase })
    }
  }
  return spans
}
