import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'
import { createTaskList } from '../src/jobs/index.js'
import { insertCollection, insertMembership } from './support/collections.js'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'
import { startUpload } from './support/uploads.js'

const getDatabaseUrl = setUpDatabase()

/** Maja and Nils each own a collection that the other edits, and each has records and a file in their vault and in both. */
async function createFamily (context) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'kinleaf-deletion-'))
  context.after(() => rm(mediaDirectory, { recursive: true }))
  const testApp = await buildTestApp(context, getDatabaseUrl(), { relaxesRateLimits: true, environment: { MEDIA_DIRECTORY: mediaDirectory } })
  const { fastify, pool, signIn, requestCode, getLatestCode } = testApp
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 })
  const [maja, nils] = [await signIn(), await signIn()]
  for (const [owner, editor] of [[maja, nils], [nils, maja]]) {
    owner.collectionId = await insertCollection(pool, owner.user.id)
    await insertMembership(pool, { collectionId: owner.collectionId, userId: editor.user.id, role: 'editor' })
  }
  for (const member of [maja, nils]) {
    const fileId = randomUUID()
    member.ops = [null, maja.collectionId, nils.collectionId].flatMap((collectionId) =>
      [createOp({ collectionId }), createOp({ entity: 'media', collectionId, references: { kind: 'photo', fileIds: [fileId] } })])
    await member.pushOps(member.ops)
    const { stream, finish } = startUpload(url, member.token, { fileId, byteCount: 1 })
    stream.write('x')
    member.storageKey = (await finish()).storageKey
  }
  // An edit with a stale base stores Maja's record in the answer to Nils.
  await nils.pushOps([{ ...maja.ops.at(-2), opId: randomUUID(), updatedAt: 2000 }])

  async function closeMajasAccount () {
    await requestCode(maja.user.email)
    return maja.sendRequest('POST', '/account/delete', { code: getLatestCode(maja.user.email) })
  }

  async function deleteMajasAccount () {
    await closeMajasAccount()
    await createTaskList(fastify).deleteClosedAccounts()
  }

  const listStoredFiles = async () => (await readdir(mediaDirectory, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile())
  return { ...testApp, maja, nils, closeMajasAccount, deleteMajasAccount, listStoredFiles }
}

test('a wrong code deletes nothing', async (context) => {
  const { maja, requestCode, getLatestCode } = await createFamily(context)
  await requestCode(maja.user.email)

  await maja.sendRequest('POST', '/account/delete', { code: getLatestCode(maja.user.email) === '000000' ? '111111' : '000000' })

  assert.equal((await maja.sendRequest('GET', '/account')).statusCode, 200)
})

test('sessions and memberships end before the job runs', async (context) => {
  const { maja, nils, closeMajasAccount } = await createFamily(context)

  await closeMajasAccount()

  assert.equal((await maja.sendRequest('GET', '/account')).statusCode, 401)
  const { collections } = (await nils.sendRequest('GET', '/collections')).json()
  assert.deepEqual(collections.map(({ id, isRotationDue, members }) => [id, isRotationDue, members.length]), [[nils.collectionId, true, 1]])
})

test('the address starts a new, empty account', async (context) => {
  const { maja, signIn, closeMajasAccount } = await createFamily(context)

  await closeMajasAccount()

  assert.notEqual((await signIn(maja.user.email)).user.id, maja.user.id)
})

test('no table holds anything of the account after the job', async (context) => {
  const { pool, maja, deleteMajasAccount } = await createFamily(context)

  await deleteMajasAccount()

  const { rows: tables } = await pool.query("SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')")
  assert.ok(tables.length > 10)
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`SELECT FROM ${name} AS stored WHERE stored::text ~ ANY($1)`, [[maja.user.id, maja.user.email, maja.collectionId, maja.storageKey]])
    assert.equal(rowCount, 0, name)
  }
})

test("the media store keeps only the other member's file", async (context) => {
  const { nils, deleteMajasAccount, listStoredFiles } = await createFamily(context)

  await deleteMajasAccount()

  assert.deepEqual((await listStoredFiles()).map((file) => nils.storageKey.endsWith(file.name)), [true])
})

test("the other member's own records are intact, and their collection's feed removes the account's", async (context) => {
  const { maja, nils, deleteMajasAccount } = await createFamily(context)
  const listIds = (items) => items.map((item) => item.id).sort()
  const listOpIds = (member, collectionId) => listIds(member.ops.filter((op) => op.collectionId === collectionId))

  await deleteMajasAccount()

  const page = await nils.getChanges({ collectionId: nils.collectionId })
  assert.deepEqual(listIds((await nils.getChanges({})).records), listOpIds(nils, null))
  assert.deepEqual(listIds(page.records), listOpIds(nils, nils.collectionId))
  assert.deepEqual(listIds(page.removals), listOpIds(maja, nils.collectionId))
})
