import { defineObject, uuidSchema } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const reaction = {
  referencesSchema: defineObject({ postId: uuidSchema }),
  writePolicy: 'authored'
}
