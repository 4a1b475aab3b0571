import { z } from 'zod'
import { shortTextSchema } from './fieldSchemas.js'

/**
 * A finished book that was shared in a collection.
 * @type {import('./index.js').EntityDefinition}
 */
export const book = {
  schema: z.looseObject({
    title: shortTextSchema,
    sourceType: z.enum(['tree', 'person', 'collection', 'year']),
    sourceId: z.string(),
    coverStyle: z.enum(['coral', 'forest', 'midnight', 'linen']).catch('coral'),
    pageCount: z.number().int().positive(),
    /** One Media of the kind `pdf` for each volume. */
    pdfMediaIds: z.array(z.string()).min(1),
    createdAt: z.number()
  }),
  getSortKey: (fields) => String(fields.createdAt).padStart(15, '0')
}
