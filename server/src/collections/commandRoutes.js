import { collectionBlobSchema, memberRoleSchema, wrappedKeySchema } from '../schemas/collections.js'
import { defineObject, uuidSchema } from '../schemas/common.js'
import { keyVersionSchema } from '../schemas/sync.js'
import { acceptInvitation, changeRole, grantKeys, leaveCollection, rotateKey } from './commands.js'

const rotationSchema = defineObject({
  keyVersion: { ...keyVersionSchema, description: 'The current version, which this replaces' },
  wrappedKeys: { type: 'array', maxItems: 100, items: defineObject({ userId: uuidSchema, wrappedKey: wrappedKeySchema }) },
  encBlob: collectionBlobSchema
})

/** The routes that only run a command. `path` follows /collections/:collectionId. */
export const COMMAND_ROUTES = [
  {
    method: 'PUT',
    path: '/memberships/:membershipId/keys',
    command: grantKeys,
    schema: { summary: 'Give a member every version of the key', body: defineObject({ userId: uuidSchema, wrappedKeys: { type: 'array', items: wrappedKeySchema } }) }
  },
  {
    method: 'PATCH',
    path: '/memberships/:membershipId',
    command: changeRole,
    schema: { summary: "Change a member's role", body: defineObject({ role: memberRoleSchema }) }
  },
  {
    method: 'POST',
    path: '/memberships/:membershipId/removal',
    command: rotateKey,
    schema: { operationId: 'removeMember', summary: 'Remove a member or an invitation, and rotate the key', body: rotationSchema }
  },
  { method: 'POST', path: '/rotation', command: rotateKey, schema: { summary: 'Rotate the key after a member has left', body: rotationSchema } },
  { method: 'PUT', path: '/membership', command: acceptInvitation, schema: { summary: 'Accept an invitation' } },
  { method: 'DELETE', path: '/membership', command: leaveCollection, schema: { summary: 'Decline an invitation, or leave' } }
]
