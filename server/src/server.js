import closeWithGrace from 'close-with-grace'
import Fastify from 'fastify'
import { app, backgroundServices, getFastifyOptions } from './app.js'
import { createBillingStores } from './billing/stores.js'
import { loadConfig } from './config.js'
import { createSmtpMailer } from './mailer.js'
import { createIdentityProviders } from './social/providers.js'

const SHUTDOWN_TIMEOUT_MS = 10_000

const config = loadConfig(process.env)
const fastify = Fastify(getFastifyOptions(config))
fastify.register(app, { config, mailer: createSmtpMailer(config), billingStores: createBillingStores(config), identityProviders: createIdentityProviders(config) })
fastify.register(backgroundServices)

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: fastify.log }, async ({ err, signal }) => {
  if (err) fastify.log.error({ err }, 'closing after an uncaught error')
  else fastify.log.info({ signal }, 'closing')
  await fastify.close()
})

await fastify.listen({ host: config.host, port: config.port })
