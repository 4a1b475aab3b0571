import { randomUUID } from 'node:crypto'
import { ApiError } from '../errors.js'
import { collectionParamsSchema } from '../schemas/collections.js'
import { allowNull, base64Schema, countSchema, defineObject, timeSchema, uuidSchema } from '../schemas/common.js'
import { changeQueryProperties, keyVersionSchema } from '../schemas/sync.js'
import { ENTITIES } from '../sync/entities/index.js'
import { getChanges } from '../sync/getChanges.js'
import { pushOps } from '../sync/pushOps.js'

const NAMES_BY_ENTITY = { post: 'Post', comment: 'Comment', reaction: 'Reaction' }
const recordParamsSchema = defineObject({ collectionId: uuidSchema, id: uuidSchema })

/** Posts, comments and reactions as resources. Each write is one op of POST /sync, which the app itself uses so that it works offline. */
export default async function threadRoutes (fastify) {
  async function applyOp ({ session, params }, op) {
    const [result] = await pushOps(fastify, session.userId, [{ opId: randomUUID(), baseVersion: null, ...params, ...op }])
    if (result.error) throw new ApiError(result.error.statusCode, result.error.code, result.error.message)
    return result
  }

  for (const [entity, name] of Object.entries(NAMES_BY_ENTITY)) {
    const url = `/collections/:collectionId/${entity}s`

    fastify.get(url, {
      schema: {
        operationId: `list${name}s`,
        summary: `Read the ${entity}s that changed after a cursor`,
        params: collectionParamsSchema,
        querystring: defineObject({}, changeQueryProperties),
        response: { 200: { $ref: 'ChangePage#' } }
      }
    }, ({ session, params, query }) => getChanges(fastify.pool, session.userId, { ...query, ...params, entity }))

    fastify.put(`${url}/:id`, {
      schema: {
        operationId: `save${name}`,
        summary: `Create a ${entity}, or replace one's own`,
        params: recordParamsSchema,
        body: defineObject(
          { updatedAt: timeSchema, keyVersion: keyVersionSchema, references: ENTITIES[entity].referencesSchema, encBlob: base64Schema },
          { baseVersion: allowNull(countSchema) }
        ),
        response: { 200: { $ref: 'OpResult#' } }
      }
    }, (request) => applyOp(request, { ...request.body, entity, op: 'upsert' }))

    fastify.delete(`${url}/:id`, {
      schema: {
        operationId: `delete${name}`,
        summary: `Delete one's own ${entity}, or any as the collection's owner`,
        params: recordParamsSchema,
        response: { 200: { $ref: 'OpResult#' } }
      }
    }, (request) => applyOp(request, { entity, op: 'delete', updatedAt: Date.now() }))
  }
}
