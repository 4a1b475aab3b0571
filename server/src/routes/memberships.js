import { normalizeBodyEmail } from '../accounts/users.js'
import { enforceRateLimit } from '../auth/rateLimit.js'
import { runCommand } from '../collections/changeCollection.js'
import { COMMAND_ROUTES } from '../collections/commandRoutes.js'
import { inviteMember } from '../collections/commands.js'
import { createInvitationMail } from '../collections/invitationMail.js'
import { collectionParamsSchema, memberRoleSchema } from '../schemas/collections.js'
import { defineObject, emailSchema, noContentSchema, uuidSchema } from '../schemas/common.js'
import { keyVersionSchema } from '../schemas/sync.js'

const membershipParamsSchema = defineObject({ collectionId: uuidSchema, membershipId: uuidSchema })

export default async function membershipRoutes (fastify) {
  fastify.post('/collections/:collectionId/memberships', {
    preValidation: normalizeBodyEmail,
    schema: {
      operationId: 'inviteMember',
      summary: 'Invite an e-mail address, which need not have an account',
      params: collectionParamsSchema,
      body: defineObject({ email: emailSchema, role: memberRoleSchema, keyVersion: keyVersionSchema }),
      response: { 200: defineObject({ isMailSent: { type: 'boolean' } }) }
    }
  }, async (request) => {
    await enforceRateLimit(fastify, 'invitationsPerUser', request.session.userId)
    const { collection, user } = await runCommand(fastify, request, inviteMember)
    try {
      await fastify.mailer.sendMail(createInvitationMail({ email: request.body.email, inviter: user, collection }))
      return { isMailSent: true }
    } catch (err) {
      request.log.error({ err }, 'invitation mail failed')
      return { isMailSent: false }
    }
  })

  for (const { method, path, command, schema } of COMMAND_ROUTES) {
    const params = path.includes(':membershipId') ? membershipParamsSchema : collectionParamsSchema
    fastify.route({
      method,
      url: `/collections/:collectionId${path}`,
      schema: { operationId: command.name, params, response: { 204: noContentSchema }, ...schema },
      async handler (request, reply) {
        await runCommand(fastify, request, command)
        return reply.code(204).send()
      }
    })
  }
}
