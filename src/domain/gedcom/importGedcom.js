import { KinleafError } from '../errors.js'
import { removeRefusedRelations } from '../imports/removeRefusedRelations.js'
import { MAX_GEDCOM_PERSON_COUNT } from '../limits.js'
import { getChildValue } from './gedcomNodes.js'
import { parseRecords } from './parseRecords.js'
import { FAMILY_TAGS, readFamilies } from './readFamilies.js'
import { INDIVIDUAL_TAGS, readIndividual } from './readIndividual.js'

/** Identifiers and edit times of the exporting program, which nobody would miss. */
const BOOKKEEPING_TAGS = new Set(['CHAN', 'CREA', 'RIN', 'UID', '_UID', '_UPD', '_COUPLE', 'SUBM'])
const OMISSION_MESSAGES_BY_TAG = {
  SOUR: 'Sources and citations were left out, because Kinleaf has no place for them.',
  OBJE: 'Photos and documents were left out, because a GEDCOM file only names them.'
}

function listOmissions (records) {
  const omittedTags = new Set()
  for (const record of records) {
    const knownTags = record.tag === 'INDI' ? INDIVIDUAL_TAGS : FAMILY_TAGS
    for (const child of record.children) {
      if (!knownTags.has(child.tag) && !BOOKKEEPING_TAGS.has(child.tag)) omittedTags.add(child.tag)
      for (const { tag } of child.children) if (Object.hasOwn(OMISSION_MESSAGES_BY_TAG, tag)) omittedTags.add(tag)
    }
  }
  const otherTags = [...omittedTags].filter((tag) => !Object.hasOwn(OMISSION_MESSAGES_BY_TAG, tag)).sort()
  return [
    ...Object.entries(OMISSION_MESSAGES_BY_TAG).filter(([tag]) => omittedTags.has(tag)).map(([, message]) => message),
    ...otherTags.length > 0 ? [`Details that Kinleaf has no place for were left out. The file calls them ${otherTags.join(', ')}.`] : []
  ].map((message) => ({ code: 'details_omitted', message }))
}

function indexRecords (records, warnings) {
  const recordsByPointer = new Map()
  for (const record of records.filter(({ pointer }) => pointer)) {
    if (!recordsByPointer.has(record.pointer)) recordsByPointer.set(record.pointer, record)
    else warnings.push({ code: 'link_refused', message: `Two entries in the file share the number ${record.pointer}. Its links go to the first.` })
  }
  return recordsByPointer
}

/**
 * Reads GEDCOM 5.5, 5.5.1 or 7. Throws what `parseRecords` does, `gedcom_empty` or `gedcom_too_many_people`.
 * @param {Uint8Array} bytes
 * @returns {import('../imports/importDraft.js').ImportDraft}
 */
export function importGedcom (bytes) {
  const { records, warnings } = parseRecords(bytes)
  const individuals = records.filter(({ tag }) => tag === 'INDI')
  const families = records.filter(({ tag }) => tag === 'FAM')
  if (individuals.length === 0) throw new KinleafError('gedcom_empty', 'the file has no INDI record')
  if (individuals.length > MAX_GEDCOM_PERSON_COUNT) {
    throw new KinleafError('gedcom_too_many_people', `personCount ${individuals.length} is above ${MAX_GEDCOM_PERSON_COUNT}`, { personCount: individuals.length })
  }

  // Pointers such as @I1@ recur in every file, so import keys also carry the file's first name.
  const context = { recordsByPointer: indexRecords(records, warnings), warnings, fileKey: getChildValue(individuals[0], 'NAME') }
  const peopleByRecord = new Map(individuals.map((record) => [record, readIndividual(record, context)]))
  const relations = readFamilies(families, peopleByRecord, context)
  return removeRefusedRelations({ people: [...peopleByRecord.values()], relations, warnings: [...listOmissions([...individuals, ...families]), ...warnings] })
}
