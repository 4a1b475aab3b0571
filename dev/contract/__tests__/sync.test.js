import { randomUUID } from 'node:crypto'
import { signUpDevice, unlockDevice } from '../../testing/createTestDevice.js'
import { createClient, createDeleteOp, createOp, signInClient, waitForEvent } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server, api, user, id
  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())
  beforeEach(async () => {
    ({ api, user } = await signInClient(server))
    id = randomUUID()
  })

  const pushOps = async (ops, client = api) => (await client.sync.pushOps(ops)).results
  const pushOp = async (op, client) => (await pushOps([op], client))[0]
  const listRecords = async (client = api) => (await client.sync.getChanges({ since: 0 })).records

  describe('push', () => {
    test('a new record is applied and returned by a pull', async () => {
      expect(await pushOp(createOp({ id, encBlob: 'YmxvYg==' }))).toEqual({ status: 'applied', version: 1 })
      expect(await listRecords()).toEqual([{
        entity: 'person', id, ownerId: user.id, collectionId: null, keyVersion: 1, references: {}, encBlob: 'YmxvYg==', updatedAt: 1000, deletedAt: null, version: 1
      }])
    })

    test('an edit of the current version replaces nothing', async () => {
      await pushOp(createOp({ id }))
      expect(await pushOp(createOp({ id, updatedAt: 2000, baseVersion: 1 }))).toEqual({ status: 'applied', version: 2 })
    })

    test('a later edit of a stale version returns the record that it replaced', async () => {
      await pushOp(createOp({ id, encBlob: 'b2xk' }))
      expect(await pushOp(createOp({ id, updatedAt: 2000 }))).toMatchObject({ status: 'applied', replaced: { encBlob: 'b2xk', version: 1 } })
    })

    test.each([999, 1000])('an edit at %i is superseded by a record from 1000', async (updatedAt) => {
      await pushOp(createOp({ id, updatedAt: 1000, encBlob: 'b2xk' }))
      expect(await pushOp(createOp({ id, updatedAt }))).toMatchObject({ status: 'superseded', current: { encBlob: 'b2xk' } })
    })

    test('a deletion wins over a later stored edit', async () => {
      await pushOp(createOp({ id, updatedAt: 2000 }))
      await pushOp(createDeleteOp({ id, updatedAt: 1500 }))
      expect(await listRecords()).toMatchObject([{ id, deletedAt: 1500, encBlob: null, keyVersion: null }])
    })

    test('an edit does not restore a deleted record', async () => {
      await pushOp(createDeleteOp({ id }))
      expect(await pushOp(createOp({ id, updatedAt: 9000 }))).toMatchObject({ status: 'superseded', current: { deletedAt: 1000 } })
    })

    test('a repeated op gets its first result and writes nothing', async () => {
      await pushOp(createOp({ id }))
      const op = createOp({ id, updatedAt: 2000 })
      const firstResult = await pushOp(op)
      expect(await pushOp(op)).toEqual(firstResult)
      expect(await listRecords()).toMatchObject([{ version: 2 }])
    })

    test('a repeated op also gets the record if it has changed since', async () => {
      const op = createOp({ id })
      await pushOp(op)
      await pushOp(createOp({ id, updatedAt: 2000, baseVersion: 1 }))
      expect(await pushOp(op)).toMatchObject({ status: 'applied', version: 1, current: { version: 2 } })
    })

    test('ops on one record apply in batch order', async () => {
      await pushOps([createOp({ id }), createOp({ id, updatedAt: 2000, encBlob: 'bmV3' })])
      expect(await listRecords()).toMatchObject([{ version: 2, encBlob: 'bmV3' }])
    })

    test('each record of a mixed batch keeps its own blob', async () => {
      await pushOps([createOp({ encBlob: 'YQ==' }), createDeleteOp(), createOp({ entity: 'memory', encBlob: 'YmNkZWY=' }), createOp({ entity: 'personNote', encBlob: 'Z2g=' })])
      expect((await listRecords()).map((record) => record.encBlob)).toEqual(['YQ==', null, 'YmNkZWY=', 'Z2g='])
    })

    test.each([
      ['unknown_entity', 422, { entity: 'constructor' }],
      ['invalid_references', 422, { references: { name: 'Rosa' } }],
      ['vault_only', 422, { entity: 'setting', collectionId: randomUUID() }],
      ['record_too_large', 413, { encBlob: Buffer.alloc(512 * 1024 + 1).toString('base64') }],
      ['forbidden', 403, { collectionId: randomUUID() }]
    ])('an op refused with %s does not block its batch', async (code, statusCode, overrides) => {
      expect(await pushOps([createOp(overrides), createOp()]))
        .toMatchObject([{ status: 'refused', error: { code, statusCode } }, { status: 'applied', version: 1 }])
    })

    test('a batch of 501 ops is refused with the limit', async () => {
      await expect(pushOps(Array.from({ length: 501 }, () => createOp())))
        .rejects.toMatchObject({ code: 'invalid_request', message: expect.stringContaining('500') })
    })
  })

  describe('pull', () => {
    test('lists the vault with its latest version', async () => {
      await pushOps([createOp(), createOp()])
      expect(await api.sync.listScopes()).toEqual({ serverTime: expect.any(Number), scopes: [{ collectionId: null, version: 2 }] })
    })

    test('pages through all entities in version order', async () => {
      await pushOps(['setting', 'memory', 'person', 'memory'].map((entity) => createOp({ entity })))
      expect(await api.sync.getChanges({ since: 0, limit: 2 })).toMatchObject({ records: [{ version: 1 }, { version: 2 }], cursor: 2, hasMore: true })
      expect(await api.sync.getChanges({ since: 2, limit: 2 })).toMatchObject({ records: [{ version: 3 }, { version: 4 }], cursor: 4, hasMore: false })
    })

    test('an empty page keeps the cursor', async () => {
      await pushOp(createOp())
      expect(await api.sync.getChanges({ since: 1 })).toEqual({ records: [], removals: [], cursor: 1, hasMore: false })
    })

    test('a second device decrypts what the first wrote', async () => {
      const firstDevice = await signUpDevice(server)
      await firstDevice.library.records.commit([{ entity: 'person', id, fields: { name: 'Rosa' } }])
      await firstDevice.library.sync.synchronize()
      const { library } = await unlockDevice(server, { email: firstDevice.email })
      await library.sync.synchronize()
      expect(await library.records.list('person')).toMatchObject([{ id, name: 'Rosa' }])
    })
  })

  describe('another account', () => {
    let otherApi
    beforeEach(async () => {
      otherApi = (await signInClient(server)).api
      await pushOp(createOp({ id }))
    })

    test('does not pull the record', async () => {
      expect(await listRecords(otherApi)).toEqual([])
    })

    test('cannot read the vault by naming it as a collection', async () => {
      await expect(otherApi.sync.getChanges({ collectionId: user.id, since: 0 })).rejects.toMatchObject({ statusCode: 403, code: 'forbidden' })
    })

    test('can neither overwrite nor delete the record, and does not receive it in the refusal', async () => {
      const expectedRecords = await listRecords()
      const ops = [createOp({ id, updatedAt: 9000 }), createOp({ id, updatedAt: 1 }), createDeleteOp({ id }), createOp({ id, collectionId: user.id })]
      expect(await pushOps(ops, otherApi)).toEqual(Array(4).fill({ status: 'refused', error: expect.objectContaining({ statusCode: 403 }) }))
      expect(await listRecords()).toEqual(expectedRecords)
    })
  })

  describe('socket', () => {
    let socket
    afterEach(() => { socket.disconnect() })

    test('refuses a handshake with an unknown token', async () => {
      socket = createClient(server, 'unknown-token').createSocket().connect()
      expect((await waitForEvent(socket, 'connect_error')).message).toBe('unauthorized')
    })

    test("receives sync:changed after another device's push", async () => {
      socket = (await signInClient(server, user.email)).api.createSocket().connect()
      await waitForEvent(socket, 'connect')
      const [payload] = await Promise.all([waitForEvent(socket, 'sync:changed'), pushOp(createOp())])
      expect(payload).toEqual({ collectionId: null })
    })

    test('is closed by sign-out', async () => {
      socket = api.createSocket().connect()
      await waitForEvent(socket, 'connect')
      const [reason] = await Promise.all([waitForEvent(socket, 'disconnect'), api.account.signOut()])
      expect(reason).toBe('io server disconnect')
    })
  })
})
