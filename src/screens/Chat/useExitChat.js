import { useAction, useConfirm, useGoBack, useLibrary } from '../../hooks/index.js'

const KEPT_TEXT = 'What you wrote is kept in your memories.'

/** Returns `leaveChat` and `blockSender`. Each asks first, and then closes the screen. */
export function useExitChat (chat) {
  const { chats, members } = useLibrary()
  const confirm = useConfirm()
  const goBack = useGoBack()

  const exitChat = useAction(async (confirmation, sendRequest) => {
    if (!await confirm({ ...confirmation, isDestructive: true })) return
    await sendRequest()
    goBack()
  })

  const consequence = chat.role === 'owner' && !chat.isReadOnly ? 'You started it, so the others can still read it but can’t write any more.' : 'Its messages leave your devices.'
  return {
    leaveChat: () => exitChat.run({ title: 'Leave this chat?', message: `${consequence} ${KEPT_TEXT}`, confirmLabel: 'Leave' }, () => members.leaveCollection(chat.id)),
    blockSender: () => exitChat.run({
      title: 'Block this person?',
      message: `They can’t message you again unless you start a chat with them.${chat.isRequest ? '' : ` ${KEPT_TEXT}`}`,
      confirmLabel: 'Block'
    }, () => chats.blockSender(chat))
  }
}
