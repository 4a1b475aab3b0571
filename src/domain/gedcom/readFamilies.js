import { appendNote } from '../imports/importDraft.js'
import { describeEvent, readEventDate, readNotes } from './gedcomEvents.js'
import { getChild, getChildValue, getChildren, getValue } from './gedcomNodes.js'

/** GEDCOM 7's pointer to nobody. */
const VOID_POINTER = '@VOID@'
const PARENT_TYPE_PATTERNS = [['adoptive', /^adop/i], ['foster', /^(foster|guardian)/i], ['step', /^step/i], ['birth', /^(birth|natural|biological)/i]]
const PEDIGREE_TAGS_BY_ROLE = { HUSB: '_FREL', WIFE: '_MREL' }
const LABELS_BY_TAG = { ENGA: 'Engaged', MARB: 'Banns', MARL: 'Marriage licence', ANUL: 'Annulled', EVEN: 'Family event', RESI: 'Lived' }

export const FAMILY_TAGS = new Set([...Object.keys(LABELS_BY_TAG), 'HUSB', 'WIFE', 'CHIL', 'MARR', 'DIV', 'NOTE', 'SNOTE'])

/** Programs record the type on either side of the link, for one parent or for both. */
function getParentType ({ family, role, childRecord }) {
  const isThisFamily = (node) => getValue(node) === family.pointer
  const childLink = getChildren(family, 'CHIL').find((node) => getValue(node) === childRecord.pointer)
  const familyLink = getChildren(childRecord, 'FAMC').find(isThisFamily)
  const adoptionLink = getChildren(childRecord, 'ADOP').flatMap((event) => getChildren(event, 'FAMC')).find(isThisFamily)
  const adopterRole = getChildValue(adoptionLink, 'ADOP').toUpperCase()
  const pedigrees = [
    getChildValue(childLink, PEDIGREE_TAGS_BY_ROLE[role]),
    getChildValue(familyLink, PEDIGREE_TAGS_BY_ROLE[role]),
    adoptionLink && [role, 'BOTH', ''].includes(adopterRole) ? 'adopted' : '',
    getChildValue(familyLink, 'PEDI'),
    getChildValue(getChild(familyLink, 'PEDI'), 'PHRASE')
  ]
  const findType = (pedigree) => PARENT_TYPE_PATTERNS.find(([, pattern]) => pattern.test(pedigree))?.[0]
  return pedigrees.map(findType).find(Boolean) ?? 'birth'
}

/** Returns the members of each family by its pointer, also where only the individual names the link. */
function listMembersByFamily (peopleByRecord) {
  const membersByPointer = new Map()
  for (const record of peopleByRecord.keys()) {
    for (const link of record.children.filter(({ tag }) => tag === 'FAMC' || tag === 'FAMS')) {
      if (!membersByPointer.has(getValue(link))) membersByPointer.set(getValue(link), [])
      membersByPointer.get(getValue(link)).push({ record, role: link.tag === 'FAMC' ? 'CHIL' : getChildValue(record, 'SEX') === 'F' ? 'WIFE' : 'HUSB' })
    }
  }
  return membersByPointer
}

function readMembers (family, linkedMembers, peopleByRecord, { recordsByPointer, warnings }) {
  const listedMembers = family.children
    .filter((link) => ['HUSB', 'WIFE', 'CHIL'].includes(link.tag) && getValue(link) !== VOID_POINTER)
    .map((link) => ({ role: link.tag, record: recordsByPointer.get(getValue(link)) }))
  const members = [...listedMembers, ...linkedMembers]
    .filter(({ record }) => peopleByRecord.has(record))
    .map((member) => ({ ...member, person: peopleByRecord.get(member.record) }))
  if (listedMembers.some(({ record }) => !peopleByRecord.has(record))) {
    const subject = members.length > 0 ? `${members[0].person.name}’s family` : 'A family'
    warnings.push({ code: 'link_refused', message: `${subject} links to someone who isn’t in the file.` })
  }
  const removeRepeats = (list) => list.filter((member, index) => list.findIndex(({ record }) => record === member.record) === index)
  return {
    partners: removeRepeats(members.filter(({ role }) => role !== 'CHIL')),
    children: removeRepeats(members.filter(({ role }) => role === 'CHIL'))
  }
}

/** Returns the couple's dates, and adds the rest of the family's events to each partner's notes. */
function readFamilyEvents (family, partners, context) {
  const subject = partners.map(({ person }) => person.name).join(' and ') || 'A family'
  const [marriage, ...laterMarriages] = getChildren(family, 'MARR')
  const divorce = getChild(family, 'DIV')
  const start = readEventDate(marriage, { label: 'Marriage date', subject }, context)
  const end = readEventDate(divorce, { label: 'Divorce date', subject }, context)
  const isCouple = partners.length > 1
  const noteLines = [
    ...start.noteLines,
    ...end.noteLines,
    ...marriage ? describeEvent(marriage, 'Married', context, { includeDate: !isCouple }) : [],
    ...laterMarriages.flatMap((event) => describeEvent(event, 'Married again', context)),
    ...family.children.filter(({ tag }) => Object.hasOwn(LABELS_BY_TAG, tag)).flatMap((event) => describeEvent(event, LABELS_BY_TAG[event.tag], context)),
    ...readNotes(family, context)
  ]
  if (noteLines.length > 0) for (const { person } of partners) person.notes = appendNote(person.notes, noteLines.join('\n'))
  return { startDate: start.date, endDate: end.date, hasEnded: Boolean(divorce) && getValue(divorce) !== 'N' }
}

function readFamily (family, { partners, children }, context) {
  const createRelation = (kind, from, to, fields) => ({ kind, fromPersonId: from.person.id, toPersonId: to.person.id, ...fields })
  const dates = readFamilyEvents(family, partners, context)
  // Siblings whose parents are unknown have nobody else to connect them.
  if (partners.length === 0) return children.slice(1).map((child, index) => createRelation('sibling', children[index], child))
  const isCouple = partners.length > 1 && getChildValue(family, '_COUPLE') !== 'N'
  return [
    ...isCouple ? [createRelation('spouse', partners[0], partners[1], dates)] : [],
    ...children.flatMap((child) => partners.map((partner) =>
      createRelation('parent', partner, child, { parentType: getParentType({ family, role: partner.role, childRecord: child.record }) })))
  ]
}

/**
 * Returns every relation that the FAM records state, whether or not a tree allows it.
 * @param {Map<import('./gedcomNodes.js').GedcomNode, import('../imports/importDraft.js').DraftPerson>} peopleByRecord
 * @param {import('./gedcomEvents.js').ReadContext} context
 */
export function readFamilies (families, peopleByRecord, context) {
  const membersByPointer = listMembersByFamily(peopleByRecord)
  for (const [pointer, [{ record }]] of membersByPointer) {
    if (pointer === VOID_POINTER || context.recordsByPointer.has(pointer)) continue
    context.warnings.push({ code: 'link_refused', message: `${peopleByRecord.get(record).name} links to a family that isn’t in the file.` })
  }
  return families.flatMap((family) => readFamily(family, readMembers(family, membersByPointer.get(family.pointer) ?? [], peopleByRecord, context), context))
}
