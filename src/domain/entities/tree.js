import { z } from 'zod'
import { shortTextSchema } from './fieldSchemas.js'
import { getNameSortKey } from './person.js'

/** @type {import('./index.js').EntityDefinition} */
export const tree = {
  schema: z.looseObject({
    name: shortTextSchema.min(1, 'Enter a name.'),
    rootPersonId: z.string().nullable().default(null)
  }),
  keepsOtherVersions: true,
  getSortKey: (fields) => getNameSortKey(fields.name)
}
