import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ENTITIES } from '../src/sync/entities/index.js'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

test('every entity has a partition of the record table', async (context) => {
  const { pool } = await buildTestApp(context, getDatabaseUrl())
  const { rows } = await pool.query(
    "SELECT pg_get_expr(relpartbound, oid) AS bound FROM pg_class JOIN pg_inherits ON inhrelid = oid WHERE inhparent = 'record'::regclass"
  )
  assert.deepEqual(rows.map((row) => row.bound).sort(), Object.keys(ENTITIES).map((entity) => `FOR VALUES IN ('${entity}')`).sort())
})

test("an entity's rule refuses single ops of a batch", async (context) => {
  const { pushOps } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  const refusal = { statusCode: 422, code: 'broken_rule', message: 'updatedAt is 13' }
  const { memory } = ENTITIES
  ENTITIES.memory = { ...memory, loadRule: async () => ({ record }) => record.updatedAt === 13 ? refusal : undefined }
  context.after(() => { ENTITIES.memory = memory })

  const results = await pushOps([createOp({ entity: 'memory', updatedAt: 13 }), createOp({ entity: 'memory' })])

  assert.deepEqual(results, [{ status: 'refused', error: refusal }, { status: 'applied', version: 1 }])
})
