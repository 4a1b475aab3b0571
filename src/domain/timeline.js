import { getDateSortKey } from './dates/calendarDate.js'
import { formatYear } from './dates/formatDate.js'

/**
 * @typedef {object} TimelineEntry
 * @property {string} key
 * @property {string | null} date
 * @property {object} [memory] Set for a memory.
 * @property {string} [title] Set for a life event.
 * @property {string} [place]
 * @property {string} [detail]
 * @property {string} [yearLabel] Set on the first entry of each year.
 */

/** @returns {TimelineEntry[]} */
export function getLifeEvents (person) {
  return [
    { key: 'death', date: person.deathDate, title: 'Died' },
    { key: 'birth', date: person.birthDate, title: 'Born', place: person.birthPlace }
  ].filter((event) => event.date !== null)
}

/**
 * Merges life events into the memories loaded so far, newest first and undated last.
 * While more memories remain, events older than the last loaded one wait, so that no entry changes position later.
 * @returns {TimelineEntry[]}
 */
export function buildTimeline ({ lifeEvents, memories, hasMoreMemories }) {
  const oldestSortKey = hasMoreMemories ? getDateSortKey(memories.at(-1).date) : ''
  const entries = [
    ...memories.map((memory) => ({ key: memory.id, date: memory.date, memory })),
    ...lifeEvents.filter((event) => getDateSortKey(event.date) >= oldestSortKey)
  ].map((entry) => ({ ...entry, sortKey: getDateSortKey(entry.date) }))
  entries.sort((entry, otherEntry) => Number(entry.sortKey < otherEntry.sortKey) - Number(entry.sortKey > otherEntry.sortKey))

  return entries.map((entry, index) => {
    const isFirstOfYear = index === 0 || entries[index - 1].sortKey.slice(0, 4) !== entry.sortKey.slice(0, 4)
    return { ...entry, yearLabel: isFirstOfYear ? formatYear(entry.date) || 'Undated' : undefined }
  })
}
