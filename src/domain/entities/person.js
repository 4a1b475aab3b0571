import anyAscii from 'any-ascii'
import { z } from 'zod'
import { optionalDateSchema, shortTextSchema } from './fieldSchemas.js'

export const GENDERS = ['female', 'male', 'other']

/** Returns `name` in lower-case Latin letters, without leading punctuation. */
export function getNameSortKey (name) {
  return anyAscii(name).toLowerCase().replace(/^[^a-z0-9]+/, '')
}

/** @type {import('./index.js').EntityDefinition} */
export const person = {
  schema: z.looseObject({
    name: shortTextSchema.min(1, 'Enter a name.'),
    birthName: shortTextSchema.default(''),
    nickname: shortTextSchema.default(''),
    gender: z.enum(GENDERS).nullable().default(null),
    birthDate: optionalDateSchema,
    birthPlace: shortTextSchema.default(''),
    deathDate: optionalDateSchema,
    isDeceased: z.boolean().default(false),
    coverMediaId: z.string().nullable().default(null),
    /** Identifies the entry that an import created this person from. */
    importKey: z.string().optional()
  }),
  keepsOtherVersions: true,
  getSortKey: (fields) => getNameSortKey(fields.name)
}
