import mime from 'mime/lite'
import pLimit from 'p-limit'
import { KEY_BYTE_COUNT, createRandomBytes } from '../../crypto/aead.js'
import { decryptFile, encryptFile, getEncryptedByteCount } from '../../crypto/chunkedFile.js'
import { decodeFileKey, encodeFileKey } from '../../crypto/fileKeys.js'
import { deleteLocalFile, insertLocalFile, selectEvictableFileIds, selectUnlinkedFileIds, touchLocalFile } from '../../storage/localFiles.js'

/**
 * @typedef {object} FilesAdapter A failure for lack of space is `disk_full`, and a file that cannot be opened is `file_unreadable`.
 * @property {(directory: 'media' | 'temporary', name: string) => string} getUri
 * @property {(uri: string) => Promise<{ byteCount: number, read: (byteCount: number) => Promise<Uint8Array>, close: () => Promise<void> }>} openReader
 * @property {(uri: string) => Promise<{ write: (bytes: Uint8Array) => Promise<void>, close: () => Promise<void> }>} openWriter
 * @property {(uri: string) => Promise<void>} removeFile Does nothing if there is no such file.
 * @property {(directory: 'media' | 'temporary') => Promise<void>} clearDirectory `temporary` includes the copies that pickers and recorders leave.
 *
 * @typedef {import('../../domain/entities/media.js').FileReference} FileReference
 */

const MAX_CACHE_BYTE_COUNT = 500e6
const MAX_CONCURRENT_DOWNLOAD_COUNT = 4

/** Players go by the extension. For QuickTime the library's choice is `qt`, which they do not all know. */
export const getExtension = (mimeType) => mimeType === 'video/quicktime' ? 'mov' : mime.getExtension(mimeType) ?? 'bin'

/** Calls `callback` with the opened reader or writer, and closes it afterwards. */
export async function withOpenFile (openPromise, callback) {
  const openFile = await openPromise
  try {
    return await callback(openFile)
  } finally {
    await openFile.close()
  }
}

/** The encrypted files on this device: those made here, and a cache of those downloaded. */
export function createFileStore ({ adapters: { crypto, files }, api, database, keyring, createId }, { maxCacheByteCount = MAX_CACHE_BYTE_COUNT } = {}) {
  const enqueueDownload = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT)
  const downloadsByFileId = new Map()
  const draftFileIds = new Set()
  const getEncryptedUri = (fileId) => files.getUri('media', fileId)

  async function removeFiles (fileIds) {
    for (const fileId of fileIds) {
      await deleteLocalFile(database, fileId)
      await files.removeFile(getEncryptedUri(fileId))
    }
  }

  const evictCachedFiles = async () => removeFiles(await selectEvictableFileIds(database, maxCacheByteCount))

  async function downloadFile (mediaId, { id, byteCount }) {
    try {
      await api.media.downloadFile({ fileId: id, uri: getEncryptedUri(id) })
    } catch (error) {
      await files.removeFile(getEncryptedUri(id))
      throw error
    }
    await insertLocalFile(database, { id, mediaId, byteCount: getEncryptedByteCount(byteCount), uploadState: 'done' })
    await evictCachedFiles()
  }

  /** Downloads the file unless it is here. Returns its upload state. */
  async function ensureFile (mediaId, file) {
    const uploadState = await touchLocalFile(database, file.id)
    if (uploadState) return uploadState
    if (!downloadsByFileId.has(file.id)) {
      downloadsByFileId.set(file.id, enqueueDownload(downloadFile, mediaId, file).finally(() => downloadsByFileId.delete(file.id)))
    }
    await downloadsByFileId.get(file.id)
    return 'done'
  }

  /** Decrypts `media.files[role]` into `writer`, downloading it first if need be. */
  async function decryptMediaFile (media, role, writer) {
    const file = media.files[role]
    const keyBytes = await decodeFileKey(crypto, keyring, file)
    const uploadState = await ensureFile(media.id, file)
    try {
      await withOpenFile(files.openReader(getEncryptedUri(file.id)), (reader) => decryptFile(crypto, { fileId: file.id, keyBytes, reader, writer }))
    } catch (error) {
      // The next attempt downloads a damaged or missing copy again.
      if (uploadState === 'done' && ['decryption_failed', 'file_unreadable'].includes(error.code)) await removeFiles([file.id])
      throw error
    }
  }

  return {
    getEncryptedUri,
    evictCachedFiles,
    decryptMediaFile,

    /**
     * Encrypts the file at `uri` under a new key. It is a draft until a Media record lists it.
     * @returns {Promise<FileReference>}
     */
    async addFile ({ uri, mimeType, isKeyInVault = false }) {
      const fileId = createId()
      const keyBytes = createRandomBytes(crypto, KEY_BYTE_COUNT)
      draftFileIds.add(fileId)
      try {
        return await withOpenFile(files.openReader(uri), async (reader) => {
          // The row comes first, so that a file cut short by a crash is found and removed.
          await insertLocalFile(database, { id: fileId, byteCount: getEncryptedByteCount(reader.byteCount), uploadState: 'local' })
          await withOpenFile(files.openWriter(getEncryptedUri(fileId)), (writer) => encryptFile(crypto, { fileId, keyBytes, reader, writer }))
          return { id: fileId, ...await encodeFileKey(crypto, keyring, { fileId, keyBytes, isKeyInVault }), byteCount: reader.byteCount, mimeType }
        })
      } catch (error) {
        await removeFiles([fileId])
        throw error
      }
    },

    /** Ends the protection of drafts, and removes each file that no Media record lists. */
    async removeUnlinkedFiles (releasedDraftFileIds = []) {
      for (const fileId of releasedDraftFileIds) draftFileIds.delete(fileId)
      await removeFiles((await selectUnlinkedFileIds(database)).filter((fileId) => !draftFileIds.has(fileId)))
    },

    /** Returns the plaintext of a file that fits in memory, such as a photo. */
    async readBytes (media, role) {
      const bytes = new Uint8Array(media.files[role].byteCount)
      let offset = 0
      await decryptMediaFile(media, role, {
        async write (chunk) {
          bytes.set(chunk, offset)
          offset += chunk.length
        }
      })
      return bytes
    },

    /** Decrypts into the temporary directory and returns the URI. The caller removes the file after use. */
    async createTemporaryCopy (media, role) {
      const uri = files.getUri('temporary', `${createId()}.${getExtension(media.files[role].mimeType)}`)
      try {
        await withOpenFile(files.openWriter(uri), (writer) => decryptMediaFile(media, role, writer))
      } catch (error) {
        await files.removeFile(uri)
        throw error
      }
      return uri
    }
  }
}
