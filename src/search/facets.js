import { getDateParts } from '../domain/dates/calendarDate.js'
import { BOUNDARY_TERM, tokenizeText } from './text/tokenize.js'

// A facet is an index term that stands for a structured value, so dates and filters are answered by the same
// FTS5 expression as words. It starts with a character that no word has. In a query, a trailing * makes it a prefix.

const MIN_PHONE_DIGIT_COUNT = 3

const createFacet = (kind, value) => `${BOUNDARY_TERM}${kind}${value}`
const padNumber = (value, length) => String(value).padStart(length, '0')
const escapeValue = (value) => value.replace(/[^a-z0-9]/g, (character) => `·${character.charCodeAt(0)}·`)

export const getPersonFacet = (personId) => createFacet('p', escapeValue(personId))
export const getCollectionFacet = (collectionId) => createFacet('c', escapeValue(collectionId))
export const getTypeFacet = (type) => createFacet('k', escapeValue(type))
export const getTagFacet = (tag) => createFacet('g', escapeValue(tag.toLowerCase()))
export const getYearPrefixFacet = (digits) => createFacet('y', `${digits}*`)
export const getPhonePrefixFacet = (digits) => createFacet('t', `${digits}*`)

/** Stands for a whole name or title. */
export function getExactTextFacet (text) {
  return createFacet('x', tokenizeText(text).map((token) => token.term).join(BOUNDARY_TERM))
}

/** Returns the facet of a year, a month or a day. Without `year` it stands for that month or day in any year. */
export function getDateFacet ({ year, month, day }) {
  const monthAndDay = (month ? padNumber(month, 2) : '') + (day ? padNumber(day, 2) : '')
  if (!year) return createFacet('m', monthAndDay)
  return createFacet(month ? 'd' : 'y', padNumber(year, 4) + monthAndDay)
}

/** Returns each facet that finds the CalendarDate `date`. */
export function getDateFacets (date) {
  const { year, month, day } = getDateParts(date) ?? {}
  return [year && { year }, month && { month }, day && { month, day }, year && month && { year, month }, year && day && { year, month, day }]
    .filter(Boolean)
    .map(getDateFacet)
}

/** Covers `firstYear` to `lastYear` with the fewest years, decades, centuries and millennia. */
export function getYearRangeFacets (firstYear, lastYear) {
  const facets = []
  for (let year = firstYear; year <= lastYear;) {
    const exponent = [3, 2, 1, 0].find((power) => year % 10 ** power === 0 && year + 10 ** power - 1 <= lastYear)
    facets.push(createFacet('y', padNumber(year, 4).slice(0, 4 - exponent) + (exponent > 0 ? '*' : '')))
    year += 10 ** exponent
  }
  return facets
}

/** Returns a facet for each suffix of the number, so that a prefix query finds any run of its digits. */
export function getPhoneFacets (phone) {
  const digits = tokenizeText(phone.replace('(0)', '')).map((token) => token.term).join('').replace(/\D/g, '')
  return [...digits.slice(MIN_PHONE_DIGIT_COUNT - 1)].map((_, index) => createFacet('t', digits.slice(index)))
}
