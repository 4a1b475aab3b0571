import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { getLocalDate } from '../domain/dates/calendarDate.js'

const CHECK_INTERVAL_MS = 15_000

function subscribeToClock (listener) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', listener)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** Returns the local calendar date, such as `2027-03-12`, and renders again when it changes. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getLocalDate)
