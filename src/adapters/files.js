import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { KinleafError } from '../domain/errors.js'

/** Where Expo's pickers, recorder, printer, contacts and image tools leave plaintext copies, inside the cache directory. */
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'ImageManipulator', 'VideoThumbnails', 'ExpoAudio', 'Audio', 'DocumentPicker', 'Print', 'Contacts']
const MIN_FREE_BYTE_COUNT = 10e6

const getDirectory = (name) => new Directory(name === 'media' ? Paths.document : Paths.cache, name)

function deleteIfExists (fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete()
}

/** The native errors have no code for a full disk, so the free space decides. */
export function convertWriteError (error) {
  if (Paths.availableDiskSpace >= MIN_FREE_BYTE_COUNT) return error
  return new KinleafError('disk_full', `availableDiskSpace is ${Paths.availableDiskSpace}`, { cause: error })
}

async function runWrite (write) {
  try {
    return write()
  } catch (error) {
    throw convertWriteError(error)
  }
}

function openForReading (uri) {
  try {
    return new File(uri).open(FileMode.ReadOnly)
  } catch (cause) {
    throw new KinleafError('file_unreadable', `uri ${uri} cannot be opened`, { cause })
  }
}

/** @type {import('../services/media/fileStore.js').FilesAdapter} */
export const files = {
  getUri (directoryName, name) {
    const directory = getDirectory(directoryName)
    directory.create({ idempotent: true })
    return new File(directory, name).uri
  },

  async openReader (uri) {
    const handle = openForReading(uri)
    return { byteCount: handle.size, read: async (byteCount) => handle.readBytes(byteCount), close: async () => handle.close() }
  },

  async openWriter (uri) {
    const file = new File(uri)
    await runWrite(() => file.create({ overwrite: true }))
    const handle = file.open(FileMode.WriteOnly)
    return { write: (bytes) => runWrite(() => handle.writeBytes(bytes)), close: async () => handle.close() }
  },

  async removeFile (uri) {
    // Only the app's own copies are removed, never a file that a picker handed over in place.
    if (uri.startsWith(Paths.cache.uri) || uri.startsWith(Paths.document.uri)) deleteIfExists(new File(uri))
  },

  async clearDirectory (name) {
    for (const directoryName of name === 'temporary' ? [name, ...LIBRARY_CACHE_NAMES] : [name]) deleteIfExists(getDirectory(directoryName))
  }
}
