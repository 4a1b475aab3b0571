/**
 * The canvas's toolbar, from left to right. `requiresEditing` hides a button from those who may only view the tree.
 * @type {{ label: string, icon: string, requiresEditing?: boolean, onPress: (context: { tree: object, router: object, addPerson: () => void }) => void }[]}
 */
export const TOOLBAR_ITEMS = [
  { label: 'Add', icon: 'person-add-outline', requiresEditing: true, onPress: ({ addPerson }) => addPerson() },
  { label: 'Import', icon: 'download-outline', requiresEditing: true, onPress: ({ tree, router }) => router.push(`/import?treeId=${tree.id}`) },
  { label: 'Timeline', icon: 'time-outline', onPress: ({ tree, router }) => router.push(`/tree/${tree.id}/timeline`) },
  { label: 'Share', icon: 'share-outline', onPress: ({ tree, router }) => router.push(`/tree/${tree.id}/share`) },
  { label: 'Book', icon: 'book-outline', onPress: ({ tree, router }) => router.push(`/book/tree/${tree.id}`) }
]
