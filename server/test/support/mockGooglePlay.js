import { generateKeyPairSync } from 'node:crypto'
import Fastify from 'fastify'
import { OAuth2Client } from 'google-auth-library'
import { createGooglePlay } from '../../src/billing/googlePlay.js'
import { signJwt } from './fakeAppStore.js'

const OPTIONS = { packageName: 'app.kinleaf', pushAudience: 'kinleaf-notifications', pushEmail: 'push@kinleaf.example' }
const PURCHASES_PATH = `/androidpublisher/v3/applications/${OPTIONS.packageName}/purchases`
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

/** Serves the parts of Google's API that the server calls, until the test `context` ends. */
export async function startMockGooglePlay (context) {
  const purchasesByToken = new Map()
  const mockServer = Fastify({ forceCloseConnections: true })
  mockServer.get('/certificates', async () => ({ test: publicKey.export({ type: 'spki', format: 'pem' }) }))
  mockServer.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => purchasesByToken.get(params.token) ?? reply.code(404).send({}))
  mockServer.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, async ({ params }) => {
    purchasesByToken.get(params.action.replace(/:acknowledge$/, '')).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
    return {}
  })
  const apiUrl = await mockServer.listen({ host: '127.0.0.1', port: 0 })
  context.after(() => mockServer.close())
  const client = new OAuth2Client({ endpoints: { oauth2FederatedSignonPemCertsUrl: `${apiUrl}/certificates` } })
  client.setCredentials({ access_token: 'test-access-token' })

  return {
    purchasesByToken,
    store: createGooglePlay({ ...OPTIONS, apiUrl, apiClient: client, idTokenClient: client }),

    /** Returns the `headers` and `body` of a Pub/Sub push. */
    createPush (notification, claims) {
      const iat = Math.floor(Date.now() / 1000)
      const payload = { iss: 'accounts.google.com', aud: OPTIONS.pushAudience, email: OPTIONS.pushEmail, email_verified: true, iat, exp: iat + 600, ...claims }
      return {
        headers: { authorization: `Bearer ${signJwt({ alg: 'RS256', kid: 'test' }, payload, privateKey)}` },
        body: { message: { data: Buffer.from(JSON.stringify({ packageName: OPTIONS.packageName, ...notification })).toString('base64') } }
      }
    }
  }
}
