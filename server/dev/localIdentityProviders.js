import { generateKeyPairSync } from 'node:crypto'
import { OAuth2Server } from 'oauth2-mock-server'
import { allowInsecureRequests } from 'openid-client'
import { createAppleProvider, createGoogleProvider } from '../src/social/providers.js'

const DEMO_CLAIMS = { sub: 'demo', email: 'maja@example.org', email_verified: true, hd: 'example.org' }

/** Starts an OIDC server on loopback that plays both providers, and signs in whoever `setClaims` last named without asking. */
export async function startLocalIdentityProviders () {
  const server = new OAuth2Server()
  let claims = DEMO_CLAIMS
  await server.issuer.keys.generate('RS256')
  server.service.on('beforeTokenSigning', (token) => Object.assign(token.payload, claims))
  await server.start(0, '127.0.0.1')
  server.issuer.url = `http://127.0.0.1:${server.address().port}`

  const options = { clientId: 'kinleaf', issuer: server.issuer.url, discoveryOptions: { execute: [allowInsecureRequests] } }
  const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' })
  return {
    service: server.service,
    identityProviders: {
      apple: createAppleProvider({ ...options, teamId: 'TEAM', keyId: 'KEY', privateKey }),
      google: createGoogleProvider({ ...options, clientSecret: 'local' })
    },
    setClaims (newClaims) { claims = newClaims },
    close: () => server.stop()
  }
}
