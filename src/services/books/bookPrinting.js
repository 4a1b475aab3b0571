import { PAPER_SIZES } from '../../domain/books/bookDesign.js'
import { getFileBaseName } from '../../domain/books/bookOptions.js'
import { renderPages } from '../../domain/books/renderBook.js'
import { KinleafError } from '../../domain/errors.js'

/**
 * @typedef {object} PrintCallbacks
 * @property {(progress: number) => void} [onProgress] From 0 to 1, for one volume.
 * @property {(photoCount: number) => Promise<boolean>} [confirmMissingPhotos] Unless it resolves to true, printing rejects with `book_photos_missing`.
 */

export const PDF_MIME_TYPE = 'application/pdf'

export function createBookPrinting ({ adapters, media }) {
  let fonts

  /** Returns the document's `html`, and the `missingPhotoCount` of photos that could not be downloaded or decrypted. */
  async function renderDocument (book, pages, { previewWidth, onProgress }) {
    const photos = [...new Map(pages.flatMap((page) => page.photos).map((photo) => [photo.id, photo])).values()]
    const urisByMediaId = new Map()
    for (const [index, photo] of photos.entries()) {
      const [{ value: uri }] = await Promise.allSettled([media.getImageUri(photo, 'content')])
      if (uri) urisByMediaId.set(photo.id, uri)
      // The printer's own work counts as the last step.
      onProgress?.((index + 1) / (photos.length + 1))
    }
    fonts ??= await adapters.printer.loadFonts()
    return { html: renderPages(pages, { book, fonts, urisByMediaId, previewWidth }), missingPhotoCount: photos.length - urisByMediaId.size }
  }

  /** @param {PrintCallbacks} [callbacks] */
  async function renderVolume (book, volumeIndex, { onProgress, confirmMissingPhotos } = {}) {
    const { html, missingPhotoCount } = await renderDocument(book, book.volumes[volumeIndex], { onProgress })
    if (missingPhotoCount > 0 && !await confirmMissingPhotos?.(missingPhotoCount)) {
      throw new KinleafError('book_photos_missing', `missingPhotoCount is ${missingPhotoCount} in volumeIndex ${volumeIndex}`)
    }
    return html
  }

  /** Returns the URI of a temporary file, which the caller removes. */
  async function createPdf (book, volumeIndex, callbacks) {
    const baseName = getFileBaseName(book.options.title, volumeIndex, book.volumes.length)
    return adapters.printer.createPdf(await renderVolume(book, volumeIndex, callbacks), { ...PAPER_SIZES[book.options.paperSize], baseName })
  }

  return {
    renderVolume,
    createPdf,
    renderPreview: (book, page, previewWidth) => renderDocument(book, [page], { previewWidth }),

    async printVolume (book, volumeIndex, callbacks) {
      await adapters.printer.printHtml(await renderVolume(book, volumeIndex, callbacks), PAPER_SIZES[book.options.paperSize])
    },

    /** Hands a volume's PDF to the share sheet. */
    async exportVolume (book, volumeIndex, callbacks) {
      const uri = await createPdf(book, volumeIndex, callbacks)
      try {
        await adapters.fileExport.shareFile({ uri, mimeType: PDF_MIME_TYPE })
      } finally {
        await adapters.files.removeFile(uri)
      }
    }
  }
}
