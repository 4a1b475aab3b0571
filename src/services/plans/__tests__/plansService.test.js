import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { signUpDevice } from '../../../../dev/testing/createTestDevice.js'

let server, account, library, billing
beforeEach(async () => {
  server = createFakeServer()
  ;({ account, library, adapters: { billing } } = await signUpDevice(server, { startsBackgroundWork: true }))
})
afterEach(() => account.close())

const waitForTier = (tier) => new Promise((resolve) => account.subscribe(({ user }) => user.tier === tier && resolve(user)))

test('a pending purchase sets the tier when it is approved', async () => {
  billing.nextStatus = 'pending'
  await library.plans.purchase('archive')
  const [user] = await Promise.all([waitForTier('archive'), billing.approvePendingPurchase()])
  expect(user.tier).toBe('archive')
})

test('a purchase that the server missed is submitted when the socket reconnects', async () => {
  server.failNextRequests(1, { path: '/billing/purchases' })
  await expect(library.plans.purchase('memories')).rejects.toMatchObject({ code: 'purchase_unconfirmed' })
  library.socket.disconnect().connect()
  expect((await waitForTier('memories')).tier).toBe('memories')
})

test('a plan from another store account is not bought twice', async () => {
  server.state.usersById.get(library.userId).tier = 'memories'
  await expect(library.plans.purchase('archive')).rejects.toMatchObject({ code: 'purchase_on_other_store' })
})
