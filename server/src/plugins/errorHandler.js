import fastifyPlugin from 'fastify-plugin'
import { ApiError } from '../errors.js'

function convertError (error, request) {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) {
    return new ApiError(413, 'request_too_large', `body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`)
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return new ApiError(error.statusCode, 'invalid_request', error.message)
  return new ApiError(500, 'server_error', `request ${request.id} failed; see the server log`)
}

/** Gives every error response the body `{ code, message }`. */
export default fastifyPlugin(async (fastify) => {
  fastify.setErrorHandler((error, request, reply) => {
    const { statusCode, headers, code, message } = convertError(error, request)
    if (statusCode >= 500) request.log.error({ err: error }, 'request failed')
    return reply.code(statusCode).headers(headers).send({ code, message })
  })

  fastify.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `no route for ${request.method} ${request.url}`)
  })
})
