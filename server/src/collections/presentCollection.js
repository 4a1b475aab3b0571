import { findOwnMembership } from './commands.js'

function presentMembership ({ id, email, role, state, wrappedKeys, account }) {
  return {
    id,
    email,
    role,
    state,
    keyVersion: wrappedKeys.length,
    userId: account?.id ?? null,
    // Inviting an address does not reveal its owner's name.
    displayName: state === 'invited' ? null : account?.displayName ?? null,
    publicKey: account?.publicKey ?? null
  }
}

/**
 * Returns the API's Collection as `user` may see it. Only the owner sees invitations, and an invitee sees only the owner.
 * An owner who has left a chat stays listed, because devices check the keys against theirs.
 * @param {import('./commands.js').StoredCollection} collection
 */
export function presentCollection ({ memberships, pairHash, closedBy, ...collection }, user) {
  const ownMembership = findOwnMembership({ memberships }, user)
  const { role, state, wrappedKeys } = ownMembership
  const isVisible = (membership) => membership.role === 'owner' || (role === 'owner' && membership.state === 'invited') ||
    (state === 'active' && membership.state === 'active')
  return { ...collection, role, state, wrappedKeys, members: memberships.filter(isVisible).map(presentMembership) }
}
