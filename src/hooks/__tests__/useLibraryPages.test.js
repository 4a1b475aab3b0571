import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { useLibraryPages } from '../useLibraryPages.js'

const ITEMS = ['a', 'b', 'c']

async function renderPages () {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  const { result } = renderHook(
    () => useLibraryPages({ key: ['items'], topics: [], pageSize: 2, load: async (_, { offset, limit }) => ITEMS.slice(offset, offset + limit) }),
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> }
  )
  await waitFor(() => expect(result.current.data).toEqual(['a', 'b']))
  return result
}

test('appends the next page', async () => {
  const result = await renderPages()

  await act(() => result.current.loadMore())

  await waitFor(() => expect(result.current.data).toEqual(ITEMS))
})

test('ends the list at a page that is not full', async () => {
  const result = await renderPages()

  await act(() => result.current.loadMore())

  await waitFor(() => expect(result.current.hasNextPage).toBe(false))
})
