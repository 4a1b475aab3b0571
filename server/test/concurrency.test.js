import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runTransaction } from '../src/database/pool.js'
import { applyOps } from '../src/sync/pushOps.js'
import { insertCollection, insertMembership } from './support/collections.js'
import { waitForBlockedStatement } from './support/locks.js'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const listIds = (items) => items.map((item) => item.id)

test('the cursor does not skip a write that commits late', async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const { user, pushOps, getChanges } = await signIn()
  const lateOp = createOp({ updatedAt: 1000 })
  const secondOp = createOp({ updatedAt: 2000 })

  const { secondPush, firstPage } = await runTransaction(pool, async (client) => {
    await applyOps(client, user.id, [lateOp])
    const secondPush = pushOps([secondOp])
    await waitForBlockedStatement(pool)
    return { secondPush, firstPage: await getChanges({ since: 0 }) }
  })
  await secondPush
  const secondPage = await getChanges({ since: firstPage.cursor })

  assert.deepEqual(listIds([...firstPage.records, ...secondPage.records]), [lateOp.id, secondOp.id])
})

test('concurrent pushes to one scope get distinct consecutive versions', async (context) => {
  const { pushOps } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  const results = await Promise.all(Array.from({ length: 4 }, () => pushOps([createOp(), createOp()])))
  assert.deepEqual(results.flat().map((result) => result.version).sort(), [1, 2, 3, 4, 5, 6, 7, 8])
})

test('a batch that is sent twice at once applies once', async (context) => {
  const { pushOps } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  const ops = [createOp()]
  assert.deepEqual(await Promise.all([pushOps(ops), pushOps(ops)]), Array(2).fill([{ status: 'applied', version: 1 }]))
})

test('another account cannot overwrite a record by creating its id at the same time', async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const [owner, otherAccount] = [await signIn(), await signIn()]
  const op = createOp({ encBlob: 'bWluZQ==' })

  const { responsePromise } = await runTransaction(pool, async (client) => {
    await applyOps(client, owner.user.id, [op])
    const responsePromise = otherAccount.sendRequest('POST', '/sync', { ops: [createOp({ id: op.id, updatedAt: 9000 })] })
    await waitForBlockedStatement(pool)
    return { responsePromise }
  })

  assert.equal((await responsePromise).json().code, 'write_conflict')
  assert.equal((await owner.getChanges()).records[0].encBlob, 'bWluZQ==')
})

test('a member who is removed while their push waits for the scope is refused', async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const [owner, editor] = [await signIn(), await signIn()]
  const collectionId = await insertCollection(pool, owner.user.id)
  await insertMembership(pool, { collectionId, userId: editor.user.id, role: 'editor' })

  const { resultsPromise } = await runTransaction(pool, async (client) => {
    await client.query('SELECT FROM scope WHERE id = $1 FOR UPDATE', [collectionId])
    await client.query("UPDATE membership SET state = 'removed' WHERE user_id = $1", [editor.user.id])
    const resultsPromise = editor.pushOps([createOp({ collectionId })])
    await waitForBlockedStatement(pool)
    return { resultsPromise }
  })

  assert.equal((await resultsPromise)[0].error.code, 'forbidden')
})
