import { enforceRateLimit } from '../auth/rateLimit.js'
import { ApiError } from '../errors.js'
import { MAX_IMAGE_BYTE_COUNT } from '../limits.js'

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp']

/**
 * Adds `POST path`, whose body is an image and whose response is the result of the task `taskName`.
 * The image stays in memory, and is gone after the response. Call it once per route group.
 * @param {{ path: string, taskName: string, schema: object }} route `schema` needs no `body`.
 */
export function addImageRoute (fastify, { path, taskName, schema }) {
  fastify.removeAllContentTypeParsers()
  fastify.addContentTypeParser(IMAGE_CONTENT_TYPES, { parseAs: 'buffer' }, async (request, body) => body)

  fastify.post(path, {
    bodyLimit: MAX_IMAGE_BYTE_COUNT,
    async onRequest ({ session, headers }) {
      await enforceRateLimit(fastify, 'imagesPerUser', session.userId)
      if (!IMAGE_CONTENT_TYPES.includes(headers['content-type'])) {
        throw new ApiError(415, 'image_unreadable', `content-type must be one of ${IMAGE_CONTENT_TYPES.join(', ')}`)
      }
    },
    schema: { ...schema, consumes: IMAGE_CONTENT_TYPES, body: { description: `An image of at most ${MAX_IMAGE_BYTE_COUNT} bytes` } }
  }, async ({ body }, reply) => {
    reply.header('cache-control', 'no-store')
    return fastify.runImageTask(taskName, body)
  })
}
