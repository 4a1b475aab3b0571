import { NameField } from '../../components/account/NameField.js'
import { useAccountForm } from '../../components/account/useAccountForm.js'
import { Banner, Button, FormScreen, getErrorMessage, Header } from '../../components/ui/index.js'
import { nameFormSchema } from '../../domain/accountForms.js'
import { useAccount, useAccountState, useAdapters, useDiscardGuard, useGoBack } from '../../hooks/index.js'

export default function ProfileEditor () {
  const account = useAccount()
  const { user } = useAccountState()
  const { haptics } = useAdapters()
  const goBack = useGoBack()
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: nameFormSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: ({ displayName }) => account.setDisplayName(displayName)
  })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)

  async function saveName () {
    if (!await submitForm()) return
    haptics.signalSuccess()
    allowLeaving()
    goBack()
  }

  return (
    <FormScreen header={<Header leading='close' title='Your profile' />} footer={<Button label='Save' isLoading={isPending} onPress={saveName} />}>
      <NameField control={form.control} onSubmit={saveName} />
      {error && <Banner icon='alert-circle-outline' message={getErrorMessage(error)} />}
    </FormScreen>
  )
}
