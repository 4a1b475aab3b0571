import { getDateSortKey } from '../dates/calendarDate.js'
import { formatDate } from '../dates/formatDate.js'
import { layoutTree } from '../trees/layoutTree.js'
import { groupBy } from '../trees/multimap.js'
import { formatList } from './blocks.js'

/** @typedef {ReturnType<typeof createFamilyIndex>} FamilyIndex */

const CHILD_NOUNS = { female: 'daughter', male: 'son' }
const PARENT_NOUNS = { female: 'mother', male: 'father' }
const CHILD_PREFIXES = { adoptive: 'adopted ', step: 'step', foster: 'foster ' }

const formatNames = (people) => formatList(people.map((person) => person.name))

/** Indexes the relations between `allPeople`. Its `people` are ordered by generation, as on the canvas. */
export function createFamilyIndex (allPeople, allRelations) {
  const peopleById = new Map(allPeople.map((person) => [person.id, person]))
  const relations = allRelations.filter((relation) => peopleById.has(relation.fromPersonId) && peopleById.has(relation.toPersonId))
  const incomingById = groupBy(relations, (relation) => relation.toPersonId)
  const outgoingById = groupBy(relations, (relation) => relation.fromPersonId)
  const listIncoming = (id, kind) => (incomingById.get(id) ?? []).filter((relation) => relation.kind === kind)
  const listOutgoing = (id, kind) => (outgoingById.get(id) ?? []).filter((relation) => relation.kind === kind)
  const getSource = (relation) => peopleById.get(relation.fromPersonId)
  const getTarget = (relation) => peopleById.get(relation.toPersonId)

  const { positions } = layoutTree({ people: allPeople, relations })
  const getPosition = (person) => positions.get(person.id)
  const people = [...allPeople].sort((person, other) => getPosition(person).y - getPosition(other).y || getPosition(person).x - getPosition(other).x)
  const isLinked = ({ id }) => incomingById.has(id) || outgoingById.has(id)
  const rowOffsets = [...new Set(people.filter(isLinked).map((person) => getPosition(person).y))]

  function describeParents ({ id, gender }) {
    return [...groupBy(listIncoming(id, 'parent'), (relation) => relation.parentType)].map(([parentType, parentRelations]) =>
      `${CHILD_PREFIXES[parentType] ?? ''}${CHILD_NOUNS[gender] ?? 'child'} of ${formatNames(parentRelations.map(getSource))}`)
  }

  function describePartners ({ id }) {
    return [...listIncoming(id, 'spouse'), ...listOutgoing(id, 'spouse')].map((relation) => {
      const { name } = relation.fromPersonId === id ? getTarget(relation) : getSource(relation)
      if (relation.startDate) return `married ${name}, ${formatDate(relation.startDate)}`
      return `${relation.hasEnded ? 'former partner' : 'partner'} of ${name}`
    })
  }

  function describeChildren ({ id, gender }) {
    const children = listOutgoing(id, 'parent').map(getTarget).sort((child, other) => getDateSortKey(child.birthDate).localeCompare(getDateSortKey(other.birthDate)))
    return children.length > 0 ? [`${PARENT_NOUNS[gender] ?? 'parent'} of ${formatNames(children)}`] : []
  }

  return {
    people,
    relations,
    getParents: (id) => listIncoming(id, 'parent').map(getSource),
    /** Returns -1 for someone without relations. */
    getGenerationIndex: (person) => isLinked(person) ? rowOffsets.indexOf(getPosition(person).y) : -1,
    describeRelatives: (person) => [...describeParents(person), ...describePartners(person), ...describeChildren(person)]
  }
}
