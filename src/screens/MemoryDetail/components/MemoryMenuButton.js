import { useState } from 'react'
import { ShareMemorySheet } from '../../../components/sharing/ShareMemorySheet.js'
import { IconButton, showToast } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useConfirm, useGoBack, useLibrary } from '../../../hooks/index.js'

export function MemoryMenuButton ({ memory }) {
  const { memories } = useLibrary()
  const confirm = useConfirm()
  const goBack = useGoBack()
  const openActionMenu = useActionMenu()
  const [isSharing, setIsSharing] = useState(false)

  const deleteMemory = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this memory?',
      message: `It is removed from all your devices${memory.collections.length > 0 ? ', and for everyone it is shared with' : ''}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed) return
    await memories.deleteMemory(memory.id)
    showToast('Memory deleted')
    goBack()
  })

  const actions = [
    { label: 'Share in a collection', icon: 'people-outline', onPress: () => setIsSharing(true) },
    memory.canDelete && { label: 'Delete memory', icon: 'trash-outline', isDestructive: true, onPress: deleteMemory.run }
  ].filter(Boolean)

  return (
    <>
      <IconButton icon='ellipsis-horizontal' label='More' onPress={() => openActionMenu({ actions })} />
      <ShareMemorySheet memory={memory} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </>
  )
}
