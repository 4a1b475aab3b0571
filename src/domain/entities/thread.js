import { z } from 'zod'
import { longTextSchema, shortTextSchema } from './fieldSchemas.js'

export const REACTION_EMOJIS = ['❤️', '😂', '😢', '🙏']

const authoredFields = {
  body: longTextSchema.default(''),
  createdAt: z.number(),
  /** Names an author who is no longer a member. */
  authorName: shortTextSchema.default(''),
  /** The author's "me", whose portrait shows to those who can read that person. */
  authorPersonId: z.string().nullable().default(null)
}

const getCreationSortKey = (fields) => String(fields.createdAt).padStart(15, '0')

/** @type {import('./index.js').EntityDefinition} */
export const post = {
  schema: z.looseObject({ ...authoredFields, memoryId: z.string().nullable().default(null), personId: z.string().nullable().default(null) }),
  keepsOtherVersions: true,
  getSortKey: getCreationSortKey
}

/** @type {import('./index.js').EntityDefinition} */
export const comment = {
  schema: z.looseObject({ ...authoredFields, postId: z.string(), parentCommentId: z.string().nullable().default(null) }),
  referenceFields: ['postId'],
  keepsOtherVersions: true,
  getParentId: (fields) => fields.postId,
  getSortKey: getCreationSortKey
}

/**
 * One for each member and post.
 * @type {import('./index.js').EntityDefinition}
 */
export const reaction = {
  schema: z.looseObject({ postId: z.string(), emoji: z.enum(REACTION_EMOJIS).nullable(), authorName: authoredFields.authorName }),
  referenceFields: ['postId'],
  getParentId: (fields) => fields.postId
}
