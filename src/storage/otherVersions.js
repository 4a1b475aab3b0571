import { ENTITIES } from '../domain/entities/index.js'
import { insertRows } from './database.js'

/**
 * An edit that lost a conflict or was refused.
 * @typedef {object} OtherVersion
 * @property {number} id
 * @property {string} entity
 * @property {string} recordId The logical id of the record.
 * @property {number} updatedAt
 * @property {string} reason `conflict`, `deleted`, or the code of the server's refusal.
 * @property {object} fields
 */

/** @param {(import('./recordRows.js').RecordRow & { reason: string })[]} rows Deleted rows have nothing to keep and are skipped. */
export function insertOtherVersions (transaction, rows) {
  return insertRows(
    transaction,
    'INSERT OR IGNORE INTO other_version (entity, record_id, updated_at, reason, fields)',
    rows
      .filter((row) => row.fields !== null && ENTITIES[row.entity].keepsOtherVersions)
      .map((row) => [row.entity, row.logicalId, row.updatedAt, row.reason, JSON.stringify(row.fields)])
  )
}

/** @returns {Promise<OtherVersion[]>} Newest first. */
export async function selectOtherVersions (queryable) {
  const sqlRows = await queryable.all(
    'SELECT rowid AS id, entity, record_id AS recordId, updated_at AS updatedAt, reason, fields FROM other_version ORDER BY updated_at DESC'
  )
  return sqlRows.map((sqlRow) => ({ ...sqlRow, fields: JSON.parse(sqlRow.fields) }))
}

export async function countOtherVersions (queryable) {
  return (await queryable.get('SELECT count(*) AS count FROM other_version')).count
}

export function deleteOtherVersion (queryable, id) {
  return queryable.run('DELETE FROM other_version WHERE rowid = ?', [id])
}
