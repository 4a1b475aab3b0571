import { parseDate, toJsDate } from 'read-gedcom'
import { createCalendarDate, getDateParts } from '../dates/calendarDate.js'
import { MONTH_NAMES } from '../dates/dateLocale.js'
import { parseTypedDate } from '../dates/parseTypedDate.js'

/**
 * @typedef {object} ParsedDate
 * @property {import('../dates/calendarDate.js').CalendarDate | null} date null if the text is unusable.
 * @property {boolean} isSimplified True if `date` says less than the text did.
 */

const HEBREW_YEAR_OFFSET = 3760
const UNUSABLE_DATE = { date: null, isSimplified: true }
const QUALIFIER_PATTERN = /^(ABT|ABOUT|EST|ESTIMATED|CAL|CALCULATED|CIRCA|CIR|BEF|BEFORE|TO|AFT|AFTER|FROM)(?![A-Z])\.? ?(.+)$/
const QUALIFIERS_BY_KEYWORD = { BEF: 'before', BEFORE: 'before', TO: 'before', AFT: 'after', AFTER: 'after', FROM: 'after' }
const KEYWORDS_BY_QUALIFIER = { about: 'ABT', before: 'BEF', after: 'AFT' }
const RANGE_PATTERNS = [/^(?:BET|BETWEEN|BTW)\.? (.+?) ?(?: AND |&|-) ?(.+)$/, /^FROM (.+) TO (.+)$/, /^(\d{4}) ?[-–/] ?(\d{4})$/]
const CALENDAR_PATTERN = /^(?:@#D([A-Z ]+)@|(GREGORIAN|JULIAN|HEBREW|FRENCH_R)) ?(.+)$/
const DUAL_YEAR_PATTERN = /(^|[A-Z] )(\d{4})\/(\d{1,4})$/

/** Without a day, a French Republican date spans two Gregorian months or years, so only an approximate year is kept. */
function convertFrenchDate (text) {
  const frenchDate = parseDate(`@#DFRENCH R@ ${text}`)?.date
  const instant = frenchDate && toJsDate(frenchDate)
  if (!instant) return null
  const year = instant.getUTCFullYear()
  return createCalendarDate(frenchDate.day ? { year, month: instant.getUTCMonth() + 1, day: instant.getUTCDate() } : { qualifier: 'about', year })
}

/** Keeps the approximate year. The first three Hebrew months fall before January. */
function convertHebrewDate (text) {
  const hebrewDate = parseDate(`@#DHEBREW@ ${text}`)?.date
  return hebrewDate ? createCalendarDate({ qualifier: 'about', year: hebrewDate.year.value - HEBREW_YEAR_OFFSET - Number(hebrewDate.month <= 3) }) : null
}

/** @returns {ParsedDate} */
function parseSingleDate (text) {
  const [, escapedCalendar, namedCalendar, dateText = text] = CALENDAR_PATTERN.exec(text) ?? []
  const calendar = (escapedCalendar ?? namedCalendar)?.replace('_', ' ') ?? 'GREGORIAN'
  if (calendar === 'HEBREW') return { date: convertHebrewDate(dateText), isSimplified: true }
  if (calendar === 'FRENCH R') return { date: convertFrenchDate(dateText), isSimplified: true }
  if (calendar !== 'GREGORIAN' && calendar !== 'JULIAN') return UNUSABLE_DATE

  // In "11 FEB 1731/32" the second year counts from 1 January, as we do.
  const singleYearText = dateText.replace(DUAL_YEAR_PATTERN, (match, prefix, year, suffix) =>
    String(Number(year) + 1).endsWith(suffix) ? `${prefix}${Number(year) + 1}` : match)
  // A two-digit year is taken literally only where the calendar is named.
  const fullYearText = calendar === 'JULIAN' ? singleYearText.replace(/\b\d{1,2}$/, (year) => year.padStart(4, '0')) : singleYearText
  const [date, monthFirstDate] = ['en-GB', 'en-US'].map((locale) => parseTypedDate(fullYearText, { locale }))
  if (date !== monthFirstDate) return { date: createCalendarDate({ year: getDateParts(date)?.year }), isSimplified: true }
  return { date, isSimplified: calendar === 'JULIAN' || singleYearText !== dateText }
}

/** Returns what both ends have in common, otherwise about the middle year. */
function convertRange (startText, endText) {
  const [start, end] = [startText, endText].map((text) => getDateParts(parseSingleDate(text).date))
  if (!start?.year || !end?.year) return null
  if (start.year !== end.year) return createCalendarDate({ qualifier: 'about', year: Math.floor((start.year + end.year) / 2) })
  return createCalendarDate({ year: start.year, month: start.month === end.month ? start.month : null })
}

/** @returns {ParsedDate} */
function parseDateValue (text) {
  const rangeMatch = RANGE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)
  if (rangeMatch) return { date: convertRange(rangeMatch[1], rangeMatch[2]), isSimplified: true }

  const interpretedMatch = /^INT ([^(]+)/.exec(text)
  if (interpretedMatch) return { ...parseSingleDate(interpretedMatch[1].trim()), isSimplified: true }

  const [, keyword, dateText = text] = QUALIFIER_PATTERN.exec(text) ?? []
  const { date, isSimplified } = parseSingleDate(dateText)
  if (!date || !keyword) return { date, isSimplified }
  return {
    date: createCalendarDate({ ...getDateParts(date), qualifier: QUALIFIERS_BY_KEYWORD[keyword] ?? 'about' }),
    isSimplified: isSimplified || keyword === 'FROM' || keyword === 'TO'
  }
}

/**
 * Parses the value of a DATE line. Julian dates stay as written, as genealogists record them.
 * @returns {ParsedDate}
 */
export function parseGedcomDate (value) {
  const text = value.trim().replace(/^\((.*)\)$/, '$1').replace(/\s+/g, ' ').toUpperCase()
  if (/\bB\.? ?C\.?(E\.?)?(?![A-Z])/.test(text)) return UNUSABLE_DATE
  const parsedDate = parseDateValue(text)
  if (parsedDate.date) return parsedDate

  // A phrase such as "Spring 1890", or a month in another language, still gives the year.
  const years = text.match(/\b(?:1\d|20)\d\d\b/g) ?? []
  const hasUsableYear = years.length === 1 && !/@#D|^_/.test(text)
  return hasUsableYear ? { date: createCalendarDate({ qualifier: 'about', year: Number(years[0]) }), isSimplified: true } : UNUSABLE_DATE
}

/** Formats a CalendarDate for GEDCOM 5.5.1, where a date without a year can only be a phrase. */
export function formatGedcomDate (date) {
  const { qualifier, year, month, day } = getDateParts(date)
  const monthCode = month && MONTH_NAMES[month - 1].slice(0, 3).toUpperCase()
  const text = [KEYWORDS_BY_QUALIFIER[qualifier], day, monthCode, year && String(year).padStart(3, '0')].filter(Boolean).join(' ')
  return year ? text : `(${text})`
}
