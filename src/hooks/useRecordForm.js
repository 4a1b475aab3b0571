import { useForm } from 'react-hook-form'
import { getErrorMessage, showToast } from '../components/ui/index.js'
import { useAction } from './useAction.js'
import { useAdapters } from './useAdapters.js'
import { useDiscardGuard } from './useDiscardGuard.js'

/**
 * The form of an editor screen. The service validates, and its `fieldErrors` appear beside the fields.
 * @template Result
 * @param {{ defaultValues: object, save: (values: object) => Promise<Result>, onSaved: (result: Result) => void }} options
 */
export function useRecordForm ({ defaultValues, save, onSaved }) {
  const { haptics } = useAdapters()
  const form = useForm({ defaultValues })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)

  function showErrors (error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {})
    if (fieldErrors.length === 0) showToast(getErrorMessage(error), { tone: 'error' })
    fieldErrors.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }))
  }

  const submit = useAction(form.handleSubmit(async (values) => {
    const result = await save(values)
    haptics.signalSuccess()
    allowLeaving()
    onSaved(result)
  }), { onError: showErrors })

  return { form, submit, allowLeaving }
}
