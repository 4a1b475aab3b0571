import { once } from 'node:events'
import { createAdapter } from '@socket.io/postgres-adapter'
import fastifyPlugin from 'fastify-plugin'
import { createPool } from '../database/pool.js'

// The adapter holds one connection for LISTEN and publishes on the others.
const POOL_SIZE = 3

/** Relays Socket.IO events between instances through PostgreSQL. */
export default fastifyPlugin(async (fastify) => {
  const { io } = fastify.realtime
  const pool = createPool({ databaseUrl: fastify.config.databaseUrl, size: POOL_SIZE, log: fastify.log })
  // The adapter retries a failed connection silently, so fail the start here.
  await pool.query('SELECT 1')

  // The adapter has no ready event. Until its LISTEN completes, it misses events and cannot release its connection.
  const listenPromise = once(pool, 'acquire').then(([client]) => once(client, 'drain'))
  io.adapter(createAdapter(pool, { errorHandler: (err) => fastify.log.error({ err }, 'Socket.IO adapter failed') }))
  await listenPromise

  fastify.addHook('onClose', async () => {
    await io.close()
    await pool.end()
  })
})
