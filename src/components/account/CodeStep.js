import { useEffect, useEffectEvent } from 'react'
import { useWatch } from 'react-hook-form'
import { CODE_LENGTH, codeFormSchema } from '../../domain/accountForms.js'
import { useAccount, useAction } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Button, FormTextField, showToast } from '../ui/index.js'
import { AccountStep } from './AccountStep.js'
import { useAccountForm } from './useAccountForm.js'

const FIELD_NAMES_BY_ERROR_CODE = { code_invalid: 'code', code_expired: 'code', code_attempts_exceeded: 'code' }

/**
 * Takes the code that was sent to `email`, and submits it as soon as it is complete.
 * @param {{ email: string, header: import('react').ReactNode, onSubmit: (code: string) => Promise<unknown> }} props
 */
export function CodeStep ({ email, header, onSubmit }) {
  const styles = useStyles(createStyles)
  const account = useAccount()
  const { form, submitForm, isPending, error } = useAccountForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
    fieldNamesByErrorCode: FIELD_NAMES_BY_ERROR_CODE
  })
  const code = useWatch({ control: form.control, name: 'code' })
  const handleCompleteCode = useEffectEvent(() => submitForm())

  useEffect(() => {
    if (codeFormSchema.safeParse({ code }).success) handleCompleteCode()
  }, [code])

  const { run: resendCode, isPending: isResending } = useAction(async () => {
    await account.requestCode(email)
    form.reset()
    showToast('A new code is on its way.')
  })

  return (
    <AccountStep
      header={header}
      icon='mail-open-outline'
      title='Check your e-mail'
      message={`We sent a six-digit code to ${email}. It works for 10 minutes.`}
      error={error}
      footer={<Button label='Continue' isLoading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name='code'
        label='Six-digit code'
        autoFocus
        inputMode='numeric'
        autoComplete='one-time-code'
        placeholder={'·'.repeat(CODE_LENGTH)}
        maxFontSizeMultiplier={1.3}
        onSubmitEditing={submitForm}
        inputStyle={styles.code}
      />
      <Button variant='text' label='Send a new code' icon='refresh' isCompact isLoading={isResending} onPress={resendCode} />
    </AccountStep>
  )
}

const createStyles = ({ typography }) => ({
  code: { ...typography.code, minHeight: 64, textAlign: 'center' }
})
