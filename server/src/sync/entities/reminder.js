import { defineObject } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const reminder = {
  referencesSchema: defineObject({}),
  isVaultOnly: true
}
