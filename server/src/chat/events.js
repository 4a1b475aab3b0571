import Ajv from 'ajv'
import { ApiError } from '../errors.js'
import { base64Schema, countSchema, defineObject, timeSchema, uuidSchema } from '../schemas/common.js'
import { keyVersionSchema } from '../schemas/sync.js'

/**
 * @typedef {object} StoredGame
 * @property {string} id
 * @property {string} collectionId
 * @property {string} hostId
 * @property {'match' | 'reconstruct'} mode
 * @property {number} seed
 * @property {Record<string, number>} playerScores By user id.
 *
 * @typedef {object} ChatStore
 * @property {(userId: string, op: object) => Promise<{ result: object, record?: object, isNew: boolean }>} commitOp `record` is the stored SyncRecord.
 * @property {(collectionId: string) => Promise<string[]>} listMemberIds
 * @property {(collectionId: string) => Promise<boolean>} isOpenDirectChat
 * @property {(game: Omit<StoredGame, 'playerScores'>) => Promise<void>} insertGame Does nothing if the id exists.
 * @property {(gameId: string) => Promise<StoredGame | undefined>} getGame
 * @property {(gameId: string, userId: string, score: number) => Promise<void>} insertScore Does nothing if the user has one.
 */

const PLAYER_COUNT = 2
export const MAX_SCORES_BY_MODE = { match: 10, reconstruct: 900 }

const ajv = new Ajv()
const messageSchema = defineObject({ id: uuidSchema, collectionId: uuidSchema, updatedAt: timeSchema, keyVersion: keyVersionSchema, encBlob: base64Schema })
const seedSchema = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 }

const createForbiddenError = (userId, id) => new ApiError(403, 'forbidden', `userId ${userId} has no access to id ${id}`)

/** Returns the API's GameSession. */
const presentGame = (game) => ({ ...game, state: Object.keys(game.playerScores).length >= PLAYER_COUNT ? 'finished' : 'open' })

/** The message's id is also its `opId`, so a resend gets the stored record again and announces nothing. */
async function sendMessage ({ store, realtime, userId }, message) {
  const op = { ...message, opId: message.id, op: 'upsert', entity: 'message', baseVersion: null, references: {} }
  const { result: { error }, record, isNew } = await store.commitOp(userId, op)
  if (error) throw new ApiError(error.statusCode, error.code, error.message)
  if (isNew) {
    const memberIds = await store.listMemberIds(message.collectionId)
    realtime.emitToUsers(memberIds, 'message:new', { record })
    realtime.emitToUsers(memberIds, 'sync:changed', { collectionId: message.collectionId })
  }
  return { record }
}

/** A game that does not exist gets the same answer as one in another user's chat. */
async function getGameOfMember ({ store, userId }, gameId) {
  const game = await store.getGame(gameId)
  if (!game || !(await store.listMemberIds(game.collectionId)).includes(userId)) throw createForbiddenError(userId, gameId)
  return presentGame(game)
}

/** The session is stored before the message, so that a player who sees the challenge can join it. */
async function createGame (context, { mode, seed, message }) {
  const { store, userId } = context
  const { id, collectionId } = message
  if (!(await store.listMemberIds(collectionId)).includes(userId)) throw createForbiddenError(userId, collectionId)
  if (!await store.isOpenDirectChat(collectionId)) throw new ApiError(403, 'chat_read_only', `collectionId ${collectionId} is not a writable direct chat`)
  await store.insertGame({ id, collectionId, hostId: userId, mode, seed })
  const game = await getGameOfMember(context, id)
  return { game, ...await sendMessage(context, message) }
}

const joinGame = async (context, { gameId }) => ({ game: await getGameOfMember(context, gameId) })

/** A player's first score stands. A later one gets the session unchanged. */
async function submitScore (context, { gameId, score }) {
  const { store, realtime, userId } = context
  const { mode, state, collectionId } = await getGameOfMember(context, gameId)
  if (score > MAX_SCORES_BY_MODE[mode]) throw new ApiError(422, 'score_out_of_range', `score ${score} is above ${MAX_SCORES_BY_MODE[mode]} for mode ${mode}`)
  await store.insertScore(gameId, userId, score)
  const game = await getGameOfMember(context, gameId)
  if (game.state !== state) realtime.emitToUsers(await store.listMemberIds(collectionId), 'game:finished', { game })
  return { game }
}

/** The events that a client sends. `rateLimitName` is a key of `config.rateLimits`. */
export const CHAT_EVENTS = {
  'message:send': { handle: sendMessage, rateLimitName: 'messagesPerUser', schema: messageSchema },
  'game:create': {
    handle: createGame,
    rateLimitName: 'messagesPerUser',
    schema: defineObject({ mode: { enum: Object.keys(MAX_SCORES_BY_MODE) }, seed: seedSchema, message: messageSchema })
  },
  'game:join': { handle: joinGame, rateLimitName: 'gameEventsPerUser', schema: defineObject({ gameId: uuidSchema }) },
  'game:score': { handle: submitScore, rateLimitName: 'gameEventsPerUser', schema: defineObject({ gameId: uuidSchema, score: countSchema }) }
}

/**
 * Validates and runs one event, and returns its acknowledgement. Throws an ApiError.
 * @param {{ store: ChatStore, realtime: object, userId: string }} context
 */
export async function handleChatEvent (context, eventName, payload) {
  const { schema, handle } = CHAT_EVENTS[eventName]
  if (!ajv.validate(schema, payload)) throw new ApiError(400, 'invalid_request', ajv.errorsText(ajv.errors, { dataVar: 'payload' }))
  return handle(context, payload)
}

/** Returns the acknowledgement of a refused event. */
export const presentRefusal = ({ statusCode, code, message }) => ({ error: { statusCode, code, message } })
