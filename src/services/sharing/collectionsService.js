import { KinleafError } from '../../domain/errors.js'
import { getCoverMedia } from '../../domain/mediaRules.js'
import { SHAREABLE_ENTITIES } from '../../domain/sharing/permissions.js'
import { selectIdsInCollection } from '../../storage/collectionQueries.js'
import { readDeviceState } from '../../storage/deviceState.js'
import { listRecords } from '../../storage/recordQueries.js'
import { getRowKey, selectCopies, selectRowsInCollection } from '../../storage/recordRows.js'
import { insertShareIntents } from '../../storage/shareIntents.js'
import { createCopyRow } from '../../sync/collections/purgeCollection.js'
import { collectionDetailsSchema } from '../../sync/collections/verifyCollection.js'
import { getCursorName } from '../../sync/pull.js'
import { getPersonNames } from '../memories/memoriesService.js'
import { listMemberIds, selectTreeContent } from '../trees/treeQueries.js'

const PREVIEW_MEMORY_COUNT = 24
const PREVIEW_PICTURE_COUNT = 4
const MAX_DELETION_ATTEMPT_COUNT = 3

function parseDetails (details) {
  const result = collectionDetailsSchema.safeParse(details)
  if (result.success) return result.data
  throw new KinleafError('invalid_fields', 'collection has invalid fields: name', { fieldErrors: { name: result.error.issues[0].message } })
}

