import { useContext } from 'react'
import { LibraryContext } from '../state/contexts.js'

/** @returns {import('../services/library/openLibrary.js').Library} null on the onboarding screens. */
export const useLibrary = () => useContext(LibraryContext)
