import { runTransaction } from '../database/pool.js'
import { applyOps } from '../sync/pushOps.js'
import { getRecordKey, selectRecords } from '../sync/records.js'
import { selectMemberIds } from '../sync/scopes.js'

/** @returns {import('./events.js').ChatStore} */
export function createChatStore (pool) {
  return {
    listMemberIds: (collectionId) => selectMemberIds(pool, collectionId),

    commitOp: (userId, op) => runTransaction(pool, async (client) => {
      const { results: [result], changedRecords: [newRecord] } = await applyOps(client, userId, [op])
      return { result, isNew: newRecord !== undefined, record: newRecord ?? (await selectRecords(client, [op])).get(getRecordKey(op)) }
    }),

    async isOpenDirectChat (collectionId) {
      return (await pool.query('SELECT FROM collection WHERE id = $1 AND is_direct AND NOT is_read_only', [collectionId])).rowCount === 1
    },

    async insertGame ({ id, collectionId, hostId, mode, seed }) {
      await pool.query(
        'INSERT INTO game_session (id, collection_id, host_id, mode, seed) VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING',
        [id, collectionId, hostId, mode, seed]
      )
    },

    async getGame (gameId) {
      const { rows: [game] } = await pool.query(`
        SELECT id, collection_id AS "collectionId", host_id AS "hostId", mode, seed,
          (SELECT coalesce(json_object_agg(user_id, score), '{}') FROM game_score WHERE game_id = $1) AS "playerScores"
        FROM game_session WHERE id = $1`, [gameId])
      return game
    },

    async insertScore (gameId, userId, score) {
      await pool.query('INSERT INTO game_score (game_id, user_id, score) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [gameId, userId, score])
    }
  }
}
