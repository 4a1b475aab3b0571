import fastifyPlugin from 'fastify-plugin'
import { Logger, run } from 'graphile-worker'
import { CRONTAB, createTaskList } from '../jobs/index.js'

const LOG_METHOD_NAMES = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' }
const POOL_SIZE = 3

/** Runs the jobs. graphile-worker migrates its own schema, and gives each scheduled job to one instance. */
export default fastifyPlugin(async (fastify) => {
  const runner = await run({
    connectionString: fastify.config.databaseUrl,
    maxPoolSize: POOL_SIZE,
    taskList: createTaskList(fastify),
    crontab: CRONTAB,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => fastify.log[LOG_METHOD_NAMES[level]](message))
  })
  fastify.addHook('onClose', () => runner.stop())
})
