import { KinleafError } from '../domain/errors.js'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000

export function assertConnected (socket) {
  if (!socket.connected) throw new KinleafError('needs_connection', 'the socket is not connected')
}

/**
 * Sends a socket event and returns its acknowledgement. Rejects with `needs_connection`, or with the server's refusal.
 * A disconnected socket would buffer the event and send it later, so that case is refused first.
 */
export async function sendEvent (socket, eventName, payload) {
  assertConnected(socket)
  const { error, ...acknowledgement } = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload)
    .catch((cause) => { throw new KinleafError('needs_connection', `event ${eventName} was not acknowledged`, { cause }) })
  if (error) throw new KinleafError(error.code, error.message, { statusCode: error.statusCode })
  return acknowledgement
}
