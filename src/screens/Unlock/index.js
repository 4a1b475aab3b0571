import { AccountStep } from '../../components/account/AccountStep.js'
import { PassphraseField } from '../../components/account/PassphraseField.js'
import { SetupHeader } from '../../components/account/SetupHeader.js'
import { useAccountForm } from '../../components/account/useAccountForm.js'
import { Button, Card, Text } from '../../components/ui/index.js'
import { unlockFormSchema } from '../../domain/accountForms.js'
import { getFirstName } from '../../domain/personRules.js'
import { useAccount, useAccountState } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'

export default function Unlock () {
  const styles = useStyles(createStyles)
  const account = useAccount()
  const { user } = useAccountState()
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: unlockFormSchema,
    defaultValues: { passphrase: '' },
    onSubmit: ({ passphrase }) => account.unlockVault(passphrase),
    fieldNamesByErrorCode: { wrong_passphrase: 'passphrase' }
  })
  return (
    <AccountStep
      header={<SetupHeader />}
      icon='lock-closed-outline'
      tone='secondary'
      title={user.displayName ? `Welcome back, ${getFirstName(user.displayName)}` : 'Welcome back'}
      message='Your album is locked. Enter your recovery passphrase once to open it on this phone.'
      error={error}
      footer={<Button label={isPending ? 'Opening your album…' : 'Unlock'} isLoading={isPending} onPress={submitForm} />}
    >
      <PassphraseField
        control={form.control}
        name='passphrase'
        label='Recovery passphrase'
        autoFocus
        autoComplete='current-password'
        returnKeyType='go'
        onSubmitEditing={submitForm}
      />
      <Card tone='muted' style={styles.help}>
        <Text variant='labelStrong'>Can’t remember it?</Text>
        <Text variant='secondary'>
          We never see your passphrase, so we can’t reset it. Look in your password manager, and stay signed in on any phone that still has your album.
        </Text>
      </Card>
    </AccountStep>
  )
}

const createStyles = ({ spacing }) => ({
  help: { gap: spacing.xs, marginTop: spacing.sm }
})
