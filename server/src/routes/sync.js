import { MAX_BATCH_BYTE_COUNT, MAX_BATCH_OP_COUNT } from '../limits.js'
import { defineObject, uuidSchema } from '../schemas/common.js'
import { changeQueryProperties } from '../schemas/sync.js'
import { getChanges } from '../sync/getChanges.js'
import { pushOps } from '../sync/pushOps.js'
import { listScopes } from '../sync/scopes.js'

export default async function syncRoutes (fastify) {
  fastify.post('/sync', {
    bodyLimit: MAX_BATCH_BYTE_COUNT,
    schema: {
      operationId: 'pushOps',
      summary: 'Apply a batch of ops, with one result for each',
      body: defineObject({ ops: { type: 'array', maxItems: MAX_BATCH_OP_COUNT, items: { $ref: 'SyncOp#' } } }),
      response: { 200: { $ref: 'SyncResponse#' } }
    }
  }, async ({ session, body }) => ({ results: await pushOps(fastify, session.userId, body.ops) }))

  fastify.get('/scopes', {
    schema: {
      operationId: 'listScopes',
      summary: 'List the vault and the collections of the user, with their latest versions',
      response: { 200: { $ref: 'ScopeList#' } }
    }
  }, async ({ session }) => ({ scopes: await listScopes(fastify.pool, session.userId), serverTime: Date.now() }))

  fastify.get('/changes', {
    schema: {
      operationId: 'getChanges',
      summary: 'Read the records of one scope that changed after a cursor',
      querystring: defineObject({}, {
        collectionId: { ...uuidSchema, description: 'Omitted for the vault' },
        ...changeQueryProperties
      }),
      response: { 200: { $ref: 'ChangePage#' } }
    }
  }, ({ session, query }) => getChanges(fastify.pool, session.userId, query))
}
