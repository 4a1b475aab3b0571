import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { test } from 'node:test'
import { closeAccount } from '../src/accounts/closeAccount.js'
import { insertCollection, insertMembership } from './support/collections.js'
import { startInstance } from './support/instances.js'
import { createDeleteOp, createOp } from './support/ops.js'
import { setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

const createMessage = (collectionId) => ({ id: randomUUID(), collectionId, updatedAt: 1000, keyVersion: 1, encBlob: 'AAAA' })

/** Returns an instance with a direct chat between `host` and `peer`, and the host's `socket`. */
async function startChat (context) {
  const instance = await startInstance(context, getDatabaseUrl())
  const [host, peer] = [await instance.signIn(), await instance.signIn()]
  const collectionId = await insertCollection(instance.pool, host.user.id)
  await instance.pool.query("UPDATE collection SET kind = 'chat', is_direct = true WHERE id = $1", [collectionId])
  await insertMembership(instance.pool, { collectionId, userId: peer.user.id, role: 'editor' })
  return { ...instance, host, peer, collectionId, socket: await instance.connectSocket(host) }
}

const createGame = async (socket, collectionId) => socket.emitWithAck('game:create', { mode: 'match', seed: 7, message: createMessage(collectionId) })

/** Returns the fields that identify the new Media record in later ops. */
async function pushPhoto (session, collectionId) {
  const photo = { entity: 'media', id: randomUUID(), collectionId, references: { kind: 'photo', fileIds: [randomUUID()] } }
  await session.pushOps([createOp(photo)])
  return photo
}

test("two instances deliver each other's messages", async (context) => {
  const { peer, collectionId, socket } = await startChat(context)
  const peerSocket = await (await startInstance(context, getDatabaseUrl())).connectSocket(peer)
  for (const [sender, recipient] of [[socket, peerSocket], [peerSocket, socket]]) {
    const message = createMessage(collectionId)
    const arrival = new Promise((resolve) => recipient.on('message:new', ({ record }) => record.id === message.id && resolve(record)))
    assert.deepEqual((await sender.emitWithAck('message:send', message)).record, await arrival)
  }
})

test('no acknowledged message is lost or repeated when an instance stops mid-conversation', async (context) => {
  const { fastify, host, peer, collectionId, socket } = await startChat(context)
  const secondInstance = await startInstance(context, getDatabaseUrl())
  const messages = Array.from({ length: 40 }, () => createMessage(collectionId))
  const attempts = messages.map((message) => socket.emitWithAck('message:send', message))
  const settledAttempts = Promise.allSettled(attempts)
  await Promise.race(attempts)
  await fastify.close()

  const unacknowledgedMessages = (await settledAttempts).flatMap(({ value }, index) => value?.record ? [] : [messages[index]])
  assert.ok(unacknowledgedMessages.length < messages.length)
  const secondSocket = await secondInstance.connectSocket(host)
  for (const message of unacknowledgedMessages) await secondSocket.emitWithAck('message:send', message)

  const { records } = await (await secondInstance.signIn(peer.user.email)).getChanges({ collectionId })
  assert.deepEqual(records.map(({ id }) => id).sort(), messages.map(({ id }) => id).sort())
  assert.deepEqual(records.map(({ version }) => version), messages.map((message, index) => index + 1))
})

test('a non-member is refused every event and is sent none', async (context) => {
  const { signIn, connectSocket, peer, collectionId, socket } = await startChat(context)
  const stranger = await signIn()
  const strangerSocket = await connectSocket(stranger)
  const receivedEvents = []
  strangerSocket.onAny((...event) => receivedEvents.push(event))
  const { game: { id: gameId } } = await createGame(socket, collectionId)
  const payloadsByEvent = {
    'message:send': createMessage(collectionId),
    'game:create': { mode: 'match', seed: 7, message: createMessage(collectionId) },
    'game:join': { gameId },
    'game:score': { gameId, score: 1 }
  }
  for (const [eventName, payload] of Object.entries(payloadsByEvent)) {
    const { error, ...content } = await strangerSocket.emitWithAck(eventName, payload)
    assert.deepEqual([error.code, content], ['forbidden', {}])
  }
  for (const playerSocket of [socket, await connectSocket(peer)]) await playerSocket.emitWithAck('game:score', { gameId, score: 5 })
  // Events keep their order, so the stranger's own change comes after anything that leaked.
  await Promise.all([once(strangerSocket, 'sync:changed'), stranger.pushOps([createOp()])])
  assert.deepEqual(receivedEvents, [['sync:changed', { collectionId: null }]])
})

test('a removal takes effect on an open socket', async (context) => {
  const { pool, connectSocket, peer, collectionId } = await startChat(context)
  const peerSocket = await connectSocket(peer)
  await pool.query("UPDATE membership SET state = 'removed' WHERE user_id = $1", [peer.user.id])
  assert.equal((await peerSocket.emitWithAck('message:send', createMessage(collectionId))).error.code, 'forbidden')
})

test('an expired session is refused on an open socket', async (context) => {
  const { pool, host, collectionId, socket } = await startChat(context)
  await pool.query('UPDATE session SET expires_at = now() WHERE user_id = $1', [host.user.id])
  assert.equal((await socket.emitWithAck('message:send', createMessage(collectionId))).error.code, 'unauthorized')
})

test('a direct chat becomes read-only when the other member deletes their account', async (context) => {
  const { fastify, peer, collectionId, socket } = await startChat(context)
  await closeAccount(fastify, peer.user)
  assert.equal((await socket.emitWithAck('message:send', createMessage(collectionId))).error.code, 'chat_read_only')
})

test('a malformed payload is refused', async (context) => {
  const { socket } = await startChat(context)
  assert.equal((await socket.emitWithAck('message:send', null)).error.code, 'invalid_request')
})

test('messages past the rate limit are refused', async (context) => {
  const { fastify, collectionId, socket } = await startChat(context)
  fastify.config.rateLimits.messagesPerUser.maxCount = 1
  await socket.emitWithAck('message:send', createMessage(collectionId))
  assert.equal((await socket.emitWithAck('message:send', createMessage(collectionId))).error.code, 'rate_limited')
})

test("the creator of a direct chat cannot delete the other member's message", async (context) => {
  const { connectSocket, host, peer, collectionId } = await startChat(context)
  const { record: { id } } = await (await connectSocket(peer)).emitWithAck('message:send', createMessage(collectionId))
  assert.equal((await host.pushOps([createDeleteOp({ entity: 'message', id, collectionId })]))[0].error.code, 'forbidden')
})

test("a member cannot overwrite another member's photo", async (context) => {
  const { host, peer, collectionId } = await startChat(context)
  const photo = await pushPhoto(host, collectionId)
  assert.equal((await peer.pushOps([createOp({ ...photo, updatedAt: 2000 })]))[0].error?.code, 'forbidden')
})

test("the creator of a chat cannot overwrite another member's photo", async (context) => {
  const { host, peer, collectionId } = await startChat(context)
  const photo = await pushPhoto(peer, collectionId)
  assert.equal((await host.pushOps([createOp({ ...photo, updatedAt: 2000 })]))[0].error?.code, 'forbidden')
})

test("the creator of a chat cannot delete another member's photo", async (context) => {
  const { host, peer, collectionId } = await startChat(context)
  const { id } = await pushPhoto(peer, collectionId)
  assert.equal((await host.pushOps([createDeleteOp({ entity: 'media', id, collectionId })]))[0].error?.code, 'forbidden')
})

test('a member can change and delete their own photo', async (context) => {
  const { peer, collectionId } = await startChat(context)
  const photo = await pushPhoto(peer, collectionId)
  const results = await peer.pushOps([createOp({ ...photo, updatedAt: 2000 }), createDeleteOp({ entity: 'media', id: photo.id, collectionId })])
  assert.deepEqual(results.map(({ status }) => status), ['applied', 'applied'])
})

test('a score above the range of the mode is refused', async (context) => {
  const { collectionId, socket } = await startChat(context)
  const { game } = await createGame(socket, collectionId)
  assert.equal((await socket.emitWithAck('game:score', { gameId: game.id, score: 11 })).error.code, 'score_out_of_range')
})

test('the second score sends game:finished to the first player', async (context) => {
  const { connectSocket, host, peer, collectionId, socket } = await startChat(context)
  const { game: { id: gameId } } = await createGame(socket, collectionId)
  await socket.emitWithAck('game:score', { gameId, score: 4 })
  const peerSocket = await connectSocket(peer)
  const [[{ game }]] = await Promise.all([once(socket, 'game:finished'), peerSocket.emitWithAck('game:score', { gameId, score: 9 })])
  assert.deepEqual(game.playerScores, { [host.user.id]: 4, [peer.user.id]: 9 })
})
