import { createObservable } from '../../src/domain/observable.js'

export function createFakeConnectivity () {
  const connectivity = createObservable({ isOnline: true })

  return {
    isOnline: () => connectivity.getState().isOnline,
    setOnline: (isOnline) => connectivity.updateState({ isOnline }),

    subscribeToConnectivity (listener) {
      listener(connectivity.getState().isOnline)
      return connectivity.subscribe(({ isOnline }) => listener(isOnline))
    }
  }
}
