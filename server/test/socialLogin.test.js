import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { after, before, test } from 'node:test'
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client'
import { startLocalIdentityProviders } from '../dev/localIdentityProviders.js'
import { createTaskList } from '../src/jobs/index.js'
import { buildTestApp, createEmail, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const RETURN_URL = 'kinleaf://welcome'
let providers

before(async () => { providers = await startLocalIdentityProviders() })
after(() => providers.close())

const createClaims = (claims) => ({ sub: randomUUID(), email: createEmail(), email_verified: true, hd: 'example.org', ...claims })

async function buildLoginApp (context) {
  const testApp = await buildTestApp(context, getDatabaseUrl(), { relaxesRateLimits: true, identityProviders: providers.identityProviders })
  const postJson = (url, body) => testApp.fastify.inject({ method: 'POST', url, body })
  const codeVerifier = randomPKCECodeVerifier()
  const startLogin = async (body) => postJson('/auth/social/start', { returnUrl: RETURN_URL, codeChallenge: await calculatePKCECodeChallenge(codeVerifier), ...body })

  /** Plays the browser, and returns what the app receives. Apple's answer is posted as a form. */
  async function authorize (provider, claims, changeAnswer) {
    providers.setClaims(claims)
    const { authorizationUrl } = (await startLogin({ provider })).json()
    const { pathname, searchParams } = new URL((await fetch(authorizationUrl, { redirect: 'manual' })).headers.get('location'))
    changeAnswer?.(searchParams)
    const { headers } = await testApp.fastify.inject(provider === 'apple'
      ? { method: 'POST', url: pathname, body: String(searchParams), headers: { 'content-type': 'application/x-www-form-urlencoded' } }
      : { url: `${pathname}?${searchParams}` })
    return Object.fromEntries(new URL(headers.location).searchParams)
  }

  const exchangeCode = ({ code }, body) => postJson('/auth/social/exchange', { code, codeVerifier, deviceName: 'Phone', ...body })
  const signInWith = async (provider, claims) => (await exchangeCode(await authorize(provider, claims))).json()
  return { ...testApp, startLogin, authorize, exchangeCode, signInWith }
}

test('no provider is listed without configuration', async (context) => {
  const { fastify } = await buildTestApp(context, getDatabaseUrl())

  assert.deepEqual((await fastify.inject('/auth/providers')).json(), { providers: [] })
})

for (const [provider, claims] of [['google', {}], ['apple', { email_verified: 'true', hd: undefined }]]) {
  test(`${provider} joins the account of an address that it vouches for`, async (context) => {
    const { signIn, signInWith } = await buildLoginApp(context)
    const { user } = await signIn()

    assert.equal((await signInWith(provider, createClaims({ ...claims, email: user.email }))).user.id, user.id)
  })
}

for (const [provider, claims] of [['google', { hd: undefined }], ['google', { email_verified: false }], ['apple', { email_verified: 'false' }]]) {
  test(`${provider} is refused with the claims ${Object.entries(claims)}`, async (context) => {
    const { authorize } = await buildLoginApp(context)

    assert.deepEqual(await authorize(provider, createClaims(claims)), { error: 'email_not_vouched' })
  })
}

test('an identity keeps its account when its address changes', async (context) => {
  const { signInWith } = await buildLoginApp(context)
  const claims = createClaims()
  const { user } = await signInWith('google', claims)

  assert.equal((await signInWith('google', { ...claims, email: createEmail() })).user.id, user.id)
})

test('a replayed code is refused', async (context) => {
  const { authorize, exchangeCode } = await buildLoginApp(context)
  const answer = await authorize('google', createClaims())
  await exchangeCode(answer)

  assert.equal((await exchangeCode(answer)).statusCode, 400)
})

test('a code is refused after 60 seconds', async (context) => {
  const { pool, authorize, exchangeCode } = await buildLoginApp(context)
  const answer = await authorize('google', createClaims())
  await pool.query("UPDATE login_code SET expires_at = expires_at - interval '60 seconds'")

  assert.equal((await exchangeCode(answer)).statusCode, 400)
})

test("a code is refused with another app's verifier", async (context) => {
  const { authorize, exchangeCode } = await buildLoginApp(context)

  assert.equal((await exchangeCode(await authorize('google', createClaims()), { codeVerifier: randomPKCECodeVerifier() })).statusCode, 400)
})

test("an ID token with another login's nonce is refused", async (context) => {
  const { authorize } = await buildLoginApp(context)

  assert.deepEqual(await authorize('google', createClaims({ nonce: 'other' })), { error: 'social_login_failed' })
})

test('a refusal by the user returns as cancelled', async (context) => {
  const { authorize } = await buildLoginApp(context)

  assert.deepEqual(await authorize('google', createClaims(), (answer) => answer.set('error', 'access_denied')), { error: 'cancelled' })
})

test('a return address outside the app is refused', async (context) => {
  const { startLogin } = await buildLoginApp(context)

  assert.equal((await startLogin({ provider: 'google', returnUrl: 'https://example.org/' })).statusCode, 400)
})

test("deleting an account revokes Apple's token", async (context) => {
  const { fastify, requestCode, getLatestCode, signInWith } = await buildLoginApp(context)
  const { token, user } = await signInWith('apple', createClaims())
  await requestCode(user.email)
  await fastify.inject({ method: 'POST', url: '/account/delete', body: { code: getLatestCode(user.email) }, headers: { authorization: `Bearer ${token}` } })

  const [[, request]] = await Promise.all([once(providers.service, 'beforeRevoke'), createTaskList(fastify).deleteClosedAccounts()])

  assert.equal(request.url, '/revoke')
})
