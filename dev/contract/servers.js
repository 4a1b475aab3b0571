import { createFakeServer } from '../fakeServer/index.js'
import { startRealServer } from '../testing/startRealServer.js'

/** For `describe.each`: a name, and a function that starts that server. */
export const CONTRACT_SERVERS = [
  ['in-memory server', async () => ({ ...createFakeServer(), close: async () => {} })],
  ['real server', startRealServer]
]
