import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useAction } from '../../hooks/index.js'
import { getErrorMessage } from '../ui/index.js'

/**
 * A form whose submission can be refused. A refusal listed in `fieldNamesByErrorCode` is shown at that field; any other becomes `error`.
 * @param {{ schema: import('zod').ZodType, defaultValues: object, onSubmit: (values: object) => Promise<unknown>, fieldNamesByErrorCode?: Record<string, string> }} options
 */
export function useAccountForm ({ schema, defaultValues, onSubmit, fieldNamesByErrorCode = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues })
  const [error, setError] = useState(null)

  function showRefusal (refusal) {
    const fieldName = fieldNamesByErrorCode[refusal.code]
    if (fieldName) form.setError(fieldName, { message: getErrorMessage(refusal) }, { shouldFocus: true })
    else setError(refusal)
  }

  const { run, isPending } = useAction(onSubmit, { onError: showRefusal })

  /** Resolves to whether the values were valid and accepted. */
  async function submitForm () {
    let isAccepted = false
    setError(null)
    await form.handleSubmit(async (values) => { isAccepted = await run(values) })()
    return isAccepted
  }

  return { form, submitForm, isPending, error }
}
