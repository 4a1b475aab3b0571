import { allowNull, base64Schema, countSchema, defineObject, emailSchema, nameSchema, timeSchema, uuidSchema } from './common.js'

const keySchema = { ...base64Schema, maxLength: 1024 }
const costSchema = { ...countSchema, minimum: 1 }

const accountKeysSchema = defineObject({
  publicKey: keySchema,
  encryptedPrivateKey: keySchema,
  encryptedVaultKey: keySchema,
  kdf: defineObject({ algorithm: { type: 'string', enum: ['scrypt'] }, N: costSchema, r: costSchema, p: costSchema, salt: keySchema })
})

const userSchema = defineObject({
  id: uuidSchema,
  email: emailSchema,
  displayName: allowNull(nameSchema),
  tier: { type: 'string', enum: ['free', 'memories', 'archive'] },
  storageUsedBytes: countSchema,
  createdAt: timeSchema,
  keys: { anyOf: [{ $ref: 'AccountKeys#' }, { type: 'null' }] }
})

export const ACCOUNT_SCHEMAS = [
  { $id: 'AccountKeys', ...accountKeysSchema },
  { $id: 'User', ...userSchema },
  { $id: 'SignInResult', ...defineObject({ token: { type: 'string' }, user: { $ref: 'User#' } }) }
]
