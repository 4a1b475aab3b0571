import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Status } from '@apple/app-store-server-library'
import { refreshExpiredSubscriptions } from '../src/jobs/refreshExpiredSubscriptions.js'
import { createFakeAppStore, createSigner } from './support/fakeAppStore.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const signer = createSigner()

async function setUpPurchase (context) {
  const apple = createFakeAppStore(signer)
  const { fastify, pool, signIn } = await buildTestApp(context, getDatabaseUrl(), { billingStores: { appStore: apple.store } })
  const buyer = await signIn()
  apple.transaction.appAccountToken = buyer.user.id
  await pool.query('DELETE FROM subscription')
  return {
    apple,
    signIn,
    submitPurchase: ({ session = buyer, token = signer.signPayload(apple.transaction) } = {}) =>
      session.sendRequest('POST', '/billing/purchases', { storeName: 'appStore', token }),
    sendNotification: () => fastify.inject({ method: 'POST', url: '/billing/app-store/notifications', body: { signedPayload: apple.signNotification() } }),
    getTier: async () => (await buyer.sendRequest('GET', '/account')).json().tier,
    async runJobAfterExpiry (hourCount) {
      await pool.query('UPDATE subscription SET expires_at = now() - make_interval(hours => $1)', [hourCount])
      await refreshExpiredSubscriptions(fastify)
    }
  }
}

test('a purchase is refused when no store is configured', async (context) => {
  const { sendRequest } = await (await buildTestApp(context, getDatabaseUrl())).signIn()
  assert.equal((await sendRequest('POST', '/billing/purchases', { storeName: 'appStore', token: 'token' })).json().code, 'billing_not_configured')
})

test('an environment in which Apple checks no signature stops the start', async (context) => {
  const names = ['BUNDLE_ID', 'APP_ID', 'ISSUER_ID', 'KEY_ID', 'KEY_PATH', 'ROOT_CERTIFICATE_PATH']
  const environment = { ...Object.fromEntries(names.map((name) => [`APP_STORE_${name}`, '1'])), APP_STORE_ENVIRONMENT: 'Xcode' }
  await assert.rejects(buildTestApp(context, getDatabaseUrl(), { environment }), /APP_STORE_ENVIRONMENT/)
})

test('a signed transaction sets the tier', async (context) => {
  assert.equal((await (await setUpPurchase(context)).submitPurchase()).json().tier, 'memories')
})

for (const [description, createToken] of [
  ['from an unknown root', (transaction) => createSigner().signPayload(transaction)],
  ['of another app', (transaction) => signer.signPayload({ ...transaction, bundleId: 'app.other' })],
  ['of another environment', (transaction) => signer.signPayload({ ...transaction, environment: 'Xcode' })],
  ['that is not a JWS', () => 'text']
]) {
  test(`a transaction ${description} is refused`, async (context) => {
    const { apple, submitPurchase } = await setUpPurchase(context)
    assert.equal((await submitPurchase({ token: createToken(apple.transaction) })).json().code, 'purchase_invalid')
  })
}

test('a purchase serves only the account that made it', async (context) => {
  const { signIn, submitPurchase } = await setUpPurchase(context)
  assert.equal((await submitPurchase({ session: await signIn() })).json().code, 'purchase_in_use')
})

test('a purchase that names no account serves only the first claimant', async (context) => {
  const { apple, signIn, submitPurchase } = await setUpPurchase(context)
  delete apple.transaction.appAccountToken
  await submitPurchase()
  assert.equal((await submitPurchase({ session: await signIn() })).json().code, 'purchase_in_use')
})

for (const [statusName, expectedTier] of [['REVOKED', 'free'], ['EXPIRED', 'free'], ['BILLING_RETRY', 'free'], ['BILLING_GRACE_PERIOD', 'memories']]) {
  test(`a notification with status ${statusName} leaves the tier ${expectedTier}`, async (context) => {
    const { apple, submitPurchase, sendNotification, getTier } = await setUpPurchase(context)
    await submitPurchase()
    Object.assign(apple, { status: Status[statusName], renewalInfo: { gracePeriodExpiresDate: Date.now() + 3600_000 } })
    assert.equal((await sendNotification()).statusCode, 204)
    assert.equal(await getTier(), expectedTier)
  })
}

test('a transaction that was signed before a refund grants nothing', async (context) => {
  const { apple, submitPurchase } = await setUpPurchase(context)
  apple.status = Status.REVOKED
  assert.equal((await submitPurchase()).json().tier, 'free')
})

for (const [description, storeState, hourCount, expectedTier] of [
  ['a renewal without a notification', {}, 1, 'memories'],
  ['an expiry without a notification', { status: Status.EXPIRED }, 1, 'free'],
  ['a short store outage', { isAvailable: false }, 1, 'memories'],
  ['a long store outage', { isAvailable: false }, 73, 'free']
]) {
  test(`the job leaves the tier ${expectedTier} after ${description}`, async (context) => {
    const { apple, submitPurchase, runJobAfterExpiry, getTier } = await setUpPurchase(context)
    await submitPurchase()
    Object.assign(apple, storeState)
    await runJobAfterExpiry(hourCount)
    assert.equal(await getTier(), expectedTier)
  })
}
