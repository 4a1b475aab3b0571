import { createCalendarDate } from './calendarDate.js'
import { getMonthNumber, isMonthFirstLocale } from './dateLocale.js'

const QUALIFIER_PATTERNS = [
  ['about', /^(?:(?:about|abt|around|approximately|approx|circa|ca|c)(?![a-z])|~)/],
  ['before', /^(?:(?:before|bef)(?![a-z])|<)/],
  ['after', /^(?:(?:after|aft)(?![a-z])|>)/]
]
const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'of', 'the'])

/** Classifies a token as a year (y), a day or month number (n), a month name (m) or unknown (?). */
function getTokenKind (token) {
  if (/^\d{3,4}$/.test(token)) return 'y'
  if (/^\d{1,2}$/.test(token)) return 'n'
  return getMonthNumber(token) ? 'm' : '?'
}

/** The locale decides only where both orders are possible. Dots separate day from month in every locale that uses them. */
function orderDayAndMonth (first, second, isMonthFirst) {
  const isFirstMonth = first <= 12 && (second > 12 || isMonthFirst)
  return isFirstMonth ? { month: first, day: second } : { day: first, month: second }
}

function getPartsFromTokens (tokens, isMonthFirst) {
  const [first, second, third] = tokens.map((token) => getMonthNumber(token) ?? Number(token))
  switch (tokens.map(getTokenKind).join('')) {
    case 'y': return { year: first }
    case 'yn': case 'ym': return { year: first, month: second }
    case 'ny': case 'my': return { month: first, year: second }
    case 'ynn': case 'ymn': return { year: first, month: second, day: third }
    case 'nm': case 'nmy': return { day: first, month: second, year: third }
    case 'mn': case 'mny': return { month: first, day: second, year: third }
    case 'nn': case 'nny': return { ...orderDayAndMonth(first, second, isMonthFirst), year: third }
    default: return {}
  }
}

/**
 * Parses a date as people type it: "12 March 1950", "12.3.1950", "1950", "abt. 1890", "12 March".
 * A two-digit year is refused, because its century is unknown.
 * @param {string} text
 * @param {{ locale?: string }} [options]
 * @returns {import('./calendarDate.js').CalendarDate | null} null if `text` is not a date.
 */
export function parseTypedDate (text, { locale } = {}) {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase()
  const [qualifier, qualifierPattern] = QUALIFIER_PATTERNS.find(([, pattern]) => pattern.test(normalizedText)) ?? []
  const dateText = qualifier ? normalizedText.replace(qualifierPattern, '') : normalizedText
  const tokens = (dateText.match(/\d+|[^\d\s.,/–-]+/g) ?? []).filter((token) => !FILLER_WORDS.has(token))
  const isMonthFirst = dateText.startsWith('--') || (isMonthFirstLocale(locale) && !/\d\.\s*\d/.test(dateText))
  return createCalendarDate({ qualifier, ...getPartsFromTokens(tokens, isMonthFirst) })
}