/** Creating, changing and deleting a collection need the network. Adding and removing records do not. */
export function createCollectionsService (library) {
  const { api, database, directory, records, sync, collectionSync: { keyService }, memories, people, userId, createId } = library

  /** @param {{ entity: string, id: string }[]} targets */
  async function queueIntents (collectionId, action, targets) {
    await insertShareIntents(database, targets.map((target) => ({ ...target, collectionId, action })))
    await directory.refreshWaitingCounts()
    records.notifyChange(['collection'], true)
  }

  async function listMemoryTargets (memoryIds) {
    const mediaItems = await listRecords(database, 'media', { parentIds: memoryIds })
    return [...memoryIds.map((id) => ({ entity: 'memory', id })), ...mediaItems.map(({ id }) => ({ entity: 'media', id }))]
  }

  async function registerCollection ({ kind = 'memories', ...details }) {
    const id = createId()
    await api.collections.createCollection({ id, kind, peerEmail: details.peerEmail, ...await keyService.createFirstKey(id, parseDetails(details)) })
    return id
  }

  /** @param {{ kind?: 'tree' | 'memories' | 'chat', name: string, peerEmail?: string }} values @returns {Promise<string>} The collection's id. */
  async function createCollection (values) {
    const id = await registerCollection(values)
    await sync.synchronize()
    return id
  }

  /** Queues the move of the owner's records to their vault. A tree also keeps what its editors added. */
  async function withdrawRecords ({ id: collectionId, kind }) {
    const isOwnOriginal = (row) => row.ownerId === userId && row.id === row.logicalId
    const rows = (await selectRowsInCollection(database, collectionId))
      .filter((row) => row.fields !== null && SHAREABLE_ENTITIES.includes(row.entity) && !row.fields.postId)
    await database.transaction(async (transaction) => {
      const otherRows = kind === 'tree' ? rows.filter((row) => !isOwnOriginal(row)) : []
      const copiesByKey = await selectCopies(transaction, otherRows.map((row) => ({ entity: row.entity, id: row.logicalId })))
      const isOnlyHere = (row) => copiesByKey.get(getRowKey({ entity: row.entity, id: row.logicalId }))
        .every((copy) => copy.collectionId === collectionId || copy.fields === null)
      await records.writeRows(transaction, otherRows.filter(isOnlyHere).map((row) => createCopyRow(library, row, { id: createId(), collectionId: null })))
    })
    await queueIntents(collectionId, 'remove', rows.filter(isOwnOriginal).map(({ entity, id }) => ({ entity, id })))
    return rows.filter(isOwnOriginal).length
  }

  return {
    createCollection,

    /** Returns the counts and the first pictures of a collection, for its card. */
    async getSummary (collectionId) {
      const [memoryIds, personIds, treeIds] = await Promise.all(['memory', 'person', 'tree'].map((entity) => selectIdsInCollection(database, collectionId, entity)))
      const coverMediaId = directory.getCollection(collectionId)?.details.coverMediaId
      const pictures = [
        ...await records.getMany('media', coverMediaId ? [coverMediaId] : []),
        ...(await memories.getMemories(memoryIds.slice(0, PREVIEW_MEMORY_COUNT))).flatMap((memory) => getCoverMedia(memory.media) ?? []),
        ...(await people.getPeople(personIds.slice(0, PREVIEW_MEMORY_COUNT))).flatMap((person) => person.portrait ?? [])
      ]
      const distinctPictures = [...new Map(pictures.map((picture) => [picture.id, picture])).values()]
      return { memoryCount: memoryIds.length, personCount: personIds.length, treeId: treeIds[0] ?? null, pictures: distinctPictures.slice(0, PREVIEW_PICTURE_COUNT) }
    },

    listMemories: async (collectionId, page) => memories.getMemories(await selectIdsInCollection(database, collectionId, 'memory', page)),
    listIds: (collectionId, entity) => selectIdsInCollection(database, collectionId, entity),

    /** @param {{ name?: string, coverMediaId?: string | null }} changes */
    async updateDetails (collectionId, changes) {
      await sync.synchronize()
      const details = parseDetails({ ...directory.getCollection(collectionId).details, ...changes })
      await api.collections.updateCollection(collectionId, await keyService.encryptDetails(collectionId, details))
      await sync.synchronize()
    },

    /** Shares memories with their media and the names of their people. */
    async addMemories (collectionId, memoryIds) {
      const editableMemories = (await memories.getMemories(memoryIds)).filter((memory) => memory.canEdit)
      await records.commit(editableMemories.map((memory) =>
        ({ entity: 'memory', id: memory.id, fields: { personNames: getPersonNames(memory.personIds, memory.people, memory.personNames) } })))
      await queueIntents(collectionId, 'add', await listMemoryTargets(memoryIds))
    },

    removeMemories: async (collectionId, memoryIds) => queueIntents(collectionId, 'remove', await listMemoryTargets(memoryIds)),

    /** Puts a tree, with its nodes, relations, people and their portraits, into a new collection. Returns the collection's id. */
    async shareTree (treeId) {
      const collectionId = await registerCollection({ kind: 'tree', name: (await records.get('tree', treeId)).name })
      // The intents are stored even if this sync fails, or the collection would stay empty.
      const [{ reason: syncError }] = await Promise.allSettled([sync.synchronize()])
      const content = await selectTreeContent(database, treeId)
      await queueIntents(collectionId, 'add', [
        { entity: 'tree', id: treeId },
        ...listMemberIds(content).map((id) => ({ entity: 'person', id })),
        ...content.nodes.map(({ id }) => ({ entity: 'treeNode', id })),
        ...content.relations.map(({ id }) => ({ entity: 'relation', id }))
      ])
      if (syncError) throw syncError
      return collectionId
    },

    /** Deletes a collection once none of the owner's records is left in it. Each member's device keeps what that member created. */
    async deleteCollection (collectionId) {
      for (let attempt = 0; attempt < MAX_DELETION_ATTEMPT_COUNT; attempt++) {
        await sync.synchronize()
        if (await withdrawRecords(directory.getCollection(collectionId)) > 0) continue
        await sync.synchronize()
        await api.collections.deleteCollection(collectionId, await readDeviceState(database, getCursorName(collectionId)) ?? 0)
        return sync.synchronize()
      }
      throw new KinleafError('collection_changed', `collectionId ${collectionId} still holds records of its owner`)
    }
  }
}
