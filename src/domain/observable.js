/**
 * @template T
 * @typedef {object} Observable
 * @property {() => T} getState
 * @property {(changes: Partial<T>) => void} updateState Merges `changes` into a new state object and notifies subscribers.
 * @property {(listener: (state: T) => void) => () => void} subscribe Returns the function that unsubscribes.
 */

/**
 * Holds the state of a long-running service, in the shape that React's `useSyncExternalStore` reads.
 * @template T
 * @param {T} initialState
 * @returns {Observable<T>}
 */
export function createObservable (initialState) {
  const listeners = new Set()
  let state = initialState

  return {
    getState: () => state,
    updateState (changes) {
      state = { ...state, ...changes }
      for (const listener of [...listeners]) listener(state)
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    }
  }
}
