import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useAdapters } from './useAdapters.js'
import { useLibrary } from './useLibrary.js'

/** Opens the screen of a tapped notification, and tells the scheduler when the app comes and goes. */
export function useNotificationEvents () {
  const router = useRouter()
  const { push } = useAdapters()
  const { notificationScheduler } = useLibrary()

  useEffect(() => push.onMessage(({ href }) => router.push(href)), [push, router])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') notificationScheduler.handleForeground()
      else if (appState === 'background') notificationScheduler.handleBackground()
    })
    return () => subscription.remove()
  }, [notificationScheduler])
}
