/**
 * Resolves with the state of `observable` once `predicate` holds for it.
 * @param {Pick<import('../../src/domain/observable.js').Observable<object>, 'getState' | 'subscribe'>} observable
 */
export function waitForState (observable, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = observable.subscribe(checkState)
    function checkState (state) {
      if (!predicate(state)) return
      unsubscribe()
      resolve(state)
    }
    checkState(observable.getState())
  })
}
