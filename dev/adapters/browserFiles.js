import { KinleafError } from '../../src/domain/errors.js'

// A URI is `opfs:<directory>/<name>` in the origin private file system, or the blob: URL of a picked or rendered file.

const OPFS_URI_PATTERN = /^opfs:(\w+)\/(.+)$/

const openDirectory = async (name) => (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true })

async function openFileHandle (uri, options) {
  const [, directoryName, name] = OPFS_URI_PATTERN.exec(uri)
  return (await openDirectory(directoryName)).getFileHandle(name, options)
}

function ignoreMissingEntry (error) {
  if (error.name !== 'NotFoundError') throw error
}

function throwWriteError (cause) {
  throw cause.name === 'QuotaExceededError' ? new KinleafError('disk_full', 'the origin has no storage left', { cause }) : cause
}

const blobsByUri = new Map()

/** Returns a URI for a Blob, which `removeFile` releases. */
export function registerBlob (blob) {
  const uri = URL.createObjectURL(blob)
  blobsByUri.set(uri, blob)
  return uri
}

export async function readBlob (uri) {
  try {
    return blobsByUri.get(uri) ?? await (await openFileHandle(uri)).getFile()
  } catch (cause) {
    throw new KinleafError('file_unreadable', `uri ${uri} cannot be opened`, { cause })
  }
}

/** @type {import('../../src/services/media/fileStore.js').FilesAdapter} */
export const browserFiles = {
  getUri: (directoryName, name) => `opfs:${directoryName}/${name}`,

  async openReader (uri) {
    const blob = await readBlob(uri)
    let offset = 0
    return {
      byteCount: blob.size,
      async read (byteCount) {
        offset += byteCount
        return new Uint8Array(await blob.slice(offset - byteCount, offset).arrayBuffer())
      },
      close: async () => {}
    }
  },

  async openWriter (uri) {
    const stream = await (await openFileHandle(uri, { create: true })).createWritable()
    return { write: (bytes) => stream.write(bytes).catch(throwWriteError), close: () => stream.close() }
  },

  async removeFile (uri) {
    if (blobsByUri.delete(uri)) URL.revokeObjectURL(uri)
    const [, directoryName, name] = OPFS_URI_PATTERN.exec(uri) ?? []
    if (name) await (await openDirectory(directoryName)).removeEntry(name).catch(ignoreMissingEntry)
  },

  async clearDirectory (name) {
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true }).catch(ignoreMissingEntry)
  }
}

/** @type {import('../../src/api/mediaApi.js').FileTransferAdapter} */
export const browserFileTransfer = {
  async uploadFile ({ apiUrl, path, uri, headers, fields, signal }) {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    form.append('file', await readBlob(uri))
    const response = await fetch(apiUrl + path, { method: 'POST', body: form, headers, signal })
    return { statusCode: response.status, body: await response.text() }
  },

  async downloadFile ({ apiUrl, path, uri, headers, signal }) {
    const response = await fetch(apiUrl + path, { headers, signal })
    if (response.ok) await response.body.pipeTo(await (await openFileHandle(uri, { create: true })).createWritable())
    return { statusCode: response.status }
  }
}

async function downloadToComputer ({ uri }) {
  // A copy in memory, because the caller removes the file while the browser is still saving it.
  const blob = new Blob([await (await readBlob(uri)).arrayBuffer()])
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: uri.split('/').at(-1) }).click()
}

/** The browser has neither a share sheet nor a photo library, so both download the file. */
export const browserFileExport = { shareFile: downloadToComputer, saveToPhotos: downloadToComputer }
