import pLimit from 'p-limit'
import { encodeHex } from '../../crypto/encoding.js'
import { createObservable } from '../../domain/observable.js'
import { withOpenFile } from '../media/fileStore.js'
import { createMediaEdit } from '../media/mediaService.js'

/**
 * @typedef {object} PhotoImportState The running batch, or the outcome of the last one.
 * @property {number} remainingCount Photos that are not encrypted yet. A restart loses these, because the picker's copies are plaintext.
 * @property {number} savedCount
 * @property {number} duplicateCount
 * @property {number} failedCount
 * @property {Error | null} error Why the batch stopped early.
 */

const EMPTY_STATE = { remainingCount: 0, savedCount: 0, duplicateCount: 0, failedCount: 0, error: null }
/** After any other failure, such as a full disk, the next photo would fail too. */
const FILE_ERROR_CODES = ['file_unreadable', 'file_too_large']

/** Turns picked photos into memories. Saving one also puts it in the face queue. */
export function createPhotoImportService ({ adapters: { crypto, files }, database, records, media, clock, createId, deriveId }) {
  const enqueue = pLimit(1)
  /** @type {import('../../domain/observable.js').Observable<PhotoImportState>} */
  const { getState, updateState, subscribe } = createObservable(EMPTY_STATE)
  let isStopped = false
  let lastBatch

  /** Keyed by the vault, so that it tells the readers of a shared photo nothing about the picked file. */
  async function getImportHash (uri) {
    const bytes = await withOpenFile(files.openReader(uri), (reader) => reader.read(reader.byteCount))
    return deriveId('importHash', encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))))
  }

  async function selectImportHashes () {
    const sqlRows = await database.all("SELECT fields ->> 'importHash' AS hash FROM record WHERE entity = 'media' AND is_visible = 1 AND hash IS NOT NULL")
    return new Set(sqlRows.map((sqlRow) => sqlRow.hash))
  }

  async function saveMemory ({ asset, rotation }, { date: batchDate, importHash }) {
    const draft = await media.createDraft(asset, { rotation })
    const memoryId = createId()
    // A scan's EXIF date is the day of the scanning, so the user's date wins.
    const date = batchDate ?? draft.date
    try {
      await records.commit([
        { entity: 'memory', id: memoryId, fields: { type: 'photo', date, createdAt: clock.getCurrentTime() } },
        createMediaEdit(draft, { memoryId, date, importHash })
      ])
    } finally {
      await media.releaseDrafts([draft])
    }
  }

  /** Returns the name of the count that the photo adds to. */
  async function importPhoto (photo, date, importHashes) {
    try {
      const importHash = await getImportHash(photo.asset.uri)
      if (importHashes.has(importHash)) return 'duplicateCount'
      await saveMemory(photo, { date, importHash })
      importHashes.add(importHash)
      return 'savedCount'
    } catch (error) {
      if (!FILE_ERROR_CODES.includes(error.code)) throw error
      return 'failedCount'
    }
  }

  async function discardPhotos (photos) {
    for (const { asset } of photos) await files.removeFile(asset.uri)
  }

  async function importBatch (photos, date) {
    let remainingCount = photos.length
    try {
      const importHashes = await selectImportHashes()
      for (const photo of photos) {
        if (isStopped) return
        const countName = await importPhoto(photo, date, importHashes)
        remainingCount -= 1
        updateState({ [countName]: getState()[countName] + 1, remainingCount: getState().remainingCount - 1 })
      }
    } catch (error) {
      updateState({ error, remainingCount: getState().remainingCount - remainingCount })
    } finally {
      await discardPhotos(photos)
    }
  }

  return {
    getState,
    subscribe,
    discardPhotos,
    dismissOutcome: () => updateState(EMPTY_STATE),

    /**
     * Resolves when the batch has ended. The outcome is in the state.
     * @param {{ asset: import('../media/mediaDrafts.js').Asset, rotation?: 0 | 90 | 180 | 270 }[]} photos
     * @param {{ date?: string | null }} [options] Without `date`, each photo keeps its EXIF date.
     */
    importPhotos (photos, { date = null } = {}) {
      const { remainingCount } = getState()
      updateState({ ...remainingCount === 0 && EMPTY_STATE, remainingCount: remainingCount + photos.length })
      lastBatch = enqueue(importBatch, photos, date)
      return lastBatch
    },

    async stop () {
      isStopped = true
      await Promise.allSettled([lastBatch])
    }
  }
}
