import { z } from 'zod'

/** @type {import('./index.js').EntityDefinition} */
export const setting = {
  schema: z.looseObject({ name: z.string(), value: z.unknown() }),
  getParentId: (fields) => fields.name
}
