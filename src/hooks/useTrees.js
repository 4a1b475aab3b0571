import { useIsFocused } from 'expo-router'
import { TREE_TOPICS } from './topics.js'
import { useLibraryQuery } from './useLibraryQuery.js'

export function useTrees () {
  return useLibraryQuery({ key: ['trees'], topics: ['tree', 'collection'], load: ({ trees }) => trees.listTrees() })
}

export function useTree (id) {
  return useLibraryQuery({ key: ['tree', id], topics: ['tree', 'collection'], load: ({ trees }) => id && trees.getTree(id) })
}

// A tree can be large, so a covered screen postpones reading it until it is shown again.

export function useTreeGraph (id) {
  return useLibraryQuery({ key: ['treeGraph', id], topics: TREE_TOPICS, enabled: useIsFocused(), load: ({ trees }) => trees.getTreeGraph(id) })
}

export function useTreePreview (id) {
  return useLibraryQuery({ key: ['treePreview', id], topics: TREE_TOPICS, enabled: useIsFocused(), load: ({ trees }) => trees.getTreePreview(id) })
}
