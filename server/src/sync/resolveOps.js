import { isAuthorized } from './authorization.js'
import { ENTITIES } from './entities/index.js'
import { getRecordKey } from './records.js'
import { getScopeId } from './scopes.js'
import { validateOp } from './validateOp.js'

/**
 * What a batch needs from the database. `resolveOps` advances `records`, `versions` and `appliedResults` op by op.
 * @typedef {object} BatchState
 * @property {string} userId
 * @property {Map<string | null, string>} roles By `collectionId`.
 * @property {Map<string, number>} keyVersions The current one, by `collectionId`.
 * @property {Map<string, number>} versions By scope id.
 * @property {Map<string, object>} records SyncRecords by `getRecordKey`.
 * @property {import('./opResults.js').AppliedResults} appliedResults
 * @property {Map<string, import('./entities/index.js').Rule>} rules By entity.
 */

/** The later `updatedAt` wins, and a deletion wins over any edit. */
export function isSuperseded (op, storedRecord) {
  if (!storedRecord) return false
  return storedRecord.deletedAt !== null || (op.op === 'upsert' && op.updatedAt <= storedRecord.updatedAt)
}

function canRead ({ userId, roles }, { collectionId, ownerId }) {
  const isOtherVault = collectionId === null && ownerId !== userId
  return isAuthorized({ userId, role: isOtherVault ? undefined : roles.get(collectionId), action: 'read' })
}

function checkAccess (state, op, storedRecord) {
  const { userId, roles } = state
  const isInOpScope = !storedRecord || (storedRecord.collectionId === op.collectionId && canRead(state, storedRecord))
  const { writePolicy } = ENTITIES[op.entity]
  if (isInOpScope && isAuthorized({ userId, role: roles.get(op.collectionId), action: op.op, record: storedRecord, writePolicy })) return
  return { statusCode: 403, code: 'forbidden', message: `userId ${userId} may not ${op.op} ${op.entity} ${op.id} with collectionId ${op.collectionId}` }
}

function checkKeyVersion ({ keyVersions }, { op, collectionId, keyVersion }) {
  if (op === 'delete' || collectionId === null || keyVersion === keyVersions.get(collectionId)) return
  return { statusCode: 409, code: 'stale_key_version', message: `keyVersion ${keyVersion} is not current for collectionId ${collectionId}` }
}

function createRecord ({ userId, versions }, op, storedRecord) {
  const { entity, id, collectionId } = op
  const ownerId = storedRecord?.ownerId ?? userId
  const version = versions.get(getScopeId({ collectionId, ownerId })) + 1
  if (op.op === 'upsert') {
    const { keyVersion, references, encBlob, updatedAt } = op
    return { entity, id, ownerId, collectionId, keyVersion, references, encBlob, updatedAt, deletedAt: null, version }
  }
  const updatedAt = Math.max(op.updatedAt, storedRecord?.updatedAt ?? 0)
  const references = storedRecord?.references ?? {}
  return { entity, id, ownerId, collectionId, keyVersion: null, references, encBlob: null, updatedAt, deletedAt: op.updatedAt, version }
}

/** Returns the op's `result`, and the `record` to write if it applies now. */
function resolveOp (state, op) {
  const storedRecord = state.records.get(getRecordKey(op))
  const refuseOp = (error) => ({
    result: { status: 'refused', error, current: storedRecord && canRead(state, storedRecord) ? storedRecord : undefined }
  })

  const error = validateOp(op) ?? checkAccess(state, op, storedRecord)
  if (error) return refuseOp(error)

  if (isSuperseded(op, storedRecord)) {
    const appliedResult = state.appliedResults.get(op.opId)
    if (!appliedResult) return { result: { status: 'superseded', current: storedRecord } }
    const current = storedRecord.version === appliedResult.version ? undefined : storedRecord
    return { result: { status: 'applied', ...appliedResult, current } }
  }

  const record = createRecord(state, op, storedRecord)
  const ruleError = checkKeyVersion(state, op) ?? state.rules.get(op.entity)?.({ record, storedRecord })
  if (ruleError) return refuseOp(ruleError)
  const replaced = storedRecord?.version === op.baseVersion ? undefined : storedRecord
  return { result: { status: 'applied', version: record.version, replaced }, record }
}

/**
 * Decides each op in order, without I/O. A later op sees the writes of earlier ones.
 * @param {BatchState} state
 * @returns {{ results: object[], changedRecords: object[], newResults: import('./opResults.js').AppliedResults }}
 */
export function resolveOps (state, ops) {
  const changedRecords = new Map()
  const newResults = new Map()
  const results = ops.map((op) => {
    const { result, record } = resolveOp(state, op)
    if (record) {
      const recordKey = getRecordKey(record)
      const appliedResult = { version: result.version, replaced: result.replaced }
      state.records.set(recordKey, record)
      state.versions.set(getScopeId(record), record.version)
      state.appliedResults.set(op.opId, appliedResult)
      changedRecords.set(recordKey, record)
      newResults.set(op.opId, appliedResult)
    }
    return result
  })
  return { results, changedRecords: [...changedRecords.values()], newResults }
}
