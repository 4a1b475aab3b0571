import { handleChatEvent, presentRefusal } from '../../server/src/chat/events.js'
import { ApiError } from '../../server/src/errors.js'
import { getRecordKey } from '../../server/src/sync/records.js'

/** The real server's handlers decide each event, so only storage differs. It has no rate limits. */
export function createChatEventHandler ({ state, realtime, routes }) {
  const pushOps = routes.find(({ path }) => path === '/sync').handler
  const gamesById = new Map()

  /** @type {import('../../server/src/chat/events.js').ChatStore} */
  const store = {
    listMemberIds: async (collectionId) => state.memberships
      .filter((membership) => membership.collectionId === collectionId && membership.state === 'active')
      .map(({ userId }) => userId),

    async commitOp (userId, op) {
      const isNew = !state.recordsByKey.has(getRecordKey(op))
      const { results: [result] } = pushOps({ session: { userId }, body: { ops: [op] } })
      return { result, isNew, record: state.recordsByKey.get(getRecordKey(op)) }
    },

    async isOpenDirectChat (collectionId) {
      const { isDirect, isReadOnly } = state.collectionsById.get(collectionId)
      return isDirect && !isReadOnly
    },

    async insertGame (game) {
      if (!gamesById.has(game.id)) gamesById.set(game.id, { ...game, playerScores: {} })
    },

    getGame: async (gameId) => gamesById.get(gameId),

    async insertScore (gameId, userId, score) {
      gamesById.get(gameId).playerScores[userId] ??= score
    }
  }

  return ({ userId }, eventName, payload) => handleChatEvent({ store, realtime, userId }, eventName, payload).catch((error) => {
    if (error instanceof ApiError) return presentRefusal(error)
    throw error
  })
}
