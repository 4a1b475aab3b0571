import { scrypt, webcrypto } from 'node:crypto'
import { promisify } from 'node:util'

/**
 * @param {{ scryptCost?: number }} [options] `scryptCost` overrides N, to keep tests fast.
 * @returns {import('../../src/crypto/aead.js').CryptoAdapter}
 */
export function createNodeCrypto ({ scryptCost } = {}) {
  return {
    subtle: webcrypto.subtle,
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    deriveScryptKey: (password, salt, { N, r, p, keyLength }) =>
      promisify(scrypt)(password, salt, keyLength, { N: scryptCost ?? N, r, p, maxmem: 256 * N * r })
  }
}
