import { randomUUID } from 'node:crypto'
import { after, before } from 'node:test'
import Fastify from 'fastify'
import { createTemporaryDatabase } from '../../dev/databases.js'
import { createDevConfig } from '../../dev/devConfig.js'
import { app, getFastifyOptions } from '../../src/app.js'

export const createEmail = () => `${randomUUID()}@example.org`

/** Gives the calling file a temporary database, and returns a function that returns its URL. */
export function setUpDatabase () {
  let database
  before(async () => { database = await createTemporaryDatabase() })
  after(() => database.dropDatabase())
  return () => database.databaseUrl
}

/** Builds an app that records its mail and log, and closes when the test `context` ends. */
export async function buildTestApp (context, databaseUrl, { relaxesRateLimits, environment, billingStores, identityProviders, plugins = [] } = {}) {
  const config = createDevConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'trace', ...environment }, { relaxesRateLimits })
  const mailMessages = []
  const logLines = []
  const fastify = Fastify(getFastifyOptions(config, { write: (line) => logLines.push(line) }))
  fastify.register(app, { config, billingStores, identityProviders, mailer: { sendMail: async (message) => mailMessages.push(message) } })
  for (const plugin of plugins) fastify.register(plugin)
  context.after(() => fastify.close())
  await fastify.ready()

  const requestCode = (email, options) => fastify.inject({ method: 'POST', url: '/auth/email/code', body: { email }, ...options })
  const getLatestCode = (email) => mailMessages.findLast((message) => message.to === email).text.match(/\d{6}/)[0]
  const verifyCode = (email, code, options) =>
    fastify.inject({ method: 'POST', url: '/auth/email/verify', body: { email, code, deviceName: 'Test phone' }, ...options })

  /** Returns a new session's `token` and `user`, with functions that send its requests. */
  async function signIn (email = createEmail()) {
    await requestCode(email)
    const { token, user } = (await verifyCode(email, getLatestCode(email))).json()
    const sendRequest = (method, url, body) => fastify.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } })
    return {
      token,
      user,
      sendRequest,
      pushOps: async (ops) => (await sendRequest('POST', '/sync', { ops })).json().results,
      getChanges: async (query) => (await sendRequest('GET', `/changes?${new URLSearchParams(query)}`)).json()
    }
  }

  return { fastify, pool: fastify.pool, mailMessages, getLog: () => logLines.join(''), requestCode, getLatestCode, verifyCode, signIn }
}
