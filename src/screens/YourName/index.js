import { AccountStep } from '../../components/account/AccountStep.js'
import { NameField } from '../../components/account/NameField.js'
import { SetupHeader } from '../../components/account/SetupHeader.js'
import { useAccountForm } from '../../components/account/useAccountForm.js'
import { Button } from '../../components/ui/index.js'
import { nameFormSchema } from '../../domain/accountForms.js'
import { useAccount } from '../../hooks/index.js'

export default function YourName () {
  const account = useAccount()
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: nameFormSchema,
    defaultValues: { displayName: '' },
    onSubmit: ({ displayName }) => account.setDisplayName(displayName)
  })
  return (
    <AccountStep
      header={<SetupHeader />}
      icon='person-outline'
      title='What should we call you?'
      message='Every family album starts with the person who keeps it.'
      error={error}
      footer={<Button label='Continue' isLoading={isPending} onPress={submitForm} />}
    >
      <NameField control={form.control} onSubmit={submitForm} />
    </AccountStep>
  )
}
