import { MEMORY_TOPICS } from './topics.js'
import { useLibraryPages } from './useLibraryPages.js'
import { useLibraryQuery } from './useLibraryQuery.js'

export function useMemory (id) {
  return useLibraryQuery({ key: ['memory', id], topics: MEMORY_TOPICS, load: ({ memories }) => id && memories.getMemory(id) })
}

export function useMemoryPages () {
  return useLibraryPages({ key: ['memoryPages'], topics: MEMORY_TOPICS, load: ({ memories }, page) => memories.listMemories(page) })
}
