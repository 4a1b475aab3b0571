import { ENTITIES } from '../domain/entities/index.js'
import { insertRows } from './database.js'

/**
 * One synced record, as the sync engine sees it. Several rows share a `logicalId` when
 * a record has copies in collections; exactly one live row of them is visible to readers.
 * @typedef {object} RecordRow
 * @property {string} entity
 * @property {string} id
 * @property {string} logicalId `fields.sourceRecordId ?? id`
 * @property {string} ownerId
 * @property {string | null} collectionId null in the vault.
 * @property {number} updatedAt
 * @property {number | null} version The server version that `fields` equals or, if pending, is based on.
 * @property {boolean} isPending
 * @property {object | null} fields null if deleted.
 */

export const ID_LIST_SQL = '(SELECT value FROM json_each(?))'

export const getRowKey = ({ entity, id }) => `${entity}:${id}`

/** @returns {Map<string, T[]>} @template {{ entity: string }} T @param {T[]} items */
export function groupByEntity (items) {
  const itemsByEntity = new Map()
  for (const item of items) {
    if (!itemsByEntity.has(item.entity)) itemsByEntity.set(item.entity, [])
    itemsByEntity.get(item.entity).push(item)
  }
  return itemsByEntity
}

function parseRow (sqlRow) {
  return {
    entity: sqlRow.entity,
    id: sqlRow.id,
    logicalId: sqlRow.logical_id,
    ownerId: sqlRow.owner_id,
    collectionId: sqlRow.collection_id,
    updatedAt: sqlRow.updated_at,
    version: sqlRow.version,
    isPending: sqlRow.is_pending === 1,
    fields: JSON.parse(sqlRow.fields)
  }
}

async function selectRowsByColumn (queryable, column, keys) {
  const rows = []
  for (const [entity, entityKeys] of groupByEntity(keys)) {
    const ids = JSON.stringify(entityKeys.map((key) => key.id))
    const sqlRows = await queryable.all(`SELECT * FROM record WHERE entity = ? AND ${column} IN ${ID_LIST_SQL}`, [entity, ids])
    for (const sqlRow of sqlRows) rows.push(parseRow(sqlRow))
  }
  return rows
}

/**
 * @param {{ entity: string, id: string }[]} keys
 * @returns {Promise<Map<string, RecordRow>>} By `getRowKey`.
 */
export async function selectRows (queryable, keys) {
  return new Map((await selectRowsByColumn(queryable, 'id', keys)).map((row) => [getRowKey(row), row]))
}

/**
 * @param {{ entity: string, id: string }[]} logicalKeys
 * @returns {Promise<Map<string, RecordRow[]>>} Every copy of each record, deleted ones included, by the logical `getRowKey`.
 */
export async function selectCopies (queryable, logicalKeys) {
  const copiesByKey = new Map(logicalKeys.map((key) => [getRowKey(key), []]))
  for (const row of await selectRowsByColumn(queryable, 'logical_id', logicalKeys)) {
    copiesByKey.get(getRowKey({ entity: row.entity, id: row.logicalId })).push(row)
  }
  return copiesByKey
}

/** Returns the oldest rows that the server has not acknowledged. In `excludedCollectionIds`, null is the vault. */
export async function selectPendingRows (queryable, limit, excludedCollectionIds = []) {
  const sqlRows = await queryable.all(
    `SELECT * FROM record WHERE is_pending = 1 AND coalesce(collection_id, '') NOT IN ${ID_LIST_SQL} ORDER BY updated_at, rowid LIMIT ?`,
    [JSON.stringify(excludedCollectionIds.map((id) => id ?? '')), limit]
  )
  return sqlRows.map(parseRow)
}

export async function selectRowsInCollection (queryable, collectionId) {
  return (await queryable.all('SELECT * FROM record WHERE collection_id = ?', [collectionId])).map(parseRow)
}

/** @param {{ entity: string, id: string }[]} keys */
export function deleteRows (transaction, keys) {
  return transaction.run(
    'DELETE FROM record WHERE (entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    [JSON.stringify(keys.map(({ entity, id }) => [entity, id]))]
  )
}

export async function countPendingRows (queryable) {
  return (await queryable.get('SELECT count(*) AS count FROM record WHERE is_pending = 1')).count
}

/** @param {(RecordRow & { isVisible: boolean })[]} rows */
export function replaceRows (transaction, rows) {
  return insertRows(
    transaction,
    `INSERT OR REPLACE INTO record
      (entity, id, logical_id, owner_id, collection_id, parent_id, sort_key, updated_at, version, is_pending, is_visible, fields)`,
    rows.map(({ entity, id, logicalId, ownerId, collectionId, updatedAt, version, isPending, isVisible, fields }) => {
      const parentId = (fields && ENTITIES[entity].getParentId?.(fields)) ?? null
      const sortKey = (fields && ENTITIES[entity].getSortKey?.(fields)) ?? ''
      const fieldsJson = fields && JSON.stringify(fields)
      return [entity, id, logicalId, ownerId, collectionId, parentId, sortKey, updatedAt, version, Number(isPending), Number(isVisible), fieldsJson]
    })
  )
}

/**
 * Records the server's version of each row. A row that was edited since `updatedAt` stays pending.
 * @param {{ entity: string, id: string, updatedAt: number, version: number | null }[]} acknowledgements
 */
export function acknowledgeRows (transaction, acknowledgements) {
  return transaction.run(
    `UPDATE record SET version = ack.version, is_pending = (record.updated_at <> ack.updated_at)
     FROM (SELECT value ->> 0 AS entity, value ->> 1 AS id, value ->> 2 AS updated_at, value ->> 3 AS version FROM json_each(?)) AS ack
     WHERE record.entity = ack.entity AND record.id = ack.id`,
    [JSON.stringify(acknowledgements.map(({ entity, id, updatedAt, version }) => [entity, id, updatedAt, version]))]
  )
}
