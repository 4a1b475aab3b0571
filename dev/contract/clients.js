import { createApi } from '../../src/api/index.js'
import { createNodeFileTransfer } from '../adapters/nodeFileTransfer.js'
import { createTestEmail, createTransport } from '../testing/createTestDevice.js'

export { createDeleteOp, createOp } from '../../server/test/support/ops.js'

export function createClient (server, token) {
  const transport = createTransport(server)
  return createApi({ network: { ...transport, fileTransfer: createNodeFileTransfer(transport.axiosAdapter) }, getToken: () => token })
}

/** Returns the app's API client with a new session. Without `email`, the account is new too. */
export async function signInClient (server, email = createTestEmail()) {
  const { account } = createClient(server)
  await account.requestEmailCode(email)
  const { token, user } = await account.verifyEmailCode({ email, code: await server.getLatestCode(email), deviceName: 'Test device' })
  return { api: createClient(server, token), user }
}

export const waitForEvent = (socket, eventName) => new Promise((resolve) => socket.once(eventName, resolve))
