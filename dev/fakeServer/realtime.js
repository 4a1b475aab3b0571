import { EventEmitter } from 'node:events'
import { copyJson } from './transport.js'

/** The part of Socket.IO that the app uses. Events arrive asynchronously, without timers. */
export function createFakeRealtime (state) {
  const connectionsBySocket = new Map()

  function closeSocket (socket, reason) {
    if (!connectionsBySocket.delete(socket)) return
    socket.connected = false
    socket.emit('disconnect', reason)
  }

  function createSocket ({ auth }, connectivity, handleEvent) {
    const socket = Object.assign(new EventEmitter(), { connected: false, active: false })

    function completeHandshake ({ token }) {
      if (!socket.active || socket.connected) return
      if (!connectivity.isOnline()) return socket.emit('connect_error', new Error('websocket error'))
      const session = state.sessionsByToken.get(token)
      if (!session) return socket.emit('connect_error', new Error('unauthorized'))
      connectionsBySocket.set(socket, { session, connectivity })
      socket.connected = true
      socket.emit('connect')
    }

    async function emitWithAck (eventName, payload) {
      if (!socket.connected || !connectivity.isOnline()) throw new Error('operation has timed out')
      return copyJson(await handleEvent(connectionsBySocket.get(socket).session, eventName, copyJson(payload)))
    }

    return Object.assign(socket, {
      timeout: () => ({ emitWithAck }),

      connect () {
        socket.active = true
        Promise.resolve().then(() => auth(completeHandshake))
        return socket
      },

      disconnect () {
        socket.active = false
        closeSocket(socket, 'io client disconnect')
        return socket
      }
    })
  }

  return {
    createSocket,

    emitToUsers (userIds, eventName, payload) {
      for (const [socket, { session, connectivity }] of connectionsBySocket) {
        if (!userIds.includes(session.userId) || !connectivity.isOnline()) continue
        Promise.resolve().then(() => socket.connected && socket.emit(eventName, copyJson(payload)))
      }
    },

    disconnectSession (session) {
      for (const [socket, connection] of connectionsBySocket) {
        if (connection.session === session) closeSocket(socket, 'io server disconnect')
      }
    }
  }
}
