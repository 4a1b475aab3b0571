import { useRouter } from 'expo-router'
import { useState } from 'react'
import { AccountStep } from '../../components/account/AccountStep.js'
import { CodeStep } from '../../components/account/CodeStep.js'
import { FactList } from '../../components/FactList.js'
import { Button, Header, showToast } from '../../components/ui/index.js'
import { useAccount, useAccountState, useAction, useConfirm } from '../../hooks/index.js'
import { useCollections } from '../../hooks/useCollections.js'

function listConsequences (sharedNames) {
  const sharedText = sharedNames.length > 0 ? `Others will lose ${sharedNames.join(', ')}. ` : ''
  return [
    { icon: 'trash-outline', tone: 'error', title: 'Your whole album goes', text: 'Every person, memory, photo and tree, from our servers within a day, and from this phone at once. Sign out on your other devices to clear them too.' },
    { icon: 'people-outline', tone: 'error', title: 'So does what you shared', text: `${sharedText}Chats that you started are deleted, and so is what you posted or added anywhere else.` },
    { icon: 'card-outline', tone: 'warning', title: 'A subscription isn’t cancelled', text: 'If you pay for a plan, cancel it in the App Store or Google Play, or you will still be charged.' }
  ]
}

export default function DeleteAccount () {
  const router = useRouter()
  const account = useAccount()
  const { user } = useAccountState()
  const confirm = useConfirm()
  const [isCodeSent, setIsCodeSent] = useState(false)
  const sharedNames = useCollections().filter(({ role, members }) => role === 'owner' && members.length > 1).map(({ details }) => `“${details.name}”`)

  const sendCode = useAction(async () => {
    await account.requestCode(user.email)
    setIsCodeSent(true)
  })

  async function deleteAccount (code) {
    if (!await confirm({ title: 'Delete your account for good?', message: 'This can’t be undone.', confirmLabel: 'Delete everything', isDestructive: true })) return
    await account.deleteAccount(code)
    showToast('Your account was deleted')
  }

  if (isCodeSent) return <CodeStep email={user.email} header={<Header title='Delete account' />} onSubmit={deleteAccount} />
  return (
    <AccountStep
      header={<Header />}
      icon='warning-outline'
      tone='error'
      title='Delete your account'
      message='We’ll e-mail you a code first, to be sure it’s you.'
      footer={
        <>
          <Button variant='secondary' icon='download-outline' label='Export everything first' onPress={() => router.push('/account/export')} />
          <Button variant='destructive' label='Send me a code' isLoading={sendCode.isPending} onPress={sendCode.run} />
        </>
      }
    >
      <FactList facts={listConsequences(sharedNames)} />
    </AccountStep>
  )
}
