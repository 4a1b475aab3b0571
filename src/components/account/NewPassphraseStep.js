import { createPassphraseFormSchema } from '../../domain/accountForms.js'
import { useAccountState } from '../../hooks/index.js'
import { scorePassphrase } from '../../services/account/scorePassphrase.js'
import { Banner, Button } from '../ui/index.js'
import { AccountStep } from './AccountStep.js'
import { PassphraseField } from './PassphraseField.js'
import { StrengthMeter } from './StrengthMeter.js'
import { useAccountForm } from './useAccountForm.js'

/** Takes a strong passphrase twice. Also takes `header`, `title` and `message` of AccountStep. */
export function NewPassphraseStep ({ submitLabel, pendingLabel, onSubmit, ...props }) {
  const { user } = useAccountState()
  const getScore = (passphrase) => scorePassphrase(passphrase, user)
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: createPassphraseFormSchema(getScore),
    defaultValues: { passphrase: '', confirmation: '' },
    onSubmit: ({ passphrase }) => onSubmit(passphrase)
  })

  return (
    <AccountStep
      icon='key-outline'
      tone='secondary'
      error={error}
      footer={<Button label={isPending ? pendingLabel : submitLabel} isLoading={isPending} onPress={submitForm} />}
      {...props}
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
