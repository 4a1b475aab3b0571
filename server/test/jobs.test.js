import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseCrontab } from 'graphile-worker'
import { CRONTAB, createTaskList } from '../src/jobs/index.js'
import { createOp } from './support/ops.js'
import { buildTestApp, createEmail, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

test('every scheduled task is defined', () => {
  const taskList = createTaskList({})
  for (const { task } of parseCrontab(CRONTAB)) assert.ok(task in taskList, task)
})

test('pruning deletes expired rows and keeps the others', async (context) => {
  const { fastify, pool, signIn, requestCode } = await buildTestApp(context, getDatabaseUrl())
  async function createRows () {
    await (await signIn()).pushOps([createOp()])
    await requestCode(createEmail())
  }
  await createRows()
  await pool.query(`
    UPDATE applied_batch SET created_at = now() - interval '31 days';
    UPDATE email_code SET expires_at = now();
    UPDATE session SET expires_at = now()`)
  await createRows()

  await createTaskList(fastify).pruneExpiredRows()

  for (const tableName of ['applied_batch', 'email_code', 'session']) {
    assert.equal((await pool.query(`SELECT FROM ${tableName}`)).rowCount, 1, tableName)
  }
})
