import { KEY_BYTE_COUNT, createRandomBytes } from '../../crypto/aead.js'
import { encodeBase64, encodeUtf8 } from '../../crypto/encoding.js'
import { KinleafError } from '../../domain/errors.js'

const encodeBase64Url = (bytes) => encodeBase64(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')

/**
 * Signs in through the system browser. The code that comes back is useless without the verifier, which stays here.
 * Rejects with `email_not_vouched` or `social_login_failed`.
 * @param {'apple' | 'google'} provider
 * @returns {Promise<import('../../api/schema.d.ts').SignInResult | null>} null if the user cancelled.
 */
export async function runSocialLogin ({ app, crypto, loginBrowser }, api, provider) {
  const codeVerifier = encodeBase64Url(createRandomBytes(crypto, KEY_BYTE_COUNT))
  const codeChallenge = encodeBase64Url(new Uint8Array(await crypto.subtle.digest('SHA-256', encodeUtf8(codeVerifier))))
  const { authorizationUrl } = await api.account.startSocialLogin({ provider, returnUrl: loginBrowser.returnUrl, codeChallenge })
  const returnedUrl = await loginBrowser.openLogin(authorizationUrl)
  if (!returnedUrl) return null

  const { code, error } = Object.fromEntries(new URL(returnedUrl).searchParams)
  if (error === 'cancelled') return null
  if (!code) throw new KinleafError(error ?? 'social_login_failed', `login with provider ${provider} returned no code`)
  return api.account.exchangeLoginCode({ code, codeVerifier, deviceName: app.deviceName })
}
