import { useRouter } from 'expo-router'
import { useState } from 'react'
import { Button, IconButton, Sheet, TextField } from '../../../components/ui/index.js'
import { MAX_NAME_LENGTH } from '../../../domain/limits.js'
import { useAction, useActionMenu, useLibrary } from '../../../hooks/index.js'
import { useExitChat } from '../useExitChat.js'

export function ChatMenuButton ({ chat }) {
  const router = useRouter()
  const { collections } = useLibrary()
  const openActionMenu = useActionMenu()
  const { leaveChat, blockSender } = useExitChat(chat)
  const [isRenaming, setIsRenaming] = useState(false)
  const [name, setName] = useState(chat.details.name)
  const isOpenDirectChat = chat.isDirect && !chat.isReadOnly

  const renameGroup = useAction(async () => {
    await collections.updateDetails(chat.id, { name })
    setIsRenaming(false)
  })

  const actions = [
    isOpenDirectChat && { label: 'Challenge to a game', icon: 'extension-puzzle-outline', onPress: () => router.push(`/challenge/new?chatId=${chat.id}`) },
    { label: 'Members', icon: 'people-outline', onPress: () => router.push(`/collection/${chat.id}/members`) },
    !chat.isDirect && chat.role === 'owner' && { label: 'Rename group', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    isOpenDirectChat
      ? { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: blockSender }
      : { label: 'Leave chat', icon: 'exit-outline', isDestructive: true, onPress: leaveChat }
  ].filter(Boolean)

  return (
    <>
      <IconButton icon='ellipsis-horizontal' label='More' onPress={() => openActionMenu({ title: chat.title, actions })} />
      <Sheet isOpen={isRenaming} onClose={() => setIsRenaming(false)} title='Rename group'>
        <TextField label='Group name' maxLength={MAX_NAME_LENGTH} value={name} onChangeText={setName} />
        <Button label='Save' isDisabled={name.trim() === ''} isLoading={renameGroup.isPending} onPress={renameGroup.run} />
      </Sheet>
    </>
  )
}
