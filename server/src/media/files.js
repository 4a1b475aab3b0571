import { isAuthorized } from '../sync/authorization.js'

// Transactions lock scopes, then files, then users, each in id order, so that they cannot deadlock.

const LISTING_RECORDS_SQL = "media WHERE media.deleted_at IS NULL AND media.refs -> 'fileIds' ? media_file.id::text"

/**
 * @typedef {object} MediaFile
 * @property {string} id
 * @property {string} uploaderId
 * @property {string | null} storageKey Null until the file is uploaded.
 * @property {number | null} byteCount
 * @property {string[]} roles The user's roles in the scopes of the live Media records that list the file.
 */

/** @returns {Promise<MediaFile[]>} */
export async function selectFiles (database, userId, fileIds) {
  const { rows } = await database.query(`
    SELECT id, uploader_id AS "uploaderId", storage_key AS "storageKey", byte_count AS "byteCount",
      array_remove(ARRAY(
        SELECT CASE
          WHEN media.scope_id = $1 THEN 'owner'
          ELSE (SELECT role FROM active_membership WHERE collection_id = media.collection_id AND user_id = $1)
        END FROM ${LISTING_RECORDS_SQL}
      ), NULL) AS roles
    FROM media_file WHERE id = ANY($2)`, [userId, fileIds])
  return rows
}

/** @param {MediaFile} [file] */
export function canReadFile (userId, file) {
  return Boolean(file) && (file.uploaderId === userId || file.roles.some((role) => isAuthorized({ userId, role, action: 'read' })))
}

/** @param {MediaFile} [file] */
export function canUploadFile (userId, file) {
  return file?.uploaderId === userId && file.roles.some((role) => isAuthorized({ userId, role, action: 'upsert' }))
}

/** Makes `userId` the uploader of those `fileIds` that are new. They are orphans until `updateFileUsage` finds them listed. */
export async function insertFiles (client, userId, fileIds) {
  await client.query(`
    INSERT INTO media_file (id, uploader_id, orphaned_at)
    SELECT id, $1, now() FROM unnest($2::uuid[]) AS id ORDER BY id ON CONFLICT DO NOTHING`, [userId, fileIds])
}

export async function lockFiles (client, fileIds) {
  await client.query('SELECT FROM media_file WHERE id = ANY($1) ORDER BY id FOR UPDATE', [fileIds])
}

/**
 * Marks which of `fileIds` no live Media record lists, and adjusts their uploaders' usage.
 * Call it in the transaction that changed the records, after `lockFiles`.
 * @returns {Promise<string[]>} The ids of the users whose usage fell.
 */
export async function updateFileUsage (client, fileIds) {
  const { rows: changes } = await client.query(`
    WITH changed_file AS (
      UPDATE media_file SET orphaned_at = CASE WHEN orphaned_at IS NULL THEN now() END
      WHERE id = ANY($1) AND (orphaned_at IS NULL) <> EXISTS (SELECT FROM ${LISTING_RECORDS_SQL})
      RETURNING uploader_id, CASE WHEN orphaned_at IS NULL THEN byte_count ELSE -byte_count END AS byte_delta
    )
    SELECT uploader_id AS "userId", sum(byte_delta)::bigint AS "byteDelta" FROM changed_file
    GROUP BY uploader_id HAVING sum(byte_delta) <> 0 ORDER BY uploader_id`, [fileIds])
  for (const { userId, byteDelta } of changes) await addStorageUsage(client, userId, byteDelta)
  return changes.filter(({ byteDelta }) => byteDelta < 0).map(({ userId }) => userId)
}

export async function addStorageUsage (client, userId, byteDelta) {
  await client.query('UPDATE app_user SET storage_used_bytes = storage_used_bytes + $2 WHERE id = $1', [userId, byteDelta])
}
