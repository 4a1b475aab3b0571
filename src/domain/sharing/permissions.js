/** Any member writes their own, and only in a collection. */
export const AUTHORED_ENTITIES = ['post', 'comment', 'reaction', 'message']

/** These can move into a collection, or have copies there. An entity in neither list never leaves the vault. */
export const SHAREABLE_ENTITIES = ['person', 'memory', 'media', 'tree', 'treeNode', 'relation', 'book']

const STRUCTURAL_ENTITIES = ['treeNode', 'relation']

export const canAddRecords = (role) => role === 'owner' || role === 'editor'

/**
 * Returns whether the server will accept the user's write. It decides what the screens offer; the server decides again.
 * @param {{ userId: string, role: 'owner' | 'editor' | 'viewer' | undefined }} member `role` is `owner` in the vault.
 * @param {{ entity: string, ownerId: string }} record
 * @param {'edit' | 'delete'} action
 */
export function canWriteRecord ({ userId, role }, { entity, ownerId }, action) {
  if (!role) return false
  if (AUTHORED_ENTITIES.includes(entity)) return ownerId === userId || (role === 'owner' && action === 'delete')
  if (role === 'editor') return action === 'edit' || ownerId === userId || STRUCTURAL_ENTITIES.includes(entity)
  return role === 'owner'
}
