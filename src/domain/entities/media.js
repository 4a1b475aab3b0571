import { z } from 'zod'
import { optionalDateSchema, shortTextSchema } from './fieldSchemas.js'

/**
 * One encrypted file of a Media record.
 * @typedef {object} FileReference
 * @property {string} id
 * @property {string} key The file's key, in base64.
 * @property {boolean} [isKeyInVault] Whether `key` is itself encrypted under the uploader's vault key.
 * @property {number} byteCount The size before encryption.
 * @property {string} mimeType
 */

// The id becomes a file name and a URL path, so another member's record must not be able to choose its characters.
const fileSchema = z.looseObject({
  id: z.uuid(),
  key: z.string(),
  isKeyInVault: z.boolean().optional(),
  byteCount: z.number(),
  mimeType: z.string().regex(/^[\w.+-]+\/[\w.+-]+$/)
})

/** @type {import('./index.js').EntityDefinition} */
export const media = {
  schema: z.looseObject({
    kind: z.enum(['photo', 'video', 'audio', 'pdf']),
    fileIds: z.array(z.string()),
    /** `content` is the location-free JPEG, the video or the recording. */
    files: z.looseObject({ content: fileSchema, thumbnail: fileSchema.optional(), original: fileSchema.optional() }),
    memoryId: z.string().nullable().default(null),
    personId: z.string().nullable().default(null),
    postId: z.string().nullable().default(null),
    position: z.number().default(0),
    caption: shortTextSchema.default(''),
    date: optionalDateSchema,
    width: z.number().positive().nullable().default(null),
    height: z.number().positive().nullable().default(null),
    durationSec: z.number().nullable().default(null),
    quality: z.enum(['standard', 'high', 'original']).default('original')
  }),
  referenceFields: ['kind', 'fileIds'],
  getParentId: (fields) => fields.memoryId ?? fields.personId ?? fields.postId,
  getSortKey: (fields) => String(fields.position).padStart(13, '0')
}
