import { MAX_NAME_LENGTH } from '../limits.js'

/** Lower case only, because ids are compared as text and bound into the ciphertext. */
export const uuidSchema = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
export const base64Schema = { type: 'string', pattern: '^[A-Za-z0-9+/]{2,}={0,2}$' }
export const countSchema = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER }
export const fractionSchema = { type: 'number', minimum: 0, maximum: 1 }
export const timeSchema = { ...countSchema, description: 'Milliseconds since 1970' }
export const emailSchema = { type: 'string', format: 'email', maxLength: 254 }
export const nameSchema = { type: 'string', minLength: 1, maxLength: MAX_NAME_LENGTH, pattern: '^\\P{Cc}*$' }
export const noContentSchema = { type: 'null', description: 'No content' }

export const allowNull = (schema) => ({ ...schema, type: [schema.type, 'null'] })

/** Returns the schema of an object that has all of `requiredProperties`, any of `optionalProperties` and nothing else. */
export function defineObject (requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
    additionalProperties: false
  }
}

export const boxSchema = { ...defineObject({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema }), description: 'Fractions of the upright image' }

export const COMMON_SCHEMAS = [
  { $id: 'ErrorBody', ...defineObject({ code: { type: 'string' }, message: { type: 'string' } }) }
]
