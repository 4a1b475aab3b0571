import { findOwnMembership, listLiveMemberships } from './commands.js'

function presentMembership ({ id, email, role, state, wrappedKeys, account }) {
  return {
    id,
    email,
    role,
    state,
    keyVersion: wrappedKeys.length,
    userId: account?.id ?? null,
    // Inviting an address does not reveal its owner's name.
    displayName: state === 'active' ? account.displayName : null,
    publicKey: account?.publicKey ?? null
  }
}

/**
 * Returns the API's Collection as `user` may see it. Only the owner sees invitations, and an invitee sees only the owner.
 * @param {import('./commands.js').StoredCollection} collection
 */
export function presentCollection ({ memberships, ...collection }, user) {
  const ownMembership = findOwnMembership({ memberships }, user)
  const { role, state, wrappedKeys } = ownMembership
  const isVisible = (membership) => role === 'owner' || membership.role === 'owner' || (state === 'active' && membership.state === 'active')
  return { ...collection, role, state, wrappedKeys, members: listLiveMemberships({ memberships }).filter(isVisible).map(presentMembership) }
}
