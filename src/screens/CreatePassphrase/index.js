import { AccountStep } from '../../components/account/AccountStep.js'
import { PassphraseField } from '../../components/account/PassphraseField.js'
import { SetupHeader } from '../../components/account/SetupHeader.js'
import { useAccountForm } from '../../components/account/useAccountForm.js'
import { Banner, Button } from '../../components/ui/index.js'
import { createPassphraseFormSchema } from '../../domain/accountForms.js'
import { useAccount, useAccountState } from '../../hooks/index.js'
import { scorePassphrase } from '../../services/account/scorePassphrase.js'
import { StrengthMeter } from './components/StrengthMeter.js'

export default function CreatePassphrase () {
  const account = useAccount()
  const { user } = useAccountState()
  const getScore = (passphrase) => scorePassphrase(passphrase, user)
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: createPassphraseFormSchema(getScore),
    defaultValues: { passphrase: '', confirmation: '' },
    onSubmit: ({ passphrase }) => account.createKeys(passphrase)
  })
  return (
    <AccountStep
      header={<SetupHeader />}
      icon='key-outline'
      tone='secondary'
      title='Choose a recovery passphrase'
      message='It opens your album on a new phone. Four or five unrelated words work well.'
      error={error}
      footer={<Button label={isPending ? 'Locking your album…' : 'Create my album'} isLoading={isPending} onPress={submitForm} />}
    >
      <Banner icon='warning-outline' message='We can’t reset it. If you lose both it and your phone, your album is gone. Write it down somewhere safe.' />
      <PassphraseField
        control={form.control}
        name='passphrase'
        label='Recovery passphrase'
        autoComplete='new-password'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <StrengthMeter control={form.control} getScore={getScore} />
      <PassphraseField
        control={form.control}
        name='confirmation'
        label='Type it again'
        autoComplete='new-password'
        returnKeyType='done'
        onSubmitEditing={submitForm}
      />
    </AccountStep>
  )
}
