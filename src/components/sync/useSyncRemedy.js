import { useRouter } from 'expo-router'
import { useLibrary } from '../../hooks/useLibrary.js'

/** Returns the button for the `remedy` of a sync notice, or undefined if it has none. */
export function useSyncRemedy (remedy) {
  const router = useRouter()
  const { sync } = useLibrary()
  if (remedy === 'retry') return { label: 'Retry', onPress: sync.retrySync }
  if (remedy === 'upgrade') return { label: 'See plans', onPress: () => router.push('/plans') }
  if (remedy === 'signIn') return { label: 'Sign in', onPress: () => router.push('/renew-session') }
}
