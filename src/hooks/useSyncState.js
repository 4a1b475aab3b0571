import { useLibrary } from './useLibrary.js'
import { useObservable } from './useObservable.js'

/** @returns {import('../sync/syncEngine.js').SyncState} */
export const useSyncState = () => useObservable(useLibrary().sync)
