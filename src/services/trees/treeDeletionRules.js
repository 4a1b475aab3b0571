import { selectRelationsOfPeople } from '../../storage/personRelations.js'
import { listRecords } from '../../storage/recordQueries.js'

export const createDeletions = (entity, records) => records.map(({ id }) => ({ entity, id, isDeleted: true }))

/** Returns the edits that take `personIds` out of the given trees, nodes and relations. */
export function createRemovalEdits ({ trees, nodes, relations }, personIds) {
  const removedIds = new Set(personIds)
  return [
    ...createDeletions('relation', relations.filter((relation) => removedIds.has(relation.fromPersonId) || removedIds.has(relation.toPersonId))),
    ...createDeletions('treeNode', nodes.filter((node) => removedIds.has(node.personId))),
    ...trees.filter((tree) => removedIds.has(tree.rootPersonId)).map(({ id }) => ({ entity: 'tree', id, fields: { rootPersonId: null } }))
  ]
}

/** A deleted person leaves every tree. A deleted tree takes its nodes and relations with it, and keeps its people. */
export function addTreeDeletionRules (records) {
  records.addDeletionRule('person', async (transaction, personIds) => createRemovalEdits({
    trees: await listRecords(transaction, 'tree'),
    nodes: await listRecords(transaction, 'treeNode'),
    relations: await selectRelationsOfPeople(transaction, personIds)
  }, personIds))

  records.addDeletionRule('tree', async (transaction, treeIds) => [
    ...createDeletions('relation', await listRecords(transaction, 'relation', { parentIds: treeIds })),
    ...createDeletions('treeNode', await listRecords(transaction, 'treeNode', { parentIds: treeIds }))
  ])
}
