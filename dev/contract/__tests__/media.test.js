import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createDeleteOp, createOp, signInClient, waitForEvent } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

const BYTES = randomBytes(300_000)

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server, directory, api, fileId
  beforeAll(async () => {
    server = await startServer()
    directory = await mkdtemp(join(tmpdir(), 'kinleaf-contract-'))
    await writeFile(join(directory, 'upload'), BYTES)
  })
  afterAll(() => Promise.all([server.close(), rm(directory, { recursive: true })]))
  beforeEach(async () => {
    ({ api } = await signInClient(server))
    fileId = randomUUID()
  })

  const uploadFile = (byteCount = BYTES.length) => api.media.uploadFile({ fileId, byteCount, uri: join(directory, 'upload') })
  const getUsedBytes = async () => (await api.account.getUser()).storageUsedBytes
  const deleteRecord = (id) => api.sync.pushOps([createDeleteOp({ entity: 'media', id })])

  async function listFile (client = api) {
    const op = createOp({ entity: 'media', references: { kind: 'photo', fileIds: [fileId] } })
    return { id: op.id, result: (await client.sync.pushOps([op])).results[0] }
  }

  async function downloadFile (client = api) {
    const uri = join(directory, randomUUID())
    await client.media.downloadFile({ fileId, uri })
    return readFile(uri)
  }

  test('an uploaded file is downloaded unchanged', async () => {
    await listFile()
    await uploadFile()
    expect((await downloadFile()).equals(BYTES)).toBe(true)
  })

  test('a repeated upload is counted once', async () => {
    await listFile()
    await uploadFile()
    await uploadFile()
    expect(await getUsedBytes()).toBe(BYTES.length)
  })

  test('a file that no record lists is refused', async () => {
    await expect(uploadFile()).rejects.toMatchObject({ statusCode: 422, code: 'file_not_listed' })
  })

  test.each([
    [1e9 + 1, 413, 'storage_limit_exceeded'],
    [4 * 1024 ** 3 + 1, 413, 'file_too_large'],
    [BYTES.length - 1, 400, 'byte_count_mismatch'],
    [BYTES.length + 1, 400, 'byte_count_mismatch']
  ])('byteCount %d is refused with %d %s', async (byteCount, statusCode, code) => {
    await listFile()
    await expect(uploadFile(byteCount)).rejects.toMatchObject({ statusCode, code })
    expect(await getUsedBytes()).toBe(0)
  })

  test('a listed file is not found before its upload', async () => {
    await listFile()
    await expect(downloadFile()).rejects.toMatchObject({ code: 'file_not_found' })
  })

  test("listing another user's file is refused and grants no access", async () => {
    await listFile()
    await uploadFile()
    const { api: otherApi } = await signInClient(server)
    expect((await listFile(otherApi)).result).toMatchObject({ status: 'refused', error: { code: 'forbidden' } })
    await expect(downloadFile(otherApi)).rejects.toMatchObject({ code: 'file_not_found' })
  })

  test('a file stays counted while a copy of its record is live', async () => {
    const { id } = await listFile()
    await uploadFile()
    await listFile()
    await deleteRecord(id)
    expect(await getUsedBytes()).toBe(BYTES.length)
  })

  test('deleting the last record frees the quota and emits account:changed', async () => {
    const { id } = await listFile()
    await uploadFile()
    const socket = api.createSocket().connect()
    await waitForEvent(socket, 'connect')
    await Promise.all([waitForEvent(socket, 'account:changed'), deleteRecord(id)])
    socket.disconnect()
    expect(await getUsedBytes()).toBe(0)
  })
})
