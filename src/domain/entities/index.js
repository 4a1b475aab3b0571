import { KinleafError } from '../errors.js'
import { book } from './book.js'
import { face } from './face.js'
import { media } from './media.js'
import { memory } from './memory.js'
import { message } from './message.js'
import { person } from './person.js'
import { personNote } from './personNote.js'
import { relation } from './relation.js'
import { reminder } from './reminder.js'
import { setting } from './setting.js'
import { comment, post, reaction } from './thread.js'
import { tree } from './tree.js'
import { treeNode } from './treeNode.js'

/**
 * @typedef {object} EntityDefinition
 * @property {import('zod').ZodType} schema Loose, so that fields written by a later release survive an edit.
 * @property {string[]} [referenceFields] The fields that the server sees. All others are encrypted.
 * @property {boolean} [keepsOtherVersions] Whether the loser of a conflict is offered back to the user.
 * @property {(fields: object) => string | null} [getParentId] Indexed; see `parentId` in `records.list`.
 * @property {(fields: object) => string} [getSortKey] Indexed; the order of `records.list`.
 */

/** @type {Record<string, EntityDefinition>} */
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

/** Returns `fields` with defaults applied. Throws `invalid_fields`, with a message per field in `fieldErrors`. */
export function parseFields (entity, fields) {
  if (!Object.hasOwn(ENTITIES, entity)) throw new KinleafError('unknown_entity', `entity ${entity} is not defined`)
  const result = ENTITIES[entity].schema.safeParse(fields)
  if (result.success) return result.data
  const fieldErrors = Object.fromEntries(result.error.issues.map((issue) => [issue.path[0], issue.message]))
  throw new KinleafError('invalid_fields', `${entity} has invalid fields: ${Object.keys(fieldErrors)}`, { fieldErrors })
}
