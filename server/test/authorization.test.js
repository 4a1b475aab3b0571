import assert from 'node:assert/strict'
import { test } from 'node:test'
import { insertCollection, insertMembership } from './support/collections.js'
import { createDeleteOp, createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

/** Creates a collection with one record of its owner's, and a second user with `membership`. */
async function buildSharedRecord (context, membership) {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const [owner, member] = [await signIn(), await signIn()]
  const collectionId = await insertCollection(pool, owner.user.id)
  await insertMembership(pool, { collectionId, userId: member.user.id, ...membership })
  const op = createOp({ collectionId })
  await owner.pushOps([op])
  return { owner, member, collectionId, id: op.id }
}

test("one account can neither read nor overwrite a record in another's vault", async (context) => {
  const { signIn } = await buildTestApp(context, getDatabaseUrl())
  const [owner, otherAccount] = [await signIn(), await signIn()]
  const op = createOp()
  await owner.pushOps([op])
  const expectedPage = await owner.getChanges()

  const [result] = await otherAccount.pushOps([{ ...op, updatedAt: 9000, encBlob: 'b3RoZXI=' }])

  assert.deepEqual([result.error.statusCode, result.current], [403, undefined])
  assert.deepEqual((await otherAccount.getChanges()).records, [])
  assert.deepEqual(await owner.getChanges(), expectedPage)
})

test('a viewer reads the collection', async (context) => {
  const { member, collectionId, id } = await buildSharedRecord(context, { role: 'viewer' })
  assert.equal((await member.getChanges({ collectionId })).records[0].id, id)
})

test("a viewer's edit is refused with the current record", async (context) => {
  const { member, collectionId, id } = await buildSharedRecord(context, { role: 'viewer' })
  const [result] = await member.pushOps([createOp({ id, collectionId, updatedAt: 2000 })])
  assert.deepEqual([result.error.statusCode, result.current.version], [403, 1])
})

test("an editor's edit keeps the record's owner", async (context) => {
  const { owner, member, collectionId, id } = await buildSharedRecord(context, { role: 'editor' })
  await member.pushOps([createOp({ id, collectionId, updatedAt: 2000 })])
  const { records: [record] } = await owner.getChanges({ collectionId })
  assert.deepEqual([record.updatedAt, record.ownerId], [2000, owner.user.id])
})

test('an editor deletes only their own records', async (context) => {
  const { member, collectionId, id } = await buildSharedRecord(context, { role: 'editor' })
  const ownOp = createOp({ collectionId })
  await member.pushOps([ownOp])
  const results = await member.pushOps([createDeleteOp({ id, collectionId }), createDeleteOp({ id: ownOp.id, collectionId })])
  assert.deepEqual(results.map((result) => result.status), ['refused', 'applied'])
})

test('an upsert does not move a record to another scope', async (context) => {
  const { owner, id } = await buildSharedRecord(context, { role: 'viewer' })
  const [result] = await owner.pushOps([createOp({ id, collectionId: null, updatedAt: 2000 })])
  assert.equal(result.error.statusCode, 403)
})

test('each scope has its own counter', async (context) => {
  const { owner, collectionId } = await buildSharedRecord(context, { role: 'viewer' })
  await owner.pushOps([createOp({ collectionId }), createOp(), createOp({ collectionId })])
  const { scopes } = (await owner.sendRequest('GET', '/scopes')).json()
  assert.deepEqual(scopes, [{ collectionId: null, version: 1 }, { collectionId, version: 3 }])
})

for (const state of ['invited', 'removed']) {
  test(`an editor in state ${state} has no access`, async (context) => {
    const { member, collectionId, id } = await buildSharedRecord(context, { role: 'editor', state })
    const [result] = await member.pushOps([createOp({ id, collectionId, updatedAt: 2000 })])
    assert.deepEqual([result.error.statusCode, result.current], [403, undefined])
    assert.equal((await member.getChanges({ collectionId })).code, 'forbidden')
    assert.equal((await member.sendRequest('GET', '/scopes')).json().scopes.length, 1)
  })
}
