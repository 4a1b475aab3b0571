import helmet from '@fastify/helmet'
import fastifyPlugin from 'fastify-plugin'
import authentication from './plugins/authentication.js'
import chatEvents from './plugins/chatEvents.js'
import database from './plugins/database.js'
import errorHandler from './plugins/errorHandler.js'
import fileStore from './plugins/fileStore.js'
import imageWorkers from './plugins/imageWorkers.js'
import openApi from './plugins/openApi.js'
import realtime from './plugins/realtime.js'
import socketAdapter from './plugins/socketAdapter.js'
import validation from './plugins/validation.js'
import worker from './plugins/worker.js'
import { ROUTE_GROUPS } from './routes/index.js'

/** Keeps a fixed set of fields, because PostgreSQL and SMTP errors carry row values and addresses in the others. */
function serializeError ({ name, code, message, stack, cause }) {
  return { type: name, code, message, stack, cause: cause instanceof Error ? serializeError(cause) : undefined }
}

/** Logs the path without the query string, and no header or body. */
function serializeRequest ({ method, url, ip }) {
  return { method, path: url.split('?')[0], ip }
}

/** @param {{ write: (line: string) => void }} [logStream] Defaults to standard output. */
export function getFastifyOptions (config, logStream) {
  return {
    trustProxy: config.trustedProxies,
    logger: { level: config.logLevel, stream: logStream, serializers: { err: serializeError, req: serializeRequest } }
  }
}

/** The API. It opens no connection before its first request. Options: `config`, `mailer`, `billingStores` and `identityProviders`. */
export const app = fastifyPlugin(async (fastify, { config, mailer, billingStores = {}, identityProviders = {} }) => {
  fastify.decorate('config', config)
  fastify.decorate('mailer', mailer)
  fastify.decorate('billingStores', billingStores)
  fastify.decorate('identityProviders', identityProviders)
  for (const plugin of [helmet, errorHandler, validation, openApi, database, fileStore, imageWorkers, authentication, realtime, chatEvents]) {
    await fastify.register(plugin)
  }
  for (const routeGroup of ROUTE_GROUPS) await fastify.register(routeGroup)
})

/** What a listening instance runs besides the API: events between instances, and jobs. Register it after `app`. */
export const backgroundServices = fastifyPlugin(async (fastify) => {
  await fastify.register(socketAdapter)
  await fastify.register(worker)
})
