import { KEY_BYTE_COUNT, createRandomBytes } from '../../crypto/aead.js'
import { decodeBase64, encodeBase64, encodeHex } from '../../crypto/encoding.js'
import { OP_QUEUE_STORAGE_KEY } from '../../sync/opQueue.js'

/** What ties this device to one account: the session, the vault key, and the database with its key. */
export function createDeviceSecrets ({ crypto, database, files, keyStore, keyValueStore }) {
  return {
    /** @returns {Promise<import('../../api/schema.d.ts').SignInResult | null>} */
    readSession: async () => JSON.parse(await keyStore.getItem('session')),
    writeSession: (session) => keyStore.setItem('session', JSON.stringify(session)),

    async readVaultKey () {
      const vaultKey = await keyStore.getItem('vaultKey')
      return vaultKey && decodeBase64(vaultKey)
    },
    writeVaultKey: (vaultKeyBytes) => keyStore.setItem('vaultKey', encodeBase64(vaultKeyBytes)),

    /** Returns the database key as hex, and creates it on first use. */
    async getDatabaseKey () {
      const storedKey = await keyStore.getItem('databaseKey')
      if (storedKey) return storedKey
      const databaseKey = encodeHex(createRandomBytes(crypto, KEY_BYTE_COUNT))
      await keyStore.setItem('databaseKey', databaseKey)
      return databaseKey
    },

    /** The session goes first, so an interrupted wipe leaves a signed-out device, which wipes again at sign-in. */
    async wipeDevice () {
      for (const name of ['session', 'vaultKey', 'databaseKey']) await keyStore.removeItem(name)
      await keyValueStore.removeItem(OP_QUEUE_STORAGE_KEY)
      await database.remove()
      for (const directory of ['media', 'temporary']) await files.clearDirectory(directory)
    }
  }
}
