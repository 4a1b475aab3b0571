import { createCollectionKeyService, isTrustedMember } from './collectionKeyService.js'
import { purgeCollection } from './purgeCollection.js'
import { runShareIntents } from './runShareIntents.js'
import { createTrustStore } from './trustStore.js'
import { verifyCollection } from './verifyCollection.js'

/** Another device or member changed the collection first. The server announces that, and the next cycle starts afresh. */
function ignoreLostRace (error) {
  if (![403, 404, 409].includes(error.statusCode)) throw error
}

/** The part of a sync cycle that concerns collections: their members, keys, and the records that enter and leave them. */
export function createCollectionSync (context) {
  const { adapters: { crypto }, api, directory, keyring, records, userId } = context
  const trust = createTrustStore(context)
  const keyService = createCollectionKeyService(context, trust)
  const listKnownCollections = () => directory.getState().collections

  async function loadKeys () {
    for (const { id } of listKnownCollections()) await keyService.loadKeys(id)
  }

  async function endAccess (collection) {
    await purgeCollection(context, collection)
    await trust.setAccepted(collection.id, false)
    await trust.setCollectionKeys(collection.id, { ownerId: collection.ownerId, keys: [] })
    keyring.setKeys(collection.id, [])
  }

  /** An invitation must not outlive its member, or the server could bring them back. */
  async function forgetDepartedMembers (knownCollection, serverCollection) {
    for (const { email } of knownCollection.members) {
      if (!serverCollection.members.some((member) => member.email === email)) await trust.setInvited(knownCollection.id, email, false)
    }
  }

  async function refreshDirectory (signal) {
    const { collections: serverCollections } = await api.collections.listCollections({ signal })
    const knownCollectionsById = new Map()
    for (const knownCollection of listKnownCollections()) {
      const serverCollection = serverCollections.find(({ id }) => id === knownCollection.id)
      if (knownCollection.state === 'active' && serverCollection?.state !== 'active') await endAccess(knownCollection)
      else knownCollectionsById.set(knownCollection.id, knownCollection)
      if (knownCollection.role === 'owner' && serverCollection) await forgetDepartedMembers(knownCollection, serverCollection)
    }

    const collections = []
    for (const serverCollection of serverCollections) {
      collections.push(await verifyCollection({ crypto, trust, keyService, userId }, serverCollection, knownCollectionsById.get(serverCollection.id)))
      await keyService.loadKeys(serverCollection.id)
    }
    if (await directory.replaceCollections(collections)) records.notifyChange(['collection'])
    return serverCollections
  }

  /** Returns the requests that only the owner's device can make: a rotation after someone left, or else keys for those who lack them. */
  function listOwnerTasks ({ id, isRotationDue }) {
    const collection = directory.getCollection(id)
    if (directory.getRole(id) !== 'owner') return []
    if (isRotationDue) return [() => keyService.rotateKey(collection)]
    return collection.members
      .filter((member) => member.role !== 'owner' && member.keyVersion < collection.keyVersion && isTrustedMember(member))
      .map((member) => () => keyService.grantKeys(id, member))
  }

  return {
    trust,
    keyService,
    loadKeys,

    /** Needs the vault to be up to date. */
    async reconcileCollections ({ signal }) {
      const ownerTasks = (await refreshDirectory(signal)).flatMap(listOwnerTasks)
      for (const runTask of ownerTasks) await runTask().catch(ignoreLostRace)
      if (ownerTasks.length > 0) await refreshDirectory(signal)
    },

    async runShareIntents () {
      await directory.refreshWaitingCounts()
      for (const { id } of listKnownCollections()) {
        if (directory.isOpen(id) && directory.getState().waitingCountsById[id]) await runShareIntents(context, directory.getCollection(id)).catch(ignoreLostRace)
      }
    }
  }
}
