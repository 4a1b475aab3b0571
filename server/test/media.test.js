import assert from 'node:assert/strict'
import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { createTemporaryDatabase } from '../dev/databases.js'
import { removeOrphanedFiles } from '../src/jobs/removeOrphanedFiles.js'
import { insertCollection, insertMembership } from './support/collections.js'
import { createDeleteOp, createOp } from './support/ops.js'
import { isSeaweedInstalled, startS3Server } from './support/s3Server.js'
import { buildTestApp } from './support/testApp.js'
import { startUpload } from './support/uploads.js'
import { waitUntil } from './support/waitUntil.js'

const BYTES = randomBytes(3_000_000)
const FREE_LIMIT_BYTES = 1e9

async function createDirectory () {
  const directory = await mkdtemp(join(tmpdir(), 'kinleaf-media-'))
  return {
    environment: { MEDIA_DIRECTORY: directory },
    countObjects: async () => (await readdir(directory, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile()).length,
    close: () => rm(directory, { recursive: true })
  }
}

const STORES = [
  { name: 'directory store', startStore: createDirectory },
  { name: 'S3 store', startStore: startS3Server, skip: !process.env.CI && !isSeaweedInstalled() && 'not run: weed (SeaweedFS) is not on PATH' }
]

for (const { name, startStore, skip } of STORES) {
  describe(name, { skip }, () => {
    let store, database
    before(async () => { [store, database] = await Promise.all([startStore(), createTemporaryDatabase()]) })
    after(() => Promise.all([store.close(), database.dropDatabase()]))

    /** Returns a listening app, whose `owner` has a Media record that lists `fileId`, in a collection. */
    async function setUpMedia (context) {
      const { fastify, pool, signIn } = await buildTestApp(context, database.databaseUrl, { environment: store.environment })
      const url = await fastify.listen({ host: '127.0.0.1', port: 0 })
      const fileId = randomUUID()

      async function createUser () {
        const session = await signIn()
        const beginUpload = (fields) => startUpload(url, session.token, { fileId, byteCount: BYTES.length, ...fields })
        return {
          ...session,
          beginUpload,
          uploadFile (fields, bytes = BYTES) {
            const upload = beginUpload(fields)
            upload.stream.write(bytes)
            return upload.finish()
          },
          listFile: (overrides, id = fileId) => session.pushOps([createOp({ entity: 'media', references: { kind: 'photo', fileIds: [id] }, ...overrides })]),
          downloadFile: () => session.sendRequest('GET', `/media/${fileId}`),
          getUsedBytes: async () => (await session.sendRequest('GET', '/account')).json().storageUsedBytes
        }
      }

      const owner = await createUser()
      const record = { entity: 'media', id: randomUUID(), collectionId: await insertCollection(pool, owner.user.id) }
      await owner.listFile(record)
      const initialObjectCount = await store.countObjects()
      return {
        pool,
        owner,
        fileId,
        record,
        async addMember (role) {
          const member = await createUser()
          await insertMembership(pool, { collectionId: record.collectionId, userId: member.user.id, role })
          return member
        },
        deleteRecord: () => owner.pushOps([createDeleteOp(record)]),
        setUsedBytes: (byteCount) => pool.query('UPDATE app_user SET storage_used_bytes = $2 WHERE id = $1', [owner.user.id, byteCount]),
        setOrphanAge: (dayCount) => pool.query('UPDATE media_file SET orphaned_at = orphaned_at - make_interval(days => $2) WHERE id = $1', [fileId, dayCount]),
        waitForOpenUploads: (count) => waitUntil(async () => (await pool.query('SELECT FROM unreferenced_object')).rowCount === count),
        countNewObjects: async () => await store.countObjects() - initialObjectCount,
        runJob: () => removeOrphanedFiles(fastify),
        fileStore: fastify.fileStore
      }
    }

    test('a viewer downloads the uploaded bytes', async (context) => {
      const { owner, addMember } = await setUpMedia(context)
      await owner.uploadFile()
      assert.ok((await (await addMember('viewer')).downloadFile()).rawPayload.equals(BYTES))
    })

    test('a cut-off upload stores nothing, and its repetition is counted once', async (context) => {
      const { owner, waitForOpenUploads, countNewObjects } = await setUpMedia(context)
      const { stream } = owner.beginUpload()
      stream.write(BYTES.subarray(0, 1_000_000))
      await waitForOpenUploads(1)
      stream.destroy()
      await waitForOpenUploads(0)
      assert.deepEqual([await countNewObjects(), await owner.getUsedBytes()], [0, 0])
      assert.equal((await owner.uploadFile()).storageUsedBytes, BYTES.length)
    })

    test('parallel uploads of one file store and count it once', async (context) => {
      const { owner, countNewObjects } = await setUpMedia(context)
      const [first, second] = await Promise.all([owner.uploadFile(), owner.uploadFile()])
      assert.deepEqual(first, second)
      assert.deepEqual([await countNewObjects(), await owner.getUsedBytes()], [1, BYTES.length])
    })

    test('parallel uploads cannot exceed the quota together', async (context) => {
      const { owner, setUsedBytes, waitForOpenUploads, countNewObjects } = await setUpMedia(context)
      const otherFileId = randomUUID()
      await owner.listFile({}, otherFileId)
      await setUsedBytes(FREE_LIMIT_BYTES - BYTES.length)
      const uploads = [owner.beginUpload(), owner.beginUpload({ fileId: otherFileId })]
      for (const { stream } of uploads) stream.write(BYTES)
      await waitForOpenUploads(2)
      const responses = await Promise.all(uploads.map((upload) => upload.finish()))
      assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 413])
      assert.deepEqual([await countNewObjects(), await owner.getUsedBytes()], [1, FREE_LIMIT_BYTES])
    })

    test('a refusal reaches a client that is still sending 50 MB', async (context) => {
      const { owner, setUsedBytes } = await setUpMedia(context)
      await setUsedBytes(0.99e9)
      assert.equal((await owner.uploadFile({ byteCount: 50e6 }, Buffer.alloc(50e6))).code, 'storage_limit_exceeded')
    })

    for (const byteCount of [1000, BYTES.length + 1]) {
      test(`a wrong byteCount of ${byteCount} stores nothing`, async (context) => {
        const { owner, countNewObjects } = await setUpMedia(context)
        assert.equal((await owner.uploadFile({ byteCount })).code, 'byte_count_mismatch')
        assert.equal(await countNewObjects(), 0)
      })
    }

    test("an editor cannot upload in place of a file's uploader", async (context) => {
      const editor = await (await setUpMedia(context)).addMember('editor')
      await editor.listFile()
      assert.equal((await editor.uploadFile()).code, 'file_not_listed')
    })

    test("a copy in a member's vault outlasts the original record", async (context) => {
      const { owner, addMember, deleteRecord } = await setUpMedia(context)
      await owner.uploadFile()
      const viewer = await addMember('viewer')
      await viewer.listFile()
      await deleteRecord()
      assert.equal((await viewer.downloadFile()).statusCode, 200)
    })

    test('a removed member cannot download', async (context) => {
      const { pool, owner, addMember } = await setUpMedia(context)
      await owner.uploadFile()
      const viewer = await addMember('viewer')
      await pool.query("UPDATE membership SET state = 'removed' WHERE user_id = $1", [viewer.user.id])
      assert.equal((await viewer.downloadFile()).json().code, 'file_not_found')
    })

    test('a deleted file that is listed again is counted again', async (context) => {
      const { owner, deleteRecord } = await setUpMedia(context)
      await owner.uploadFile()
      await deleteRecord()
      await owner.listFile()
      assert.equal(await owner.getUsedBytes(), BYTES.length)
    })

    for (const [dayCount, expectedCount] of [[29, 1], [31, 0]]) {
      test(`the job leaves ${expectedCount} objects ${dayCount} days after a deletion`, async (context) => {
        const { owner, deleteRecord, setOrphanAge, runJob, countNewObjects } = await setUpMedia(context)
        await owner.uploadFile()
        await deleteRecord()
        await setOrphanAge(dayCount)
        await runJob()
        assert.equal(await countNewObjects(), expectedCount)
      })
    }

    test('the job removes the object of an upload that never committed', async (context) => {
      const { pool, fileStore, runJob, countNewObjects } = await setUpMedia(context)
      const storageKey = randomUUID()
      await pool.query('INSERT INTO unreferenced_object VALUES ($1, now())', [storageKey])
      await fileStore.writeObject(storageKey, [BYTES], BYTES.length)
      await runJob()
      assert.equal(await countNewObjects(), 0)
    })
  })
}
