import { IconButton, showToast } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useConfirm, useGoBack, useLibrary } from '../../../hooks/index.js'

export function MemoryMenuButton ({ memory }) {
  const { memories } = useLibrary()
  const confirm = useConfirm()
  const goBack = useGoBack()
  const openActionMenu = useActionMenu()

  const deleteMemory = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this memory?',
      message: 'It is removed from all your devices. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed) return
    await memories.deleteMemory(memory.id)
    showToast('Memory deleted')
    goBack()
  })

  const actions = [{ label: 'Delete memory', icon: 'trash-outline', isDestructive: true, onPress: deleteMemory.run }]
  return <IconButton icon='ellipsis-horizontal' label='More' onPress={() => openActionMenu({ actions })} />
}
