import { KEY_BYTE_COUNT, createRandomBytes, decryptBytes, encryptBytes, importAesKey } from './aead.js'
import { concatBytes, decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from './encoding.js'

const SALT_BYTE_COUNT = 16
const X25519 = { name: 'X25519' }
const CODE_GROUP_COUNT = 6

/**
 * @typedef {object} KeyExchange
 * @property {CryptoKey} privateKey The user's.
 * @property {string} peerPublicKey The member's when wrapping, and the owner's when unwrapping.
 * @property {string} collectionId
 * @property {number} keyVersion
 * @property {string} memberId The user id of the member who receives the key.
 */

export const createCollectionKey = (crypto) => encodeBase64(createRandomBytes(crypto, KEY_BYTE_COUNT))

/** Only the owner and the member can derive it, so a key that unwraps was made by the owner. */
async function deriveWrappingKey (crypto, { privateKey, peerPublicKey }, salt) {
  const { subtle } = crypto
  const publicKey = await subtle.importKey('raw', decodeBase64(peerPublicKey), X25519, true, [])
  const secret = await subtle.deriveBits({ ...X25519, public: publicKey }, privateKey, KEY_BYTE_COUNT * 8)
  const secretKey = await subtle.importKey('raw', secret, { name: 'HKDF' }, false, ['deriveBits'])
  return importAesKey(crypto, await subtle.deriveBits({ name: 'HKDF', hash: 'SHA-256', salt, info: encodeUtf8('collectionKey') }, secretKey, KEY_BYTE_COUNT * 8))
}

const getWrappingContext = ({ collectionId, keyVersion, memberId }) => ['collectionKey', collectionId, keyVersion, memberId]

/** Returns a salt and the envelope of `key`. All keys here are base64. @param {KeyExchange} exchange */
export async function wrapCollectionKey (crypto, key, exchange) {
  const salt = createRandomBytes(crypto, SALT_BYTE_COUNT)
  const wrappingKey = await deriveWrappingKey(crypto, exchange, salt)
  return encodeBase64(concatBytes(salt, await encryptBytes(crypto, wrappingKey, decodeBase64(key), getWrappingContext(exchange))))
}

/** Reverses `wrapCollectionKey`. @param {KeyExchange} exchange */
export async function unwrapCollectionKey (crypto, wrappedKey, exchange) {
  const bytes = decodeBase64(wrappedKey)
  const wrappingKey = await deriveWrappingKey(crypto, exchange, bytes.slice(0, SALT_BYTE_COUNT))
  return encodeBase64(await decryptBytes(crypto, wrappingKey, bytes.slice(SALT_BYTE_COUNT), getWrappingContext(exchange)))
}

const getDetailsContext = ({ id, keyVersion }) => ['collectionDetails', id, keyVersion]

/** Encrypts a collection's name and settings. @param {{ id: string, keyVersion: number, key: string }} collection */
export async function encryptCollectionDetails (crypto, collection, details) {
  const key = await importAesKey(crypto, decodeBase64(collection.key))
  return encodeBase64(await encryptBytes(crypto, key, encodeUtf8(JSON.stringify(details)), getDetailsContext(collection)))
}

export async function decryptCollectionDetails (crypto, collection, encBlob) {
  const key = await importAesKey(crypto, decodeBase64(collection.key))
  return JSON.parse(decodeUtf8(await decryptBytes(crypto, key, decodeBase64(encBlob), getDetailsContext(collection))))
}

/** Returns six groups of five digits, which two people see alike only if each has the other's real public key. */
export async function createVerificationCode (crypto, publicKeys) {
  const digest = new DataView(await crypto.subtle.digest('SHA-256', encodeUtf8(JSON.stringify([...publicKeys].sort()))))
  return Array.from({ length: CODE_GROUP_COUNT }, (_, index) => String(digest.getUint32(index * 4) % 100_000).padStart(5, '0'))
}
