import { FormTextField } from '../ui/index.js'

/** The `displayName` field of `nameFormSchema`. */
export function NameField ({ control, onSubmit }) {
  return (
    <FormTextField
      control={control}
      name='displayName'
      label='Your name'
      hint='Family you share with will see this name.'
      autoFocus
      autoCapitalize='words'
      autoComplete='name'
      returnKeyType='done'
      onSubmitEditing={onSubmit}
    />
  )
}
