import { isCertainlyBefore } from '../dates/calendarDate.js'
import { appendValue } from './multimap.js'

/**
 * @typedef {object} Relation
 * @property {'parent' | 'spouse' | 'sibling'} kind
 * @property {string} fromPersonId The parent, for the kind `parent`.
 * @property {string} toPersonId
 * @property {'birth' | 'adoptive' | 'step' | 'foster'} [parentType]
 * @property {string | null} [startDate]
 * @property {string | null} [endDate]
 * @property {boolean} [hasEnded]
 *
 * @typedef {object} RelationViolation
 * @property {'relation_self_link' | 'relation_cycle' | 'relation_duplicate' | 'relation_parent_limit'} code
 * @property {string[]} personIds The relation's two people; for the parent limit, the child and then their parents.
 */

const MAX_PARENT_COUNT = 2

export const getPairKey = ({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId].sort().join(' ')

export const hasCoupleEnded = (relation) => Boolean(relation.hasEnded || relation.endDate)

export const involvesPerson = (relation, personId) => relation.fromPersonId === personId || relation.toPersonId === personId

export const getOtherPersonId = (relation, personId) => relation.fromPersonId === personId ? relation.toPersonId : relation.fromPersonId

/** Returns the stored form of "`personId` is the `role` of `otherPersonId`". @param {'parent' | 'child' | 'spouse' | 'sibling'} role */
export function createRelationForRole (personId, role, otherPersonId) {
  return role === 'child'
    ? { kind: 'parent', fromPersonId: otherPersonId, toPersonId: personId }
    : { kind: role, fromPersonId: personId, toPersonId: otherPersonId }
}

/** @returns {{ endDate?: string }} A message for each refused field. */
export function getCoupleDateErrors ({ startDate, endDate }) {
  return isCertainlyBefore(endDate, startDate) ? { endDate: 'The end can’t be before the wedding.' } : {}
}

/** Yields `startId` and each id reachable from it. A Set's iterator also visits the values added during iteration. */
function * traverseIds (nextIdsById, startId) {
  const visitedIds = new Set([startId])
  for (const id of visitedIds) {
    yield id
    for (const nextId of nextIdsById.get(id) ?? []) visitedIds.add(nextId)
  }
}

/**
 * Checks new relations against those of one tree. The server applies the same rules in `server/src/trees/relationRule.js`.
 * @param {Relation[]} relations
 */
export function createRelationChecker (relations) {
  const parentIdsByChildId = new Map()
  const childIdsByParentId = new Map()
  const pairKeys = new Set()

  function addRelation (relation) {
    pairKeys.add(getPairKey(relation))
    if (relation.kind !== 'parent') return
    appendValue(parentIdsByChildId, relation.toPersonId, relation.fromPersonId)
    appendValue(childIdsByParentId, relation.fromPersonId, relation.toPersonId)
  }

  /** Searches from both ends in turn, so the cost is that of the smaller side in whichever order an import adds links. */
  function wouldCreateCycle (parentId, childId) {
    const descendantIds = traverseIds(childIdsByParentId, childId)
    for (const ancestorId of traverseIds(parentIdsByChildId, parentId)) {
      const { value: descendantId, done } = descendantIds.next()
      if (done) return false
      if (ancestorId === childId || descendantId === parentId) return true
    }
    return false
  }

  /** @param {Relation} relation @returns {RelationViolation | null} */
  function findViolation (relation) {
    const { kind, fromPersonId, toPersonId } = relation
    const personIds = [fromPersonId, toPersonId]
    if (fromPersonId === toPersonId) return { code: 'relation_self_link', personIds }
    if (kind === 'parent' && wouldCreateCycle(fromPersonId, toPersonId)) return { code: 'relation_cycle', personIds }
    if (pairKeys.has(getPairKey(relation))) return { code: 'relation_duplicate', personIds }
    const parentIds = parentIdsByChildId.get(toPersonId) ?? []
    if (kind === 'parent' && parentIds.length >= MAX_PARENT_COUNT) return { code: 'relation_parent_limit', personIds: [toPersonId, ...parentIds] }
    return null
  }

  relations.forEach(addRelation)
  return { addRelation, findViolation }
}
