import { getUser, insertKeys, updateDisplayName } from '../accounts/users.js'
import { ApiError } from '../errors.js'
import { defineObject, nameSchema } from '../schemas/common.js'

async function trimBodyDisplayName ({ body }) {
  if (typeof body?.displayName === 'string') body.displayName = body.displayName.trim()
}

export default async function accountRoutes (fastify) {
  fastify.get('/account', {
    schema: {
      operationId: 'getUser',
      summary: 'Read the signed-in user',
      response: { 200: { $ref: 'User#' } }
    }
  }, ({ session }) => getUser(fastify.pool, session.userId))

  fastify.patch('/account', {
    preValidation: trimBodyDisplayName,
    schema: {
      operationId: 'updateUser',
      summary: 'Change the display name',
      body: defineObject({ displayName: nameSchema }),
      response: { 200: { $ref: 'User#' } }
    }
  }, ({ session, body }) => updateDisplayName(fastify.pool, session.userId, body.displayName))

  fastify.post('/account/keys', {
    schema: {
      operationId: 'createKeys',
      summary: 'Store the account keys, once',
      body: { $ref: 'AccountKeys#' },
      response: { 201: { $ref: 'User#' } }
    }
  }, async ({ session, body }, reply) => {
    const user = await insertKeys(fastify.pool, session.userId, body)
    if (!user) throw new ApiError(409, 'keys_exist', `userId ${session.userId} already has keys`)
    return reply.code(201).send(user)
  })
}
