import { dequal } from 'dequal'
import { createObservable } from '../../domain/observable.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { countShareIntents } from '../../storage/shareIntents.js'

/**
 * A collection after this device has checked it against the vault.
 * @typedef {object} Collection
 * @property {string} id
 * @property {'tree' | 'memories' | 'chat'} kind
 * @property {string} ownerId
 * @property {'owner' | 'editor' | 'viewer'} role
 * @property {'awaitingKeys' | 'invited' | 'active'} state
 * @property {number} keyVersion
 * @property {number} createdAt
 * @property {boolean} isDirect Whether it is a chat between two fixed members.
 * @property {boolean} isReadOnly Whether it is a chat that takes no more messages.
 * @property {{ name: string, coverMediaId?: string | null }} details Empty while `awaitingKeys`.
 * @property {Member[]} members
 * @property {'owner_changed' | 'key_version_lowered' | 'public_key_changed' | 'wrapped_key_invalid' | null} problem If set, nothing is sent or received.
 *
 * @typedef {import('../../api/schema.d.ts').Membership & { problem: 'unexpected_member' | 'public_key_changed' | null }} Member
 */

/** The collections as of the last sync, kept on the device so that roles hold offline. */
export async function openCollectionDirectory (database) {
  /** @type {import('../../domain/observable.js').Observable<{ collections: Collection[], waitingCountsById: Record<string, number> }>} */
  const { getState, updateState, subscribe } = createObservable({
    collections: await readDeviceState(database, 'collections') ?? [],
    waitingCountsById: await countShareIntents(database)
  })

  /** @returns {Collection | undefined} */
  const getCollection = (id) => getState().collections.find((collection) => collection.id === id)

  /** Whether the collection's records are sent and received. */
  const isOpen = (id) => getCollection(id)?.state === 'active' && getCollection(id).problem === null

  return {
    getState,
    subscribe,
    getCollection,
    isOpen,

    /** Returns `owner` for the vault, and undefined where the user may not write at all. */
    getRole (collectionId) {
      if (collectionId === null) return 'owner'
      return isOpen(collectionId) ? getCollection(collectionId).role : undefined
    },

    /** Returns whether anything changed. */
    async replaceCollections (collections) {
      if (dequal(collections, getState().collections)) return false
      await writeDeviceState(database, 'collections', collections)
      updateState({ collections })
      return true
    },

    async refreshWaitingCounts () {
      const waitingCountsById = await countShareIntents(database)
      if (!dequal(waitingCountsById, getState().waitingCountsById)) updateState({ waitingCountsById })
    }
  }
}
