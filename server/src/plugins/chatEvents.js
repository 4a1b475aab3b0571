import fastifyPlugin from 'fastify-plugin'
import { enforceRateLimit } from '../auth/rateLimit.js'
import { findSession } from '../auth/sessions.js'
import { createChatStore } from '../chat/chatStore.js'
import { CHAT_EVENTS, handleChatEvent, presentRefusal } from '../chat/events.js'
import { ApiError } from '../errors.js'

/** Answers the chat and game events of each socket through their acknowledgements. */
export default fastifyPlugin(async (fastify) => {
  const { pool, realtime } = fastify
  const store = createChatStore(pool)

  async function answerEvent (socket, eventName, payload) {
    try {
      // A session can expire while its socket stays open.
      const session = await findSession(pool, socket.handshake.auth.token)
      if (!session) throw new ApiError(401, 'unauthorized', 'the session of the handshake has ended')
      await enforceRateLimit(fastify, CHAT_EVENTS[eventName].rateLimitName, session.userId)
      return await handleChatEvent({ store, realtime, userId: session.userId }, eventName, payload)
    } catch (err) {
      if (err instanceof ApiError) return presentRefusal(err)
      fastify.log.error({ err, eventName }, 'socket event failed')
      return presentRefusal({ statusCode: 500, code: 'internal_error', message: `event ${eventName} failed` })
    }
  }

  realtime.io.on('connection', (socket) => {
    for (const eventName of Object.keys(CHAT_EVENTS)) {
      socket.on(eventName, async (payload, acknowledge) => {
        if (typeof acknowledge === 'function') acknowledge(await answerEvent(socket, eventName, payload))
      })
    }
  })
})
