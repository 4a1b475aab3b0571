import { decryptPrivateKey } from '../../crypto/accountKeys.js'
import { importAesKey } from '../../crypto/aead.js'
import { createCollectionKey, encryptCollectionDetails, unwrapCollectionKey, wrapCollectionKey } from '../../crypto/collectionKeys.js'
import { decodeBase64 } from '../../crypto/encoding.js'

/** Whether the owner's device may wrap keys for `member`. */
export const isTrustedMember = (member) => member.problem === null && member.publicKey !== null

/** Makes, wraps and unwraps the keys of collections. */
export function createCollectionKeyService ({ adapters: { crypto }, api, account, keyring, userId }, trust) {
  let ownKeysPromise

  /** Decrypting the private key also proves that the server did not swap the user's public key. */
  function getOwnKeys () {
    const user = account.getUser()
    ownKeysPromise ??= decryptPrivateKey(crypto, keyring.getKey(null, 1), user).then((privateKey) => ({ privateKey, publicKey: user.keys.publicKey }))
    return ownKeysPromise
  }

  async function wrapKey (key, { collectionId, keyVersion, member }) {
    const { privateKey, publicKey } = await getOwnKeys()
    const peerPublicKey = member.userId === userId ? publicKey : member.publicKey
    return wrapCollectionKey(crypto, key, { privateKey, peerPublicKey, collectionId, keyVersion, memberId: member.userId })
  }

  const readKeys = async (collectionId) => (await trust.getCollectionKeys(collectionId))?.keys ?? []

  return {
    getOwnKeys,

    /** Puts the collection's keys from the vault into the keyring. */
    async loadKeys (collectionId) {
      const keys = await readKeys(collectionId)
      if (keys.length === keyring.getCurrentKeyVersion(collectionId)) return
      keyring.setKeys(collectionId, await Promise.all(keys.map((key) => importAesKey(crypto, decodeBase64(key)))))
    },

    /** Returns `knownKeys` followed by the newer ones. A key that the vault holds is never replaced. */
    async unwrapNewKeys ({ id, wrappedKeys }, knownKeys, ownerPublicKey) {
      const { privateKey } = await getOwnKeys()
      const keys = [...knownKeys]
      for (const wrappedKey of wrappedKeys.slice(knownKeys.length)) {
        const exchange = { privateKey, peerPublicKey: ownerPublicKey, collectionId: id, keyVersion: keys.length + 1, memberId: userId }
        keys.push(await unwrapCollectionKey(crypto, wrappedKey, exchange))
      }
      return keys
    },

    /** Returns the `wrappedKey` and `encBlob` of a new collection. */
    async createFirstKey (id, details) {
      const key = createCollectionKey(crypto)
      return {
        wrappedKey: await wrapKey(key, { collectionId: id, keyVersion: 1, member: { userId } }),
        encBlob: await encryptCollectionDetails(crypto, { id, keyVersion: 1, key }, details)
      }
    },

    async encryptDetails (id, details) {
      const keys = await readKeys(id)
      return { keyVersion: keys.length, encBlob: await encryptCollectionDetails(crypto, { id, keyVersion: keys.length, key: keys.at(-1) }, details) }
    },

    /** A new member gets every version, and so reads the history. */
    async grantKeys (collectionId, member) {
      const keys = await readKeys(collectionId)
      const wrappedKeys = await Promise.all(keys.map((key, index) => wrapKey(key, { collectionId, keyVersion: index + 1, member })))
      await api.collections.grantKeys(collectionId, member.id, { userId: member.userId, wrappedKeys })
    },

    /** Replaces the key for the trusted members, and removes `removedMember` in the same request. */
    async rotateKey ({ id, keyVersion, members, details }, removedMember) {
      const key = createCollectionKey(crypto)
      const recipients = members.filter((member) => member.id !== removedMember?.id && member.keyVersion > 0 && isTrustedMember(member))
      const rotation = {
        keyVersion,
        encBlob: await encryptCollectionDetails(crypto, { id, keyVersion: keyVersion + 1, key }, details),
        wrappedKeys: await Promise.all(recipients.map(async (member) =>
          ({ userId: member.userId, wrappedKey: await wrapKey(key, { collectionId: id, keyVersion: keyVersion + 1, member }) })))
      }
      await (removedMember ? api.collections.removeMember(id, removedMember.id, rotation) : api.collections.rotateKey(id, rotation))
    }
  }
}
