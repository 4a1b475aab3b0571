import { useRouter } from 'expo-router'
import { useCallback } from 'react'

/** Returns a function that closes the screen. After a deep link there is no history, so it opens Home. */
export function useGoBack () {
  const router = useRouter()
  return useCallback(() => router.canGoBack() ? router.back() : router.replace('/'), [router])
}
