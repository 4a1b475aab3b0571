import { ID_LIST_SQL } from './recordRows.js'

// The encrypted files that are on this device. `media_id` is null for a draft, and after its Media record is deleted.

/**
 * Links each local file to the Media record that lists it.
 * @type {import('./recordStore.js').Projection}
 */
export const localFilesProjection = {
  entities: ['media'],
  async applyChanges (transaction, changes) {
    const links = changes.flatMap(({ id, record }) => record?.fileIds.map((fileId) => [fileId, id]) ?? [])
    await transaction.run(`UPDATE local_file SET media_id = NULL WHERE media_id IN ${ID_LIST_SQL}`, [JSON.stringify(changes.map(({ id }) => id))])
    await transaction.run(
      'UPDATE local_file SET media_id = link.value ->> 1 FROM json_each(?) AS link WHERE local_file.id = link.value ->> 0',
      [JSON.stringify(links)]
    )
  }
}

export function insertLocalFile (queryable, { id, mediaId = null, byteCount, uploadState }) {
  return queryable.run(
    'INSERT OR REPLACE INTO local_file (id, media_id, byte_count, upload_state, used_at) VALUES (?, ?, ?, ?, ?)',
    [id, mediaId, byteCount, uploadState, Date.now()]
  )
}

/** Marks the file as just used. Returns its upload state, or undefined if it is not on this device. */
export async function touchLocalFile (queryable, id) {
  return (await queryable.get('UPDATE local_file SET used_at = ? WHERE id = ? RETURNING upload_state', [Date.now(), id]))?.upload_state
}

export function deleteLocalFile (queryable, id) {
  return queryable.run('DELETE FROM local_file WHERE id = ?', [id])
}

export async function selectUnlinkedFileIds (queryable) {
  return (await queryable.all('SELECT id FROM local_file WHERE media_id IS NULL')).map((row) => row.id)
}

/** Returns the least recently used files that take the cache past `maxByteCount`. Only uploaded files count, and never the last one used. */
export async function selectEvictableFileIds (queryable, maxByteCount) {
  const rows = await queryable.all(
    `SELECT id FROM (
       SELECT id, sum(byte_count) OVER recency AS total_byte_count, row_number() OVER recency AS recency_rank
       FROM local_file WHERE upload_state = 'done' WINDOW recency AS (ORDER BY used_at DESC ROWS UNBOUNDED PRECEDING)
     ) WHERE total_byte_count > ? AND recency_rank > 1`,
    [maxByteCount]
  )
  return rows.map((row) => row.id)
}

export function setUploadState (queryable, id, uploadState, errorCode = null) {
  return queryable.run('UPDATE local_file SET upload_state = ?, error_code = ? WHERE id = ?', [uploadState, errorCode, id])
}

export function requeueFailedUploads (queryable) {
  return queryable.run("UPDATE local_file SET upload_state = 'local', error_code = NULL WHERE upload_state = 'failed'")
}

/** Returns the smallest waiting file whose Media record the server has, so thumbnails reach other devices first. */
export function selectNextUpload (queryable) {
  return queryable.get(
    `SELECT id, byte_count AS byteCount FROM local_file
     WHERE upload_state <> 'done' AND upload_state <> 'failed'
       AND EXISTS (SELECT 1 FROM record WHERE entity = 'media' AND logical_id = media_id AND version IS NOT NULL)
     ORDER BY byte_count LIMIT 1`
  )
}

/** @returns {Promise<{ mediaId: string, uploadState: string, errorCode: string | null, byteCount: number }[]>} One row per Media record that is not fully uploaded. */
export function selectUnfinishedUploads (queryable) {
  return queryable.all(
    `SELECT media_id AS mediaId, max(error_code) AS errorCode, sum(byte_count) AS byteCount,
       CASE WHEN max(upload_state = 'uploading') THEN 'uploading' WHEN max(upload_state = 'failed') THEN 'failed' ELSE 'local' END AS uploadState
     FROM local_file INDEXED BY local_file_queued WHERE upload_state <> 'done' AND media_id IS NOT NULL GROUP BY media_id ORDER BY min(used_at)`
  )
}

/** Returns the bytes that will count against the quota once they are uploaded, drafts included. */
export async function sumQueuedBytes (queryable) {
  return (await queryable.get("SELECT total(byte_count) AS byteCount FROM local_file WHERE upload_state <> 'done'")).byteCount
}
