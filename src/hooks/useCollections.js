import { MEMORY_TOPICS } from './topics.js'
import { useLibrary } from './useLibrary.js'
import { useLibraryQuery } from './useLibraryQuery.js'
import { useObservable } from './useObservable.js'

export const POST_TOPICS = ['post', 'comment', 'reaction', ...MEMORY_TOPICS]

/** Returns the shared trees and collections of memories, invitations included. */
export function useCollections () {
  return useObservable(useLibrary().directory).collections.filter((collection) => collection.kind !== 'chat')
}

export function useOpenCollections () {
  return useCollections().filter((collection) => collection.state === 'active' && collection.problem === null)
}

/** @returns {import('../sync/collections/directory.js').Collection | undefined} */
export function useCollection (id) {
  return useObservable(useLibrary().directory).collections.find((collection) => collection.id === id)
}

export function useCollectionSummary (id) {
  return useLibraryQuery({ key: ['collectionSummary', id], topics: ['tree', ...MEMORY_TOPICS], load: ({ collections }) => collections.getSummary(id) })
}
