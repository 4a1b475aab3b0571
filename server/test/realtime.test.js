import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { insertCollection, insertMembership } from './support/collections.js'
import { startInstance } from './support/instances.js'
import { createOp } from './support/ops.js'
import { setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

test('a push reaches a socket on another instance', async (context) => {
  const [firstInstance, secondInstance] = [await startInstance(context, getDatabaseUrl()), await startInstance(context, getDatabaseUrl())]
  const session = await firstInstance.signIn()
  const socket = await secondInstance.connectSocket(session)
  const [[payload]] = await Promise.all([once(socket, 'sync:changed'), session.pushOps([createOp()])])
  assert.deepEqual(payload, { collectionId: null })
})

test('sign-out closes a socket on another instance', async (context) => {
  const [firstInstance, secondInstance] = [await startInstance(context, getDatabaseUrl()), await startInstance(context, getDatabaseUrl())]
  const session = await firstInstance.signIn()
  const socket = await secondInstance.connectSocket(session)
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), session.sendRequest('POST', '/auth/sign-out', {})])
  assert.equal(reason, 'io server disconnect')
})

test("a member gets the collection's events and none from the owner's vault", async (context) => {
  const { pool, signIn, connectSocket } = await startInstance(context, getDatabaseUrl())
  const [owner, viewer] = [await signIn(), await signIn()]
  const collectionId = await insertCollection(pool, owner.user.id)
  await insertMembership(pool, { collectionId, userId: viewer.user.id, role: 'viewer' })
  const firstEventPromise = once(await connectSocket(viewer), 'sync:changed')
  await owner.pushOps([createOp()])
  await owner.pushOps([createOp({ collectionId })])
  assert.deepEqual(await firstEventPromise, [{ collectionId }])
})

test('shutdown closes sockets with a reason after which clients reconnect', async (context) => {
  const { fastify, signIn, connectSocket } = await startInstance(context, getDatabaseUrl())
  const socket = await connectSocket(await signIn())
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), fastify.close()])
  assert.equal(reason, 'transport close')
})
