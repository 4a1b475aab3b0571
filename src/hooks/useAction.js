import { useRef, useState } from 'react'
import { getErrorMessage } from '../components/errorMessages/index.js'
import { showToast } from '../components/ui/Toast.js'
import { useAdapters } from './useAdapters.js'

const showFailureToast = (error) => showToast(getErrorMessage(error), { tone: 'error' })

/**
 * Wraps what a button does. `run` passes its arguments to `action`, ignores calls while one is pending,
 * never rejects, and resolves to whether the action succeeded.
 * @param {(...parameters: any[]) => Promise<unknown>} action
 * @param {{ onError?: (error: Error) => void }} [options] `onError` replaces the error toast.
 * @returns {{ run: (...parameters: any[]) => Promise<boolean>, isPending: boolean }}
 */
export function useAction (action, { onError = showFailureToast } = {}) {
  const { haptics } = useAdapters()
  const [isPending, setIsPending] = useState(false)
  // State alone would let a double tap through before the next render.
  const isRunningRef = useRef(false)

  async function run (...parameters) {
    if (isRunningRef.current) return false
    isRunningRef.current = true
    setIsPending(true)
    try {
      await action(...parameters)
      return true
    } catch (error) {
      haptics.signalError()
      onError(error)
      return false
    } finally {
      isRunningRef.current = false
      setIsPending(false)
    }
  }

  return { run, isPending }
}
