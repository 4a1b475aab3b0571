import { getErrorMessage } from '../errorMessages/index.js'
import { EmptyState } from './EmptyState.js'

/** @param {{ error: Error, onRetry: () => void, title?: string }} props */
export function ErrorState ({ error, onRetry, title = 'This didn’t load' }) {
  return (
    <EmptyState
      icon='alert-circle-outline'
      tone='warning'
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  )
}
