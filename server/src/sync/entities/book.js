import { defineObject } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const book = {
  referencesSchema: defineObject({})
}
