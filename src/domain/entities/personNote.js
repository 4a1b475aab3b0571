import { z } from 'zod'
import { longTextSchema, shortTextSchema } from './fieldSchemas.js'

/** The fields about a person that never leave the user's vault, even when the person is shared. */
export const privateFieldsSchema = z.object({
  relationLabel: shortTextSchema.default(''),
  notes: longTextSchema.default(''),
  tags: z.array(shortTextSchema.min(1)).default([]),
  phone: shortTextSchema.default(''),
  email: shortTextSchema.default(''),
  address: shortTextSchema.default('')
})

/** @type {import('./index.js').EntityDefinition} */
export const personNote = {
  schema: z.looseObject({ personId: z.string(), ...privateFieldsSchema.shape }),
  keepsOtherVersions: true,
  getParentId: (fields) => fields.personId
}
