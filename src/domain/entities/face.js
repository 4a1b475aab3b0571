import { z } from 'zod'

const fractionSchema = z.number().min(0).max(1)

/**
 * One face in a photo. It is always in the vault. The status `suggested` is derived on each device and never stored.
 * @type {import('./index.js').EntityDefinition}
 */
export const face = {
  schema: z.looseObject({
    mediaId: z.string(),
    /** Fractions of the upright photo. */
    box: z.object({ x: fractionSchema, y: fractionSchema, w: fractionSchema.positive(), h: fractionSchema.positive() }),
    /** See `encodeEmbedding`. It is null for a box that the user drew. */
    embedding: z.base64().nullable().default(null),
    modelVersion: z.string().nullable().default(null),
    /** The detector's confidence. */
    score: z.number().nullable().default(null),
    /** `rejected` means "Not a face". */
    status: z.enum(['unnamed', 'confirmed', 'rejected']).default('unnamed'),
    personId: z.string().nullable().default(null),
    /** Shared by the unnamed faces that look like one person. */
    clusterId: z.string(),
    rejectedPersonIds: z.array(z.string()).default([]),
    /** Whether the photo's memory lists `personId` only because a face was confirmed. */
    hasAddedPerson: z.boolean().default(false)
  }),
  getParentId: (fields) => fields.mediaId,
  getSortKey: (fields) => fields.personId ?? ''
}
