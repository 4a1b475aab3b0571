import { z } from 'zod'
import { optionalDateSchema } from './fieldSchemas.js'

export const PARENT_TYPES = ['birth', 'adoptive', 'step', 'foster']

/** @type {import('./index.js').EntityDefinition} */
export const relation = {
  schema: z.looseObject({
    treeId: z.string(),
    /** For the kind `parent`, `fromPersonId` is the parent of `toPersonId`. The other kinds are symmetric. */
    kind: z.enum(['parent', 'spouse', 'sibling']),
    fromPersonId: z.string(),
    toPersonId: z.string(),
    /** Applies to the kind `parent`. */
    parentType: z.enum(PARENT_TYPES).default('birth'),
    /** The dates and `hasEnded` apply to the kind `spouse`. */
    startDate: optionalDateSchema,
    endDate: optionalDateSchema,
    hasEnded: z.boolean().default(false)
  }),
  referenceFields: ['treeId', 'kind', 'fromPersonId', 'toPersonId'],
  keepsOtherVersions: true,
  getParentId: (fields) => fields.treeId
}
