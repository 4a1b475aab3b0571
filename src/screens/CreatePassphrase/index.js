import { NewPassphraseStep } from '../../components/account/NewPassphraseStep.js'
import { SetupHeader } from '../../components/account/SetupHeader.js'
import { useAccount } from '../../hooks/index.js'

export default function CreatePassphrase () {
  const account = useAccount()
  return (
    <NewPassphraseStep
      header={<SetupHeader />}
      title='Choose a recovery passphrase'
      message='It opens your album on a new phone. Four or five unrelated words work well.'
      submitLabel='Create my album'
      pendingLabel='Locking your album…'
      onSubmit={account.createKeys}
    />
  )
}
