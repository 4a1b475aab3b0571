import { z } from 'zod'

/** @type {import('./index.js').EntityDefinition} */
export const treeNode = {
  schema: z.looseObject({
    treeId: z.string(),
    personId: z.string(),
    /** The centre of a card that the user moved. null follows the automatic layout. */
    position: z.object({ x: z.number(), y: z.number() }).nullable().default(null)
  }),
  referenceFields: ['treeId'],
  getParentId: (fields) => fields.treeId
}
