import { defineObject, uuidSchema } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const comment = {
  referencesSchema: defineObject({ postId: uuidSchema }),
  writePolicy: 'authored'
}
