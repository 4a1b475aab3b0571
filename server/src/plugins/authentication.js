import fastifyPlugin from 'fastify-plugin'
import { findSession } from '../auth/sessions.js'
import { ApiError } from '../errors.js'

const isPublicRoute = (request) => request.is404 || request.routeOptions.schema?.security?.length === 0

/** Sets `request.session` to `{ id, userId }`. Every route needs a session unless its schema has `security: []`. */
export default fastifyPlugin(async (fastify) => {
  fastify.decorateRequest('session', null)

  fastify.addHook('onRequest', async (request) => {
    if (isPublicRoute(request)) return
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    request.session = await findSession(fastify.pool, token)
    if (!request.session) {
      throw new ApiError(401, 'unauthorized', 'authorization header has no valid session token', { headers: { 'www-authenticate': 'Bearer' } })
    }
  })
})
