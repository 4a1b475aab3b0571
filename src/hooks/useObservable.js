import { useSyncExternalStore } from 'react'

/** Returns the current state of a service that has `getState` and `subscribe`. */
export const useObservable = ({ subscribe, getState }) => useSyncExternalStore(subscribe, getState)
