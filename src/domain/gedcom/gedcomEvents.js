import { formatDate } from '../dates/formatDate.js'
import { parseGedcomDate } from './gedcomDates.js'
import { getChild, getChildValue, getValue, isPointer } from './gedcomNodes.js'

/**
 * @typedef {object} ReadContext
 * @property {Map<string, import('./gedcomNodes.js').GedcomNode>} recordsByPointer
 * @property {import('../imports/importDraft.js').ImportWarning[]} warnings
 */

/** Returns the texts of the notes directly under `node`, whether inline or shared. */
export function readNotes (node, { recordsByPointer }) {
  return node.children
    .filter((child) => child.tag === 'NOTE' || child.tag === 'SNOTE')
    .map((note) => isPointer(getValue(note)) ? getValue(recordsByPointer.get(getValue(note))) : getValue(note))
    .filter(Boolean)
}

/** GEDCOM 7 moves a date's free text to a PHRASE line. */
const getDateText = (event) => getChildValue(event, 'DATE') || getChildValue(getChild(event, 'DATE'), 'PHRASE')

/** Returns "Buried: 3 May 1994, Uppsala" and the event's notes, for an event that has no field of its own. */
export function describeEvent (event, label, context, { includeDate = true, includePlace = true } = {}) {
  const dateText = includeDate ? getDateText(event) : ''
  const { date, isSimplified } = parseGedcomDate(dateText)
  const details = [
    getValue(event) === 'Y' ? '' : getValue(event),
    isSimplified ? dateText : formatDate(date),
    includePlace ? getChildValue(event, 'PLAC') || getChildValue(event, 'ADDR') : '',
    getChildValue(event, 'CAUS')
  ].filter(Boolean)
  return [...details.length > 0 ? [`${label}: ${details.join(', ')}`] : [], ...readNotes(event, context)]
}

/**
 * Reads the date of `event`. If that loses anything, the original text goes to `noteLines` and the report.
 * @param {{ label: string, subject: string }} description `subject` names the people in the report.
 * @returns {{ date: string | null, noteLines: string[] }}
 */
export function readEventDate (event, { label, subject }, { warnings }) {
  const dateText = getDateText(event)
  if (!dateText) return { date: null, noteLines: [] }
  const { date, isSimplified } = parseGedcomDate(dateText)
  if (!isSimplified) return { date, noteLines: [] }
  warnings.push(date
    ? { code: 'date_simplified', message: `${subject}: the ${label.toLowerCase()} “${dateText}” became ${formatDate(date)}. The original is in their notes.` }
    : { code: 'date_unusable', message: `${subject}: the ${label.toLowerCase()} “${dateText}” isn’t a date Kinleaf can use, so it is in their notes.` })
  return { date, noteLines: [`${label}: ${dateText}`] }
}
