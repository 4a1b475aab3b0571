import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildTestApp, createEmail, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

async function buildLimitedApp (context, environment) {
  const testApp = await buildTestApp(context, getDatabaseUrl(), { relaxesRateLimits: false, environment })
  await testApp.pool.query('DELETE FROM rate_limit')
  return testApp
}

async function countLimitedResponses (requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (value, index) => sendRequest(index)))
  return responses.filter((response) => response.statusCode === 429).length
}

const createProxyOptions = (index) => ({ headers: { 'x-forwarded-for': `192.0.2.${index}` } })

test('refuses the seventh code for an address with a retry time, and sends no mail', async (context) => {
  const { requestCode, mailMessages } = await buildLimitedApp(context)
  const email = createEmail()
  assert.equal(await countLimitedResponses(6, () => requestCode(email)), 0)
  const response = await requestCode(email.toUpperCase())
  assert.equal(response.json().code, 'rate_limited')
  assert.ok(Number(response.headers['retry-after']) > 3500)
  assert.equal(mailMessages.length, 6)
})

test('two instances share one count', async (context) => {
  const testApps = [await buildLimitedApp(context), await buildLimitedApp(context)]
  const email = createEmail()
  assert.equal(await countLimitedResponses(8, (index) => testApps[index % 2].requestCode(email)), 2)
})

test('the count restarts when its window ends', async (context) => {
  const { pool, requestCode } = await buildLimitedApp(context)
  const email = createEmail()
  await countLimitedResponses(7, () => requestCode(email))
  await pool.query('UPDATE rate_limit SET expires_at = now()')
  assert.equal((await requestCode(email)).statusCode, 204)
})

test('allows an IP address 30 codes, whatever X-Forwarded-For says', async (context) => {
  const { requestCode } = await buildLimitedApp(context)
  assert.equal(await countLimitedResponses(31, (index) => requestCode(createEmail(), createProxyOptions(index))), 1)
})

test('counts the clients of a trusted proxy separately', async (context) => {
  const { requestCode } = await buildLimitedApp(context, { TRUSTED_PROXIES: '127.0.0.1' })
  assert.equal(await countLimitedResponses(31, (index) => requestCode(createEmail(), createProxyOptions(index))), 0)
})

test('allows an IP address 100 code checks', async (context) => {
  const { verifyCode } = await buildLimitedApp(context)
  assert.equal(await countLimitedResponses(101, () => verifyCode(createEmail(), '000000')), 1)
})
