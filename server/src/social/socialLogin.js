import { createHash, randomBytes } from 'node:crypto'
import { authorizationCodeGrant, buildAuthorizationUrl, calculatePKCECodeChallenge, randomNonce, randomState, tokenRevocation } from 'openid-client'
import { findOrCreateUser, normalizeEmail } from '../accounts/users.js'
import { ApiError } from '../errors.js'

export const CALLBACK_PATH = '/auth/social/callback'
const LOGIN_LIFETIME_SECONDS = 600
const CODE_LIFETIME_SECONDS = 60
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize']

const hashCode = (code) => createHash('sha256').update(code).digest()

/** Records a login, and returns the provider's address for the browser. */
export async function startLogin ({ pool, config, identityProviders }, { provider, returnUrl, codeChallenge }) {
  if (!Object.hasOwn(identityProviders, provider)) throw new ApiError(400, 'invalid_request', `body/provider ${provider} is not configured`)
  if (!config.returnUrlPattern.test(returnUrl)) throw new ApiError(400, 'invalid_request', 'body/returnUrl is not an address of the app')
  const { loadConfiguration, authorizationParameters } = identityProviders[provider]
  const configuration = await loadConfiguration().catch((cause) => { throw new ApiError(503, 'social_login_failed', `provider ${provider} is unreachable`, { cause }) })
  const [state, nonce] = [randomState(), randomNonce()]
  await pool.query(
    'INSERT INTO social_login (state, provider, nonce, return_url, code_challenge, expires_at) VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))',
    [state, provider, nonce, returnUrl, codeChallenge, LOGIN_LIFETIME_SECONDS]
  )
  return buildAuthorizationUrl(configuration, { ...authorizationParameters, redirect_uri: config.publicUrl + CALLBACK_PATH, state, nonce }).href
}

/** Returns the account of a known identity. A new identity gets the account of its address, or null if the provider does not vouch for that. */
async function findUserId (pool, providerName, provider, tokens) {
  const claims = tokens.claims()
  const { rows: [identity] } = await pool.query(
    'SELECT user_id FROM social_identity JOIN app_user ON id = user_id WHERE provider = $1 AND subject = $2 AND closed_at IS NULL', [providerName, claims.sub])
  if (!identity && !(typeof claims.email === 'string' && provider.isEmailVouchedFor(claims))) return null
  const userId = identity?.user_id ?? (await findOrCreateUser(pool, normalizeEmail(claims.email))).id
  await pool.query(
    `INSERT INTO social_identity AS stored (provider, subject, user_id, refresh_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE SET user_id = excluded.user_id, refresh_token = coalesce(excluded.refresh_token, stored.refresh_token)`,
    [providerName, claims.sub, userId, provider.requiresRevocation ? tokens.refresh_token : null]
  )
  return userId
}

async function getReturnParameters ({ pool, config, identityProviders }, login, parameters) {
  if (CANCELLATION_ERRORS.includes(parameters.error)) return { error: 'cancelled' }
  const provider = identityProviders[login.provider]
  const callbackUrl = new URL(`${config.publicUrl}${CALLBACK_PATH}?${new URLSearchParams(parameters)}`)
  const tokens = await authorizationCodeGrant(await provider.loadConfiguration(), callbackUrl, { expectedState: login.state, expectedNonce: login.nonce })
  const userId = await findUserId(pool, login.provider, provider, tokens)
  if (!userId) return { error: 'email_not_vouched' }

  const code = randomBytes(32).toString('base64url')
  await pool.query(
    'INSERT INTO login_code (code_hash, user_id, code_challenge, expires_at) VALUES ($1, $2, $3, now() + make_interval(secs => $4))',
    [hashCode(code), userId, login.code_challenge, CODE_LIFETIME_SECONDS]
  )
  return { code }
}

/** Takes the provider's answer, and returns the app's address with a `code` or an `error`. */
export async function finishLogin (services, parameters) {
  const { rows: [login] } = await services.pool.query('DELETE FROM social_login WHERE state = $1 AND expires_at > now() RETURNING *', [parameters.state])
  if (!login) throw new ApiError(400, 'social_login_failed', 'state names no login in progress; start again from the app')
  const returnParameters = await getReturnParameters(services, login, parameters).catch((err) => {
    services.log.warn({ err }, 'social login failed')
    return { error: 'social_login_failed' }
  })
  return `${login.return_url}?${new URLSearchParams(returnParameters)}`
}

/** Returns the user id of a code. Any attempt uses the code up. */
export async function consumeLoginCode (pool, { code, codeVerifier }) {
  const { rows: [row] } = await pool.query('DELETE FROM login_code WHERE code_hash = $1 AND expires_at > now() RETURNING *', [hashCode(code)])
  if (row?.code_challenge !== await calculatePKCECodeChallenge(codeVerifier)) {
    throw new ApiError(400, 'social_login_failed', 'code is unknown, used or expired, or codeVerifier does not match it')
  }
  return row.user_id
}

export async function revokeIdentities ({ pool, identityProviders }, userId) {
  const { rows } = await pool.query('SELECT provider, refresh_token FROM social_identity WHERE user_id = $1 AND refresh_token IS NOT NULL', [userId])
  for (const row of rows.filter(({ provider }) => identityProviders[provider])) {
    await tokenRevocation(await identityProviders[row.provider].loadConfiguration(), row.refresh_token, { token_type_hint: 'refresh_token' })
  }
}
