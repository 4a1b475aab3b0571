import { readFileSync } from 'node:fs'
import { SignJWT, importPKCS8 } from 'jose'
import { ClientSecretPost, discovery } from 'openid-client'

/**
 * @typedef {object} IdentityProvider
 * @property {() => Promise<import('openid-client').Configuration>} loadConfiguration
 * @property {Record<string, string>} authorizationParameters
 * @property {(claims: object) => boolean} isEmailVouchedFor Whether the provider knows that the address is this person's today.
 * @property {boolean} [requiresRevocation]
 */

const APPLE_ISSUER = 'https://appleid.apple.com'

/**
 * Google is the authority only for Gmail and Workspace addresses. Any other it verified once, and it may have changed hands.
 * @returns {IdentityProvider}
 */
export function createGoogleProvider ({ clientId, clientSecret, issuer = 'https://accounts.google.com', discoveryOptions }) {
  return {
    loadConfiguration: () => discovery(new URL(issuer), clientId, undefined, ClientSecretPost(clientSecret), discoveryOptions),
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
    isEmailVouchedFor: (claims) => claims.email_verified === true && (Boolean(claims.hd) || claims.email.toLowerCase().endsWith('@gmail.com'))
  }
}

/** @returns {IdentityProvider} */
export function createAppleProvider ({ clientId, teamId, keyId, privateKey, issuer = APPLE_ISSUER, discoveryOptions }) {
  async function createClientSecret () {
    return new SignJWT({})
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId).setSubject(clientId).setAudience(APPLE_ISSUER).setIssuedAt().setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'))
  }

  return {
    loadConfiguration: async () => discovery(new URL(issuer), clientId, undefined, ClientSecretPost(await createClientSecret()), discoveryOptions),
    // Apple returns the address only by form_post, and may send the flag as a string.
    authorizationParameters: { scope: 'openid email', response_mode: 'form_post' },
    isEmailVouchedFor: (claims) => String(claims.email_verified) === 'true',
    requiresRevocation: true
  }
}

/** @returns {Record<string, IdentityProvider>} Only those that are configured. */
export function createIdentityProviders ({ googleLogin, appleLogin }) {
  return {
    ...appleLogin && { apple: createAppleProvider({ ...appleLogin, privateKey: readFileSync(appleLogin.keyPath, 'utf8') }) },
    ...googleLogin && { google: createGoogleProvider(googleLogin) }
  }
}
