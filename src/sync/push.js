import { dequal } from 'dequal'
import { insertOtherVersions } from '../storage/otherVersions.js'
import { acknowledgeRows, getRowKey, selectRows } from '../storage/recordRows.js'
import { eraseSharedRows } from './collections/eraseSharedRows.js'
import { convertToRow, decryptServerRecord, storeServerRecords } from './serverRecords.js'

async function decryptResult (context, op, result) {
  const decrypt = (serverRecord) => serverRecord && decryptServerRecord(context, serverRecord)
  return { ...result, op, replaced: await decrypt(result.replaced), current: await decrypt(result.current) }
}

/** The server's row lost to this op, or this op was its next version. */
function resolveApplied ({ op, version, replaced, current }, localRow) {
  const hasLoser = replaced && !replaced.error && !dequal(replaced.fields, localRow.fields)
  return {
    acknowledgement: { ...op, version },
    otherVersion: hasLoser && { ...convertToRow(replaced, localRow), reason: localRow.fields ? 'conflict' : 'deleted' },
    serverRecord: current
  }
}

/** This op lost to the server's row, or was refused. */
function resolveRejected ({ op, current, error }, localRow) {
  // A later local edit includes this one, and gets its own answer.
  if (localRow.updatedAt !== op.updatedAt) return {}
  const reason = error?.code ?? (current.fields === null ? 'deleted' : 'conflict')
  return {
    // Without a version, the row is older than any server record, so `current` replaces it.
    acknowledgement: { ...op, version: null },
    otherVersion: !dequal(current?.fields, localRow.fields) && { ...localRow, reason },
    serverRecord: current,
    removedRow: !current && localRow
  }
}

/** Whether the op was refused because the user's record has moved to another scope. */
function isRecordMoved ({ userId }, { op, error, current }) {
  if (!error || !current) return false
  const { ownerId, collectionId, deletedAt } = current.serverRecord
  return ownerId === userId && collectionId !== op.collectionId && deletedAt === null
}

/** Whether the op waits for a key. A move is believed only once its record decrypts in the new scope. */
function isAwaitingKey (context, result) {
  if (!isRecordMoved(context, result)) return result.error?.code === 'stale_key_version'
  return Boolean(result.current.error) || !context.directory.getRole(result.current.serverRecord.collectionId)
}

/** The edit stays pending in the new scope. Versions are per scope, so it has no base version there. */
const resolveMoved = ({ current }, localRow) => ({ movedRow: { ...localRow, collectionId: current.serverRecord.collectionId, version: null } })

/** Safe to repeat: the app can stop between this transaction and clearing the queue. */
async function storeResults (context, transaction, results) {
  const localRows = await selectRows(transaction, results.map((result) => result.op))
  const resolutions = results.map((result) => {
    const localRow = localRows.get(getRowKey(result.op))
    if (!localRow?.isPending || isAwaitingKey(context, result)) return {}
    if (isRecordMoved(context, result)) return resolveMoved(result, localRow)
    return result.status === 'applied' ? resolveApplied(result, localRow) : resolveRejected(result, localRow)
  })
  const collectValues = (name) => resolutions.map((resolution) => resolution[name]).filter(Boolean)
  await acknowledgeRows(transaction, collectValues('acknowledgement'))
  await insertOtherVersions(transaction, collectValues('otherVersion'))
  await storeServerRecords(context, transaction, collectValues('serverRecord'))
  await context.records.writeRows(transaction, collectValues('movedRow'))
  await eraseSharedRows(context, transaction, collectValues('removedRow'))
}

/**
 * Pushes batches until no row is pending, and calls `onProgress` after each.
 * Rows that need a key which this device lacks stay pending, to be encrypted again once the new key is here.
 */
export async function pushChanges (context, { queue, signal, onProgress }) {
  const { directory, keyring } = context
  const excludedCollectionIds = directory.getState().collections
    .filter(({ id, keyVersion }) => !directory.isOpen(id) || keyring.getCurrentKeyVersion(id) < keyVersion)
    .map(({ id }) => id)
  for (let ops = await queue.getOps(excludedCollectionIds); ops.length > 0; ops = await queue.getOps(excludedCollectionIds)) {
    const response = await context.api.sync.pushOps(ops, { signal })
    const results = await Promise.all(ops.map((op, index) => decryptResult(context, op, response.results[index])))
    await context.database.transaction((transaction) => storeResults(context, transaction, results))
    await queue.clearOps()
    excludedCollectionIds.push(...results.filter((result) => isAwaitingKey(context, result)).map((result) => result.op.collectionId))
    await onProgress()
  }
}
