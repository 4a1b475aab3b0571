import { PRODUCT_IDS, TIERS } from '../../../src/domain/tiers.js'
import { TIERS as SERVER_TIERS } from '../../../server/src/tiers.js'
import { createFakeBilling } from '../../adapters/fakeBilling.js'
import { signInClient, waitForEvent } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

async function createPurchase (tier, user) {
  const { token } = await createFakeBilling().purchaseProduct({ productId: PRODUCT_IDS[tier], accountId: user.id })
  return { storeName: 'appStore', token }
}

test('the app and the server have the same limits', () => {
  expect(TIERS).toMatchObject(SERVER_TIERS)
})

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())

  test.each(Object.keys(PRODUCT_IDS))('a purchase sets the tier %s and emits account:changed', async (tier) => {
    const { api, user } = await signInClient(server)
    const socket = api.createSocket().connect()
    await waitForEvent(socket, 'connect')
    const [, updatedUser] = await Promise.all([waitForEvent(socket, 'account:changed'), api.billing.submitPurchase(await createPurchase(tier, user))])
    socket.disconnect()
    expect(updatedUser.tier).toBe(tier)
  })

  test("another account's purchase is refused", async () => {
    const purchase = await createPurchase('memories', (await signInClient(server)).user)
    const { api } = await signInClient(server)
    await expect(api.billing.submitPurchase(purchase)).rejects.toMatchObject({ statusCode: 409, code: 'purchase_in_use' })
  })
})
