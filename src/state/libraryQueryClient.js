import { QueryClient } from '@tanstack/react-query'

const RELOAD_INTERVAL_MS = 200

/** Queries read the local database, so they run offline and go stale only through `subscribeToInvalidation`. */
export function createLibraryQueryClient () {
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } } })
}

/**
 * Reloads each query whose `meta.topics` include a topic that `records` reports. A running load is never cancelled:
 * the changes that arrive during it cause one more load, so a long sync cannot starve a screen.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToInvalidation (queryClient, records) {
  const queryCache = queryClient.getQueryCache()
  const outdatedQueries = new Set()
  const reloadingQueries = new Set()

  async function reloadQuery (query) {
    const filters = { predicate: (candidate) => candidate === query }
    reloadingQueries.add(query)
    // A load that is already running may have read the database before the change.
    if (query.state.fetchStatus === 'fetching') await queryClient.refetchQueries(filters, { cancelRefetch: false })
    while (outdatedQueries.delete(query)) {
      await queryClient.invalidateQueries(filters)
      if (outdatedQueries.has(query)) await new Promise((resolve) => setTimeout(resolve, RELOAD_INTERVAL_MS))
    }
    reloadingQueries.delete(query)
  }

  return records.subscribe(({ topics }) => {
    const affectedQueries = queryCache.findAll({ predicate: (query) => query.meta?.topics.some((topic) => topics.includes(topic)) })
    for (const query of affectedQueries) {
      if (query.getObserversCount() === 0) {
        // Removed, not marked stale, so that an editor never opens with outdated values.
        queryCache.remove(query)
      } else {
        outdatedQueries.add(query)
        if (!reloadingQueries.has(query)) reloadQuery(query)
      }
    }
  })
}
