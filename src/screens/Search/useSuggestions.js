import { useLibraryQuery } from '../../hooks/index.js'

// Suggestions are optional, so each list is empty until it has loaded.

export function useTags () {
  return useLibraryQuery({ key: ['searchTags'], topics: ['personNote'], load: (library) => library.search.listTags() }).data ?? []
}

export function useRecentSearches () {
  return useLibraryQuery({ key: ['recentSearches'], topics: ['recentSearches'], load: (library) => library.search.listRecentSearches() }).data ?? []
}
