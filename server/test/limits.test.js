import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'
import pg from 'pg'
import { createOp } from './support/ops.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const signIn = async (context) => (await buildTestApp(context, getDatabaseUrl())).signIn()
const createOps = (count, overrides) => Array.from({ length: count }, () => createOp(overrides))
const LARGEST_BLOB = randomBytes(512 * 1024).toString('base64')

test('returns a blob of exactly 512 KiB unchanged', async (context) => {
  const { pushOps, getChanges } = await signIn(context)
  await pushOps([createOp({ encBlob: LARGEST_BLOB })])
  assert.equal((await getChanges()).records[0].encBlob, LARGEST_BLOB)
})

test('refuses a batch over 8 MiB and names the limit', async (context) => {
  const { sendRequest } = await signIn(context)
  const response = await sendRequest('POST', '/sync', { ops: createOps(13, { encBlob: LARGEST_BLOB }) })
  assert.equal(response.statusCode, 413)
  assert.deepEqual(response.json(), { code: 'request_too_large', message: 'body exceeds the limit of 8388608 bytes' })
})

test('ends a page at 4 MiB of blobs', async (context) => {
  const { pushOps, getChanges } = await signIn(context)
  await pushOps(createOps(10, { encBlob: LARGEST_BLOB }))
  const firstPage = await getChanges()
  const secondPage = await getChanges({ since: firstPage.cursor })
  assert.deepEqual([firstPage, secondPage].map((page) => [page.records.length, page.hasMore]), [[8, true], [2, false]])
})

test('a batch of 500 ops takes as many statements as one op', async (context) => {
  const { pushOps } = await signIn(context)
  const { mock } = context.mock.method(pg.Client.prototype, 'query')
  await pushOps(createOps(1))
  const singleOpStatementCount = mock.callCount()
  mock.resetCalls()
  assert.equal((await pushOps(createOps(500))).at(-1).status, 'applied')
  assert.equal(mock.callCount(), singleOpStatementCount)
})

const INVALID_OP_FIELDS = [
  ['id', 'not-a-uuid'],
  ['op', 'merge'],
  ['updatedAt', null],
  ['updatedAt', 1e300],
  ['baseVersion', -1],
  ['keyVersion', 2 ** 31],
  ['encBlob', 'not base64'],
  ['encBlob', undefined]
]

for (const [name, value] of INVALID_OP_FIELDS) {
  test(`an op with ${name} ${value} gets a 400 that names the field`, async (context) => {
    const { sendRequest } = await signIn(context)
    const response = await sendRequest('POST', '/sync', { ops: [createOp({ [name]: value })] })
    assert.deepEqual([response.statusCode, response.json().code], [400, 'invalid_request'])
    assert.match(response.json().message, new RegExp(`body/ops/0.*${name}`))
  })
}

test('a page limit over 1000 gets a 400 that names the field', async (context) => {
  const { getChanges } = await signIn(context)
  assert.deepEqual(await getChanges({ limit: 1001 }), { code: 'invalid_request', message: 'querystring/limit must be <= 1000' })
})

test('a display name with a NUL character gets 400', async (context) => {
  const { sendRequest } = await signIn(context)
  assert.equal((await sendRequest('PATCH', '/account', { displayName: 'Ma\0ja' })).statusCode, 400)
})

test('malformed JSON gets 400', async (context) => {
  const { fastify } = await buildTestApp(context, getDatabaseUrl())
  const response = await fastify.inject({ method: 'POST', url: '/auth/email/code', headers: { 'content-type': 'application/json' }, body: '{' })
  assert.deepEqual([response.statusCode, response.json().code], [400, 'invalid_request'])
})

test('an unknown route gets 404', async (context) => {
  const { fastify } = await buildTestApp(context, getDatabaseUrl())
  const response = await fastify.inject('/unknown')
  assert.deepEqual([response.statusCode, response.json().code], [404, 'not_found'])
})
