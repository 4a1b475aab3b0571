import { runTransaction } from '../database/pool.js'
import { ENTITIES } from './entities/index.js'
import { insertAppliedResults, selectAppliedResults } from './opResults.js'
import { getRecordKey, selectRecords, upsertRecords } from './records.js'
import { isSuperseded, resolveOps } from './resolveOps.js'
import { lockScopes, selectKeyVersions, selectMemberIds, selectRoles, updateScopeVersions } from './scopes.js'
import { validateOp } from './validateOp.js'

const listDistinctCollectionIds = (items) => [...new Set(items.map((item) => item.collectionId))]

const filterByEntity = (items, entity) => items.filter((item) => item.entity === entity)

async function loadRules (client, userId, ops, storedRecords) {
  const rules = new Map()
  for (const [entity, { loadRule }] of Object.entries(ENTITIES)) {
    if (!loadRule) continue
    const entityOps = filterByEntity(ops, entity).filter((op) => !validateOp(op))
    if (entityOps.length === 0) continue
    rules.set(entity, await loadRule({ client, userId, ops: entityOps, storedRecords: filterByEntity(storedRecords, entity) }))
  }
  return rules
}

/** Returns the ids of the users whose account the writes changed. */
async function runAfterWriteHooks (client, changedRecords, storedRecords) {
  const userIds = []
  for (const [entity, { afterWrite }] of Object.entries(ENTITIES)) {
    const records = afterWrite ? filterByEntity(changedRecords, entity) : []
    if (records.length > 0) userIds.push(...await afterWrite({ client, records, storedRecords: filterByEntity(storedRecords, entity) }))
  }
  return userIds
}

/** @returns {Promise<import('./resolveOps.js').BatchState>} */
async function loadBatchState (client, userId, ops) {
  const scopeIds = listDistinctCollectionIds(ops).map((collectionId) => collectionId ?? userId)
  const versions = await lockScopes(client, userId, scopeIds)
  // Read after the lock, so that a member who was removed while this request waited is refused.
  const collectionIds = [...versions.keys()].filter((scopeId) => scopeId !== userId)
  const keyVersions = await selectKeyVersions(client, collectionIds)
  const records = await selectRecords(client, ops)
  // A record may have moved to a collection that no op names. The role there decides whether a refusal returns it.
  const destinationIds = listDistinctCollectionIds([...records.values()]).filter((id) => id !== null && !scopeIds.includes(id))
  const roles = await selectRoles(client, userId, [...collectionIds, ...destinationIds])
  // An op that was applied before is now superseded, so no other op can be a repetition.
  const supersededOps = ops.filter((op) => isSuperseded(op, records.get(getRecordKey(op))))
  const appliedResults = await selectAppliedResults(client, userId, supersededOps.map((op) => op.opId))
  return { userId, versions, roles, keyVersions, records, appliedResults, rules: await loadRules(client, userId, ops, [...records.values()]) }
}

/** Applies `ops` inside the caller's transaction. The number of statements does not depend on the number of ops. */
export async function applyOps (client, userId, ops) {
  const state = await loadBatchState(client, userId, ops)
  const storedRecords = [...state.records.values()]
  const { results, changedRecords, newResults } = resolveOps(state, ops)
  if (changedRecords.length > 0) {
    await upsertRecords(client, changedRecords)
    await updateScopeVersions(client, state.versions)
    await insertAppliedResults(client, userId, newResults)
  }
  return { results, changedRecords, changedUserIds: await runAfterWriteHooks(client, changedRecords, storedRecords) }
}

/** Commits `ops`, tells the devices of each changed scope to pull, and returns one result per op. */
export async function pushOps ({ pool, realtime }, userId, ops) {
  const { results, changedRecords, changedUserIds } = await runTransaction(pool, (client) => applyOps(client, userId, ops))
  for (const collectionId of listDistinctCollectionIds(changedRecords)) {
    const userIds = collectionId === null ? [userId] : await selectMemberIds(pool, collectionId)
    realtime.emitToUsers(userIds, 'sync:changed', { collectionId })
  }
  realtime.emitToUsers(changedUserIds, 'account:changed', {})
  return results
}
