import formBody from '@fastify/formbody'
import { getUser } from '../accounts/users.js'
import { enforceRateLimit } from '../auth/rateLimit.js'
import { createSession } from '../auth/sessions.js'
import { defineObject, nameSchema } from '../schemas/common.js'
import { CALLBACK_PATH, consumeLoginCode, finishLogin, startLogin } from '../social/socialLogin.js'

const providerSchema = { type: 'string', enum: ['apple', 'google'] }
const secretSchema = { type: 'string', pattern: '^[\\w-]{43,128}$' }
const callbackSchema = { type: 'object', required: ['state'], properties: { state: secretSchema }, additionalProperties: { type: 'string' } }

export default async function socialLoginRoutes (fastify) {
  await fastify.register(formBody)

  fastify.get('/auth/providers', {
    schema: {
      operationId: 'listProviders',
      summary: 'List the configured identity providers',
      security: [],
      response: { 200: defineObject({ providers: { type: 'array', items: providerSchema } }) }
    }
  }, async () => ({ providers: Object.keys(fastify.identityProviders) }))

  fastify.post('/auth/social/start', {
    schema: {
      operationId: 'startSocialLogin',
      summary: "Begin a login that is bound to the app's PKCE challenge",
      security: [],
      body: defineObject({ provider: providerSchema, returnUrl: { type: 'string', maxLength: 200 }, codeChallenge: secretSchema }),
      response: { 200: defineObject({ authorizationUrl: { type: 'string' } }) }
    }
  }, async ({ body, ip }) => {
    await enforceRateLimit(fastify, 'codeChecksPerIp', ip)
    return { authorizationUrl: await startLogin(fastify, body) }
  })

  for (const [method, operationId, schemaPart, requestPart] of [['GET', 'receiveLoginRedirect', 'querystring', 'query'], ['POST', 'receiveLoginForm', 'body', 'body']]) {
    fastify.route({
      method,
      url: CALLBACK_PATH,
      // A page that opened the login in a window of its own must be able to see it return.
      helmet: { crossOriginOpenerPolicy: false },
      schema: {
        operationId,
        summary: "Take the provider's answer, and send the browser back to the app",
        security: [],
        [schemaPart]: callbackSchema,
        response: { 303: { type: 'null', description: 'To the app, with `code` or `error`' } }
      },
      handler: async (request, reply) => reply.redirect(await finishLogin(fastify, request[requestPart]), 303)
    })
  }

  fastify.post('/auth/social/exchange', {
    schema: {
      operationId: 'exchangeLoginCode',
      summary: 'Exchange the single-use code for a session',
      security: [],
      body: defineObject({ code: secretSchema, codeVerifier: secretSchema, deviceName: nameSchema }),
      response: { 200: { $ref: 'SignInResult#' } }
    }
  }, async ({ body }) => {
    const userId = await consumeLoginCode(fastify.pool, body)
    return { token: await createSession(fastify.pool, { userId, deviceName: body.deviceName }), user: await getUser(fastify.pool, userId) }
  })
}
