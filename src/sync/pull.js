import { readDeviceState, writeDeviceState } from '../storage/deviceState.js'
import { selectQuarantinedRecords } from '../storage/quarantine.js'
import { getRowKey, selectRows } from '../storage/recordRows.js'
import { decryptServerRecord, isNewerThanRow, storeServerRecords } from './serverRecords.js'

const getCursorName = (collectionId) => `cursor:${collectionId ?? 'vault'}`

/** Skips the echo of this device's own writes without decrypting it. */
async function decryptNewRecords (context, serverRecords) {
  const localRows = await selectRows(context.database, serverRecords)
  return Promise.all(serverRecords
    .filter((serverRecord) => isNewerThanRow(serverRecord, localRows.get(getRowKey(serverRecord))))
    .map((serverRecord) => decryptServerRecord(context, serverRecord)))
}

async function pullScope (context, { collectionId, version }, { signal, onProgress }) {
  const { api, database } = context
  let cursor = await readDeviceState(database, getCursorName(collectionId)) ?? 0
  let hasMore = cursor < version
  while (hasMore) {
    const page = await api.sync.getChanges({ collectionId, since: cursor }, { signal })
    const decryptedRecords = await decryptNewRecords(context, page.records)
    await database.transaction(async (transaction) => {
      await storeServerRecords(context, transaction, decryptedRecords)
      await writeDeviceState(transaction, getCursorName(collectionId), page.cursor)
    })
    cursor = page.cursor
    hasMore = page.hasMore
    await onProgress(decryptedRecords.length)
  }
}

/** Pulls each scope up to its latest version. Calls `onProgress` with the count of new records in each page. */
export async function pullChanges (context, { signal, onProgress }) {
  const { serverTime, scopes } = await context.api.sync.listScopes({ signal })
  await context.clock.setServerTime(serverTime)
  for (const scope of scopes) await pullScope(context, scope, { signal, onProgress })
}

/** Tries the quarantined records again. A new key or a new release may open them. */
export async function retryQuarantinedRecords (context) {
  const serverRecords = await selectQuarantinedRecords(context.database)
  if (serverRecords.length === 0) return
  const decryptedRecords = await Promise.all(serverRecords.map((serverRecord) => decryptServerRecord(context, serverRecord)))
  await context.database.transaction((transaction) => storeServerRecords(context, transaction, decryptedRecords))
}
