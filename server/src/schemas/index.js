import { ACCOUNT_SCHEMAS } from './account.js'
import { COLLECTION_SCHEMAS } from './collections.js'
import { COMMON_SCHEMAS } from './common.js'
import { SYNC_SCHEMAS } from './sync.js'

/** Each `$id` becomes a named schema in openapi.json and a type in the app's src/api/schema.d.ts. */
export const SHARED_SCHEMAS = [
  ...COMMON_SCHEMAS,
  ...ACCOUNT_SCHEMAS,
  ...COLLECTION_SCHEMAS,
  ...SYNC_SCHEMAS
]
