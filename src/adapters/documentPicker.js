import { getDocumentAsync } from 'expo-document-picker'

export const documentPicker = {
  /**
   * Offers every file, because neither platform has a type for GEDCOM.
   * @returns {Promise<{ uri: string, name: string } | null>} A temporary copy, or null if the user cancelled.
   */
  async pickDocument () {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null
  }
}
