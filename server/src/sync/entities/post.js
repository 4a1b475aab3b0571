import { defineObject } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const post = {
  referencesSchema: defineObject({}),
  writePolicy: 'authored'
}
