import { listRecords, selectRecords } from '../../storage/recordQueries.js'

/** Returns the stored records of a tree, or null if it is missing. */
export async function selectTreeContent (queryable, treeId) {
  const [tree] = await selectRecords(queryable, 'tree', [treeId])
  if (!tree) return null
  return {
    tree,
    nodes: await listRecords(queryable, 'treeNode', { parentIds: [treeId] }),
    relations: await listRecords(queryable, 'relation', { parentIds: [treeId] })
  }
}

/** Concurrent edits can leave a person with two nodes, or with a relation and no node. Each is a member once. */
export function listMemberIds ({ nodes, relations }) {
  return [...new Set([...nodes.map((node) => node.personId), ...relations.flatMap((relation) => [relation.fromPersonId, relation.toPersonId])])]
}
