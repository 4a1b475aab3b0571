import { getScopeId } from '../sync/scopes.js'

/** @typedef {{ id: string, scopeId: string, references: { treeId: string, kind: string, fromPersonId: string, toPersonId: string } }} RelationRecord */

const MAX_PARENT_COUNT = 2

const createRefusal = (code, message) => ({ statusCode: 422, code, message })

/** A person in one tree of one scope. `incoming` holds the relations that point at them, by record id. */
const createVertex = () => ({ incoming: new Map() })

const listParents = (vertex) => [...vertex.incoming.values()].filter(({ kind }) => kind === 'parent').map(({ from }) => from)

const hasEdge = (from, to) => [...to.incoming.values()].some((edge) => edge.from === from)

function isAncestor (candidate, vertex) {
  // A Set's iterator also visits the values added during iteration.
  const ancestors = new Set([vertex])
  for (const ancestor of ancestors) {
    if (ancestor === candidate) return true
    for (const parent of listParents(ancestor)) ancestors.add(parent)
  }
  return false
}

function checkEdge ({ kind, from, to }, { fromPersonId, toPersonId }) {
  if (from === to) return createRefusal('relation_self_link', `fromPersonId and toPersonId are both ${toPersonId}`)
  if (kind === 'parent' && isAncestor(to, from)) {
    return createRefusal('relation_cycle', `toPersonId ${toPersonId} is an ancestor of fromPersonId ${fromPersonId}`)
  }
  if (hasEdge(from, to) || hasEdge(to, from)) {
    return createRefusal('relation_duplicate', `fromPersonId ${fromPersonId} and toPersonId ${toPersonId} already have a relation`)
  }
  if (kind === 'parent' && listParents(to).length >= MAX_PARENT_COUNT) {
    return createRefusal('relation_parent_limit', `toPersonId ${toPersonId} already has ${MAX_PARENT_COUNT} parents`)
  }
}

/**
 * Returns the sync rule that keeps each tree of each scope free of self-links, cycles, duplicates and third parents.
 * @param {RelationRecord[]} storedRelations
 * @returns {import('../sync/entities/index.js').Rule}
 */
export function createRelationRule (storedRelations) {
  const verticesByKey = new Map()
  const edgesById = new Map()

  function createEdge (scopeId, { treeId, kind, fromPersonId, toPersonId }) {
    const [from, to] = [fromPersonId, toPersonId].map((personId) => {
      const key = `${scopeId} ${treeId} ${personId}`
      if (!verticesByKey.has(key)) verticesByKey.set(key, createVertex())
      return verticesByKey.get(key)
    })
    return { kind, from, to }
  }

  function addEdge (id, edge) {
    edgesById.set(id, edge)
    edge.to.incoming.set(id, edge)
  }

  for (const { id, scopeId, references } of storedRelations) addEdge(id, createEdge(scopeId, references))

  return ({ record }) => {
    const previousEdge = edgesById.get(record.id)
    previousEdge?.to.incoming.delete(record.id)
    if (record.deletedAt !== null) return
    const edge = createEdge(getScopeId(record), record.references)
    const refusal = checkEdge(edge, record.references)
    const currentEdge = refusal ? previousEdge : edge
    if (currentEdge) addEdge(record.id, currentEdge)
    return refusal
  }
}
