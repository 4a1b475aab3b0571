import fastifyPlugin from 'fastify-plugin'
import { Piscina } from 'piscina'
import { ApiError } from '../errors.js'

const IDLE_TIMEOUT_MS = 60_000
const TASK_TIMEOUT_MS = 90_000
const RETRY_AFTER_SECONDS = 5

/** Adds `runImageTask(taskName, imageBytes)`, which runs an entry of IMAGE_TASKS on a worker thread. Threads start on demand and stop when idle. */
export default fastifyPlugin(async (fastify) => {
  const { imageWorkerCount, imageQueueSize } = fastify.config
  const pool = new Piscina({
    filename: new URL('../images/worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: imageWorkerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    recordTiming: false
  })
  let pendingCount = 0
  pool.on('error', (err) => fastify.log.error({ err }, 'an image worker failed'))
  fastify.addHook('onClose', () => pool.destroy())

  fastify.decorate('runImageTask', async (taskName, imageBytes) => {
    if (pendingCount >= imageWorkerCount + imageQueueSize) {
      throw new ApiError(503, 'server_busy', `the image queue is at its limit of ${imageQueueSize}`, { headers: { 'retry-after': RETRY_AFTER_SECONDS } })
    }
    pendingCount += 1
    try {
      const { result, refusal } = await pool.run({ taskName, imageBytes }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) })
      if (refusal) throw new ApiError(refusal.statusCode, refusal.code, refusal.message)
      return result
    } finally {
      pendingCount -= 1
    }
  })
})
