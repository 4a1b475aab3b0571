import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { startMockGooglePlay } from './support/mockGooglePlay.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()

async function setUpStore (context) {
  const google = await startMockGooglePlay(context)
  const { fastify, signIn } = await buildTestApp(context, getDatabaseUrl(), { billingStores: { googlePlay: google.store } })
  const buyer = await signIn()
  return {
    signIn,
    createPurchase (tier, overrides) {
      const purchase = {
        token: randomUUID(),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.user.id },
        lineItems: [{ productId: `app.kinleaf.${tier}.monthly`, expiryTime: new Date(Date.now() + 3600_000).toISOString() }],
        ...overrides
      }
      google.purchasesByToken.set(purchase.token, purchase)
      return purchase
    },
    submitPurchase: async ({ token }, session = buyer) => (await session.sendRequest('POST', '/billing/purchases', { storeName: 'googlePlay', token })).json(),
    sendPush: (notification, claims) => fastify.inject({ method: 'POST', url: '/billing/google-play/notifications', ...google.createPush(notification, claims) }),
    getTier: async () => (await buyer.sendRequest('GET', '/account')).json().tier
  }
}

for (const [state, expectedTier] of [['ACTIVE', 'archive'], ['IN_GRACE_PERIOD', 'archive'], ['CANCELED', 'archive'], ['PENDING', 'free'], ['ON_HOLD', 'free']]) {
  test(`a purchase in state ${state} gives the tier ${expectedTier}`, async (context) => {
    const { createPurchase, submitPurchase } = await setUpStore(context)
    assert.equal((await submitPurchase(createPurchase('archive', { subscriptionState: `SUBSCRIPTION_STATE_${state}` }))).tier, expectedTier)
  })
}

test('a granted purchase is acknowledged', async (context) => {
  const { createPurchase, submitPurchase } = await setUpStore(context)
  const purchase = createPurchase('memories')
  await submitPurchase(purchase)
  assert.equal(purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED')
})

test('an unknown token is refused', async (context) => {
  assert.equal((await (await setUpStore(context)).submitPurchase({ token: 'unknown' })).code, 'purchase_invalid')
})

test('a purchase serves only the account that made it', async (context) => {
  const { createPurchase, submitPurchase, signIn } = await setUpStore(context)
  assert.equal((await submitPurchase(createPurchase('memories'), await signIn())).code, 'purchase_in_use')
})

test('a replaced token grants nothing', async (context) => {
  const { createPurchase, submitPurchase } = await setUpStore(context)
  const replacedPurchase = createPurchase('archive')
  await submitPurchase(createPurchase('memories', { linkedPurchaseToken: replacedPurchase.token }))
  assert.equal((await submitPurchase(replacedPurchase)).tier, 'memories')
})

test('a notification grants a purchase that the app never submitted', async (context) => {
  const { createPurchase, sendPush, getTier } = await setUpStore(context)
  await sendPush({ subscriptionNotification: { purchaseToken: createPurchase('memories').token } })
  assert.equal(await getTier(), 'memories')
})

test('a refund that revokes the purchase ends the tier', async (context) => {
  const { createPurchase, submitPurchase, sendPush, getTier } = await setUpStore(context)
  const purchase = createPurchase('memories')
  await submitPurchase(purchase)
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED'
  await sendPush({ voidedPurchaseNotification: { purchaseToken: purchase.token } })
  assert.equal(await getTier(), 'free')
})

for (const claims of [{ email: 'other@example.org' }, { aud: 'other' }]) {
  test(`a push with the claim ${JSON.stringify(claims)} is refused`, async (context) => {
    assert.equal((await (await setUpStore(context)).sendPush({}, claims)).statusCode, 401)
  })
}
