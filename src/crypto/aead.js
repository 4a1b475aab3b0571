import { KinleafError } from '../domain/errors.js'
import { concatBytes, encodeUtf8 } from './encoding.js'

/**
 * @typedef {object} CryptoAdapter
 * @property {SubtleCrypto} subtle
 * @property {(bytes: Uint8Array) => Uint8Array} getRandomValues
 * @property {(password: Uint8Array, salt: Uint8Array, options: { N: number, r: number, p: number, keyLength: number }) => Promise<Uint8Array>} deriveScryptKey
 */

export const KEY_BYTE_COUNT = 32
const FORMAT_VERSION = 1
const NONCE_BYTE_COUNT = 12
const HEADER_BYTE_COUNT = 1 + NONCE_BYTE_COUNT
const TAG_BYTE_COUNT = 16
export const ENVELOPE_OVERHEAD_BYTE_COUNT = HEADER_BYTE_COUNT + TAG_BYTE_COUNT

export function createRandomBytes (crypto, byteCount) {
  return crypto.getRandomValues(new Uint8Array(byteCount))
}

export function importAesKey (crypto, keyBytes) {
  return crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt'])
}

function getAlgorithm (nonce, context) {
  return { name: 'AES-GCM', iv: nonce, additionalData: encodeUtf8(JSON.stringify(context)), tagLength: TAG_BYTE_COUNT * 8 }
}

/**
 * Encrypts with AES-256-GCM and a fresh nonce.
 * @param {CryptoAdapter} crypto
 * @param {CryptoKey} key
 * @param {Uint8Array} plaintext
 * @param {unknown[]} context The associated data: a purpose, then the values that the ciphertext is bound to.
 * @returns {Promise<[Uint8Array, Uint8Array]>} Format version (1 byte) with nonce (12), and ciphertext with tag (16).
 */
export async function encryptToParts (crypto, key, plaintext, context) {
  const nonce = createRandomBytes(crypto, NONCE_BYTE_COUNT)
  const ciphertext = new Uint8Array(await crypto.subtle.encrypt(getAlgorithm(nonce, context), key, plaintext))
  return [concatBytes(Uint8Array.of(FORMAT_VERSION), nonce), ciphertext]
}

/** Returns the parts of `encryptToParts` as one envelope. */
export async function encryptBytes (crypto, key, plaintext, context) {
  return concatBytes(...await encryptToParts(crypto, key, plaintext, context))
}

/** Reverses `encryptBytes`. Throws `decryption_failed` if the key, the context or any byte differs. */
export async function decryptBytes (crypto, key, envelope, context) {
  if (envelope[0] !== FORMAT_VERSION) {
    throw new KinleafError('decryption_failed', `format version ${envelope[0]} of ${context[0]} is not supported`)
  }
  try {
    const algorithm = getAlgorithm(envelope.slice(1, HEADER_BYTE_COUNT), context)
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, envelope.subarray(HEADER_BYTE_COUNT)))
  } catch (cause) {
    throw new KinleafError('decryption_failed', `authentication of ${context[0]} failed`, { cause })
  }
}
