import { book } from './book.js'
import { face } from './face.js'
import { comment } from './comment.js'
import { media } from './media.js'
import { memory } from './memory.js'
import { message } from './message.js'
import { person } from './person.js'
import { personNote } from './personNote.js'
import { post } from './post.js'
import { reaction } from './reaction.js'
import { relation } from './relation.js'
import { reminder } from './reminder.js'
import { setting } from './setting.js'
import { tree } from './tree.js'
import { treeNode } from './treeNode.js'

/**
 * @typedef {object} EntityDefinition
 * @property {object} referencesSchema The JSON schema of the cleartext `references`.
 * @property {boolean} [isVaultOnly] Whether a record is refused in a collection.
 * @property {'authored' | 'structural'} [writePolicy] `authored`: any member writes their own, only in a collection, and its owner may delete any.
 *   `structural`: an editor may also delete other people's.
 * @property {(context: { client: import('pg').PoolClient, userId: string, ops: object[], storedRecords: object[] }) => Promise<Rule>} [loadRule]
 *   Called once per batch with this entity's ops, inside the transaction and after the scopes are locked.
 *   `storedRecords` are this entity's records that the batch names, as they were before it.
 * @property {(context: { client: import('pg').PoolClient, records: object[], storedRecords: object[] }) => Promise<string[]>} [afterWrite]
 *   Called once per batch, inside the transaction, with the `records` that were written. Returns the ids of the users to send `account:changed`.
 */

/**
 * Called in batch order for each write of the entity that passed every other check. The write is applied unless the
 * rule returns a refusal, so a rule can keep its own state current across a batch.
 * @callback Rule
 * @param {{ record: object, storedRecord?: object }} write Both are SyncRecords; `record.deletedAt` is set for a deletion.
 * @returns {Refusal | undefined}
 */

/** @typedef {{ statusCode: number, code: string, message: string }} Refusal */

/**
 * The synced entities by wire name. Each needs a migration that adds its partition of the `record` table.
 * @type {Record<string, EntityDefinition>}
 */
export const ENTITIES = {
  book,
  face,
  comment,
  media,
  memory,
  message,
  person,
  personNote,
  post,
  reaction,
  relation,
  reminder,
  setting,
  tree,
  treeNode
}
