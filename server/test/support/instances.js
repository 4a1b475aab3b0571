import { once } from 'node:events'
import { io } from 'socket.io-client'
import { backgroundServices } from '../../src/app.js'
import { buildTestApp } from './testApp.js'

/** Returns a listening test app that relays events through `databaseUrl`, with `connectSocket(session)`. */
export async function startInstance (context, databaseUrl) {
  const testApp = await buildTestApp(context, databaseUrl, { plugins: [backgroundServices] })
  const url = await testApp.fastify.listen({ host: '127.0.0.1', port: 0 })

  async function connectSocket ({ token }) {
    const socket = io(url, { transports: ['websocket'], forceNew: true, reconnection: false, auth: { token } })
    await once(socket, 'connect')
    return socket
  }

  return { ...testApp, connectSocket }
}
