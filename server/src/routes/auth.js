import { findOrCreateUser, normalizeBodyEmail } from '../accounts/users.js'
import { CODE_LENGTH, consumeEmailCode, sendEmailCode } from '../auth/emailCodes.js'
import { enforceRateLimit } from '../auth/rateLimit.js'
import { createSession, deleteSession } from '../auth/sessions.js'
import { defineObject, emailSchema, nameSchema, noContentSchema } from '../schemas/common.js'

export default async function authRoutes (fastify) {
  fastify.post('/auth/email/code', {
    preValidation: normalizeBodyEmail,
    schema: {
      operationId: 'requestEmailCode',
      summary: 'Mail a sign-in code',
      security: [],
      body: defineObject({ email: emailSchema }),
      response: { 204: noContentSchema }
    }
  }, async ({ body, ip }, reply) => {
    await enforceRateLimit(fastify, 'codeRequestsPerIp', ip)
    await enforceRateLimit(fastify, 'codeRequestsPerEmail', body.email)
    await sendEmailCode(fastify, body.email)
    return reply.code(204).send()
  })

  fastify.post('/auth/email/verify', {
    preValidation: normalizeBodyEmail,
    schema: {
      operationId: 'verifyEmailCode',
      summary: 'Exchange a code for a session, creating the account if it is new',
      security: [],
      body: defineObject({ email: emailSchema, code: { type: 'string', pattern: `^[0-9]{${CODE_LENGTH}}$` }, deviceName: nameSchema }),
      response: { 200: { $ref: 'SignInResult#' } }
    }
  }, async ({ body, ip }) => {
    await enforceRateLimit(fastify, 'codeChecksPerIp', ip)
    await consumeEmailCode(fastify, body.email, body.code)
    const user = await findOrCreateUser(fastify.pool, body.email)
    return { token: await createSession(fastify.pool, { userId: user.id, deviceName: body.deviceName }), user }
  })

  fastify.post('/auth/sign-out', {
    schema: {
      operationId: 'signOut',
      summary: 'End this session and close its sockets',
      response: { 204: noContentSchema }
    }
  }, async ({ session }, reply) => {
    await deleteSession(fastify.pool, session.id)
    fastify.realtime.disconnectSession(session.id)
    return reply.code(204).send()
  })
}
