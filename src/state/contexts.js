import { createContext } from 'react'

export const AdaptersContext = createContext(null)
export const AccountContext = createContext(null)
export const LibraryContext = createContext(null)

/** True inside a Sheet, where a text field must be the sheet's own input to rise with the keyboard. */
export const IsInSheetContext = createContext(false)
