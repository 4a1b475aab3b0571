import { ApiError } from '../errors.js'
import { lockFiles, updateFileUsage } from '../media/files.js'

const COLLECTIONS_SQL = `
  SELECT id, kind, owner_id AS "ownerId", key_version AS "keyVersion", is_rotation_due AS "isRotationDue",
    is_direct AS "isDirect", pair_hash AS "pairHash", is_read_only AS "isReadOnly", closed_by AS "closedBy",
    blob_key_version AS "blobKeyVersion", enc_blob AS "encBlob", (extract(epoch FROM created_at) * 1000)::bigint AS "createdAt",
    (
      SELECT json_agg(json_build_object(
        'id', membership.id, 'userId', user_id, 'email', coalesce(membership.email, account.email), 'role', role, 'state', state,
        'wrappedKeys', wrapped_keys,
        'account', CASE WHEN account.id IS NOT NULL
          THEN json_build_object('id', account.id, 'displayName', display_name, 'publicKey', public_key) END
      ) ORDER BY membership.created_at, membership.id)
      FROM membership
      LEFT JOIN app_user AS account ON account.id = coalesce(user_id, (SELECT id FROM app_user WHERE email = membership.email))
      WHERE collection_id = collection.id
    ) AS memberships
  FROM collection`

/** @returns {Promise<import('./commands.js').StoredCollection[]>} Those that the user belongs to or is invited to. */
export async function selectCollectionsOfUser (database, user) {
  const { rows } = await database.query(`${COLLECTIONS_SQL}
    WHERE id IN (SELECT collection_id FROM membership WHERE state <> 'removed' AND (user_id = $1 OR (user_id IS NULL AND email = $2)))
    ORDER BY created_at`, [user.id, user.email])
  return rows
}

/** Takes the lock that record writes take, so that none passes a change of key or members. Returns undefined if there is no such collection. */
export async function lockCollection (client, collectionId) {
  await client.query('SELECT FROM scope WHERE id = $1 FOR NO KEY UPDATE', [collectionId])
  return (await client.query(`${COLLECTIONS_SQL} WHERE id = $1`, [collectionId])).rows[0]
}

/** Returns false if the id is taken, by a collection or by a vault, or if the pair has a direct chat that `ownerId` did not close. */
export async function insertCollection (client, { id, ownerId, kind, isDirect, pairHash }) {
  if (isDirect) await client.query('UPDATE collection SET pair_hash = NULL WHERE pair_hash = $1 AND closed_by = $2', [pairHash, ownerId])
  const { rowCount } = await client.query(`
    WITH new_collection AS (
      INSERT INTO collection (id, owner_id, kind, is_direct, pair_hash) SELECT $1, $2, $3, $4, $5 WHERE NOT EXISTS (SELECT FROM scope WHERE id = $1)
      ON CONFLICT DO NOTHING RETURNING id
    )
    INSERT INTO scope (collection_id) SELECT id FROM new_collection`, [id, ownerId, kind, isDirect, pairHash])
  return rowCount === 1
}

/** @param {import('./commands.js').StoredCollection} collection */
export async function saveCollection (client, { id, keyVersion, isRotationDue, blobKeyVersion, encBlob, isReadOnly, closedBy, memberships }) {
  await client.query(
    'UPDATE collection SET key_version = $2, is_rotation_due = $3, blob_key_version = $4, enc_blob = $5, is_read_only = $6, closed_by = $7 WHERE id = $1',
    [id, keyVersion, isRotationDue, blobKeyVersion, encBlob, isReadOnly, closedBy]
  )
  await client.query(`
    INSERT INTO membership (collection_id, id, user_id, email, role, state, wrapped_keys)
    SELECT $1, * FROM jsonb_to_recordset($2) AS input (id uuid, "userId" uuid, email text, role text, state text, "wrappedKeys" jsonb)
    ON CONFLICT (id) DO UPDATE SET user_id = excluded.user_id, role = excluded.role, state = excluded.state, wrapped_keys = excluded.wrapped_keys`,
  [id, JSON.stringify(memberships)])
}

/**
 * Deletes a locked collection with its records, unless its scope is past `expectedVersion`.
 * @returns {Promise<string[]>} The ids of the users whose storage usage fell.
 */
export async function deleteCollection (client, collectionId, expectedVersion) {
  const { rows: [{ version }] } = await client.query('SELECT version FROM scope WHERE id = $1', [collectionId])
  if (version !== expectedVersion) throw new ApiError(409, 'collection_changed', `version ${expectedVersion} is not the current ${version}`)
  const { rows } = await client.query("SELECT jsonb_array_elements_text(refs -> 'fileIds') AS id FROM media WHERE scope_id = $1", [collectionId])
  const fileIds = rows.map((row) => row.id)
  await lockFiles(client, fileIds)
  await client.query('DELETE FROM record WHERE scope_id = $1', [collectionId])
  await client.query('DELETE FROM collection WHERE id = $1', [collectionId])
  return updateFileUsage(client, fileIds)
}
