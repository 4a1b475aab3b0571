import { defineObject } from '../../schemas/common.js'

/**
 * An embedding is biometric data, so a face is never shared.
 * @type {import('./index.js').EntityDefinition}
 */
export const face = { referencesSchema: defineObject({}), isVaultOnly: true }
