import { NewPassphraseStep } from '../../components/account/NewPassphraseStep.js'
import { Header, showToast } from '../../components/ui/index.js'
import { useAccount, useGoBack } from '../../hooks/index.js'

export default function ChangePassphrase () {
  const account = useAccount()
  const goBack = useGoBack()

  async function changePassphrase (passphrase) {
    await account.changePassphrase(passphrase)
    showToast('Your passphrase was changed')
    goBack()
  }

  return (
    <NewPassphraseStep
      header={<Header />}
      title='Change your passphrase'
      message='You don’t need the old one. It stops working, and your devices stay signed in.'
      submitLabel='Change passphrase'
      pendingLabel='Changing it…'
      onSubmit={changePassphrase}
    />
  )
}
