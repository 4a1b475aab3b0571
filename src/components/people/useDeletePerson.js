import { useAction, useConfirm, useLibrary } from '../../hooks/index.js'
import { showToast } from '../ui/index.js'

/** Returns an action that asks, then deletes the person passed to `run`. */
export function useDeletePerson (onDeleted) {
  const { people } = useLibrary()
  const confirm = useConfirm()
  return useAction(async (person) => {
    const isConfirmed = await confirm({
      title: `Delete ${person.name}?`,
      message: `Their details and your notes about them are removed from all your devices${person.collections.length > 0 ? ', and from the trees you share' : ''}. Memories they are in are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed) return
    await people.deletePerson(person.id)
    showToast(`${person.name} was deleted`)
    onDeleted?.()
  })
}
