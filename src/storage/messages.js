import { parseRecord } from './recordQueries.js'

const MESSAGES_SQL = "record INDEXED BY message_by_version WHERE entity = 'message' AND is_visible = 1 AND collection_id = ?"

/** Returns a chat's messages in the server's order, newest first, each with its `version` and without the pictures of a challenge. */
export async function selectMessages (queryable, chatId, { limit = -1 } = {}) {
  const sqlRows = await queryable.all(
    `SELECT logical_id, owner_id, collection_id, updated_at, version, json_remove(fields, '$.challenge.rounds') AS fields
     FROM ${MESSAGES_SQL} ORDER BY version DESC LIMIT ?`,
    [chatId, limit]
  )
  return sqlRows.map((sqlRow) => ({ ...parseRecord(sqlRow), version: sqlRow.version }))
}

/** Counts the messages after `readVersion` and after the user's own last one, which another device may have sent. */
export async function countUnreadMessages (queryable, chatId, { userId, readVersion }) {
  const { count } = await queryable.get(
    `SELECT count(*) AS count FROM ${MESSAGES_SQL}
     AND version > max(?, coalesce((SELECT version FROM ${MESSAGES_SQL} AND owner_id = ? ORDER BY version DESC LIMIT 1), 0))`,
    [chatId, readVersion, chatId, userId]
  )
  return count
}
