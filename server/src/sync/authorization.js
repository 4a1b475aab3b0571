/**
 * Decides every access to a scope's records.
 * @param {object} access
 * @param {string} access.userId
 * @param {'owner' | 'editor' | 'viewer' | undefined} access.role The user's role in the scope, from `selectRoles`.
 * @param {'read' | 'upsert' | 'delete'} access.action
 * @param {{ ownerId: string }} [access.record] The stored record, if there is one.
 */
export function isAuthorized ({ userId, role, action, record }) {
  switch (role) {
    case 'owner': return true
    case 'editor': return action !== 'delete' || !record || record.ownerId === userId
    case 'viewer': return action === 'read'
    default: return false
  }
}
