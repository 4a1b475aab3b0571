import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useLibrary } from './useLibrary.js'

const flattenPages = ({ pages }) => pages.flat()

/**
 * The paged twin of `useLibraryQuery`. `data` holds the items of all loaded pages; pass `loadMore` to a list's `onEndReached`.
 * @template T
 * @param {object} options Those of `useLibraryQuery`, and:
 * @param {(library: object, page: { offset: number, limit: number }) => Promise<T[]>} options.load Fewer than `limit` items end the list.
 * @param {number} [options.pageSize]
 */
export function useLibraryPages ({ key, topics, load, pageSize = 50, enabled = true, keepPrevious = false }) {
  const library = useLibrary()
  const { data, error, isPending, isError, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(library, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => lastPage.length < pageSize ? null : pages.length * pageSize,
    select: flattenPages,
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined
  })

  async function loadMore () {
    if (!hasNextPage) return
    const result = await fetchNextPage({ cancelRefetch: false })
    // During a reload the first call only waits for that reload.
    if (result.hasNextPage && result.data.length === data.length) await fetchNextPage({ cancelRefetch: false })
  }

  return { data, error, isPending, isError, isPlaceholderData, hasNextPage, loadMore, refetch }
}
