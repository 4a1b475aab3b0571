import { decryptRecord } from '../crypto/recordEnvelope.js'
import { ENTITIES } from '../domain/entities/index.js'
import { KinleafError } from '../domain/errors.js'
import { AUTHORED_ENTITIES, SHAREABLE_ENTITIES } from '../domain/sharing/permissions.js'
import { quarantineRecords, releaseRecords } from '../storage/quarantine.js'
import { getRowKey, selectRows } from '../storage/recordRows.js'

/**
 * @typedef {object} DecryptedRecord
 * @property {import('../api/schema.d.ts').SyncRecord} serverRecord
 * @property {object | null} [fields] null for a deleted record. Absent if decryption failed.
 * @property {Error} [error]
 */

/** @returns {Promise<DecryptedRecord>} */
export async function decryptServerRecord ({ adapters, keyring }, serverRecord) {
  const { entity, collectionId } = serverRecord
  // A member who holds a collection's key must not be able to write this user's settings, pinned keys or notes.
  if (collectionId !== null && !SHAREABLE_ENTITIES.includes(entity) && !AUTHORED_ENTITIES.includes(entity)) {
    return { serverRecord, error: new KinleafError('vault_only', `entity ${entity} is not accepted from collectionId ${collectionId}`) }
  }
  if (serverRecord.deletedAt !== null && Object.hasOwn(ENTITIES, entity)) return { serverRecord, fields: null }
  try {
    return { serverRecord, fields: await decryptRecord(adapters.crypto, keyring, serverRecord) }
  } catch (error) {
    return { serverRecord, error }
  }
}

/**
 * @param {DecryptedRecord} decryptedRecord
 * @param {import('../storage/recordRows.js').RecordRow} [localRow]
 * @returns {import('../storage/recordRows.js').RecordRow}
 */
export function convertToRow ({ serverRecord, fields }, localRow) {
  const { entity, id, ownerId, collectionId, updatedAt, version } = serverRecord
  const isCopy = SHAREABLE_ENTITIES.includes(entity) && typeof fields?.sourceRecordId === 'string'
  const logicalId = localRow?.logicalId ?? (isCopy ? fields.sourceRecordId : id)
  return { entity, id, logicalId, ownerId, collectionId, updatedAt, version, isPending: false, fields }
}

/** A pending row is never overwritten: its push reports the conflict. */
export function isNewerThanRow (serverRecord, localRow) {
  if (!localRow) return true
  if (localRow.isPending) return false
  return localRow.collectionId !== serverRecord.collectionId || serverRecord.version > localRow.version
}

/**
 * Stores the records that are newer than the local rows, and quarantines those that failed to decrypt.
 * @param {DecryptedRecord[]} decryptedRecords
 */
export async function storeServerRecords ({ records }, transaction, decryptedRecords) {
  const localRows = await selectRows(transaction, decryptedRecords.map(({ serverRecord }) => serverRecord))
  const getLocalRow = ({ serverRecord }) => localRows.get(getRowKey(serverRecord))
  const readableRecords = decryptedRecords.filter(({ error }) => !error)
  await releaseRecords(transaction, readableRecords.map(({ serverRecord }) => serverRecord))
  await quarantineRecords(transaction, decryptedRecords.filter(({ error }) => error).map(({ serverRecord }) => serverRecord))
  await records.writeRows(transaction, readableRecords
    .filter((decryptedRecord) => isNewerThanRow(decryptedRecord.serverRecord, getLocalRow(decryptedRecord)))
    .map((decryptedRecord) => convertToRow(decryptedRecord, getLocalRow(decryptedRecord))))
}
