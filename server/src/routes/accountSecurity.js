import { closeAccount } from '../accounts/closeAccount.js'
import { getUser, updateVaultKey } from '../accounts/users.js'
import { CODE_LENGTH, consumeEmailCode } from '../auth/emailCodes.js'
import { deleteSessionOfUser, selectSessions } from '../auth/sessions.js'
import { ApiError } from '../errors.js'
import { defineObject, noContentSchema, timeSchema, uuidSchema } from '../schemas/common.js'

const sessionSchema = defineObject({ id: uuidSchema, deviceName: { type: 'string' }, lastUsedAt: timeSchema, isCurrent: { type: 'boolean' } })

export default async function accountSecurityRoutes (fastify) {
  const { encryptedVaultKey, kdf } = fastify.getSchema('AccountKeys').properties

  fastify.put('/account/vault-key', {
    schema: {
      operationId: 'updateVaultKey',
      summary: 'Store the vault key under a new passphrase',
      body: defineObject({ encryptedVaultKey, kdf }),
      response: { 200: { $ref: 'User#' } }
    }
  }, async ({ session, body }) => {
    const user = await updateVaultKey(fastify.pool, session.userId, body)
    if (!user) throw new ApiError(409, 'keys_missing', `userId ${session.userId} has no keys yet`)
    return user
  })

  fastify.get('/account/sessions', {
    schema: {
      operationId: 'listSessions',
      summary: 'List the signed-in devices',
      response: { 200: defineObject({ sessions: { type: 'array', items: sessionSchema } }) }
    }
  }, async ({ session }) => ({ sessions: await selectSessions(fastify.pool, session) }))

  fastify.delete('/account/sessions/:id', {
    schema: {
      operationId: 'endSession',
      summary: "Sign out one of the user's devices",
      params: defineObject({ id: uuidSchema }),
      response: { 204: noContentSchema }
    }
  }, async ({ session, params }, reply) => {
    if (await deleteSessionOfUser(fastify.pool, session.userId, params.id)) fastify.realtime.disconnectSession(params.id)
    return reply.code(204).send()
  })

  fastify.post('/account/delete', {
    schema: {
      operationId: 'deleteAccount',
      summary: 'Close the account at once; a job then deletes its rows and files',
      body: defineObject({ code: { type: 'string', pattern: `^[0-9]{${CODE_LENGTH}}$`, description: 'A fresh e-mail code' } }),
      response: { 204: noContentSchema }
    }
  }, async ({ session, body }, reply) => {
    const user = await getUser(fastify.pool, session.userId)
    await consumeEmailCode(fastify, user.email, body.code)
    await closeAccount(fastify, user)
    return reply.code(204).send()
  })
}
