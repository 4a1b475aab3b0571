import { getAge, getDateSortKey, isCertainlyBefore } from './dates/calendarDate.js'
import { formatYear } from './dates/formatDate.js'
import { getFirstName } from './personRules.js'

/**
 * @typedef {object} TimelineEntry
 * @property {string} key
 * @property {string | null} date
 * @property {object} [memory] Set for a memory.
 * @property {string} [title] Set for a life event.
 * @property {string} [place]
 * @property {string} [detail]
 * @property {string} [personId] Set for a life event that leads to a person.
 * @property {string} [yearLabel] Set on the first entry of each year.
 *
 * @typedef {object} TimelineFilter
 * @property {string | null} [type] A memory type, or LIFE_EVENT_TYPE.
 * @property {number | 'undated' | null} [decade] Where the timeline starts, such as 1980. It continues into earlier decades.
 */

export const LIFE_EVENT_TYPE = 'lifeEvent'
export const UNDATED = 'undated'

/** Returns the decade of a date's or a memory's sort key. */
export const getDecade = (sortKey) => /^\d/.test(sortKey) ? Number(sortKey.slice(0, 3)) * 10 : UNDATED

/** Returns a text that sorts after the keys of `decade`, and before those of the next. A colon sorts after every digit. */
export function getUpperSortKey (decade = null) {
  if (decade === null) return ':'
  return decade === UNDATED || decade < 0 ? '0' : `${String(decade / 10).padStart(3, '0')}:`
}

/** Formats "Rosa was 26". Returns '' if the age is unknown, or `date` is outside the person's life. */
export function formatAgeOn (person, date) {
  const age = isCertainlyBefore(person.deathDate, date) ? null : getAge(person.birthDate, date)
  return age?.years > 0 ? `${person.isSelf ? 'You were' : `${getFirstName(person.name)} was`} ${age.isExact ? '' : 'about '}${age.years}` : ''
}

export function formatAgeAtDeath ({ birthDate, deathDate }) {
  const age = getAge(birthDate, deathDate)
  return age?.years > 0 ? `Aged ${age.isExact ? '' : 'about '}${age.years}` : ''
}

/** @param {TimelineFilter} filter */
export function filterLifeEvents (lifeEvents, { type, decade }) {
  if (type && type !== LIFE_EVENT_TYPE) return []
  return lifeEvents.filter((event) => getDateSortKey(event.date) < getUpperSortKey(decade))
}

/** Returns `memoryDecades` and the decades of `lifeEvents`, each once, newest first and UNDATED last. */
export function mergeDecades (memoryDecades, lifeEvents) {
  const getRank = (decade) => decade === UNDATED ? -1 : decade
  const decades = new Set([...memoryDecades, ...lifeEvents.map((event) => getDecade(getDateSortKey(event.date)))])
  return [...decades].sort((decade, otherDecade) => getRank(otherDecade) - getRank(decade))
}

/** @returns {TimelineEntry[]} */
export function getLifeEvents (person) {
  return [
    { key: 'death', date: person.deathDate, title: 'Died', detail: formatAgeAtDeath(person) },
    { key: 'birth', date: person.birthDate, title: 'Born', place: person.birthPlace }
  ].filter((event) => event.date !== null)
}

/**
 * Merges life events into the memories loaded so far, newest first and undated last.
 * While more memories remain, events older than the last loaded one wait, so that no entry changes position later.
 * Given a `person`, each memory has their age as its `detail`.
 * @returns {TimelineEntry[]}
 */
export function buildTimeline ({ lifeEvents, memories, hasMoreMemories, person }) {
  const oldestSortKey = hasMoreMemories ? getDateSortKey(memories.at(-1).date) : ''
  const entries = [
    ...memories.map((memory) => ({ key: memory.id, date: memory.date, memory, detail: person && formatAgeOn(person, memory.date) })),
    ...lifeEvents.filter((event) => getDateSortKey(event.date) >= oldestSortKey)
  ].map((entry) => ({ ...entry, sortKey: getDateSortKey(entry.date) }))
  entries.sort((entry, otherEntry) => Number(entry.sortKey < otherEntry.sortKey) - Number(entry.sortKey > otherEntry.sortKey))

  return entries.map((entry, index) => {
    const isFirstOfYear = index === 0 || entries[index - 1].sortKey.slice(0, 4) !== entry.sortKey.slice(0, 4)
    return { ...entry, yearLabel: isFirstOfYear ? formatYear(entry.date) || 'Undated' : undefined }
  })
}
