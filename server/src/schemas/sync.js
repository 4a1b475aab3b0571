import { MAX_PAGE_RECORD_COUNT } from '../limits.js'
import { allowNull, base64Schema, countSchema, defineObject, timeSchema, uuidSchema } from './common.js'

export const entitySchema = { type: 'string', pattern: '^[a-zA-Z]{1,40}$' }
export const keyVersionSchema = { type: 'integer', minimum: 1, maximum: 2 ** 31 - 1 }
const referencesSchema = { type: 'object', additionalProperties: true }
const collectionIdSchema = { ...allowNull(uuidSchema), description: 'Null for the vault' }

export const changeQueryProperties = {
  since: { ...countSchema, default: 0 },
  limit: { type: 'integer', minimum: 1, maximum: MAX_PAGE_RECORD_COUNT, default: MAX_PAGE_RECORD_COUNT }
}

const syncOpSchema = {
  ...defineObject({
    opId: uuidSchema,
    op: { type: 'string', enum: ['upsert', 'delete'] },
    entity: entitySchema,
    id: uuidSchema,
    collectionId: collectionIdSchema,
    updatedAt: timeSchema,
    baseVersion: allowNull(countSchema)
  }, {
    keyVersion: keyVersionSchema,
    references: referencesSchema,
    encBlob: base64Schema
  }),
  if: { properties: { op: { enum: ['upsert'] } } },
  then: { required: ['keyVersion', 'references', 'encBlob'] }
}

const syncRecordSchema = defineObject({
  entity: entitySchema,
  id: uuidSchema,
  ownerId: uuidSchema,
  collectionId: collectionIdSchema,
  keyVersion: allowNull(keyVersionSchema),
  references: referencesSchema,
  encBlob: allowNull(base64Schema),
  updatedAt: timeSchema,
  deletedAt: allowNull(timeSchema),
  version: countSchema
})

const opResultSchema = defineObject({
  status: { type: 'string', enum: ['applied', 'superseded', 'refused'] }
}, {
  version: countSchema,
  replaced: { $ref: 'SyncRecord#' },
  current: { $ref: 'SyncRecord#' },
  error: defineObject({ statusCode: { type: 'integer' }, code: { type: 'string' }, message: { type: 'string' } })
})

const scopeListSchema = defineObject({
  serverTime: timeSchema,
  scopes: { type: 'array', items: defineObject({ collectionId: collectionIdSchema, version: countSchema }) }
})

const changePageSchema = defineObject({
  records: { type: 'array', items: { $ref: 'SyncRecord#' } },
  removals: { type: 'array', items: defineObject({ entity: entitySchema, id: uuidSchema, version: countSchema }), description: 'Records that moved out of the scope' },
  cursor: countSchema,
  hasMore: { type: 'boolean' }
})

export const SYNC_SCHEMAS = [
  { $id: 'SyncOp', ...syncOpSchema },
  { $id: 'SyncRecord', ...syncRecordSchema },
  { $id: 'OpResult', ...opResultSchema },
  { $id: 'SyncResponse', ...defineObject({ results: { type: 'array', items: { $ref: 'OpResult#' } } }) },
  { $id: 'ScopeList', ...scopeListSchema },
  { $id: 'ChangePage', ...changePageSchema }
]
