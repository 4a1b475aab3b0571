import { defineObject, uuidSchema } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const treeNode = {
  referencesSchema: defineObject({ treeId: uuidSchema }),
  writePolicy: 'structural'
}
