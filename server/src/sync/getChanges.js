import { ApiError } from '../errors.js'
import { MAX_PAGE_BYTE_COUNT } from '../limits.js'
import { isAuthorized } from './authorization.js'
import { selectChangedRecords } from './records.js'
import { getScopeId, selectRoles } from './scopes.js'

/** Returns one ChangePage of a collection, or of the user's vault. */
export async function getChanges (database, userId, { collectionId = null, since, limit }) {
  const roles = await selectRoles(database, userId, collectionId === null ? [] : [collectionId])
  if (!isAuthorized({ userId, role: roles.get(collectionId), action: 'read' })) {
    throw new ApiError(403, 'forbidden', `userId ${userId} may not read collectionId ${collectionId}`)
  }
  const scopeId = getScopeId({ collectionId, ownerId: userId })
  const { records, hasMore } = await selectChangedRecords(database, { scopeId, since, limit, maxByteCount: MAX_PAGE_BYTE_COUNT })
  return { records, cursor: records.at(-1)?.version ?? since, hasMore }
}
