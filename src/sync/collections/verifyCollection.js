import { z } from 'zod'
import { decryptCollectionDetails } from '../../crypto/collectionKeys.js'
import { shortTextSchema } from '../../domain/entities/fieldSchemas.js'

export const collectionDetailsSchema = z.looseObject({ name: shortTextSchema.default(''), coverMediaId: z.string().nullable().default(null) })

const EMPTY_DETAILS = collectionDetailsSchema.parse({})

async function findOwnerProblem ({ trust, userId }, serverCollection, storedKeys) {
  const { ownerId, keyVersion, members } = serverCollection
  const owners = members.filter((member) => member.role === 'owner')
  if (owners.length !== 1 || owners[0].userId !== ownerId || (storedKeys && storedKeys.ownerId !== ownerId)) return 'owner_changed'
  if (storedKeys && keyVersion < storedKeys.keys.length) return 'key_version_lowered'
  return ownerId === userId || await trust.checkPublicKey(owners[0]) ? null : 'public_key_changed'
}

/** The owner trusts only the addresses that they invited themselves. */
async function findMemberProblem ({ trust }, collectionId, member) {
  if (!await trust.isInvited(collectionId, member.email)) return 'unexpected_member'
  return member.publicKey === null || await trust.checkPublicKey(member) ? null : 'public_key_changed'
}

/** Stores new keys in the vault, and returns all keys with the decrypted details. Throws if the owner did not make them. */
async function openCollection ({ crypto, trust, keyService, userId }, serverCollection, knownKeys) {
  const { id, ownerId, members, blobKeyVersion, encBlob } = serverCollection
  const ownerPublicKey = ownerId === userId ? (await keyService.getOwnKeys()).publicKey : members.find((member) => member.role === 'owner').publicKey
  const keys = await keyService.unwrapNewKeys(serverCollection, knownKeys, ownerPublicKey)
  const key = keys[blobKeyVersion - 1]
  const details = key && collectionDetailsSchema.parse(await decryptCollectionDetails(crypto, { id, keyVersion: blobKeyVersion, key }, encBlob))
  if (keys.length > knownKeys.length) await trust.setCollectionKeys(id, { ownerId, keys })
  return { keys, details }
}

async function getMembershipState ({ trust, userId }, { id, ownerId, state }, keys) {
  if (keys.length === 0) return 'awaitingKeys'
  // The server alone cannot put a user into a collection.
  return state === 'active' && (ownerId === userId || await trust.isAccepted(id)) ? 'active' : 'invited'
}

/**
 * Checks what the server says about a collection against the vault.
 * @param {import('../../api/schema.d.ts').Collection} serverCollection
 * @param {import('./directory.js').Collection} [knownCollection] What this device last accepted.
 * @returns {Promise<import('./directory.js').Collection>}
 */
export async function verifyCollection (context, serverCollection, knownCollection) {
  const { id, kind, ownerId, keyVersion, createdAt, isDirect, isReadOnly } = serverCollection
  const isOwner = ownerId === context.userId
  const members = serverCollection.members.map((member) => ({ ...member, problem: null }))
  const memberRole = serverCollection.role === 'editor' ? 'editor' : 'viewer'
  const collection = { id, kind, ownerId, keyVersion, createdAt, isDirect, isReadOnly, members, role: isOwner ? 'owner' : memberRole, state: 'invited', details: EMPTY_DETAILS }

  const storedKeys = await context.trust.getCollectionKeys(id)
  const problem = await findOwnerProblem(context, serverCollection, storedKeys)
  // The user needs the owner's new key in order to compare it.
  if (problem === 'public_key_changed') return { ...collection, ...knownCollection, members, problem }
  if (problem) return { ...collection, ...knownCollection, problem }

  const [{ value: opened }] = await Promise.allSettled([openCollection(context, serverCollection, storedKeys?.keys ?? [])])
  if (!opened) return { ...collection, ...knownCollection, problem: 'wrapped_key_invalid' }

  for (const member of isOwner ? members.filter(({ role }) => role !== 'owner') : []) member.problem = await findMemberProblem(context, id, member)
  return {
    ...collection,
    state: await getMembershipState(context, serverCollection, opened.keys),
    details: opened.details ?? knownCollection?.details ?? EMPTY_DETAILS,
    problem: null
  }
}
