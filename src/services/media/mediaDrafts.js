import { getEncryptedByteCount } from '../../crypto/chunkedFile.js'
import { parseFields } from '../../domain/entities/index.js'
import { KinleafError } from '../../domain/errors.js'
import { MAX_FILE_BYTE_COUNT, THUMBNAIL_SIDE, assertDurationAllowed, parseExifDate } from '../../domain/mediaRules.js'
import { TIERS } from '../../domain/tiers.js'
import { sumQueuedBytes } from '../../storage/localFiles.js'
import { withOpenFile } from './fileStore.js'

/**
 * A file from a picker or the recorder. `uri` is a temporary copy, which `createDraft` removes.
 * @typedef {object} Asset
 * @property {'photo' | 'video' | 'audio' | 'pdf'} kind
 * @property {string} uri
 * @property {string} mimeType
 * @property {number} [durationSec]
 * @property {string} [exifDateText]
 *
 * @typedef {object} ImagesAdapter Both functions write a temporary file, and reject with `file_unreadable`.
 * @property {(uri: string, options: { maxSide: number } & ImageEdits) => Promise<{ uri: string, width: number, height: number }>} createJpeg Upright, and without metadata.
 * @property {(uri: string) => Promise<{ uri: string }>} extractVideoFrame
 *
 * @typedef {object} ImageEdits
 * @property {0 | 90 | 180 | 270} [rotation] Clockwise.
 * @property {{ x: number, y: number, w: number, h: number }} [crop] Fractions of the upright, rotated image.
 */

/** Returns the function that turns an Asset into the fields of a Media record, with its files encrypted on this device. */
export function createDraftFactory ({ adapters: { files, images }, account, database, fileStore, createId }) {
  const getTier = () => TIERS[account.getUser().tier]

  async function assertStorageAvailable (byteCount) {
    const neededByteCount = byteCount + await sumQueuedBytes(database)
    const hasRoom = () => account.getUser().storageUsedBytes + neededByteCount <= getTier().storageLimitBytes
    // The stored figures may predate an upgrade or a deletion. Offline, they stand.
    if (!hasRoom()) await Promise.allSettled([account.refreshUser()])
    if (!hasRoom()) {
      throw new KinleafError('storage_limit_exceeded', `byteCount ${byteCount} does not fit in storageLimitBytes ${getTier().storageLimitBytes}`)
    }
  }

  async function assertFilesAllowed (plainFiles) {
    let totalByteCount = 0
    for (const { uri } of plainFiles) {
      const byteCount = await withOpenFile(files.openReader(uri), (reader) => reader.byteCount)
      if (byteCount === 0) throw new KinleafError('file_unreadable', 'byteCount of the file is 0')
      if (getEncryptedByteCount(byteCount) > MAX_FILE_BYTE_COUNT) throw new KinleafError('file_too_large', `byteCount ${byteCount} is above ${MAX_FILE_BYTE_COUNT}`)
      totalByteCount += getEncryptedByteCount(byteCount)
    }
    await assertStorageAvailable(totalByteCount)
  }

  /** Returns the plaintext files by role, and the fields that describe them. Each URI that it creates is added to `temporaryUris`. */
  async function preparePlainFiles (asset, imageEdits, temporaryUris) {
    async function createJpeg (uri, options) {
      const jpeg = await images.createJpeg(uri, options)
      temporaryUris.push(jpeg.uri)
      return { ...jpeg, mimeType: 'image/jpeg' }
    }

    if (asset.kind === 'photo') {
      const { maxImageSide, imageQuality } = getTier()
      const content = await createJpeg(asset.uri, { maxSide: maxImageSide, ...imageEdits })
      const thumbnail = await createJpeg(content.uri, { maxSide: THUMBNAIL_SIDE })
      // An original can hold a location, so only its uploader may open it.
      const original = imageQuality === 'original' && !imageEdits?.crop && { ...asset, isKeyInVault: true }
      return { plainFiles: { content, thumbnail, ...original && { original } }, width: content.width, height: content.height, quality: imageQuality }
    }
    if (asset.kind !== 'video') return { plainFiles: { content: asset } }

    // A video whose first frame cannot be decoded here is still kept, without a thumbnail.
    const [{ value: frame }] = await Promise.allSettled([images.extractVideoFrame(asset.uri)])
    if (!frame) return { plainFiles: { content: asset } }
    temporaryUris.push(frame.uri)
    const thumbnail = await createJpeg(frame.uri, { maxSide: THUMBNAIL_SIDE })
    return { plainFiles: { content: asset, thumbnail }, width: thumbnail.width, height: thumbnail.height }
  }

  /**
   * Rejects with `video_too_long`, `audio_too_long`, `file_too_large`, `storage_limit_exceeded`, `file_unreadable` or `disk_full`.
   * @param {Asset} asset
   * @param {ImageEdits} [imageEdits]
   * @returns {Promise<import('./mediaService.js').Media>} Not saved yet. Pass it to `releaseDrafts` once it is saved or discarded.
   */
  return async function createDraft (asset, imageEdits) {
    const temporaryUris = [asset.uri]
    const filesByRole = {}
    const getFileIds = () => Object.values(filesByRole).map((file) => file.id)
    try {
      assertDurationAllowed(asset)
      const { plainFiles, ...fields } = await preparePlainFiles(asset, imageEdits, temporaryUris)
      await assertFilesAllowed(Object.values(plainFiles))
      for (const [role, plainFile] of Object.entries(plainFiles)) filesByRole[role] = await fileStore.addFile(plainFile)
      const { kind, durationSec, exifDateText } = asset
      return { id: createId(), ...parseFields('media', { ...fields, kind, durationSec, date: parseExifDate(exifDateText), files: filesByRole, fileIds: getFileIds() }) }
    } catch (error) {
      await fileStore.removeUnlinkedFiles(getFileIds())
      throw error
    } finally {
      for (const uri of temporaryUris) await files.removeFile(uri)
    }
  }
}
