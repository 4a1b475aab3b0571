import Ajv from 'ajv'
import { MAX_BLOB_BYTE_COUNT } from '../limits.js'
import { ENTITIES } from './entities/index.js'

const ajv = new Ajv({ allowUnionTypes: true })

/**
 * Checks what does not depend on stored data. These are refusals of one op, so the rest of its batch still applies.
 * @returns {import('./entities/index.js').Refusal | undefined}
 */
export function validateOp ({ op, entity, collectionId, references, encBlob }) {
  if (!Object.hasOwn(ENTITIES, entity)) return { statusCode: 422, code: 'unknown_entity', message: `entity ${entity} is not defined` }
  const { isVaultOnly, writePolicy, referencesSchema } = ENTITIES[entity]
  if (isVaultOnly && collectionId !== null) {
    return { statusCode: 422, code: 'vault_only', message: `collectionId must be null for entity ${entity}` }
  }
  if (writePolicy === 'authored' && collectionId === null) {
    return { statusCode: 422, code: 'collection_only', message: `collectionId must not be null for entity ${entity}` }
  }
  if (op === 'delete') return
  if (Buffer.byteLength(encBlob, 'base64') > MAX_BLOB_BYTE_COUNT) {
    return { statusCode: 413, code: 'record_too_large', message: `encBlob exceeds the limit of ${MAX_BLOB_BYTE_COUNT} bytes` }
  }
  // Ajv compiles each schema object once.
  if (!ajv.validate(referencesSchema, references)) {
    return { statusCode: 422, code: 'invalid_references', message: ajv.errorsText(ajv.errors, { dataVar: 'references' }) }
  }
}
