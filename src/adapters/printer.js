import { Fraunces_400Regular as regularFont } from '@expo-google-fonts/fraunces/400Regular'
import { Fraunces_400Regular_Italic as italicFont } from '@expo-google-fonts/fraunces/400Regular_Italic'
import { Fraunces_600SemiBold as semiboldFont } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_600SemiBold as labelFont } from '@expo-google-fonts/inter/600SemiBold'
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { files } from './files.js'

/** Android would otherwise scale printed text by the system's font size. */
const TEXT_ZOOM_PERCENT = 100

/** iOS rejects when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE'

/**
 * @typedef {{ width: number, height: number }} PaperSize In points.
 *
 * @typedef {object} PrinterAdapter
 * @property {(html: string, paperSize?: PaperSize) => Promise<void>} printHtml Opens the system's print dialog. Cancelling it is not an error.
 * @property {(html: string, options: PaperSize & { baseName: string }) => Promise<string>} createPdf Returns the URI of a temporary file, which the caller removes.
 * @property {() => Promise<Record<'regular' | 'italic' | 'semibold' | 'label', string>>} loadFonts TrueType files in base64, to embed in HTML.
 */

/** @type {PrinterAdapter} */
export const printer = {
  async printHtml (html, paperSize) {
    try {
      await printAsync({ html, ...paperSize })
    } catch (error) {
      if (error.code !== CANCELLATION_CODE) throw error
    }
  },

  async createPdf (html, { width, height, baseName }) {
    const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT })
    const namedUri = files.getUri('temporary', `${baseName}.pdf`)
    await files.removeFile(namedUri)
    await new File(uri).move(new File(namedUri))
    return namedUri
  },

  async loadFonts () {
    const assets = await Asset.loadAsync([regularFont, italicFont, semiboldFont, labelFont])
    const [regular, italic, semibold, label] = await Promise.all(assets.map((asset) => new File(asset.localUri).base64()))
    return { regular, italic, semibold, label }
  }
}
