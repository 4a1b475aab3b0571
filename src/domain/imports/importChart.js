import { createCalendarDate } from '../dates/calendarDate.js'
import { createDraftPerson } from './importDraft.js'
import { removeRefusedRelations } from './removeRefusedRelations.js'

const MISSING_LINKS_WARNING = { code: 'links_missing', message: 'We found names but no lines between them. Import the names, then link them in the tree.' }

/**
 * @param {{ people: { name: string, birthYear: number | null, deathYear: number | null, box: object }[], relations: { kind: string, fromIndex: number, toIndex: number }[] }} chart What the server read.
 * @returns {import('./importDraft.js').ImportDraft}
 */
export function importChart (chart) {
  const warnings = chart.relations.length === 0 && chart.people.length > 1 ? [MISSING_LINKS_WARNING] : []
  const people = chart.people.map(({ name, birthYear, deathYear, box }, index) => createDraftPerson({
    id: String(index),
    importKey: ['chart', chart.people[0].name, index, name, birthYear].join('|'),
    name,
    birthDate: createCalendarDate({ year: birthYear }),
    deathDate: createCalendarDate({ year: deathYear }),
    box
  }, warnings))
  const relations = chart.relations.map(({ kind, fromIndex, toIndex }) => ({ kind, fromPersonId: String(fromIndex), toPersonId: String(toIndex) }))
  return removeRefusedRelations({ people, relations, warnings })
}
