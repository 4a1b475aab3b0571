import { ApiError } from '../errors.js'
import { defineObject } from '../schemas/common.js'

export default async function healthRoutes (fastify) {
  fastify.get('/health', {
    logLevel: 'warn',
    schema: {
      operationId: 'getHealth',
      summary: 'Check that this instance reaches PostgreSQL',
      security: [],
      response: { 200: defineObject({ status: { type: 'string', enum: ['ok'] } }) }
    }
  }, async () => {
    try {
      await fastify.pool.query('SELECT 1')
    } catch (cause) {
      throw new ApiError(503, 'database_unavailable', 'PostgreSQL is unreachable', { cause })
    }
    return { status: 'ok' }
  })
}
