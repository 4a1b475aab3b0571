import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildTestApp, createEmail, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

async function buildAppWithCode (context) {
  const testApp = await buildTestApp(context, getDatabaseUrl())
  const email = createEmail()
  await testApp.requestCode(email)
  const code = testApp.getLatestCode(email)
  return { ...testApp, email, code, wrongCode: code === '000000' ? '111111' : '000000' }
}

const advanceCodeAge = (pool, email, interval) =>
  pool.query('UPDATE email_code SET expires_at = expires_at - $2::interval WHERE email = $1', [email, interval])

test('stores a 32-byte hash and not the code', async (context) => {
  const { pool, email, code } = await buildAppWithCode(context)
  const { rows: [row] } = await pool.query('SELECT code_hash FROM email_code WHERE email = $1', [email])
  assert.equal(row.code_hash.length, 32)
  assert.ok(!row.code_hash.includes(code))
})

test('the stored hash does not verify without CODE_SECRET', async (context) => {
  const { email, code } = await buildAppWithCode(context)
  const otherApp = await buildTestApp(context, getDatabaseUrl(), { environment: { CODE_SECRET: 'x'.repeat(32) } })
  assert.equal((await otherApp.verifyCode(email, code)).json().code, 'code_invalid')
})

test('accepts a code after 9 minutes', async (context) => {
  const { pool, email, code, verifyCode } = await buildAppWithCode(context)
  await advanceCodeAge(pool, email, '9 minutes')
  assert.equal((await verifyCode(email, code)).statusCode, 200)
})

test('refuses a code after 10 minutes', async (context) => {
  const { pool, email, code, verifyCode } = await buildAppWithCode(context)
  await advanceCodeAge(pool, email, '10 minutes')
  assert.equal((await verifyCode(email, code)).json().code, 'code_expired')
})

test('concurrent wrong codes share the 5 attempts', async (context) => {
  const { email, wrongCode, verifyCode } = await buildAppWithCode(context)
  const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(email, wrongCode)))
  assert.equal(responses.filter((response) => response.json().code === 'code_invalid').length, 4)
})

test('concurrent uses of one code create one session', async (context) => {
  const { email, code, verifyCode } = await buildAppWithCode(context)
  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code), verifyCode(email, code)])
  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 400, 400])
})

test('a new code has new attempts', async (context) => {
  const { email, wrongCode, requestCode, getLatestCode, verifyCode } = await buildAppWithCode(context)
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, wrongCode)))
  await requestCode(email)
  assert.equal((await verifyCode(email, getLatestCode(email))).statusCode, 200)
})

test('answers the same whether or not the address has an account', async (context) => {
  const { signIn, requestCode, getLatestCode, verifyCode } = await buildTestApp(context, getDatabaseUrl())
  async function collectResponses (email) {
    const responses = [await verifyCode(email, '000000'), await requestCode(email)]
    responses.push(await verifyCode(email, getLatestCode(email) === '000000' ? '111111' : '000000'))
    return responses.map(({ statusCode, body }) => ({ statusCode, body }))
  }
  const { user } = await signIn()
  assert.deepEqual(await collectResponses(user.email), await collectResponses(createEmail()))
})

test('answers 503 when the SMTP server fails', async (context) => {
  const { fastify, requestCode } = await buildTestApp(context, getDatabaseUrl())
  context.mock.method(fastify.mailer, 'sendMail', async () => { throw new Error('connection refused') })
  const response = await requestCode(createEmail())
  assert.deepEqual([response.statusCode, response.json().code], [503, 'mail_unavailable'])
})
