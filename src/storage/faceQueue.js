import { ID_LIST_SQL } from './recordRows.js'

// The photos that this device has to look through. `done` rows count as progress until the queue has drained.

/**
 * Queues each photo that is added to a memory on this device, so that no other device repeats the work.
 * @type {import('./recordStore.js').Projection}
 */
export const faceQueueProjection = {
  entities: ['media'],
  async applyChanges (transaction, changes) {
    const addedPhotos = changes.filter(({ record, previousRecord }) => !previousRecord && record?.kind === 'photo' && record.memoryId)
    await transaction.run(
      `INSERT OR IGNORE INTO face_queue (media_id) SELECT media_id FROM local_file WHERE id IN ${ID_LIST_SQL} AND upload_state = 'local'`,
      [JSON.stringify(addedPhotos.map(({ record }) => record.files.content.id))]
    )
    const deletedIds = changes.filter(({ record }) => !record).map(({ id }) => id)
    await transaction.run(`DELETE FROM face_queue WHERE media_id IN ${ID_LIST_SQL}`, [JSON.stringify(deletedIds)])
  }
}

export async function selectNextQueuedPhotoId (queryable) {
  return (await queryable.get("SELECT media_id FROM face_queue WHERE state = 'queued' ORDER BY rowid LIMIT 1"))?.media_id
}

export function countQueuedPhotos (queryable) {
  return queryable.get(
    `SELECT count(*) FILTER (WHERE state = 'queued') AS queuedCount, count(*) FILTER (WHERE state = 'done') AS doneCount,
       count(*) FILTER (WHERE state = 'failed') AS failedCount FROM face_queue`
  )
}

export const setQueueState = (queryable, mediaId, state) => queryable.run('UPDATE face_queue SET state = ? WHERE media_id = ?', [state, mediaId])

export const requeueFailedPhotos = (queryable) => queryable.run("UPDATE face_queue SET state = 'queued' WHERE state = 'failed'")

export const deleteQueueRows = (queryable, state) => queryable.run('DELETE FROM face_queue WHERE state = ?', [state])
