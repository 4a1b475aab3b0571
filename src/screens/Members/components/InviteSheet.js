import { useRouter } from 'expo-router'
import { useState } from 'react'
import { z } from 'zod'
import { SharingExplainer } from '../../../components/sharing/SharingExplainer.js'
import { Banner, Button, SegmentedControl, Sheet, Text, TextField, getErrorMessage, showToast } from '../../../components/ui/index.js'
import { useAction, useLibrary } from '../../../hooks/index.js'

const ROLE_OPTIONS = [{ value: 'viewer', label: 'Viewer' }, { value: 'editor', label: 'Editor' }]
const ROLE_HINTS = { viewer: 'Can read, comment, react and start threads.', editor: 'Can also add and change things, but can’t invite anyone.' }
const FULL_GROUP_MESSAGE = 'A group holds up to 100 people, and this one is full.'
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like rosa@example.org.'

export function InviteSheet ({ collection, isOpen, onClose }) {
  const router = useRouter()
  const { members } = useLibrary()
  const [email, setEmail] = useState('')
  const isChat = collection.kind === 'chat'
  const [role, setRole] = useState(isChat ? 'editor' : 'viewer')
  const [error, setError] = useState(null)
  const isOverLimit = !isChat && error?.code === 'member_limit_exceeded'

  const invite = useAction(async () => {
    if (!z.email().safeParse(email.trim()).success) return setError({ text: INVALID_EMAIL_MESSAGE })
    setError(null)
    const { isMailSent } = await members.inviteMember(collection.id, { email, role })
    showToast(isMailSent ? 'Invitation sent' : 'Invited, but the e-mail couldn’t be sent. Let them know yourself.', { tone: isMailSent ? 'success' : 'info' })
    setEmail('')
    onClose()
  }, { onError: (cause) => setError({ code: cause.code, text: isChat && cause.code === 'member_limit_exceeded' ? FULL_GROUP_MESSAGE : getErrorMessage(cause) }) })

  function openPlans () {
    onClose()
    router.push('/plans')
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Invite someone'>
      <TextField label='E-mail address' inputMode='email' autoCapitalize='none' autoCorrect={false} value={email} onChangeText={setEmail} error={isOverLimit ? undefined : error?.text} hint='They don’t need to have Kinleaf yet.' />
      {!isChat && <SegmentedControl label='Role' options={ROLE_OPTIONS} value={role} onChange={setRole} />}
      <Text variant='secondary'>{isChat ? 'They’ll be able to read the earlier messages too.' : ROLE_HINTS[role]}</Text>
      {!isChat && <SharingExplainer kind={collection.kind} />}
      {isOverLimit && <Banner icon='people-outline' message={error.text} action={{ label: 'See plans', onPress: openPlans }} />}
      <Button label='Send invitation' isLoading={invite.isPending} onPress={invite.run} />
    </Sheet>
  )
}
