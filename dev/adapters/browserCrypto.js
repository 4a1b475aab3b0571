import { scryptAsync } from '@noble/hashes/scrypt.js'

/** @returns {import('../../src/crypto/aead.js').CryptoAdapter} */
export function createBrowserCrypto () {
  return {
    subtle: window.crypto.subtle,
    getRandomValues: (bytes) => window.crypto.getRandomValues(bytes),
    deriveScryptKey: (password, salt, { N, r, p, keyLength }) => scryptAsync(password, salt, { N, r, p, dkLen: keyLength })
  }
}
