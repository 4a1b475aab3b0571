import { useRouter } from 'expo-router'
import { useAction, useConfirm, useLibrary } from '../../hooks/index.js'
import { showToast } from '../ui/index.js'
import { useGedcomExport } from './useGedcomExport.js'

/** Returns a function that lists the Rename, Export and Delete entries of a tree's menu. */
export function useTreeActions (onDeleted) {
  const router = useRouter()
  const { collections, trees } = useLibrary()
  const confirm = useConfirm()
  const exportGedcom = useGedcomExport()

  const deleteTree = useAction(async (tree) => {
    const isConfirmed = await confirm({
      title: `Delete ${tree.name}?`,
      message: `The tree and its links are removed from all your devices${tree.collections.length > 0 ? ', and it is no longer shared' : ''}. The people in it, and their memories, are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed) return
    for (const { id } of tree.collections) await collections.deleteCollection(id)
    await trees.deleteTree(tree.id)
    showToast(`${tree.name} was deleted`)
    onDeleted?.()
  })

  return (tree) => [
    tree.canEdit && { label: 'Rename', icon: 'create-outline', onPress: () => router.push(`/tree/${tree.id}/edit`) },
    { label: 'Export as GEDCOM', icon: 'share-outline', onPress: () => exportGedcom(tree.id) },
    tree.canDelete && { label: 'Delete tree', icon: 'trash-outline', isDestructive: true, onPress: () => deleteTree.run(tree) }
  ].filter(Boolean)
}
