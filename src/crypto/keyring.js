import { KinleafError } from '../domain/errors.js'

const VAULT_KEY_VERSION = 1

/**
 * Holds the keys of each scope. A `collectionId` of null is the user's vault.
 * @param {{ userId: string, vaultKey: CryptoKey }} options
 */
export function createKeyring ({ userId, vaultKey }) {
  const keysByScope = new Map([[null, new Map([[VAULT_KEY_VERSION, vaultKey]])]])

  function getKey (collectionId, keyVersion) {
    const key = keysByScope.get(collectionId)?.get(keyVersion)
    if (!key) throw new KinleafError('key_unavailable', `keyVersion ${keyVersion} is not available for collectionId ${collectionId}`)
    return key
  }

  return {
    getKey,

    /** @param {CryptoKey[]} keys From `keyVersion` 1. */
    setKeys (collectionId, keys) {
      keysByScope.set(collectionId, new Map(keys.map((key, index) => [index + 1, key])))
    },

    getCurrentKeyVersion: (collectionId) => Math.max(0, ...keysByScope.get(collectionId)?.keys() ?? []),
    getScopeName: (collectionId) => collectionId === null ? `vault:${userId}` : `collection:${collectionId}`
  }
}
