import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const treeId = randomUUID()

const createParentOp = (fromPersonId, toPersonId) => createOp({ entity: 'relation', references: { treeId, kind: 'parent', fromPersonId, toPersonId } })

test('of two concurrent halves of a cycle, one is refused', async (context) => {
  const { pushOps } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  const [firstId, secondId] = [randomUUID(), randomUUID()]

  const results = await Promise.all([pushOps([createParentOp(firstId, secondId)]), pushOps([createParentOp(secondId, firstId)])])

  assert.deepEqual(results.flat().map((result) => result.status).sort(), ['applied', 'refused'])
})

test('a cycle through 1,000 stored generations is refused', async (context) => {
  const { pushOps } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  const ids = Array.from({ length: 1001 }, () => randomUUID())
  const ops = ids.slice(1).map((id, index) => createParentOp(ids[index], id))
  await pushOps(ops.slice(0, 500))
  await pushOps(ops.slice(500))

  const [result] = await pushOps([createParentOp(ids.at(-1), ids[0])])

  assert.equal(result.error.code, 'relation_cycle')
})
