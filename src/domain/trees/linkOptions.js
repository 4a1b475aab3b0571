import { getOtherPersonId, involvesPerson } from './relationRules.js'

/** @typedef {{ parentIds: string[], relations: import('./relationRules.js').Relation[] }} LinkOption */

const listParentIds = (relations, childId) =>
  relations.filter(({ kind, toPersonId }) => kind === 'parent' && toPersonId === childId).map((relation) => relation.fromPersonId)

function createParentOption (parentIds, childId) {
  return { parentIds, relations: parentIds.map((fromPersonId) => ({ kind: 'parent', fromPersonId, toPersonId: childId })) }
}

function listCoParentOptions (relations, { fromPersonId: parentId, toPersonId: childId }) {
  if (listParentIds(relations, childId).length > 0) return []
  const partnerIds = relations.filter((relation) => relation.kind === 'spouse' && involvesPerson(relation, parentId))
    .map((relation) => getOtherPersonId(relation, parentId))
  return partnerIds.includes(childId) ? [] : partnerIds.map((partnerId) => createParentOption([parentId, partnerId], childId))
}

function listSharedParentOptions (relations, { fromPersonId, toPersonId }) {
  const [childId, siblingId] = listParentIds(relations, fromPersonId).length === 0 ? [fromPersonId, toPersonId] : [toPersonId, fromPersonId]
  const parentIds = listParentIds(relations, siblingId)
  if (parentIds.length === 0 || parentIds.includes(childId) || listParentIds(relations, childId).length > 0) return []
  const parentIdLists = parentIds.length === 1 ? [parentIds] : [parentIds, ...parentIds.map((parentId) => [parentId])]
  return parentIdLists.map((ids) => createParentOption(ids, childId))
}

/**
 * Returns the ways to store `relation`, which is itself the last: a child may also be a partner's, and a sibling may share parents.
 * @returns {LinkOption[]}
 */
export function listLinkOptions (relations, relation) {
  if (relation.kind === 'parent') return [...listCoParentOptions(relations, relation), { parentIds: [relation.fromPersonId], relations: [relation] }]
  return [...relation.kind === 'sibling' ? listSharedParentOptions(relations, relation) : [], { parentIds: [], relations: [relation] }]
}
