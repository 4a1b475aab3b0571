import { encodeBase64 } from '../../crypto/encoding.js'
import { MAX_MEDIA_PER_MEMORY, assertMediaCountAllowed } from '../../domain/mediaRules.js'
import { canWriteRecord } from '../../domain/sharing/permissions.js'
import { selectPicturesOfPerson } from '../../storage/personPictures.js'
import { listRecords } from '../../storage/recordQueries.js'
import { createDraftFactory } from './mediaDrafts.js'

/**
 * A Media record, or a draft of one. A draft has no `updatedAt`.
 * @typedef {import('zod').infer<typeof import('../../domain/entities/media.js').media.schema> & { id: string, ownerId?: string, updatedAt?: number }} Media
 */

const createDeletion = ({ id }) => ({ entity: 'media', id, isDeleted: true })

/** Returns the edit that saves `draft`, with `fields` such as its `memoryId`. */
export function createMediaEdit ({ id, ownerId, collectionId, updatedAt, ...draftFields }, fields) {
  return { entity: 'media', id, fields: { ...draftFields, ...fields } }
}

export function createMediaService (library) {
  const { adapters, database, directory, records, fileStore, userId, clock, createId } = library
  const createDraft = createDraftFactory(library)
  let unsubscribe
  let cleanup = Promise.resolve()

  records.addDeletionRule('memory', async (transaction, memoryIds) =>
    (await listRecords(transaction, 'media', { parentIds: memoryIds })).map(createDeletion))

  // A deleted person's own photos become memories, where they can still be found.
  records.addDeletionRule('person', async (transaction, personIds) => {
    const photos = await listRecords(transaction, 'media', { parentIds: personIds })
    const edits = []
    for (let index = 0; index < photos.length; index += MAX_MEDIA_PER_MEMORY) {
      const memoryId = createId()
      edits.push(
        { entity: 'memory', id: memoryId, fields: { type: 'photo', date: photos[index].date, createdAt: clock.getCurrentTime() } },
        ...photos.slice(index, index + MAX_MEDIA_PER_MEMORY).map(({ id }) => ({ entity: 'media', id, fields: { memoryId, personId: null } }))
      )
    }
    return edits
  })

  function requestCleanup () {
    // A file that cannot be removed now is tried again at the next change or start.
    cleanup = Promise.allSettled([cleanup.then(() => fileStore.removeUnlinkedFiles())])
  }

  /** Removes the files of those `mediaItems` that were not saved. */
  const releaseDrafts = (mediaItems) => fileStore.removeUnlinkedFiles(mediaItems.flatMap((item) => item.fileIds))

  /**
   * Calls `callback` with a decrypted copy, and removes the copy afterwards.
   * @param {'content' | 'original'} preferredRole `original` falls back to `content` unless this user kept one.
   */
  async function withTemporaryCopy (media, preferredRole, callback) {
    const role = preferredRole === 'original' && media.files.original && media.ownerId === userId ? 'original' : 'content'
    const uri = await fileStore.createTemporaryCopy(media, role)
    try {
      return await callback({ uri, mimeType: media.files[role].mimeType })
    } finally {
      await adapters.files.removeFile(uri)
    }
  }

  return {
    createDraft,
    releaseDrafts,
    withTemporaryCopy,

    /** @returns {Promise<Map<string, Media[]>>} The media of each memory or person, in order. */
    async groupMediaByParent (parentIds) {
      const mediaByParentId = new Map(parentIds.map((id) => [id, []]))
      const mediaItems = parentIds.length > 0 ? await records.list('media', { parentIds }) : []
      for (const item of mediaItems) mediaByParentId.get(item.memoryId ?? item.personId).push(item)
      return mediaByParentId
    },

    /** Returns the edits that turn a memory's `originalItems` into `mediaItems`, to commit with the memory. */
    async createMemoryMediaEdits (memoryId, mediaItems, originalItems = []) {
      // Two offline devices can together exceed the limit. Such a memory can still be edited.
      if (mediaItems.length > originalItems.length) assertMediaCountAllowed(mediaItems.length)
      const liveIds = new Set((await records.getMany('media', mediaItems.map((item) => item.id))).map((item) => item.id))
      const additionsAndChanges = mediaItems.map((item, position) => {
        const baseFields = originalItems.find(({ id }) => id === item.id)
        // The user's own memory can hold a photo that they may not edit. Only a change of its caption is refused.
        const isOptional = item.caption === baseFields?.caption
        if (liveIds.has(item.id)) return { entity: 'media', id: item.id, fields: { memoryId, position, caption: item.caption }, baseFields, isOptional }
        // An item that was deleted elsewhere while the editor was open comes back under a new id.
        return createMediaEdit({ ...item, id: item.updatedAt ? createId() : item.id }, { memoryId, position })
      })
      return [...additionsAndChanges, ...originalItems.filter((original) => !mediaItems.some((item) => item.id === original.id)).map(createDeletion)]
    },

    /** Saves a picked photo as one of a person's own. @param {import('./mediaDrafts.js').ImageEdits & { isPortrait?: boolean }} [options] */
    async addPersonPhoto (personId, asset, { isPortrait = false, ...imageEdits } = {}) {
      const draft = await createDraft(asset, imageEdits)
      const portraitEdits = isPortrait ? [{ entity: 'person', id: personId, fields: { coverMediaId: draft.id } }] : []
      try {
        await records.commit([createMediaEdit(draft, { personId, position: clock.getCurrentTime() }), ...portraitEdits])
      } finally {
        await releaseDrafts([draft])
      }
    },

    listPicturesOfPerson: (personId, page) => selectPicturesOfPerson(database, personId, page),

    /** A `mediaId` of null removes the portrait and keeps its photo. */
    setPortrait: (personId, mediaId) => records.commit([{ entity: 'person', id: personId, fields: { coverMediaId: mediaId } }]),

    /** A draft has neither an owner nor a collection, and can always be removed. @param {Media} media */
    canRemoveMedia: ({ ownerId = userId, collectionId = null }) =>
      canWriteRecord({ userId, role: directory.getRole(collectionId) }, { entity: 'media', ownerId }, 'delete'),

    deleteMedia: (id) => records.commit([createDeletion({ id })]),

    /** Returns a data URI, so that a decrypted picture stays in memory. @param {'thumbnail' | 'content'} role */
    async getImageUri (media, role) {
      return `data:${media.files[role].mimeType};base64,${encodeBase64(await fileStore.readBytes(media, role))}`
    },

    start () {
      unsubscribe = records.subscribe(({ topics }) => topics.includes('media') && requestCleanup())
      cleanup = Promise.allSettled([adapters.files.clearDirectory('temporary')])
      requestCleanup()
    },

    async stop () {
      unsubscribe?.()
      await cleanup
    }
  }
}
