import { createMessageRule } from '../../../server/src/chat/messageRule.js'
import { ApiError } from '../../../server/src/errors.js'
import { MAX_BATCH_OP_COUNT, MAX_PAGE_RECORD_COUNT } from '../../../server/src/limits.js'
import { isAuthorized } from '../../../server/src/sync/authorization.js'
import { createChangePage } from '../../../server/src/sync/getChanges.js'
import { resolveOps } from '../../../server/src/sync/resolveOps.js'
import { getScopeId } from '../../../server/src/sync/scopes.js'
import { createMediaFiles } from '../mediaFiles.js'
import { loadRelationRule } from '../relations.js'

/** The real server's pure functions decide each op, so only storage differs. An entity's rule reads PostgreSQL, so it needs a counterpart here. */
export function createSyncRoutes ({ state, realtime }) {
  const appliedResultsByUserId = new Map()
  const mediaFiles = createMediaFiles({ state, realtime })
  const listActiveMemberships = () => state.memberships.filter((membership) => membership.state === 'active')

  function getRoles (userId) {
    const memberships = listActiveMemberships().filter((membership) => membership.userId === userId)
    return new Map([[null, 'owner'], ...memberships.map(({ collectionId, role }) => [collectionId, role])])
  }

  function listMemberIds (collectionId) {
    return listActiveMemberships().filter((membership) => membership.collectionId === collectionId).map(({ userId }) => userId)
  }

  function pushOps ({ session: { userId }, body: { ops } }) {
    if (ops.length > MAX_BATCH_OP_COUNT) throw new ApiError(400, 'invalid_request', `body/ops must NOT have more than ${MAX_BATCH_OP_COUNT} items`)
    if (!appliedResultsByUserId.has(userId)) appliedResultsByUserId.set(userId, new Map())
    const { results, changedRecords } = resolveOps({
      userId,
      roles: getRoles(userId),
      keyVersions: new Map([...state.collectionsById].map(([id, { keyVersion }]) => [id, keyVersion])),
      versions: state.versionsByScopeId,
      records: state.recordsByKey,
      appliedResults: appliedResultsByUserId.get(userId),
      rules: new Map([['media', mediaFiles.loadRule(userId, ops)], ['message', createMessageRule(userId, state.collectionsById)], ['relation', loadRelationRule(state)]])
    }, ops)
    if (changedRecords.some((record) => record.entity === 'media')) mediaFiles.updateFileUsage()
    for (const collectionId of new Set(changedRecords.map((record) => record.collectionId))) {
      realtime.emitToUsers(collectionId === null ? [userId] : listMemberIds(collectionId), 'sync:changed', { collectionId })
    }
    return { results }
  }

  function listScopes ({ session: { userId } }) {
    const scopes = [...getRoles(userId).keys()]
      .map((collectionId) => ({ collectionId, version: state.versionsByScopeId.get(collectionId ?? userId) }))
    return { serverTime: Date.now(), scopes }
  }

  function getChanges ({ session: { userId }, query: { collectionId = null, since = 0, limit = MAX_PAGE_RECORD_COUNT } }) {
    if (!isAuthorized({ userId, role: getRoles(userId).get(collectionId), action: 'read' })) {
      throw new ApiError(403, 'forbidden', `userId ${userId} may not read collectionId ${collectionId}`)
    }
    const changedRecords = [...state.recordsByKey.values()]
      .filter((record) => getScopeId(record) === (collectionId ?? userId) && record.version > since)
      .sort((first, second) => first.version - second.version)
    const removals = state.removals.filter((removal) => removal.collectionId === collectionId && removal.version > since)
    return createChangePage({
      records: changedRecords.slice(0, limit),
      hasMoreRecords: changedRecords.length > limit,
      removals: removals.slice(0, limit).map(({ entity, id, version }) => ({ entity, id, version })),
      since,
      limit,
      scopeVersion: state.versionsByScopeId.get(collectionId ?? userId)
    })
  }

  return [
    { method: 'POST', path: '/sync', handler: pushOps },
    { method: 'GET', path: '/scopes', handler: listScopes },
    { method: 'GET', path: '/changes', handler: getChanges }
  ]
}
