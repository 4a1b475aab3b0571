import { deleteCollection } from '../collections/collections.js'
import { runTransaction } from '../database/pool.js'
import { lockFiles, updateFileUsage } from '../media/files.js'
import { revokeIdentities } from '../social/socialLogin.js'
import { removeOrphanedFiles } from './removeOrphanedFiles.js'

/** Deletes what the user wrote in other people's collections, and puts a removal for each record in its feed. */
async function removeContributions (client, userId) {
  await client.query(`
    WITH deleted_record AS (
      DELETE FROM record WHERE owner_id = $1 AND collection_id IS NOT NULL RETURNING scope_id, entity, id
    ), removal AS (
      INSERT INTO record_removal (scope_id, entity, id, version)
      SELECT scope_id, entity, deleted_record.id, scope.version + row_number() OVER (PARTITION BY scope_id)
      FROM deleted_record JOIN scope ON scope.id = scope_id
      ON CONFLICT (scope_id, entity, id) DO UPDATE SET version = excluded.version
      RETURNING scope_id, version
    )
    UPDATE scope SET version = latest.version FROM (SELECT scope_id, max(version) AS version FROM removal GROUP BY scope_id) AS latest
    WHERE scope.id = latest.scope_id`, [userId])
}

async function deleteAccount (client, userId) {
  const { rows: scopes } = await client.query(`
    SELECT scope.id, version, collection.owner_id = $1 AS is_owned FROM scope LEFT JOIN collection ON collection.id = collection_id
    WHERE collection.owner_id = $1 OR scope.id IN (SELECT scope_id FROM record WHERE owner_id = $1)
    ORDER BY scope.id FOR NO KEY UPDATE OF scope`, [userId])
  for (const { id, version } of scopes.filter((scope) => scope.is_owned)) await deleteCollection(client, id, version)

  const { rows: files } = await client.query("SELECT jsonb_array_elements_text(refs -> 'fileIds') AS id FROM media WHERE owner_id = $1", [userId])
  const listedFileIds = files.map((file) => file.id)
  await lockFiles(client, listedFileIds)
  await removeContributions(client, userId)
  await client.query('DELETE FROM record WHERE scope_id = $1', [userId])
  await client.query(`
    WITH removed_file AS (DELETE FROM media_file WHERE uploader_id = $1 RETURNING storage_key)
    INSERT INTO unreferenced_object SELECT storage_key, now() FROM removed_file WHERE storage_key IS NOT NULL`, [userId])
  await updateFileUsage(client, listedFileIds)

  // Another member's stored answer can quote a record of this user that it replaced.
  await client.query('DELETE FROM applied_batch WHERE strpos(results::text, $1) > 0', [userId])
  await client.query('DELETE FROM rate_limit WHERE key = $1', [userId])
  await client.query('DELETE FROM app_user WHERE id = $1', [userId])
}

/** Deletes every row and file of each closed account. An account that fails stays closed, and the next run tries it again. */
export async function deleteClosedAccounts (services) {
  const { rows: users } = await services.pool.query("SELECT id, closed_at < now() - interval '12 hours' AS is_overdue FROM app_user WHERE closed_at IS NOT NULL")
  const errors = []
  for (const { id, is_overdue: isOverdue } of users) {
    try {
      // A provider that keeps failing must not keep the data alive.
      if (!isOverdue) await revokeIdentities(services, id)
      await runTransaction(services.pool, (client) => deleteAccount(client, id))
    } catch (error) {
      errors.push(error)
    }
  }
  if (users.length > 0) await removeOrphanedFiles(services)
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${users.length} accounts were not deleted: ${errors[0].message}`)
}
