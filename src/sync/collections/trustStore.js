/**
 * What the user has seen and agreed to, as settings in their vault, where the server cannot alter it.
 * Each fact is its own setting, so that two devices do not overwrite each other's.
 */
export function createTrustStore ({ records, settings }) {
  const getPinNames = ({ userId, email }) => [`publicKey:${userId}`, `publicKey:${email}`]

  async function pinPublicKey (member) {
    await records.commit(await Promise.all(getPinNames(member).map((name) => settings.createSettingEdit(name, member.publicKey))))
  }

  return {
    pinPublicKey,

    /** Pins a key on first use, by account and by address. Returns false if it differs from a pinned one. */
    async checkPublicKey (member) {
      const pins = await Promise.all(getPinNames(member).map((name) => settings.getSetting(name)))
      if (pins.some((pin) => pin !== null && pin !== member.publicKey)) return false
      if (pins.includes(null)) await pinPublicKey(member)
      return true
    },

    /** @returns {Promise<{ ownerId: string, keys: string[] } | null>} `keys[0]` is `keyVersion` 1. */
    getCollectionKeys: (collectionId) => settings.getSetting(`collectionKeys:${collectionId}`),
    setCollectionKeys: (collectionId, { ownerId, keys }) => settings.setSetting(`collectionKeys:${collectionId}`, { ownerId, keys }),

    isAccepted: (collectionId) => settings.getSetting(`accepted:${collectionId}`, false),
    setAccepted: (collectionId, isAccepted) => settings.setSetting(`accepted:${collectionId}`, isAccepted),

    isInvited: (collectionId, email) => settings.getSetting(`invitation:${collectionId}:${email}`, false),
    setInvited: (collectionId, email, isInvited) => settings.setSetting(`invitation:${collectionId}:${email}`, isInvited)
  }
}
