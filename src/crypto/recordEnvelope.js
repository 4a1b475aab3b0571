import { ENTITIES, parseFields } from '../domain/entities/index.js'
import { decryptBytes, encryptBytes } from './aead.js'
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from './encoding.js'

function getRecordContext (keyring, { entity, id, collectionId, keyVersion, updatedAt, references }) {
  const referenceEntries = Object.keys(references).sort().map((name) => [name, references[name]])
  return ['record', entity, id, keyring.getScopeName(collectionId), keyVersion, updatedAt, referenceEntries]
}

/**
 * Encrypts a record's fields under its scope's current key. Only the entity's `referenceFields` stay in cleartext.
 * @returns {Promise<{ keyVersion: number, references: object, encBlob: string }>}
 */
export async function encryptRecord (crypto, keyring, { entity, id, collectionId, updatedAt, fields }) {
  const keyVersion = keyring.getCurrentKeyVersion(collectionId)
  const references = {}
  const secretFields = { ...fields }
  for (const name of ENTITIES[entity].referenceFields ?? []) {
    references[name] = fields[name]
    delete secretFields[name]
  }
  const context = getRecordContext(keyring, { entity, id, collectionId, keyVersion, updatedAt, references })
  const envelope = await encryptBytes(crypto, keyring.getKey(collectionId, keyVersion), encodeUtf8(JSON.stringify(secretFields)), context)
  return { keyVersion, references, encBlob: encodeBase64(envelope) }
}

/**
 * Returns the validated fields of a record from the server.
 * Throws `key_unavailable`, `decryption_failed`, `unknown_entity` or `invalid_fields`.
 * @param {import('../api/schema.d.ts').SyncRecord} serverRecord
 */
export async function decryptRecord (crypto, keyring, serverRecord) {
  const { entity, collectionId, keyVersion, references, encBlob } = serverRecord
  const key = keyring.getKey(collectionId, keyVersion)
  const plaintext = await decryptBytes(crypto, key, decodeBase64(encBlob), getRecordContext(keyring, serverRecord))
  return parseFields(entity, { ...JSON.parse(decodeUtf8(plaintext)), ...references })
}
