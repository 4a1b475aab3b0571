import { z } from 'zod'
import { getDateSortKey } from '../dates/calendarDate.js'
import { longTextSchema, optionalDateSchema, shortTextSchema } from './fieldSchemas.js'

export const MEMORY_TYPES = ['moment', 'meal', 'meeting', 'event', 'photo']

/** @type {import('./index.js').EntityDefinition} */
export const memory = {
  schema: z.looseObject({
    type: z.enum(MEMORY_TYPES).default('moment'),
    title: shortTextSchema.default(''),
    body: longTextSchema.default(''),
    date: optionalDateSchema,
    personIds: z.array(z.string()).default([]),
    /** Set once the memory is shared, for members who cannot read its people. */
    personNames: z.record(z.string(), shortTextSchema).optional(),
    createdAt: z.number().default(0)
  }),
  keepsOtherVersions: true,
  // A space sorts before every digit, so undated memories come last in descending order.
  getSortKey: (fields) => `${getDateSortKey(fields.date)} ${fields.createdAt}`
}
