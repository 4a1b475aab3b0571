import { useRouter } from 'expo-router'
import { Linking } from 'react-native'
import { PERMISSION_MESSAGES } from '../components/permissionMessages.js'
import { getErrorMessage, showToast } from '../components/ui/index.js'
import { useConfirm } from './useConfirm.js'

/**
 * Returns an `onError` for `useAction`. A denied permission leads to the phone's settings,
 * a full plan to the Plans screen, and any other error is a toast.
 * @param {{ onNavigate?: () => void }} [options] Lets a sheet move out of the way first.
 */
export function useErrorRemedy ({ onNavigate } = {}) {
  const router = useRouter()
  const confirm = useConfirm()

  return async function showError (error) {
    if (error.code === 'permission_denied') {
      if (await confirm({ ...PERMISSION_MESSAGES[error.permission], confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) Linking.openSettings()
    } else if (error.code === 'storage_limit_exceeded') {
      if (!await confirm({ title: 'Your storage is full', message: getErrorMessage(error), confirmLabel: 'See plans', cancelLabel: 'Not now' })) return
      onNavigate?.()
      router.push('/plans')
    } else {
      showToast(getErrorMessage(error), { tone: 'error' })
    }
  }
}
