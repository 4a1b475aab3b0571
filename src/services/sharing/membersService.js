import { createVerificationCode } from '../../crypto/collectionKeys.js'
import { KinleafError } from '../../domain/errors.js'

/** Every change here needs the network, and ends with a sync so that the directory shows it. */
export function createMembersService ({ adapters, api, directory, sync, collectionSync: { keyService, trust } }) {
  /** Syncs first, so that the request names the current `keyVersion` and members. */
  async function changeCollection (collectionId, sendRequest) {
    await sync.synchronize()
    const collection = directory.getCollection(collectionId)
    if (!collection) throw new KinleafError('forbidden', `collectionId ${collectionId} is not available`)
    if (collection.problem) throw new KinleafError(collection.problem, `collectionId ${collectionId} failed verification`)
    const result = await sendRequest(collection)
    await sync.synchronize()
    return result
  }

  return {
    /**
     * The keys follow as soon as the address has an account and this user's app syncs.
     * Rejects with `already_member` or `member_limit_exceeded`.
     * @param {{ email: string, role: 'editor' | 'viewer' }} invitation
     * @returns {Promise<{ isMailSent: boolean }>}
     */
    inviteMember: (collectionId, { email, role }) => changeCollection(collectionId, async ({ keyVersion }) => {
      const normalizedEmail = email.trim().toLowerCase()
      const wasInvited = await trust.isInvited(collectionId, normalizedEmail)
      await trust.setInvited(collectionId, normalizedEmail, true)
      try {
        return await api.collections.inviteMember(collectionId, { email: normalizedEmail, role, keyVersion })
      } catch (error) {
        // Without an answer, the invitation may exist.
        if (error.statusCode) await trust.setInvited(collectionId, normalizedEmail, wasInvited)
        throw error
      }
    }),

    changeRole: (collectionId, member, role) => changeCollection(collectionId, () => api.collections.changeRole(collectionId, member.id, role)),

    /** Blocks the member and rotates the key in one request. */
    removeMember: (collectionId, member) => changeCollection(collectionId, async (collection) => {
      await keyService.rotateKey(collection, member)
      await trust.setInvited(collectionId, member.email, false)
    }),

    acceptInvitation: (collectionId) => changeCollection(collectionId, async () => {
      await trust.setAccepted(collectionId, true)
      await api.collections.acceptInvitation(collectionId)
    }),

    /** Also declines an invitation, and works on a collection that failed verification. */
    async leaveCollection (collectionId) {
      await sync.synchronize()
      await api.collections.leaveCollection(collectionId)
      await sync.synchronize()
    },

    /** @returns {Promise<string[]>} */
    async getVerificationCode (member) {
      return createVerificationCode(adapters.crypto, [(await keyService.getOwnKeys()).publicKey, member.publicKey])
    },

    /** Replaces a pinned key, after the user has compared the code. */
    async trustPublicKey (member) {
      await trust.pinPublicKey(member)
      await sync.synchronize()
    }
  }
}
