import Ajv from 'ajv'
import addFormats from 'ajv-formats'
import fastifyPlugin from 'fastify-plugin'
import { SHARED_SCHEMAS } from '../schemas/index.js'

function createAjv (options) {
  return addFormats(new Ajv({ schemas: SHARED_SCHEMAS, useDefaults: true, removeAdditional: true, allowUnionTypes: true, ...options }))
}

/** Fastify's default validator also coerces JSON bodies, which would store a null `updatedAt` as 0. */
export default fastifyPlugin(async (fastify) => {
  const bodyAjv = createAjv({ coerceTypes: false })
  const parameterAjv = createAjv({ coerceTypes: 'array' })
  for (const schema of SHARED_SCHEMAS) fastify.addSchema(schema)
  fastify.setValidatorCompiler(({ schema, httpPart }) => (httpPart === 'body' ? bodyAjv : parameterAjv).compile(schema))
})
