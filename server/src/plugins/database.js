import fastifyPlugin from 'fastify-plugin'
import { createPool } from '../database/pool.js'

export default fastifyPlugin(async (fastify) => {
  const { databaseUrl, databasePoolSize } = fastify.config
  fastify.decorate('pool', createPool({ databaseUrl, size: databasePoolSize, log: fastify.log }))
  fastify.addHook('onClose', () => fastify.pool.end())
})
