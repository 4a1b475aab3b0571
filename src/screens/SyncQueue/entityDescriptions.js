import { formatDate } from '../../domain/dates/formatDate.js'
import { MEMORY_TYPE_LABELS } from '../../domain/memoryText.js'

/**
 * How the queue screen names a record and compares two versions of it.
 * @typedef {object} EntityDescription
 * @property {string} label
 * @property {string} icon
 * @property {(fields: object, personNamesById: Map<string, string>) => string} [getTitle]
 * @property {(fields: object, personNamesById: Map<string, string>) => Record<string, string>} [getValuesByLabel] For entities that keep other versions.
 */

const formatOptionalDate = (date) => date ? formatDate(date) : ''

/** @type {Record<string, EntityDescription>} */
const DESCRIPTIONS_BY_ENTITY = {
  person: {
    label: 'Person',
    icon: 'person-outline',
    getTitle: (person) => person.name,
    getValuesByLabel: (person) => ({
      Name: person.name,
      'Birth name': person.birthName,
      Nickname: person.nickname,
      Gender: person.gender,
      Born: formatOptionalDate(person.birthDate),
      'Place of birth': person.birthPlace,
      Died: formatOptionalDate(person.deathDate) || (person.isDeceased ? 'Date unknown' : '')
    })
  },
  personNote: {
    label: 'Private notes',
    icon: 'document-text-outline',
    getTitle: (note, personNamesById) => personNamesById.get(note.personId),
    getValuesByLabel: (note) => ({
      Relation: note.relationLabel,
      Notes: note.notes,
      Tags: note.tags.join(', '),
      Phone: note.phone,
      'E-mail': note.email,
      Address: note.address
    })
  },
  memory: {
    label: 'Memory',
    icon: 'sparkles-outline',
    getTitle: (memory) => memory.title || MEMORY_TYPE_LABELS[memory.type],
    getValuesByLabel: (memory, personNamesById) => ({
      Title: memory.title,
      Type: MEMORY_TYPE_LABELS[memory.type],
      Date: formatOptionalDate(memory.date),
      Story: memory.body,
      People: memory.personIds.map((personId) => personNamesById.get(personId)).filter(Boolean).join(', ')
    })
  },
  book: { label: 'Book', icon: 'book-outline', getTitle: (book) => book.title },
  face: { label: 'Face in a photo', icon: 'scan-outline', getTitle: (face, personNamesById) => personNamesById.get(face.personId) },
  media: { label: 'Photo or recording', icon: 'image-outline', getTitle: (media) => media.caption },
  tree: { label: 'Family tree', icon: 'git-network-outline', getTitle: (tree) => tree.name, getValuesByLabel: (tree) => ({ Name: tree.name }) },
  treeNode: { label: 'Place in a tree', icon: 'git-network-outline', getTitle: (node, personNamesById) => personNamesById.get(node.personId) },
  relation: {
    label: 'Family link',
    icon: 'link-outline',
    getTitle: (relation, personNamesById) => [relation.fromPersonId, relation.toPersonId].flatMap((id) => personNamesById.get(id) ?? []).join(' and '),
    getValuesByLabel: (relation, personNamesById) => ({
      [relation.kind === 'parent' ? 'Parent' : 'Person']: personNamesById.get(relation.fromPersonId),
      [{ parent: 'Child', spouse: 'Partner', sibling: 'Sibling' }[relation.kind]]: personNamesById.get(relation.toPersonId),
      'Kind of parent': relation.kind === 'parent' ? relation.parentType : '',
      Married: formatOptionalDate(relation.startDate),
      Until: formatOptionalDate(relation.endDate)
    })
  },
  reminder: { label: 'Reminder', icon: 'notifications-outline', getTitle: (reminder, personNamesById) => personNamesById.get(reminder.sourceId) },
  setting: { label: 'Setting', icon: 'settings-outline' }
}

const DEFAULT_DESCRIPTION = { label: 'Item', icon: 'leaf-outline' }

/** Returns the `label`, `icon` and `title` of a record. `fields` is null for a deleted one, which has no `title`. */
export function describeRecord ({ entity, fields }, personNamesById) {
  const { label, icon, getTitle } = DESCRIPTIONS_BY_ENTITY[entity] ?? DEFAULT_DESCRIPTION
  return { label, icon, title: fields && getTitle?.(fields, personNamesById) }
}

/** Returns the fields in which an other version differs from the current record, or all its filled fields if that is deleted. */
export function listDifferences ({ entity, fields, currentRecord }, personNamesById) {
  const getValuesByLabel = DESCRIPTIONS_BY_ENTITY[entity]?.getValuesByLabel ?? (() => ({}))
  const currentValuesByLabel = currentRecord ? getValuesByLabel(currentRecord, personNamesById) : {}
  return Object.entries(getValuesByLabel(fields, personNamesById))
    .map(([label, value]) => ({ label, otherValue: value || '', currentValue: currentValuesByLabel[label] || '' }))
    .filter(({ otherValue, currentValue }) => otherValue !== currentValue)
}
