import { formatGedcomDate } from './gedcomDates.js'

/** Splits between two non-spaces where it can, because some readers trim the ends of a CONC line. */
const CHUNK_PATTERN = /.{1,50}(?! )(?<! )|.{1,50}/gsu
const SEXES_BY_GENDER = { female: 'F', male: 'M', other: 'X' }
const PEDIGREES_BY_PARENT_TYPE = { adoptive: 'adopted', foster: 'foster' }
const RELATIONSHIPS_BY_PARENT_TYPE = { birth: 'Natural', adoptive: 'Adopted', step: 'Step', foster: 'Foster' }
const MAX_UNSPLIT_LENGTH = 200
const HEADER_LINES = ['0 HEAD', '1 SOUR Kinleaf', '1 SUBM @U1@', '1 GEDC', '2 VERS 5.5.1', '2 FORM LINEAGE-LINKED', '1 CHAR UTF-8', '0 @U1@ SUBM', '1 NAME Kinleaf']

/** Returns the lines that hold `text`, or none if it is empty. Line breaks become CONT lines, so no text can start a record. */
function formatText (level, tag, text) {
  if (!text) return []
  return text.split(/\r\n|[\r\n]/).flatMap((line, lineIndex) => {
    const printableLine = line.replace(/(?!\t)\p{Cc}/gu, ' ')
    const chunks = printableLine.length > MAX_UNSPLIT_LENGTH ? printableLine.match(CHUNK_PATTERN) : [printableLine]
    const firstPrefix = lineIndex === 0 ? `${level} ${tag}` : `${level + 1} CONT`
    return chunks.map((chunk, index) => [index === 0 ? firstPrefix : `${level + 1} CONC`, chunk.replaceAll('@', '@@')].filter(Boolean).join(' '))
  })
}

function formatEvent (tag, date, place) {
  return date || place ? [`1 ${tag}`, ...date ? [`2 DATE ${formatGedcomDate(date)}`] : [], ...formatText(2, 'PLAC', place)] : []
}

/** Kinleaf keeps a name as one text, so its last word is marked as the surname. */
const markSurname = (name) => name.replaceAll('/', ' ').replace(/ (\S+)( (?:Jr|Sr|II|III|IV)\.?)?$/, ' /$1/$2')

function formatIndividual (person, includePrivateNotes) {
  return [
    ...formatText(1, 'NAME', markSurname(person.name)),
    ...formatText(2, 'NICK', person.nickname),
    ...person.birthName ? [...formatText(1, 'NAME', `/${person.birthName}/`), '2 TYPE birth'] : [],
    `1 SEX ${SEXES_BY_GENDER[person.gender] ?? 'U'}`,
    ...formatEvent('BIRT', person.birthDate, person.birthPlace),
    ...person.isDeceased && !person.deathDate ? ['1 DEAT Y'] : formatEvent('DEAT', person.deathDate),
    ...formatText(1, 'NOTE', includePrivateNotes ? person.notes : ''),
    ...formatText(1, '_UID', person.id)
  ]
}

/** Returns one family per couple, per other set of parents, and per sibling relation. */
function groupFamilies (relations, peopleById) {
  const familiesByKey = new Map()
  function getFamily (partnerIds, key = [...partnerIds].sort().join()) {
    if (!familiesByKey.has(key)) familiesByKey.set(key, { pointer: `@F${familiesByKey.size + 1}@`, partners: assignRoles(partnerIds, peopleById), children: [] })
    return familiesByKey.get(key)
  }

  const parentTypesByChildId = new Map()
  for (const relation of relations) {
    const { kind, fromPersonId, toPersonId, parentType } = relation
    if (kind === 'spouse') getFamily([fromPersonId, toPersonId]).marriage = relation
    else if (kind === 'sibling') getFamily([], `siblings:${fromPersonId},${toPersonId}`).children = [{ id: fromPersonId }, { id: toPersonId }]
    else parentTypesByChildId.set(toPersonId, { ...parentTypesByChildId.get(toPersonId), [fromPersonId]: parentType ?? 'birth' })
  }
  for (const [id, parentTypes] of parentTypesByChildId) getFamily(Object.keys(parentTypes)).children.push({ id, parentTypes })
  return [...familiesByKey.values()]
}

/** A family has one HUSB and one WIFE line, whatever the partners' genders. */
function assignRoles (partnerIds, peopleById) {
  const [firstGender, secondGender] = partnerIds.map((id) => peopleById.get(id).gender)
  const isFirstWife = firstGender !== secondGender && (firstGender === 'female' || secondGender === 'male')
  return partnerIds.map((id, index) => ({ id, role: (index === 0) === isFirstWife ? 'WIFE' : 'HUSB' }))
}

/** PEDI cannot say "step" or tell two parents apart, so each type is also written as the widely read _FREL and _MREL. */
function formatFamily ({ partners, children, marriage }, pointersById) {
  const formatParentTypes = (parentTypes) => partners.map(({ id, role }) => `2 ${role === 'HUSB' ? '_FREL' : '_MREL'} ${RELATIONSHIPS_BY_PARENT_TYPE[parentTypes[id]]}`)
  return [
    ...partners.map(({ id, role }) => `1 ${role} ${pointersById.get(id)}`),
    ...children.flatMap(({ id, parentTypes }) => [`1 CHIL ${pointersById.get(id)}`, ...formatParentTypes(parentTypes)]),
    ...partners.length > 1 && !marriage ? ['1 _COUPLE N'] : [],
    ...formatEvent('MARR', marriage?.startDate),
    ...marriage?.hasEnded && !marriage.endDate ? ['1 DIV Y'] : formatEvent('DIV', marriage?.endDate)
  ]
}

function listLinkLinesById (families, people) {
  const linesById = new Map(people.map(({ id }) => [id, []]))
  for (const { pointer, partners, children } of families) {
    for (const { id } of partners) linesById.get(id).push(`1 FAMS ${pointer}`)
    for (const { id, parentTypes = {} } of children) {
      const types = [...new Set(Object.values(parentTypes))]
      linesById.get(id).push(`1 FAMC ${pointer}`, ...formatText(2, 'PEDI', types.length === 1 && PEDIGREES_BY_PARENT_TYPE[types[0]]))
    }
  }
  return linesById
}

/**
 * Returns a tree as GEDCOM 5.5.1, the version that most programs read. Save it as UTF-8.
 * @param {{ people: object[], relations: object[] }} graph
 * @param {{ includePrivateNotes?: boolean }} [options]
 */
export function exportGedcom ({ people, relations }, { includePrivateNotes = false } = {}) {
  const peopleById = new Map(people.map((person) => [person.id, person]))
  const pointersById = new Map(people.map((person, index) => [person.id, `@I${index + 1}@`]))
  const families = groupFamilies(relations.filter((relation) => peopleById.has(relation.fromPersonId) && peopleById.has(relation.toPersonId)), peopleById)
  const linkLinesById = listLinkLinesById(families, people)
  return [
    ...HEADER_LINES,
    ...people.flatMap((person) => [`0 ${pointersById.get(person.id)} INDI`, ...formatIndividual(person, includePrivateNotes), ...linkLinesById.get(person.id)]),
    ...families.flatMap((family) => [`0 ${family.pointer} FAM`, ...formatFamily(family, pointersById)]),
    '0 TRLR',
    ''
  ].join('\r\n')
}
