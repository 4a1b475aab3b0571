import { useLibrary } from './useLibrary.js'
import { useObservable } from './useObservable.js'

/** Returns the media that is not backed up yet. */
export const useUploads = () => useObservable(useLibrary().uploads).uploads
