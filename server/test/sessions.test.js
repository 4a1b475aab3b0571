import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

test("stores the token's hash and the device name", async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const { token, user } = await signIn()
  const { rows } = await pool.query('SELECT token_hash, device_name FROM session WHERE user_id = $1', [user.id])
  assert.deepEqual(rows, [{ token_hash: createHash('sha256').update(token).digest(), device_name: 'Test phone' }])
})

test('an expired session gets 401', async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const { user, sendRequest } = await signIn()
  await pool.query('UPDATE session SET expires_at = now() WHERE user_id = $1', [user.id])
  assert.equal((await sendRequest('GET', '/account')).statusCode, 401)
})

test('a request extends the expiry', async (context) => {
  const { pool, signIn } = await buildTestApp(context, getDatabaseUrl())
  const { user, sendRequest } = await signIn()
  await pool.query("UPDATE session SET last_used_at = now() - interval '179 days', expires_at = now() + interval '1 day' WHERE user_id = $1", [user.id])
  await sendRequest('GET', '/account')
  const { rowCount } = await pool.query("SELECT FROM session WHERE user_id = $1 AND expires_at > now() + interval '179 days'", [user.id])
  assert.equal(rowCount, 1)
})

test('every route without `security: []` answers 401 without a token', async (context) => {
  const { fastify } = await buildTestApp(context, getDatabaseUrl())
  for (const [url, operations] of Object.entries(fastify.swagger().paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security?.length === 0) continue
      assert.equal((await fastify.inject({ method, url })).statusCode, 401, `${method} ${url}`)
    }
  }
})
