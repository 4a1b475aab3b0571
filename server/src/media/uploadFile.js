import { randomUUID } from 'node:crypto'
import { getUser } from '../accounts/users.js'
import { runTransaction } from '../database/pool.js'
import { ApiError } from '../errors.js'
import { addStorageUsage, canUploadFile, lockFiles, selectFiles } from './files.js'
import { assertUploadAllowed, createByteCountError } from './rules.js'

/** After this period, the job removes the object of an upload that has not committed. */
const UPLOAD_TIMEOUT_HOURS = 24

/** Yields the chunks of `stream`, and throws unless they add up to `byteCount`. */
async function * readExactly (stream, byteCount) {
  let receivedByteCount = 0
  try {
    for await (const chunk of stream) {
      receivedByteCount += chunk.length
      if (receivedByteCount > byteCount) break
      yield chunk
    }
  } catch (cause) {
    throw new ApiError(400, 'upload_interrupted', `the part file ended after ${receivedByteCount} of ${byteCount} bytes`, { cause })
  }
  if (receivedByteCount !== byteCount) throw createByteCountError(byteCount)
}

/** Returns the earlier result if the file is already uploaded, and throws if it may not be uploaded. */
async function checkUpload (database, userId, { fileId, byteCount }) {
  const [file] = await selectFiles(database, userId, [fileId])
  const user = await getUser(database, userId)
  if (file?.storageKey && file.uploaderId === userId) return { storageKey: file.storageKey, storageUsedBytes: user.storageUsedBytes }
  assertUploadAllowed({ user, fileId, byteCount, isListed: canUploadFile(userId, file) })
}

/** Checks again under locks, because parallel uploads may have stored this file or used the quota since the first check. */
async function commitUpload (client, userId, { fileId, byteCount, storageKey }) {
  await lockFiles(client, [fileId])
  await client.query('SELECT FROM app_user WHERE id = $1 FOR NO KEY UPDATE', [userId])
  const earlierResult = await checkUpload(client, userId, { fileId, byteCount })
  if (earlierResult) return earlierResult

  const { rowCount } = await client.query('DELETE FROM unreferenced_object WHERE storage_key = $1 AND expires_at > now()', [storageKey])
  if (rowCount === 0) throw new ApiError(408, 'upload_timeout', `the upload of fileId ${fileId} took more than ${UPLOAD_TIMEOUT_HOURS} hours`)
  await client.query('UPDATE media_file SET storage_key = $2, byte_count = $3 WHERE id = $1', [fileId, storageKey, byteCount])
  await addStorageUsage(client, userId, byteCount)
  return { storageKey, storageUsedBytes: (await getUser(client, userId)).storageUsedBytes }
}

/** Removes the object unless its upload committed. The row stays locked until the object is gone, so a failure leaves it to the job. */
export function removeUnreferencedObject ({ pool, fileStore }, storageKey) {
  return runTransaction(pool, async (client) => {
    const { rowCount } = await client.query('DELETE FROM unreferenced_object WHERE storage_key = $1', [storageKey])
    if (rowCount > 0) await fileStore.removeObject(storageKey)
  })
}

/**
 * Streams `file` to the store and counts it once. No database connection is held while the bytes arrive.
 * @param {{ fileId: string, byteCount: number, file: import('node:stream').Readable }} upload
 * @returns {Promise<{ storageKey: string, storageUsedBytes: number }>}
 */
export async function uploadFile ({ pool, fileStore }, userId, { fileId, byteCount, file }) {
  const earlierResult = await checkUpload(pool, userId, { fileId, byteCount })
  if (earlierResult) return earlierResult

  // Each attempt has its own key, so a repeated upload cannot overwrite a committed one.
  const storageKey = randomUUID()
  await pool.query('INSERT INTO unreferenced_object VALUES ($1, now() + make_interval(hours => $2))', [storageKey, UPLOAD_TIMEOUT_HOURS])
  try {
    await fileStore.writeObject(storageKey, readExactly(file, byteCount), byteCount)
    return await runTransaction(pool, (client) => commitUpload(client, userId, { fileId, byteCount, storageKey }))
  } finally {
    await removeUnreferencedObject({ pool, fileStore }, storageKey)
  }
}
