import { createHash, randomUUID } from 'node:crypto'
import { ApiError } from '../errors.js'
import { isAuthorized } from '../sync/authorization.js'
import { TIERS } from '../tiers.js'

// Each command checks one request against a locked collection and changes it in memory, without I/O.

/**
 * @typedef {object} StoredMembership
 * @property {string} id
 * @property {string | null} userId Null until the keys are granted.
 * @property {string} email
 * @property {'owner' | 'editor' | 'viewer'} role
 * @property {'invited' | 'active' | 'removed'} state
 * @property {string[]} wrappedKeys The key of each `keyVersion`, from 1.
 * @property {{ id: string, displayName: string | null, publicKey: string | null } | null} account The account with that address. Read only.
 *
 * @typedef {object} StoredCollection
 * @property {string} id
 * @property {'tree' | 'memories' | 'chat'} kind
 * @property {string} ownerId
 * @property {number} keyVersion
 * @property {boolean} isRotationDue Whether someone who holds the current key has left.
 * @property {boolean} isDirect Whether it is a chat between two fixed members.
 * @property {string | null} pairHash Identifies the two addresses of a direct chat.
 * @property {boolean} isReadOnly Whether it is a chat that its owner, or either member of a direct one, has left.
 * @property {string | null} closedBy The id of the user who made it read-only.
 * @property {number} blobKeyVersion
 * @property {string} encBlob
 * @property {number} createdAt
 * @property {StoredMembership[]} memberships
 *
 * @typedef {{ user: { id: string, email: string, tier: string }, body?: any, membershipId?: string }} CommandRequest
 */

const MAX_CHAT_MEMBER_COUNT = 100

export const listLiveMemberships = (collection) => collection.memberships.filter((membership) => membership.state !== 'removed')

/** Returns the user's membership or invitation, or undefined. */
export function findOwnMembership (collection, user) {
  return listLiveMemberships(collection).find(({ userId, email }) => userId === user.id || (userId === null && email === user.email))
}

/** A collection that does not exist gets the same answer as one that the user may not touch. */
export function createForbiddenError (user, collectionId) {
  return new ApiError(403, 'forbidden', `userId ${user.id} may not do this in collectionId ${collectionId}`)
}

export function assertCanManage (collection, user) {
  const membership = findOwnMembership(collection, user)
  const role = membership?.state === 'active' ? membership.role : undefined
  if (!isAuthorized({ userId: user.id, role, action: 'manage' })) throw createForbiddenError(user, collection.id)
}

/** The creator of a direct chat only invites the other member and grants their keys. */
export function assertHasOwnerPowers (collection, user) {
  assertCanManage(collection, user)
  if (collection.isDirect) throw createForbiddenError(user, collection.id)
}

const getPairHash = (emails) => createHash('sha256').update([...emails].sort().join('\n')).digest('base64')

function assertKeyVersion (collection, keyVersion) {
  if (keyVersion !== collection.keyVersion) {
    throw new ApiError(409, 'stale_key_version', `keyVersion ${keyVersion} is not the current ${collection.keyVersion}`)
  }
}

function getOtherMembership (collection, membershipId) {
  const membership = listLiveMemberships(collection).find(({ id, role }) => id === membershipId && role !== 'owner')
  if (!membership) throw new ApiError(404, 'membership_not_found', `membershipId ${membershipId} is not a member or an invitation`)
  return membership
}

const endMembership = (membership) => Object.assign(membership, { state: 'removed', wrappedKeys: [] })

/** @returns {StoredCollection} */
export function createCollection ({ user, body: { id, kind, wrappedKey, encBlob, peerEmail } }) {
  const isDirect = peerEmail !== undefined
  if (isDirect && kind !== 'chat') throw new ApiError(400, 'invalid_request', `body/peerEmail is not allowed for kind ${kind}`)
  const chatFields = { isDirect, pairHash: isDirect ? getPairHash([user.email, peerEmail.toLowerCase()]) : null, isReadOnly: false, closedBy: null }
  const membership = { id: randomUUID(), userId: user.id, email: user.email, role: 'owner', state: 'active', wrappedKeys: [wrappedKey] }
  return { id, kind, ownerId: user.id, keyVersion: 1, isRotationDue: false, blobKeyVersion: 1, encBlob, createdAt: Date.now(), memberships: [membership], ...chatFields }
}

