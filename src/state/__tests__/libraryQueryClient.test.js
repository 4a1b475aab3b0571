import { QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import { createObservable } from '../../domain/observable.js'
import { createLibraryQueryClient, subscribeToInvalidation } from '../libraryQueryClient.js'

const QUERY_KEY = ['people']

/** Observes a query on the topic `person`, whose loads stay pending until the test calls their entry in `resolvers`. */
function observeQuery () {
  const queryClient = createLibraryQueryClient()
  const changes = createObservable({ topics: [] })
  const resolvers = []
  subscribeToInvalidation(queryClient, changes)
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () => new Promise((resolve) => resolvers.push(resolve)),
    meta: { topics: ['person'] },
    gcTime: Infinity
  }).subscribe(() => {})

  return {
    resolvers,
    unsubscribe,
    notifyChange: (topic) => changes.updateState({ topics: [topic] }),
    getData: () => queryClient.getQueryData(QUERY_KEY),
    async finishLoad (index, data) {
      await waitFor(() => expect(resolvers).toHaveLength(index + 1))
      resolvers[index](data)
      await waitFor(() => expect(queryClient.getQueryData(QUERY_KEY)).toBe(data))
    }
  }
}

test('ignores a change to another topic', async () => {
  const query = observeQuery()
  await query.finishLoad(0, 'first')

  query.notifyChange('memory')

  expect(query.resolvers).toHaveLength(1)
})

test('answers many changes during a load with that load and one more', async () => {
  const query = observeQuery()

  for (let count = 0; count < 50; count++) query.notifyChange('person')
  await query.finishLoad(0, 'first')
  await query.finishLoad(1, 'second')

  expect(query.resolvers).toHaveLength(2)
})

test('drops the changed data of a query that no screen observes', async () => {
  const query = observeQuery()
  await query.finishLoad(0, 'first')
  query.unsubscribe()

  query.notifyChange('person')

  expect(query.getData()).toBeUndefined()
})
