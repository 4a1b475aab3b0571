import { z } from 'zod'
import { longTextSchema, shortTextSchema } from './fieldSchemas.js'

// Any other URI would make the recipient's phone request an address that the sender chose.
const pictureUriSchema = z.string().regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/=]+$/)

const challengeSchema = z.looseObject({
  mode: z.enum(['match', 'reconstruct']),
  seed: z.int(),
  rounds: z.array(z.looseObject({ pictureUri: pictureUriSchema, name: shortTextSchema, choices: z.array(shortTextSchema).max(4) })).min(1).max(10)
})

/**
 * A message's photos are Media records whose `postId` is its id.
 * @type {import('./index.js').EntityDefinition}
 */
export const message = {
  schema: z.looseObject({
    body: longTextSchema.default(''),
    createdAt: z.number(),
    /** Names a sender who is no longer a member. */
    authorName: shortTextSchema.default(''),
    photoCount: z.int().default(0),
    challenge: challengeSchema.nullable().default(null)
  })
}
