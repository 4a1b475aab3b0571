import { useState } from 'react'
import { AccountStep } from '../../components/account/AccountStep.js'
import { CodeStep } from '../../components/account/CodeStep.js'
import { Button, Header, showToast } from '../../components/ui/index.js'
import { useAccount, useAccountState, useAction, useGoBack } from '../../hooks/index.js'

/** Signs in again after the server ended the session, and keeps this device's album and queue. */
export default function RenewSession () {
  const account = useAccount()
  const { user } = useAccountState()
  const goBack = useGoBack()
  const [isCodeSent, setIsCodeSent] = useState(false)
  const { run: sendCode, isPending } = useAction(async () => {
    await account.requestCode(user.email)
    setIsCodeSent(true)
  })

  async function renewSession (code) {
    await account.renewSession(code)
    showToast('You’re signed in again.')
    goBack()
  }

  const header = <Header hasSyncBanner={false} />
  if (isCodeSent) return <CodeStep email={user.email} header={header} onSubmit={renewSession} />

  return (
    <AccountStep
      header={header}
      icon='key-outline'
      title='Sign in again'
      message={`Everything on this phone is safe. To carry on syncing, we’ll send a code to ${user.email}.`}
      footer={<Button label='Send me a code' isLoading={isPending} onPress={sendCode} />}
    />
  )
}
