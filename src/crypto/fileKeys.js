import { decryptBytes, encryptBytes } from './aead.js'
import { decodeBase64, encodeBase64 } from './encoding.js'

const getVaultKey = (keyring) => keyring.getKey(null, keyring.getCurrentKeyVersion(null))

/** Returns the key fields of a FileReference. With `isKeyInVault`, members who can read the record still cannot open the file. */
export async function encodeFileKey (crypto, keyring, { fileId, keyBytes, isKeyInVault }) {
  if (!isKeyInVault) return { key: encodeBase64(keyBytes) }
  return { key: encodeBase64(await encryptBytes(crypto, getVaultKey(keyring), keyBytes, ['fileKey', fileId])), isKeyInVault }
}

/** @param {import('../domain/entities/media.js').FileReference} file */
export async function decodeFileKey (crypto, keyring, { id, key, isKeyInVault }) {
  return isKeyInVault ? decryptBytes(crypto, getVaultKey(keyring), decodeBase64(key), ['fileKey', id]) : decodeBase64(key)
}
