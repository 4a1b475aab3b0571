import { readFile, writeFile } from 'node:fs/promises'

const FONT_PATHS = {
  regular: 'fraunces/400Regular/Fraunces_400Regular.ttf',
  italic: 'fraunces/400Regular_Italic/Fraunces_400Regular_Italic.ttf',
  semibold: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  label: 'inter/600SemiBold/Inter_600SemiBold.ttf'
}

/** A PrinterAdapter for Node. Its "PDF" files hold the HTML, and `printedDocuments` lists what `printHtml` received. */
export function createFakePrinter (files) {
  const printedDocuments = []
  return {
    printedDocuments,

    async printHtml (html) {
      printedDocuments.push(html)
    },

    async createPdf (html, { baseName }) {
      const uri = files.getUri('temporary', `${baseName}.pdf`)
      await writeFile(uri, html)
      return uri
    },

    async loadFonts () {
      const readFont = async ([name, path]) => [name, await readFile(`node_modules/@expo-google-fonts/${path}`, 'base64')]
      return Object.fromEntries(await Promise.all(Object.entries(FONT_PATHS).map(readFont)))
    }
  }
}
