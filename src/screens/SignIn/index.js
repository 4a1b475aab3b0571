import { useState } from 'react'
import { AccountStep } from '../../components/account/AccountStep.js'
import { CodeStep } from '../../components/account/CodeStep.js'
import { useAccountForm } from '../../components/account/useAccountForm.js'
import { Button, FormTextField, Header } from '../../components/ui/index.js'
import { emailFormSchema } from '../../domain/accountForms.js'
import { useAccount, useBackButton } from '../../hooks/index.js'

export default function SignIn () {
  const account = useAccount()
  const [codeRecipient, setCodeRecipient] = useState(null)
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit ({ email }) {
      await account.requestCode(email)
      setCodeRecipient(email)
    }
  })
  const returnToEmail = () => setCodeRecipient(null)
  useBackButton(codeRecipient !== null, returnToEmail)

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} header={<Header onLeadingPress={returnToEmail} />} onSubmit={(code) => account.signIn(codeRecipient, code)} />
  }

  return (
    <AccountStep
      header={<Header />}
      icon='mail-outline'
      title='What’s your e-mail?'
      message='New here or coming back, we’ll send you a code to sign in.'
      error={error}
      footer={<Button label='Send me a code' isLoading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name='email'
        label='E-mail address'
        placeholder='name@example.com'
        autoFocus
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='send'
        onSubmitEditing={submitForm}
      />
    </AccountStep>
  )
}
