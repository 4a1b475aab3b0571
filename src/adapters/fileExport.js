import { randomUUID } from 'expo-crypto'
import { Directory, File } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { files } from './files.js'
import { requirePermission } from './permissions.js'

/** Returns the file's new URI, in a temporary directory that lasts until the next start or sign-out. */
async function retainFile (uri) {
  const directory = new Directory(files.getUri('temporary', randomUUID()))
  directory.create()
  const file = new File(uri)
  await file.move(directory)
  return file.uri
}

export const fileExport = {
  /** Resolves when the share sheet closes, and the caller then removes `uri`. An Android app may read the file later, so there it is moved first. */
  async shareFile ({ uri, mimeType }) {
    await shareAsync(Platform.OS === 'android' ? await retainFile(uri) : uri, { mimeType })
  },

  /** Asks only for permission to add, never to read. Rejects with `permission_denied`. */
  async saveToPhotos ({ uri }) {
    await requirePermission('photos', requestPermissionsAsync(true, []))
    await Asset.create(uri)
  }
}
