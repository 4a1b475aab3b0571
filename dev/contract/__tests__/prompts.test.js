import { startRealServer } from '../../testing/startRealServer.js'
import { signInClient } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())

  test('lists the prompts', async () => {
    const { api } = await signInClient(server)

    expect((await api.prompts.listPrompts())[0]).toEqual({ id: 1, text: 'What did Sunday smell like at your grandmother’s?', locale: 'en' })
  })
})

test('the migrations provide at least 120 prompts', async () => {
  const server = await startRealServer()
  try {
    const { api } = await signInClient(server)

    expect((await api.prompts.listPrompts()).length).toBeGreaterThanOrEqual(120)
  } finally {
    await server.close()
  }
})
