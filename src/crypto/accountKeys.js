import { KinleafError } from '../domain/errors.js'
import { KEY_BYTE_COUNT, createRandomBytes, decryptBytes, encryptBytes, importAesKey } from './aead.js'
import { decodeBase64, encodeBase64, encodeUtf8 } from './encoding.js'

const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 }
const SALT_BYTE_COUNT = 16

/** The server supplies `kdf` at unlock. Weaker parameters would make the passphrase cheap to guess. */
function assertKdfSupported ({ algorithm, N, r, p, salt }) {
  const isSupported = algorithm === 'scrypt' && decodeBase64(salt).length >= SALT_BYTE_COUNT &&
    N >= SCRYPT_PARAMETERS.N && r >= SCRYPT_PARAMETERS.r && p >= SCRYPT_PARAMETERS.p
  if (!isSupported) throw new KinleafError('weak_kdf', `kdf ${algorithm} with N=${N}, r=${r}, p=${p} is refused`)
}

async function derivePassphraseKey (crypto, passphrase, kdf) {
  assertKdfSupported(kdf)
  const options = { N: kdf.N, r: kdf.r, p: kdf.p, keyLength: KEY_BYTE_COUNT }
  const keyBytes = await crypto.deriveScryptKey(encodeUtf8(passphrase.normalize('NFKC')), decodeBase64(kdf.salt), options)
  return importAesKey(crypto, keyBytes)
}

/** Returns the `encryptedVaultKey` and `kdf` of AccountKeys. */
export async function encryptVaultKey (crypto, { userId, passphrase, vaultKeyBytes }) {
  const kdf = { algorithm: 'scrypt', ...SCRYPT_PARAMETERS, salt: encodeBase64(createRandomBytes(crypto, SALT_BYTE_COUNT)) }
  const passphraseKey = await derivePassphraseKey(crypto, passphrase, kdf)
  return { kdf, encryptedVaultKey: encodeBase64(await encryptBytes(crypto, passphraseKey, vaultKeyBytes, ['vaultKey', userId])) }
}

async function createKeyPair (crypto, { userId, vaultKeyBytes }) {
  const keyPair = await crypto.subtle.generateKey({ name: 'X25519' }, true, ['deriveBits'])
  const publicKey = encodeBase64(new Uint8Array(await crypto.subtle.exportKey('raw', keyPair.publicKey)))
  const privateKeyBytes = new Uint8Array(await crypto.subtle.exportKey('pkcs8', keyPair.privateKey))
  const vaultKey = await importAesKey(crypto, vaultKeyBytes)
  const encryptedPrivateKey = await encryptBytes(crypto, vaultKey, privateKeyBytes, ['privateKey', userId, publicKey])
  return { publicKey, encryptedPrivateKey: encodeBase64(encryptedPrivateKey) }
}

/**
 * Creates the vault key and the X25519 key pair of a new account.
 * @returns {Promise<{ vaultKeyBytes: Uint8Array, keys: import('../api/schema.d.ts').AccountKeys }>} Only `keys` goes to the server.
 */
export async function createAccountKeys (crypto, { userId, passphrase }) {
  const vaultKeyBytes = createRandomBytes(crypto, KEY_BYTE_COUNT)
  const keys = {
    ...await createKeyPair(crypto, { userId, vaultKeyBytes }),
    ...await encryptVaultKey(crypto, { userId, passphrase, vaultKeyBytes })
  }
  return { vaultKeyBytes, keys }
}

/** Returns the vault key's bytes. Throws `wrong_passphrase` or `weak_kdf`. */
export async function decryptVaultKey (crypto, { userId, passphrase, keys }) {
  const passphraseKey = await derivePassphraseKey(crypto, passphrase, keys.kdf)
  try {
    return await decryptBytes(crypto, passphraseKey, decodeBase64(keys.encryptedVaultKey), ['vaultKey', userId])
  } catch (cause) {
    throw new KinleafError('wrong_passphrase', `passphrase does not decrypt the vault key of userId ${userId}`, { cause })
  }
}

/** Returns the X25519 private key. It decrypts only beside the public key that it was made with. */
export async function decryptPrivateKey (crypto, vaultKey, { id, keys }) {
  const keyBytes = await decryptBytes(crypto, vaultKey, decodeBase64(keys.encryptedPrivateKey), ['privateKey', id, keys.publicKey])
  return crypto.subtle.importKey('pkcs8', keyBytes, { name: 'X25519' }, false, ['deriveBits'])
}
