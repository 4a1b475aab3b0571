import swagger from '@fastify/swagger'
import fastifyPlugin from 'fastify-plugin'

export default fastifyPlugin(async (fastify) => {
  fastify.addHook('onRoute', ({ schema }) => {
    if (schema?.response) schema.response.default = { description: 'Error', $ref: 'ErrorBody#' }
  })

  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kinleaf API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }]
    },
    refResolver: { buildLocalReference: (schema) => schema.$id }
  })
})
