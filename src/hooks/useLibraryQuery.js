import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useLibrary } from './useLibrary.js'

/**
 * Reads from the library, and reads again when one of `topics` changes.
 * @template T
 * @param {object} options
 * @param {unknown[]} options.key Names the query, with every value that `load` depends on.
 * @param {string[]} options.topics Entity names, or other topics of `records.notifyChange`.
 * @param {(library: import('../services/library/openLibrary.js').Library) => Promise<T>} options.load
 * @param {boolean} [options.enabled]
 * @param {boolean} [options.keepPrevious] Keeps the previous key's data on screen while the new key loads.
 * @returns {import('@tanstack/react-query').UseQueryResult<T | null>}
 */
export function useLibraryQuery ({ key, topics, load, enabled = true, keepPrevious = false }) {
  const library = useLibrary()
  return useQuery({
    queryKey: key,
    queryFn: async () => await load(library) ?? null,
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined
  })
}
