/**
 * Decides every access to a scope, its records and its members.
 * @param {object} access
 * @param {string} access.userId
 * @param {'owner' | 'editor' | 'viewer' | undefined} access.role The user's role in the scope, from `selectRoles`.
 * @param {'read' | 'upsert' | 'delete' | 'manage'} access.action `manage` covers a collection's name, members, keys and moves.
 * @param {{ ownerId: string }} [access.record] The stored record, if there is one.
 * @param {import('./entities/index.js').EntityDefinition['writePolicy']} [access.writePolicy]
 */
export function isAuthorized ({ userId, role, action, record, writePolicy }) {
  if (!role) return false
  if (action === 'read') return true
  if (action === 'manage') return role === 'owner'

  const isOwnRecord = !record || record.ownerId === userId
  if (writePolicy === 'authored') return isOwnRecord || (role === 'owner' && action === 'delete')
  if (role === 'editor') return action === 'upsert' || isOwnRecord || writePolicy === 'structural'
  return role === 'owner'
}
