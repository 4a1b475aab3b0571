import { ApiError } from '../errors.js'
import { MAX_PAGE_BYTE_COUNT } from '../limits.js'
import { isAuthorized } from './authorization.js'
import { selectChangedRecords } from './records.js'
import { getScopeId, selectRoles } from './scopes.js'

async function selectRemovals (database, { scopeId, since, limit }) {
  const { rows } = await database.query(
    'SELECT entity, id, version FROM record_removal WHERE scope_id = $1 AND version > $2 ORDER BY version LIMIT $3',
    [scopeId, since, limit]
  )
  return rows
}

/**
 * Merges the first records and removals after `since` into a ChangePage. It ends where either list may have a gap, so the cursor skips nothing.
 * @param {{ records: object[], hasMoreRecords: boolean, removals: object[], since: number, limit: number, scopeVersion: number }} lists
 *   `scopeVersion` was read before both lists.
 */
export function createChangePage ({ records, hasMoreRecords, removals, since, limit, scopeVersion }) {
  const cursor = Math.min(
    Math.max(scopeVersion, since),
    hasMoreRecords ? records.at(-1).version : Infinity,
    removals.length === limit ? removals.at(-1).version : Infinity
  )
  const isInPage = ({ version }) => version <= cursor
  return { records: records.filter(isInPage), removals: removals.filter(isInPage), cursor, hasMore: cursor < scopeVersion }
}

/** Returns one ChangePage of a collection, or of the user's vault. With `entity`, it holds only that entity's records. */
export async function getChanges (database, userId, { collectionId = null, since, limit, entity }) {
  const roles = await selectRoles(database, userId, collectionId === null ? [] : [collectionId])
  if (!isAuthorized({ userId, role: roles.get(collectionId), action: 'read' })) {
    throw new ApiError(403, 'forbidden', `userId ${userId} may not read collectionId ${collectionId}`)
  }
  const scopeId = getScopeId({ collectionId, ownerId: userId })
  const { rows: [scope] } = await database.query('SELECT version FROM scope WHERE id = $1', [scopeId])
  const { records, hasMore } = await selectChangedRecords(database, { scopeId, since, limit, entity, maxByteCount: MAX_PAGE_BYTE_COUNT })
  const removals = collectionId === null || entity ? [] : await selectRemovals(database, { scopeId, since, limit })
  return createChangePage({ records, hasMoreRecords: hasMore, removals, since, limit, scopeVersion: scope?.version ?? since })
}
