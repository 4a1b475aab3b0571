import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { requirePermission } from './permissions.js'

export const fileExport = {
  /** Resolves when the share sheet closes. */
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  /** Asks only for permission to add, never to read. Rejects with `permission_denied`. */
  async saveToPhotos ({ uri }) {
    await requirePermission('photos', requestPermissionsAsync(true, []))
    await Asset.create(uri)
  }
}
