import { Fraunces_400Regular as regularFont } from '@expo-google-fonts/fraunces/400Regular'
import { Fraunces_400Regular_Italic as italicFont } from '@expo-google-fonts/fraunces/400Regular_Italic'
import { Fraunces_600SemiBold as semiboldFont } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_600SemiBold as labelFont } from '@expo-google-fonts/inter/600SemiBold'
import { Asset } from 'expo-asset'
import { encodeBase64 } from '../../src/crypto/encoding.js'
import { withOpenFile } from '../../src/services/media/fileStore.js'
import { browserFiles } from './browserFiles.js'

async function fetchFont (fontModule) {
  const response = await fetch(Asset.fromModule(fontModule).uri)
  return encodeBase64(new Uint8Array(await response.arrayBuffer()))
}

/** @type {import('../../src/adapters/printer.js').PrinterAdapter} */
export const browserPrinter = {
  async printHtml (html) {
    const frame = Object.assign(document.createElement('iframe'), { title: 'Printed document', srcdoc: html, style: 'position: fixed; visibility: hidden' })
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve))
    frame.contentWindow.addEventListener('afterprint', () => frame.remove())
    frame.contentWindow.print()
  },

  /** A web page cannot write a PDF, so the file holds the HTML that a phone would print. */
  async createPdf (html, { baseName }) {
    const uri = browserFiles.getUri('temporary', `${baseName}.html`)
    await withOpenFile(browserFiles.openWriter(uri), (writer) => writer.write(new TextEncoder().encode(html)))
    return uri
  },

  async loadFonts () {
    const [regular, italic, semibold, label] = await Promise.all([regularFont, italicFont, semiboldFont, labelFont].map(fetchFont))
    return { regular, italic, semibold, label }
  }
}

export function BrowserHtmlView ({ html, label }) {
  return <iframe title={label} srcDoc={html} sandbox='allow-same-origin' style={{ width: '100%', height: '100%', border: 0, pointerEvents: 'none' }} />
}
