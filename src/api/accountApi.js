/** @typedef {import('./schema.d.ts').User} User */

const SIGN_OUT_TIMEOUT_MS = 3000

export function createAccountApi (http) {
  return {
    requestEmailCode: (email) => http.post('/auth/email/code', { email }),

    /** @returns {Promise<import('./schema.d.ts').SignInResult>} */
    verifyEmailCode: ({ email, code, deviceName }) => http.post('/auth/email/verify', { email, code, deviceName }),

    /** @returns {Promise<{ providers: ('apple' | 'google')[] }>} */
    listProviders: () => http.get('/auth/providers'),
    startSocialLogin: ({ provider, returnUrl, codeChallenge }) => http.post('/auth/social/start', { provider, returnUrl, codeChallenge }),
    exchangeLoginCode: ({ code, codeVerifier, deviceName }) => http.post('/auth/social/exchange', { code, codeVerifier, deviceName }),

    signOut: () => http.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS }),

    /** @returns {Promise<User>} */
    getUser: () => http.get('/account'),

    /** @returns {Promise<User>} */
    updateUser: ({ displayName }) => http.patch('/account', { displayName }),

    /**
     * Rejects with `keys_exist` if the account already has keys.
     * @param {import('./schema.d.ts').AccountKeys} keys
     * @returns {Promise<User>}
     */
    createKeys: (keys) => http.post('/account/keys', keys),

    /** @returns {Promise<User>} */
    updateVaultKey: ({ encryptedVaultKey, kdf }) => http.put('/account/vault-key', { encryptedVaultKey, kdf }),

    /** @returns {Promise<{ sessions: { id: string, deviceName: string, lastUsedAt: number, isCurrent: boolean }[] }>} */
    listSessions: () => http.get('/account/sessions'),
    endSession: (id) => http.delete(`/account/sessions/${id}`),
    deleteAccount: (code) => http.post('/account/delete', { code })
  }
}
