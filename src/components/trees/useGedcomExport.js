import { useAction, useActionMenu, useLibrary } from '../../hooks/index.js'

/** Returns a function that asks whether private notes go in, and offers a tree as a GEDCOM file. */
export function useGedcomExport () {
  const { imports } = useLibrary()
  const openActionMenu = useActionMenu()
  const share = useAction(imports.shareGedcom)

  return (treeId) => openActionMenu({
    title: 'Anyone who gets the file can read it',
    actions: [
      { label: 'Export without my notes', icon: 'share-outline', onPress: () => share.run(treeId) },
      { label: 'Export with my private notes', icon: 'lock-open-outline', onPress: () => share.run(treeId, { includePrivateNotes: true }) }
    ]
  })
}
