import { readDeviceState, writeDeviceState } from '../storage/deviceState.js'
import { selectQuarantinedRecords } from '../storage/quarantine.js'
import { getRowKey, selectRows } from '../storage/recordRows.js'
import { eraseSharedRows } from './collections/eraseSharedRows.js'
import { decryptServerRecord, isNewerThanRow, storeServerRecords } from './serverRecords.js'

export const getCursorName = (collectionId) => `cursor:${collectionId ?? 'vault'}`

/** Skips the echo of this device's own writes without decrypting it. */
async function decryptNewRecords (context, serverRecords) {
  const localRows = await selectRows(context.database, serverRecords)
  return Promise.all(serverRecords
    .filter((serverRecord) => isNewerThanRow(serverRecord, localRows.get(getRowKey(serverRecord))))
    .map((serverRecord) => decryptServerRecord(context, serverRecord)))
}

/** Drops the records that moved out of the collection. The user's own arrive from their vault instead. */
async function applyRemovals (context, transaction, collectionId, removals) {
  const rows = [...(await selectRows(transaction, removals)).values()]
  await eraseSharedRows(context, transaction, rows.filter((row) => row.collectionId === collectionId && row.ownerId !== context.userId && !row.isPending))
}

/** Pulls one scope up to `version`. Calls `onProgress` with the count of new records in each page. */
export async function pullScope (context, { collectionId, version }, { signal, onProgress }) {
  const { api, database } = context
  let cursor = await readDeviceState(database, getCursorName(collectionId)) ?? 0
  let hasMore = cursor < version
  while (hasMore) {
    const page = await api.sync.getChanges({ collectionId, since: cursor }, { signal })
    const decryptedRecords = await decryptNewRecords(context, page.records)
    await database.transaction(async (transaction) => {
      await storeServerRecords(context, transaction, decryptedRecords)
      if (page.removals.length > 0) await applyRemovals(context, transaction, collectionId, page.removals)
      await writeDeviceState(transaction, getCursorName(collectionId), page.cursor)
    })
    cursor = page.cursor
    hasMore = page.hasMore
    await onProgress(decryptedRecords.length)
  }
}

/** Tries the quarantined records again. A new key or a new release may open them. */
export async function retryQuarantinedRecords (context) {
  const serverRecords = await selectQuarantinedRecords(context.database)
  if (serverRecords.length === 0) return
  const decryptedRecords = await Promise.all(serverRecords.map((serverRecord) => decryptServerRecord(context, serverRecord)))
  await context.database.transaction((transaction) => storeServerRecords(context, transaction, decryptedRecords))
}
