export const BOOK_MESSAGES = {
  book_photos_missing: 'The book wasn’t made. Try again when you’re online, so its photos can be fetched.'
}
