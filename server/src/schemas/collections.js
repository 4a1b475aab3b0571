import { allowNull, base64Schema, countSchema, defineObject, emailSchema, timeSchema, uuidSchema } from './common.js'

export const wrappedKeySchema = { ...base64Schema, maxLength: 200 }
export const collectionBlobSchema = { ...base64Schema, maxLength: 8192, description: 'The encrypted name and settings' }
export const collectionKindSchema = { type: 'string', enum: ['tree', 'memories', 'chat'] }
export const memberRoleSchema = { type: 'string', enum: ['editor', 'viewer'] }
export const collectionParamsSchema = defineObject({ collectionId: uuidSchema })

const roleSchema = { type: 'string', enum: ['owner', 'editor', 'viewer'] }
const stateSchema = { type: 'string', enum: ['invited', 'active'] }

const membershipSchema = defineObject({
  id: uuidSchema,
  email: emailSchema,
  role: roleSchema,
  state: { type: 'string', enum: ['invited', 'active', 'removed'], description: 'Only an owner who has left a chat is listed as removed' },
  keyVersion: { ...countSchema, description: 'The latest key that the member has; 0 before the keys are granted' },
  userId: allowNull(uuidSchema),
  displayName: { type: ['string', 'null'] },
  publicKey: allowNull(base64Schema)
})

const collectionSchema = defineObject({
  id: uuidSchema,
  kind: collectionKindSchema,
  ownerId: uuidSchema,
  keyVersion: countSchema,
  isRotationDue: { type: 'boolean' },
  isDirect: { type: 'boolean' },
  isReadOnly: { type: 'boolean' },
  blobKeyVersion: countSchema,
  encBlob: collectionBlobSchema,
  createdAt: timeSchema,
  role: roleSchema,
  state: stateSchema,
  wrappedKeys: { type: 'array', items: wrappedKeySchema, description: "The user's key of each keyVersion, from 1" },
  members: { type: 'array', items: { $ref: 'Membership#' } }
})

export const COLLECTION_SCHEMAS = [
  { $id: 'Membership', ...membershipSchema },
  { $id: 'Collection', ...collectionSchema }
]
