import { getUser } from '../accounts/users.js'
import { enforceRateLimit } from '../auth/rateLimit.js'
import { notifyMembers, runCommand, withLockedCollection } from '../collections/changeCollection.js'
import { deleteCollection, insertCollection, saveCollection, selectCollectionsOfUser } from '../collections/collections.js'
import { assertHasOwnerPowers, createCollection, updateCollection } from '../collections/commands.js'
import { presentCollection } from '../collections/presentCollection.js'
import { runTransaction } from '../database/pool.js'
import { ApiError } from '../errors.js'
import { MAX_BATCH_BYTE_COUNT, MAX_BATCH_OP_COUNT } from '../limits.js'
import { collectionBlobSchema, collectionKindSchema, collectionParamsSchema, wrappedKeySchema } from '../schemas/collections.js'
import { base64Schema, countSchema, defineObject, emailSchema, noContentSchema, uuidSchema } from '../schemas/common.js'
import { entitySchema, keyVersionSchema } from '../schemas/sync.js'
import { moveRecords } from '../sync/moveRecords.js'

const moveSchema = defineObject({ entity: entitySchema, id: uuidSchema, baseVersion: countSchema, keyVersion: keyVersionSchema, encBlob: base64Schema })
const moveResultSchema = defineObject({ status: { type: 'string', enum: ['moved', 'stale'] } }, { version: countSchema })

export default async function collectionRoutes (fastify) {
  fastify.get('/collections', {
    schema: {
      operationId: 'listCollections',
      summary: 'List the collections that the user belongs to or is invited to, with their members',
      response: { 200: defineObject({ collections: { type: 'array', items: { $ref: 'Collection#' } } }) }
    }
  }, async ({ session }) => {
    const user = await getUser(fastify.pool, session.userId)
    return { collections: (await selectCollectionsOfUser(fastify.pool, user)).map((collection) => presentCollection(collection, user)) }
  })

  fastify.post('/collections', {
    schema: {
      operationId: 'createCollection',
      summary: 'Create a collection at keyVersion 1',
      body: defineObject({ id: uuidSchema, kind: collectionKindSchema, wrappedKey: wrappedKeySchema, encBlob: collectionBlobSchema }, {
        peerEmail: { ...emailSchema, description: 'Makes a chat direct: only this address can be invited, and the pair gets no second one' }
      }),
      response: { 204: noContentSchema }
    }
  }, async ({ session, body }, reply) => {
    await enforceRateLimit(fastify, 'collectionsPerUser', session.userId)
    const collection = createCollection({ user: await getUser(fastify.pool, session.userId), body })
    await runTransaction(fastify.pool, async (client) => {
      if (!await insertCollection(client, collection)) throw new ApiError(409, 'collection_exists', `id ${body.id} or the pair of addresses is taken`)
      await saveCollection(client, collection)
    })
    notifyMembers(fastify.realtime, collection)
    return reply.code(204).send()
  })

  fastify.patch('/collections/:collectionId', {
    schema: {
      operationId: 'updateCollection',
      summary: 'Replace the encrypted name and settings',
      params: collectionParamsSchema,
      body: defineObject({ keyVersion: keyVersionSchema, encBlob: collectionBlobSchema }),
      response: { 204: noContentSchema }
    }
  }, async (request, reply) => {
    await runCommand(fastify, request, updateCollection)
    return reply.code(204).send()
  })

  fastify.delete('/collections/:collectionId', {
    schema: {
      operationId: 'deleteCollection',
      summary: 'Delete a collection and the records that are still in it',
      params: collectionParamsSchema,
      querystring: defineObject({ version: { ...countSchema, description: "The scope's version that the owner has read, so that no later write is lost" } }),
      response: { 204: noContentSchema }
    }
  }, async ({ session: { userId }, params: { collectionId }, query }, reply) => {
    const changedUserIds = await withLockedCollection(fastify, { userId, collectionId }, ({ client, collection, user }) => {
      assertHasOwnerPowers(collection, user)
      return deleteCollection(client, collectionId, query.version)
    })
    fastify.realtime.emitToUsers(changedUserIds, 'account:changed', {})
    return reply.code(204).send()
  })

  fastify.post('/collections/:collectionId/moves', {
    bodyLimit: MAX_BATCH_BYTE_COUNT,
    schema: {
      operationId: 'moveRecords',
      summary: "Move the owner's records from their vault into the collection, or back",
      params: collectionParamsSchema,
      body: defineObject({ direction: { type: 'string', enum: ['in', 'out'] }, moves: { type: 'array', maxItems: MAX_BATCH_OP_COUNT, items: moveSchema } }),
      response: { 200: defineObject({ results: { type: 'array', items: moveResultSchema } }) }
    }
  }, async ({ session: { userId }, params: { collectionId }, body }) => ({ results: await moveRecords(fastify, { userId, collectionId }, body) }))
}
