import { useRouter } from 'expo-router'
import { useState } from 'react'
import { ConnectionBanner } from '../../components/chat/ConnectionBanner.js'
import { ContactPicker } from '../../components/chat/ContactPicker.js'
import { Button, FormScreen, Header, SegmentedControl, TextField, showToast } from '../../components/ui/index.js'
import { MAX_NAME_LENGTH } from '../../domain/limits.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useIsConnected } from '../../hooks/useChats.js'

const KIND_OPTIONS = [{ value: false, label: 'One person', icon: 'person-outline' }, { value: true, label: 'Group', icon: 'people-outline' }]

export default function NewChat () {
  const router = useRouter()
  const { chats } = useLibrary()
  const isConnected = useIsConnected()
  const [isGroup, setIsGroup] = useState(false)
  const [name, setName] = useState('')
  const [nameError, setNameError] = useState()
  const [emails, setEmails] = useState([])
  const selectedEmails = isGroup ? emails : emails.slice(-1)

  function toggleEmail (email) {
    if (!isGroup) return setEmails([email])
    setEmails(emails.includes(email) ? emails.filter((otherEmail) => otherEmail !== email) : [...emails, email])
  }

  const startChat = useAction(async () => {
    if (!isGroup) return router.replace(`/chat/${await chats.openDirectChat(selectedEmails[0])}`)
    if (name.trim() === '') return setNameError('Give the group a name.')
    const { chatId, failedEmails } = await chats.createGroup({ name, emails })
    if (failedEmails.length > 0) showToast(`Couldn’t add ${failedEmails.join(', ')}. Try again under Members.`, { tone: 'error' })
    router.replace(`/chat/${chatId}`)
  })

  const footer = <Button label={isGroup ? 'Create group' : 'Start chat'} isDisabled={!isConnected || emails.length === 0} isLoading={startChat.isPending} onPress={startChat.run} />
  return (
    <FormScreen header={<Header title='New chat' leading='close' hasSyncBanner={false} />} footer={footer}>
      <ConnectionBanner />
      <SegmentedControl label='Kind of chat' options={KIND_OPTIONS} value={isGroup} onChange={setIsGroup} />
      {isGroup && <TextField label='Group name' maxLength={MAX_NAME_LENGTH} value={name} onChangeText={setName} error={name.trim() === '' ? nameError : undefined} />}
      <ContactPicker selectedEmails={selectedEmails} onToggle={toggleEmail} isMultiple={isGroup} />
    </FormScreen>
  )
}
