import { getRandomValues } from 'expo-crypto'
import { scrypt, subtle } from 'react-native-quick-crypto'

function deriveScryptKey (password, salt, { N, r, p, keyLength }) {
  // scrypt needs 128 * N * r bytes, which is above the default limit of 32 MiB.
  const maxmem = 256 * N * r
  return new Promise((resolve, reject) => {
    scrypt(password, salt, keyLength, { N, r, p, maxmem }, (error, key) => error ? reject(error) : resolve(new Uint8Array(key)))
  })
}

/** @type {import('../crypto/aead.js').CryptoAdapter} */
export const crypto = { subtle, getRandomValues, deriveScryptKey }
