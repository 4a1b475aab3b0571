import { listRecords } from '../../storage/recordQueries.js'
import { createMediaEdit } from '../media/mediaService.js'
import { PDF_MIME_TYPE, createBookPrinting } from './bookPrinting.js'
import { createBookSources } from './bookSources.js'

export function createBooksService (library) {
  const { adapters, access, clock, records, media, createId } = library
  const { createPdf, ...printing } = createBookPrinting(library)

  records.addDeletionRule('book', async (transaction, bookIds) => {
    const deletedBooks = (await listRecords(transaction, 'book')).filter((book) => bookIds.includes(book.id))
    return deletedBooks.flatMap((book) => book.pdfMediaIds).map((id) => ({ entity: 'media', id, isDeleted: true }))
  })

  return {
    ...createBookSources(library),
    ...printing,

    /**
     * Stores the PDF of every volume, encrypted, in a collection. Returns the id of the `book` record.
     * @param {import('./bookPrinting.js').PrintCallbacks} [callbacks] `onProgress` covers all volumes.
     */
    async shareBook ({ source, book, collectionId }, { onProgress, confirmMissingPhotos } = {}) {
      const drafts = []
      try {
        for (const volumeIndex of book.volumes.keys()) {
          const uri = await createPdf(book, volumeIndex, { confirmMissingPhotos, onProgress: (progress) => onProgress?.((volumeIndex + progress) / book.volumes.length) })
          drafts.push(await media.createDraft({ kind: 'pdf', uri, mimeType: PDF_MIME_TYPE }))
        }
        const id = createId()
        const { title, coverStyle } = book.options
        const fields = { title, coverStyle, sourceType: source.type, sourceId: source.id, pageCount: book.pages.length, pdfMediaIds: drafts.map((draft) => draft.id), createdAt: clock.getCurrentTime() }
        await records.commit([{ entity: 'book', id, collectionId, fields }, ...drafts.map((draft) => ({ ...createMediaEdit(draft), collectionId }))])
        return id
      } finally {
        await media.releaseDrafts(drafts)
      }
    },

    listSharedBooks: () => records.list('book', { isDescending: true }),

    /** Returns a `book` record with its Access and the Media of its `volumes`, or null. */
    async getSharedBook (id) {
      const [book] = await access.addAccess('book', await records.getMany('book', [id]))
      return book ? { ...book, volumes: await records.getMany('media', book.pdfMediaIds) } : null
    },

    openSharedVolume: (pdfMedia) => media.withTemporaryCopy(pdfMedia, 'content', (file) => adapters.fileExport.shareFile(file)),

    deleteSharedBook: (id) => records.commit([{ entity: 'book', id, isDeleted: true }])
  }
}
