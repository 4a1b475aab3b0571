import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import cors from '@fastify/cors'
import Fastify from 'fastify'
import { normalizeEmail } from '../src/accounts/users.js'
import { app, backgroundServices, getFastifyOptions } from '../src/app.js'
import { createSmtpMailer } from '../src/mailer.js'
import { createTemporaryDatabase, prepareDatabase } from './databases.js'
import { createDevConfig } from './devConfig.js'
import { createLocalBillingStore } from './localBillingStore.js'
import { startLocalIdentityProviders } from './localIdentityProviders.js'
import { startSmtpServer } from './smtpServer.js'

// Only a preview on this machine may call the API from a browser.
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 600
}

async function openDatabase (databaseUrl, dumpPath) {
  if (!databaseUrl) return createTemporaryDatabase(dumpPath)
  await prepareDatabase(databaseUrl)
  return { databaseUrl }
}

/**
 * Starts the production app with a local SMTP server, billing store and identity providers, CORS for the preview and relaxed rate limits.
 * @param {object} [options]
 * @param {string} [options.host]
 * @param {number} [options.port] Ephemeral by default.
 * @param {string} [options.databaseUrl] Created if missing, and migrated. By default a temporary database, which `close` drops.
 * @param {string} [options.dumpPath] An SQL dump that the temporary database starts from.
 * @param {string} [options.mediaDirectory] By default a temporary directory, which `close` removes.
 * @param {Record<string, string>} [options.environment] Further configuration variables, such as those of an S3 store.
 * @param {string} [options.logLevel]
 * @param {(line: string) => void} [options.onLog] Receives each log line. By default the log is discarded.
 * @param {(delivery: { email: string, code: string }) => void} [options.onCode] Receives each mailed sign-in code.
 * @returns {Promise<{ url: string, databaseUrl: string, mediaDirectory: string, getLatestCode: (email: string) => string | undefined, setLoginClaims: (claims: object) => void, close: () => Promise<void> }>}
 */
export async function startDevServer ({ host = '127.0.0.1', port = 0, databaseUrl, dumpPath, mediaDirectory, environment, logLevel = 'info', onLog, onCode } = {}) {
  const database = await openDatabase(databaseUrl, dumpPath)
  const codesByEmail = new Map()
  const smtpServer = await startSmtpServer(({ to: email, text }) => {
    const code = text.match(/\b\d{6}\b/)?.[0]
    if (!code) return
    codesByEmail.set(email, code)
    onCode?.({ email, code })
  })

  const { identityProviders, setClaims, close: closeIdentityProviders } = await startLocalIdentityProviders()
  const config = createDevConfig({
    ...environment,
    DATABASE_URL: database.databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory ?? await mkdtemp(join(tmpdir(), 'kinleaf-media-')),
    SMTP_URL: smtpServer.smtpUrl,
    LOG_LEVEL: logLevel
  })
  const fastify = Fastify({ ...getFastifyOptions(config, { write: (line) => onLog?.(line) }), forceCloseConnections: true })
  fastify.register(cors, CORS_OPTIONS)
  fastify.register(app, { config, mailer: createSmtpMailer(config), billingStores: { appStore: createLocalBillingStore() }, identityProviders })
  fastify.register(backgroundServices)

  async function close () {
    await fastify.close()
    await smtpServer.close()
    await closeIdentityProviders()
    await database.dropDatabase?.()
    if (!mediaDirectory) await rm(config.mediaDirectory, { recursive: true, force: true })
  }

  try {
    config.publicUrl = await fastify.listen({ host, port })
    return {
      url: config.publicUrl,
      databaseUrl: database.databaseUrl,
      mediaDirectory: config.mediaDirectory,
      getLatestCode: (email) => codesByEmail.get(normalizeEmail(email)),
      setLoginClaims: setClaims,
      close
    }
  } catch (error) {
    await close()
    throw error
  }
}
