import { UNKNOWN_NAME, createDraftPerson } from '../imports/importDraft.js'
import { describeEvent, readEventDate, readNotes } from './gedcomEvents.js'
import { getChild, getChildValue, getChildren, getValue } from './gedcomNodes.js'

const GENDERS_BY_SEX = { F: 'female', M: 'male', X: 'other' }
const BIRTH_NAME_TYPES = ['birth', 'maiden']

/** The events and facts that become lines of the person's notes. */
const LABELS_BY_TAG = {
  ADOP: 'Adopted',
  BAPM: 'Baptised',
  BARM: 'Bar mitzvah',
  BASM: 'Bat mitzvah',
  BURI: 'Buried',
  CENS: 'Census',
  CHR: 'Christened',
  CONF: 'Confirmed',
  CREM: 'Cremated',
  DSCR: 'Description',
  EDUC: 'Education',
  EMIG: 'Emigrated',
  EVEN: 'Event',
  FACT: 'Fact',
  GRAD: 'Graduated',
  IMMI: 'Immigrated',
  NATI: 'Nationality',
  NATU: 'Naturalised',
  OCCU: 'Occupation',
  PROB: 'Probate',
  RELI: 'Religion',
  RESI: 'Lived',
  RETI: 'Retired',
  TITL: 'Title',
  WILL: 'Will',
  _MILT: 'Military service'
}

export const INDIVIDUAL_TAGS = new Set([...Object.keys(LABELS_BY_TAG), 'NAME', 'SEX', 'BIRT', 'DEAT', 'NOTE', 'SNOTE', 'FAMC', 'FAMS', 'PHON', 'EMAIL', 'ADDR'])

function getFullName (nameNode) {
  const name = getValue(nameNode).replace(/[/\s]+/g, ' ').trim()
  return name || ['GIVN', 'SPFX', 'SURN', 'NSFX'].map((tag) => getChildValue(nameNode, tag)).filter(Boolean).join(' ')
}

const getSurname = (nameNode) => /\/(.*)\//.exec(getValue(nameNode))?.[1].trim() || getChildValue(nameNode, 'SURN')

/** The first NAME is the preferred one, as the standard says. */
function readNames (record, context) {
  const nameNodes = getChildren(record, 'NAME').filter(getFullName)
  const [preferredNode, ...otherNodes] = nameNodes
  const birthNode = otherNodes.find((node) => BIRTH_NAME_TYPES.includes(getChildValue(node, 'TYPE').toLowerCase()))
  const marriedNames = nameNodes.flatMap((node) => getChildren(node, '_MARNM')).map(getFullName).filter(Boolean)
  return {
    name: getFullName(preferredNode) || UNKNOWN_NAME,
    birthName: getSurname(birthNode) || getFullName(birthNode),
    nickname: getChildren(record, 'NAME').map((node) => getChildValue(node, 'NICK')).find(Boolean),
    noteLines: [
      ...marriedNames.map((name) => `Married name: ${name}`),
      ...otherNodes.filter((node) => node !== birthNode).map((node) => `Also known as: ${getFullName(node)}`),
      ...nameNodes.flatMap((node) => readNotes(node, context))
    ]
  }
}

/** The first event of `tag` fills the field, and alternative ones go to the notes. */
function readLifeEvent (record, { tag, label, dateLabel, subject, includePlace }, context) {
  const [event, ...otherEvents] = getChildren(record, tag)
  if (!event) return { date: null, noteLines: [] }
  const { date, noteLines } = readEventDate(event, { label: dateLabel, subject }, context)
  return {
    date,
    noteLines: [
      ...noteLines,
      ...describeEvent(event, label, context, { includeDate: false, includePlace }),
      ...otherEvents.flatMap((otherEvent) => describeEvent(otherEvent, `${label} (another record)`, context))
    ]
  }
}

/**
 * @param {import('./gedcomNodes.js').GedcomNode} record An INDI record.
 * @param {import('./gedcomEvents.js').ReadContext & { fileKey: string }} context
 * @returns {import('../imports/importDraft.js').DraftPerson}
 */
export function readIndividual (record, context) {
  const { noteLines: nameLines, ...names } = readNames(record, context)
  const birth = readLifeEvent(record, { tag: 'BIRT', label: 'Born', dateLabel: 'Birth date', subject: names.name, includePlace: false }, context)
  const death = readLifeEvent(record, { tag: 'DEAT', label: 'Died', dateLabel: 'Date of death', subject: names.name, includePlace: true }, context)
  const eventLines = record.children
    .filter((child) => Object.hasOwn(LABELS_BY_TAG, child.tag))
    .flatMap((event) => describeEvent(event, getChildValue(event, 'TYPE') || LABELS_BY_TAG[event.tag], context))

  return createDraftPerson({
    ...names,
    id: String(record.indexRelative),
    importKey: getChildValue(record, 'UID') || getChildValue(record, '_UID') || [context.fileKey, record.pointer, names.name, birth.date].join('|'),
    gender: GENDERS_BY_SEX[getChildValue(record, 'SEX').charAt(0).toUpperCase()] ?? null,
    birthDate: birth.date,
    birthPlace: getChildValue(getChild(record, 'BIRT'), 'PLAC'),
    deathDate: death.date,
    isDeceased: ['DEAT', 'BURI', 'CREM'].flatMap((tag) => getChildren(record, tag)).some((event) => getValue(event) !== 'N'),
    phone: getChildValue(record, 'PHON'),
    email: getChildValue(record, 'EMAIL'),
    address: getChildValue(record, 'ADDR'),
    notes: [...readNotes(record, context), ...nameLines, ...birth.noteLines, ...death.noteLines, ...eventLines].join('\n')
  }, context.warnings)
}
