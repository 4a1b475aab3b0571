import assert from 'node:assert/strict'
import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { parse as parseConnectionString } from 'pg-connection-string'
import { getDatabaseUrl as getDevDatabaseUrl } from '../dev/databases.js'
import { startSmtpServer } from '../dev/smtpServer.js'
import { loadConfig } from '../src/config.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const ENTRY_PATH = fileURLToPath(new URL('../src/server.js', import.meta.url))
const ENVIRONMENT = { DATABASE_URL: 'postgresql:///kinleaf', SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'hello@example.org', CODE_SECRET: 'x'.repeat(32) }
const getDatabaseUrl = setUpDatabase()

async function startProductionServer (context, environment) {
  const env = { ...process.env, ...ENVIRONMENT, DATABASE_URL: getDatabaseUrl(), HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment }
  const child = spawn(process.execPath, [ENTRY_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] })
  const exitPromise = once(child, 'exit')
  context.after(() => child.kill() && exitPromise)
  for await (const line of createInterface(child.stdout)) {
    const url = JSON.parse(line).msg.match(/http:\S+/)?.[0]
    if (url) return { child, url, exitPromise }
  }
  throw new Error(`${ENTRY_PATH} exited before it listened`)
}

test('the production entry exits and names each missing variable', () => {
  const { status, stderr } = spawnSync(process.execPath, [ENTRY_PATH], { env: { MAIL_FROM: 'hello@example.org' }, encoding: 'utf8' })
  assert.equal(status, 1)
  assert.match(stderr, /missing environment variables: DATABASE_URL, SMTP_URL, CODE_SECRET/)
})

for (const [name, value] of [['CODE_SECRET', 'short'], ['PORT', 'eighty']]) {
  test(`refuses ${name}=${value} by name`, () => {
    assert.throws(() => loadConfig({ ...ENVIRONMENT, [name]: value }), new RegExp(name))
  })
}

test('the production entry mails a code over SMTP', async (context) => {
  const messages = []
  const smtpServer = await startSmtpServer((message) => messages.push(message))
  context.after(smtpServer.close)
  const { url } = await startProductionServer(context, { SMTP_URL: smtpServer.smtpUrl })
  await fetch(`${url}/auth/email/code`, { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"email":"maja@example.org"}' })
  assert.equal(messages[0].to, 'maja@example.org')
  assert.match(messages[0].subject, /^\d{6} is your Kinleaf code$/)
})

test('the production entry exits with 0 on SIGTERM', async (context) => {
  const { child, url, exitPromise } = await startProductionServer(context)
  assert.deepEqual(await (await fetch(`${url}/health`)).json(), { status: 'ok' })
  child.kill('SIGTERM')
  assert.deepEqual(await exitPromise, [0, null])
})

test('health answers 503 when PostgreSQL fails', async (context) => {
  const { fastify, pool } = await buildTestApp(context, getDatabaseUrl())
  context.mock.method(pool, 'query', async () => { throw new Error('connection refused') })
  assert.equal((await fastify.inject('/health')).statusCode, 503)
})

test('the development database address follows the PG variables', () => {
  const { host, port, user, database } = parseConnectionString(getDevDatabaseUrl({ PGHOST: '/run/pg', PGPORT: '6543', PGUSER: 'maja' }))
  assert.deepEqual({ host, port, user, database }, { host: '/run/pg', port: '6543', user: 'maja', database: 'kinleaf' })
})
