import { allowNull, base64Schema, countSchema, defineObject, timeSchema, uuidSchema } from './common.js'

const entitySchema = { type: 'string', pattern: '^[a-zA-Z]{1,40}$' }
const keyVersionSchema = { type: 'integer', minimum: 1, maximum: 2 ** 31 - 1 }
const referencesSchema = { type: 'object', additionalProperties: true }
const collectionIdSchema = { ...allowNull(uuidSchema), description: 'Null for the vault' }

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
  cursor: countSchema,
  hasMore: { type: 'boolean' }
})

export const SYNC_SCHEMAS = [
  { $id: 'SyncOp', ...syncOpSchema },
  { $id: 'SyncRecord', ...syncRecordSchema },
  { $id: 'SyncResponse', ...defineObject({ results: { type: 'array', items: opResultSchema } }) },
  { $id: 'ScopeList', ...scopeListSchema },
  { $id: 'ChangePage', ...changePageSchema }
]
