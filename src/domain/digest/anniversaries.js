import { getDateParts } from '../dates/calendarDate.js'

/**
 * A date that recurs each year.
 * @typedef {object} Anniversary
 * @property {'birthday' | 'death' | 'wedding' | 'event' | 'memory'} kind
 * @property {string} monthDay `MM-DD`
 * @property {number | null} year
 * @property {string[]} personIds Whose day it is. A couple's ids are sorted, so that two trees give the same pair.
 */

function createAnniversaries (kind, date, personIds = []) {
  const parts = getDateParts(date)
  if (!parts?.day || parts.qualifier) return []
  return [{ kind, monthDay: date.slice(-5), year: parts.year, personIds }]
}

/** The anniversaries of a record, by its entity. @type {Record<string, (record: object) => Anniversary[]>} */
export const ANNIVERSARY_SOURCES = {
  person: ({ id, birthDate, deathDate }) => [...createAnniversaries('birthday', birthDate, [id]), ...createAnniversaries('death', deathDate, [id])],
  relation: ({ kind, startDate, endDate, hasEnded, fromPersonId, toPersonId }) =>
    kind === 'spouse' && !hasEnded && !endDate ? createAnniversaries('wedding', startDate, [fromPersonId, toPersonId].sort()) : [],
  memory: ({ type, date }) => createAnniversaries(type === 'event' ? 'event' : 'memory', date).filter(({ year }) => year !== null)
}

/**
 * Splits the days from `fromDate` to `toDate` into one range of `MM-DD` per calendar year.
 * In a year without 29 February, a range that ends on the 28th includes it.
 * @returns {{ year: number, firstMonthDay: string, lastMonthDay: string }[]}
 */
export function getMonthDayRanges (fromDate, toDate) {
  const [firstYear, lastYear] = [fromDate, toDate].map((date) => getDateParts(date).year)
  const endsOnCommonFebruary = toDate.endsWith('02-28') && getDateParts(`${lastYear}-02-29`) === null
  const finalMonthDay = endsOnCommonFebruary ? '02-29' : toDate.slice(-5)
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => ({
    year: firstYear + index,
    firstMonthDay: index === 0 ? fromDate.slice(-5) : '01-01',
    lastMonthDay: firstYear + index === lastYear ? finalMonthDay : '12-31'
  }))
}
