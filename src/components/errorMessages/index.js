import { ACCOUNT_MESSAGES } from './account.js'
import { BILLING_MESSAGES } from './billing.js'
import { CHAT_MESSAGES } from './chat.js'
import { BOOK_MESSAGES } from './books.js'
import { GENERAL_MESSAGES } from './general.js'
import { IMAGE_MESSAGES } from './images.js'
import { IMPORT_MESSAGES } from './imports.js'
import { MEDIA_MESSAGES } from './media.js'
import { SHARING_MESSAGES } from './sharing.js'
import { TREE_MESSAGES } from './trees.js'

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.'

/** One file per feature maps its error codes to a sentence, or to a function of the error that returns one. */
const MESSAGES_BY_CODE = {
  ...GENERAL_MESSAGES,
  ...TREE_MESSAGES,
  ...BOOK_MESSAGES,
  ...IMAGE_MESSAGES,
  ...MEDIA_MESSAGES,
  ...SHARING_MESSAGES,
  ...CHAT_MESSAGES,
  ...IMPORT_MESSAGES,
  ...BILLING_MESSAGES,
  ...ACCOUNT_MESSAGES
}

/** Returns the user's words for `error.code`. The error's own message is for developers and is never shown. */
export function getErrorMessage (error) {
  const message = MESSAGES_BY_CODE[error?.code] ?? FALLBACK_MESSAGE
  return typeof message === 'function' ? message(error) : message
}
