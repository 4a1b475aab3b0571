import { useContext } from 'react'
import { AdaptersContext } from '../state/contexts.js'

/** Returns the adapters that the entry point passed to `registerApp`. */
export const useAdapters = () => useContext(AdaptersContext)