export function updateCollection (collection, { user, body: { keyVersion, encBlob } }) {
  assertHasOwnerPowers(collection, user)
  assertKeyVersion(collection, keyVersion)
  Object.assign(collection, { blobKeyVersion: keyVersion, encBlob })
}

/** The owner counts towards the limit, and so does each open invitation. */
export function inviteMember (collection, { user, body: { email, role, keyVersion } }) {
  assertCanManage(collection, user)
  assertKeyVersion(collection, keyVersion)
  const isPeerInvitation = collection.memberships.length === 1 && collection.pairHash === getPairHash([user.email, email])
  if (collection.isDirect && !isPeerInvitation) throw createForbiddenError(user, collection.id)
  const liveMemberships = listLiveMemberships(collection)
  if (liveMemberships.some((membership) => membership.email === email)) throw new ApiError(409, 'already_member', 'email is already a member or invited')
  const maxMemberCount = collection.kind === 'chat' ? MAX_CHAT_MEMBER_COUNT : TIERS[user.tier].maxMemberCount
  if (liveMemberships.length >= maxMemberCount) throw new ApiError(403, 'member_limit_exceeded', `collection has its limit of ${maxMemberCount} members`)

  const invitation = { userId: null, email, role, state: 'invited', wrappedKeys: [] }
  const endedMembership = collection.memberships.find((membership) => membership.email === email)
  if (endedMembership) Object.assign(endedMembership, invitation)
  else collection.memberships.push({ id: randomUUID(), ...invitation })
}

/** Gives a member every version of the key. */
export function grantKeys (collection, { user, membershipId, body: { userId, wrappedKeys } }) {
  assertCanManage(collection, user)
  assertKeyVersion(collection, wrappedKeys.length)
  const membership = getOtherMembership(collection, membershipId)
  if (membership.account?.id !== userId) throw new ApiError(409, 'account_changed', `userId ${userId} does not have the invited address`)
  Object.assign(membership, { userId, wrappedKeys })
}

export function changeRole (collection, { user, membershipId, body: { role } }) {
  assertHasOwnerPowers(collection, user)
  getOtherMembership(collection, membershipId).role = role
}

export function acceptInvitation (collection, { user }) {
  const membership = findOwnMembership(collection, user)
  if (!membership) throw createForbiddenError(user, collection.id)
  if (membership.userId === null) throw new ApiError(409, 'keys_not_granted', 'the owner has not granted the keys yet')
  membership.state = 'active'
}

/** Declines an invitation, or leaves. The owner's device rotates the key at its next sync. Only a chat's owner can leave. */
export function leaveCollection (collection, { user }) {
  const membership = findOwnMembership(collection, user)
  if (!membership || (membership.role === 'owner' && collection.kind !== 'chat')) throw createForbiddenError(user, collection.id)
  if (!collection.isReadOnly && (collection.isDirect || membership.role === 'owner')) Object.assign(collection, { isReadOnly: true, closedBy: user.id })
  collection.isRotationDue = !collection.isReadOnly && (collection.isRotationDue || membership.wrappedKeys.length > 0)
  endMembership(membership)
}

/**
 * Starts the next `keyVersion`, and with `membershipId` removes that member in the same step.
 * A member who is left out of `wrappedKeys` cannot read new records until `grantKeys`.
 */
export function rotateKey (collection, { user, membershipId, body: { keyVersion, wrappedKeys, encBlob } }) {
  assertHasOwnerPowers(collection, user)
  assertKeyVersion(collection, keyVersion)
  const wrappedKeysByUserId = new Map(wrappedKeys.map(({ userId, wrappedKey }) => [userId, wrappedKey]))
  if (!wrappedKeysByUserId.has(user.id)) throw new ApiError(400, 'invalid_request', 'body/wrappedKeys must include the owner')
  if (membershipId) endMembership(getOtherMembership(collection, membershipId))

  for (const membership of listLiveMemberships(collection)) {
    const wrappedKey = wrappedKeysByUserId.get(membership.userId)
    if (wrappedKey && membership.wrappedKeys.length === keyVersion) membership.wrappedKeys = [...membership.wrappedKeys, wrappedKey]
  }
  Object.assign(collection, { keyVersion: keyVersion + 1, blobKeyVersion: keyVersion + 1, encBlob, isRotationDue: false })
}
