import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

test('the log holds no token, code, address, body or query string', async (context) => {
  const { signIn, getLatestCode, getLog } = await buildTestApp(context, getDatabaseUrl())
  const { token, user, sendRequest, pushOps, getChanges } = await signIn()
  await sendRequest('PATCH', '/account', { displayName: 'Marker name' })
  await pushOps([createOp({ encBlob: 'MarkerBlob00' })])
  await pushOps([createOp({ encBlob: 'Marker invalid blob' })])
  await getChanges({ unknownParameter: 'MarkerQuery' })

  assert.match(getLog(), /"path":"\/sync"/)
  for (const pattern of [token, user.email, 'Marker', `["\\s]${getLatestCode(user.email)}\\b`]) assert.doesNotMatch(getLog(), new RegExp(pattern))
})

test("a PostgreSQL error is logged without the row's values, and the response does not describe it", async (context) => {
  const { pool, signIn, getLog } = await buildTestApp(context, getDatabaseUrl())
  const { sendRequest } = await signIn()
  await pool.query("ALTER TABLE app_user ADD CONSTRAINT failing_check CHECK (display_name <> 'Marker failure')")

  const response = await sendRequest('PATCH', '/account', { displayName: 'Marker failure' })

  assert.deepEqual([response.statusCode, response.json().code], [500, 'server_error'])
  assert.doesNotMatch(response.body, /failing_check/)
  assert.match(getLog(), /failing_check/)
  assert.doesNotMatch(getLog(), /Marker/)
})
