import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useLibrary, useToday } from '../../hooks/index.js'
import { SEARCH_TOPICS } from '../../services/search/searchService.js'

/** Each keystroke loads one screenful; scrolling loads more at a time. */
const FIRST_PAGE_SIZE = 12
const LATER_PAGE_SIZE = 40

function mergePages ({ pages }) {
  // A record that is added between two pages shifts the later one, which then repeats a result.
  const resultsByKey = new Map(pages.flatMap((page) => page.results).map((result) => [`${result.kind}:${result.id}`, result]))
  return { ...pages[0], results: [...resultsByKey.values()] }
}

/**
 * Searches as the user types. Each query has its own key, so a slow earlier one never replaces a later one,
 * and the previous results stay on screen until the next arrive.
 * @returns {{ data?: import('../../services/search/searchService.js').SearchPage & { queryText: string, filters: object } }}
 * `data` is null if there is nothing to search for.
 */
export function useSearchResults (queryText, filters) {
  const library = useLibrary()
  const today = useToday()
  const isEmpty = queryText === '' && Object.keys(filters).every((name) => name === 'kind')
  const { data, error, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['search', queryText, filters, today],
    async queryFn ({ pageParam: offset }) {
      const limit = offset === 0 ? FIRST_PAGE_SIZE : LATER_PAGE_SIZE
      return { ...await library.search.search(queryText, { filters, limit, offset, today }), queryText, filters }
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: mergePages,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    enabled: !isEmpty,
    meta: { topics: SEARCH_TOPICS }
  })

  const loadMore = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage])

  return { data: isEmpty ? null : data, error, loadMore, refetch }
}
