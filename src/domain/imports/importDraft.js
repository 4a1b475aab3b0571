import { formatDate } from '../dates/formatDate.js'
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.js'
import { getLifeDateErrors } from '../personRules.js'

/**
 * What a GEDCOM file, the contacts or a chart suggest. Nothing in it is saved yet.
 * @typedef {object} ImportDraft
 * @property {DraftPerson[]} people
 * @property {import('../trees/relationRules.js').Relation[]} relations Between the ids of `people`.
 * @property {ImportWarning[]} warnings
 *
 * @typedef {object} DraftPerson Also has the fields of a Person and a PersonNote.
 * @property {string} id Unique within the draft.
 * @property {string} importKey Equal whenever the same source is imported again.
 * @property {string} [photoUri]
 * @property {{ x: number, y: number, w: number, h: number }} [box] Fractions of the chart's photo.
 *
 * @typedef {object} ImportWarning One entry of the import report.
 * @property {string} code
 * @property {string} message In the user's words.
 */

export const UNKNOWN_NAME = 'Unknown'

const SHORT_FIELD_NAMES = ['name', 'birthName', 'nickname', 'birthPlace', 'relationLabel', 'phone', 'email', 'address']
const DATE_LABELS = { birthDate: 'Birth date', deathDate: 'Date of death' }

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
const truncateText = (text, maxLength) => text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')

export function appendNote (notes, text) {
  return truncateText(notes ? `${notes}\n${text}` : text, MAX_TEXT_LENGTH)
}

/**
 * Returns a DraftPerson that the entity schemas accept. A value that does not fit moves to the notes.
 * @param {Partial<DraftPerson>} values
 * @param {ImportWarning[]} warnings Receives an entry for each such value.
 * @returns {DraftPerson}
 */
export function createDraftPerson (values, warnings) {
  const person = { gender: null, birthDate: null, deathDate: null, isDeceased: false, notes: '', ...values }
  for (const fieldName of SHORT_FIELD_NAMES) person[fieldName] = (person[fieldName] ?? '').replace(/\s+/g, ' ').trim().normalize('NFC')
  person.name ||= UNKNOWN_NAME

  for (const fieldName of SHORT_FIELD_NAMES.filter((name) => person[name].length > MAX_NAME_LENGTH)) {
    person.notes = appendNote(person.notes, person[fieldName])
    person[fieldName] = truncateText(person[fieldName], MAX_NAME_LENGTH).trim()
    warnings.push({ code: 'text_shortened', message: `${person.name}: a name or place was over ${MAX_NAME_LENGTH} characters. All of it is in their notes.` })
  }
  for (const [fieldName, reason] of Object.entries(getLifeDateErrors(person))) {
    const dateText = formatDate(person[fieldName])
    person.notes = appendNote(person.notes, `${DATE_LABELS[fieldName]}: ${dateText}`)
    person[fieldName] = null
    warnings.push({ code: 'date_unusable', message: `${person.name}: “${dateText}” is in their notes. ${reason}` })
  }
  if (person.notes.length > MAX_TEXT_LENGTH) {
    person.notes = truncateText(person.notes, MAX_TEXT_LENGTH)
    warnings.push({ code: 'text_shortened', message: `${person.name}: only the first 100,000 characters of their notes fit.` })
  }
  return person
}
