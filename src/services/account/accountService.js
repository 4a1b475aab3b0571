import { createApi } from '../../api/index.js'
import { createAccountKeys, decryptVaultKey, encryptVaultKey } from '../../crypto/accountKeys.js'
import { KinleafError } from '../../domain/errors.js'
import { createObservable } from '../../domain/observable.js'
import { openLibrary } from '../library/openLibrary.js'
import { createDeviceSecrets } from './deviceSecrets.js'
import { runSocialLogin } from './socialLogin.js'

/**
 * @typedef {object} AccountState
 * @property {'loading' | 'signedOut' | 'needsName' | 'needsKeys' | 'locked' | 'ready'} status
 * @property {import('../../api/schema.d.ts').User | null} user
 * @property {import('../library/openLibrary.js').Library | null} library Open while `status` is `ready`.
 */

function getSetupStatus (user) {
  if (user.keys) return 'locked'
  return user.displayName ? 'needsKeys' : 'needsName'
}

/**
 * Takes a device from signed out to an open library, and back.
 * @param {object} adapters
 * @param {{ startsBackgroundWork?: boolean }} [options] With false, the caller syncs through `library.sync.synchronize()`.
 */
export function createAccountService (adapters, { startsBackgroundWork = true } = {}) {
  const secrets = createDeviceSecrets(adapters)
  /** @type {import('../../domain/observable.js').Observable<AccountState>} */
  const { getState, updateState, subscribe } = createObservable({ status: 'loading', user: null, library: null })
  let token
  const api = createApi({ network: adapters.network, getToken: () => token })
  const getUser = () => getState().user

  async function storeUser (user) {
    await secrets.writeSession({ token, user })
    updateState({ user, status: getState().library ? 'ready' : getSetupStatus(user) })
  }

  const refreshUser = async () => storeUser(await api.account.getUser())

  async function openUserLibrary (user, vaultKeyBytes) {
    const databaseKey = await secrets.getDatabaseKey()
    updateState({ user })
    const library = await openLibrary({ adapters, api, account: { getUser, refreshUser }, userId: user.id, vaultKeyBytes, databaseKey })
    if (startsBackgroundWork) library.start()
    updateState({ status: 'ready', library })
  }

  async function closeLibrary (nextState) {
    const { library } = getState()
    updateState({ ...nextState, library: null })
    await library?.close()
  }

  /** Wipes this device's copy, unsynced changes included. Works offline; the server's session then expires unused. */
  async function signOut () {
    // Neither a failed close nor a failed request may prevent the wipe.
    await Promise.allSettled([closeLibrary({ status: 'loading' })])
    const revocationPromise = Promise.allSettled([api.account.signOut(), adapters.notifications.cancelAll()])
    try {
      await secrets.wipeDevice()
    } finally {
      await revocationPromise
      token = undefined
      updateState({ status: 'signedOut', user: null })
    }
  }

  async function startSession (session) {
    await secrets.wipeDevice()
    token = session.token
    await storeUser(session.user)
  }

  const verifyCode = (email, code) => api.account.verifyEmailCode({ email, code, deviceName: adapters.app.deviceName })

  return {
    getState,
    subscribe,
    refreshUser,

    /** Restores the stored session, without the network. */
    async restoreSession () {
      const session = await secrets.readSession()
      if (!session) return updateState({ status: 'signedOut' })
      token = session.token
      const vaultKeyBytes = await secrets.readVaultKey()
      if (vaultKeyBytes) await openUserLibrary(session.user, vaultKeyBytes)
      else updateState({ user: session.user, status: getSetupStatus(session.user) })
    },

    requestCode: (email) => api.account.requestEmailCode(email),

    /** Rejects with `code_invalid`, `code_expired`, `code_attempts_exceeded` or `rate_limited`. */
    signIn: async (email, code) => startSession(await verifyCode(email, code)),

    listProviders: () => api.account.listProviders(),

    /** Does nothing if the user cancels. */
    async signInWithProvider (provider) {
      const session = await runSocialLogin(adapters, api, provider)
      if (session) await startSession(session)
    },

    /** Replaces a session that the server ended, and keeps the device's data and queue. */
    async renewSession (code) {
      const session = await verifyCode(getUser().email, code)
      if (session.user.id !== getUser().id) {
        throw new KinleafError('account_changed', `e-mail address now belongs to userId ${session.user.id}, not ${getUser().id}`)
      }
      token = session.token
      await storeUser(session.user)
      getState().library?.socket.connect()
      getState().library?.sync.retrySync()
    },

    setDisplayName: async (displayName) => storeUser(await api.account.updateUser({ displayName })),

    /** Creates the account's keys. If another device was first, the status becomes `locked` instead. */
    async createKeys (passphrase) {
      const { vaultKeyBytes, keys } = await createAccountKeys(adapters.crypto, { userId: getUser().id, passphrase })
      let user
      try {
        user = await api.account.createKeys(keys)
      } catch (error) {
        if (error.code !== 'keys_exist') throw error
        return refreshUser()
      }
      await secrets.writeSession({ token, user })
      await secrets.writeVaultKey(vaultKeyBytes)
      await openUserLibrary(user, vaultKeyBytes)
    },

    /** Rejects with `wrong_passphrase` or `weak_kdf`. */
    async unlockVault (passphrase) {
      // Another device may have changed the passphrase since this one signed in. Offline, the stored keys stand.
      await Promise.allSettled([refreshUser()])
      const user = getUser()
      const vaultKeyBytes = await decryptVaultKey(adapters.crypto, { userId: user.id, passphrase, keys: user.keys })
      await secrets.writeVaultKey(vaultKeyBytes)
      await openUserLibrary(user, vaultKeyBytes)
    },

    /** Encrypts only the vault key again, so it needs neither the old passphrase nor any record. */
    async changePassphrase (passphrase) {
      const keys = await encryptVaultKey(adapters.crypto, { userId: getUser().id, passphrase, vaultKeyBytes: await secrets.readVaultKey() })
      await storeUser(await api.account.updateVaultKey(keys))
    },

    signOut,

    /** Closes the account on the server, then wipes this device. @param {string} code A fresh e-mail code. */
    async deleteAccount (code) {
      await api.account.deleteAccount(code)
      await signOut()
    },

    /** Stops background work and closes the database. The session stays. */
    close: () => closeLibrary({ status: 'loading' })
  }
}
