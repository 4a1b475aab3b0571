import { removeUnreferencedObject } from '../media/uploadFile.js'

/** A device that was offline, or a restored version, can list a file again within this period. */
const ORPHAN_RETENTION_DAYS = 30

/** Removes the files that no live Media record has listed for 30 days, and what interrupted uploads left. */
export async function removeOrphanedFiles ({ pool, fileStore }) {
  await pool.query(`
    WITH removed_file AS (
      DELETE FROM media_file WHERE id IN (
        SELECT id FROM media_file WHERE orphaned_at < now() - make_interval(days => $1) FOR UPDATE SKIP LOCKED
      ) RETURNING storage_key
    )
    INSERT INTO unreferenced_object SELECT storage_key, now() FROM removed_file WHERE storage_key IS NOT NULL`, [ORPHAN_RETENTION_DAYS])
  const { rows } = await pool.query('SELECT storage_key FROM unreferenced_object WHERE expires_at <= now()')
  for (const row of rows) await removeUnreferencedObject({ pool, fileStore }, row.storage_key)
}
