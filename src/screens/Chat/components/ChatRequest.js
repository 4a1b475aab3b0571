import { EmptyState } from '../../../components/ui/index.js'
import { getMemberName, getOwner } from '../../../domain/sharing/sharingText.js'
import { useAction, useLibrary } from '../../../hooks/index.js'
import { useExitChat } from '../useExitChat.js'

export function ChatRequest ({ chat }) {
  const { members } = useLibrary()
  const { blockSender } = useExitChat(chat)
  const accept = useAction(() => members.acceptInvitation(chat.id))
  const owner = getOwner(chat)
  return (
    <EmptyState
      icon='mail-unread'
      tone='secondary'
      title={`${getMemberName(owner)} ${chat.isDirect ? 'wants to message you' : 'added you to a group'}`}
      message={`Their address is ${owner.email}. Accept to read and reply, or block them if you don’t know who this is.`}
      action={{ label: 'Accept', isLoading: accept.isPending, onPress: accept.run }}
      secondaryAction={{ label: 'Block', onPress: blockSender }}
    />
  )
}
