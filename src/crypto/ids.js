import { v4 as formatUuid } from 'uuid'
import { createRandomBytes } from './aead.js'
import { encodeUtf8 } from './encoding.js'

const ID_BYTE_COUNT = 16

export function createRandomId (crypto) {
  return formatUuid({ random: createRandomBytes(crypto, ID_BYTE_COUNT) })
}

/**
 * Returns a function that maps an entity and a name to the same UUID on each of a user's devices.
 * The ids are keyed by the vault key, so the server cannot tell what they name and nobody else can claim them first.
 * @returns {Promise<(entity: string, name: string) => Promise<string>>}
 */
export async function createIdDeriver (crypto, vaultKeyBytes) {
  const key = await crypto.subtle.importKey('raw', vaultKeyBytes, { name: 'HKDF' }, false, ['deriveBits'])
  return async function deriveId (entity, name) {
    const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: encodeUtf8('recordId'), info: encodeUtf8(`${entity}:${name}`) }
    return formatUuid({ random: new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, ID_BYTE_COUNT * 8)) })
  }
}
