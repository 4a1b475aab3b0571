import { getDefaultOptions } from '../../src/domain/books/bookOptions.js'
import { layoutBook } from '../../src/domain/books/layoutBook.js'

/** Returns the `source` and the laid-out `book` of a tree, person, collection or year. */
export async function loadBook (library, sourceType, sourceId, { volumeLimits, ...options } = {}) {
  const source = await library.books.loadSource(sourceType, sourceId)
  return { source, book: layoutBook(source, { ...getDefaultOptions(source), ...options }, volumeLimits) }
}
