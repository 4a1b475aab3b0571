import fastifyPlugin from 'fastify-plugin'
import { Server } from 'socket.io'
import { findSession } from '../auth/sessions.js'

const getUserRoom = (userId) => `user:${userId}`
const getSessionRoom = (sessionId) => `session:${sessionId}`

/** Serves Socket.IO. The handshake's `auth.token` is a session token, and `socket.data.session` is its `{ id, userId }`. */
export default fastifyPlugin(async (fastify) => {
  const io = new Server(fastify.server, { transports: ['websocket'], serveClient: false })

  io.use(async (socket, next) => {
    try {
      socket.data.session = await findSession(fastify.pool, socket.handshake.auth.token)
    } catch (err) {
      fastify.log.error({ err }, 'socket handshake failed')
      // A client reconnects after a closed transport, but not after a refusal.
      return socket.conn.close()
    }
    next(socket.data.session ? undefined : new Error('unauthorized'))
  })

  io.on('connection', (socket) => {
    const { id, userId } = socket.data.session
    socket.join([getUserRoom(userId), getSessionRoom(id)])
  })

  fastify.decorate('realtime', {
    io,

    emitToUsers (userIds, eventName, payload) {
      // With no room, Socket.IO would broadcast to every socket.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit(eventName, payload)
    },

    disconnectSession: (sessionId) => io.in(getSessionRoom(sessionId)).disconnectSockets(true)
  })

  // Open transports would keep the HTTP server from closing. Their clients reconnect to another instance.
  fastify.addHook('preClose', async () => { io.engine.close() })
})
