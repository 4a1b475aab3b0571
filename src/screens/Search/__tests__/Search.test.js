import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { importSearchCases } from '../../../../dev/eval/importSearchCases.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

const FAMILY = {
  people: [
    { id: 'rosa', name: 'Rosa Lind', birthDate: '1950-03-12', tags: ['choir'] },
    { id: 'ingrid', name: 'Ingrid Ekström', notes: 'Kept bees behind the shed.' }
  ],
  memories: [
    { id: 'garden', type: 'event', title: 'Planting the rose garden', date: '1988-05-04', body: 'Dad read the **labels** aloud.' },
    { id: 'lunch', type: 'meal', title: 'Lunch in town', date: '2019-07-15', personIds: ['rosa'] }
  ]
}

async function openSearch (prepareLibrary = () => {}) {
  const device = await createSignedInDevice()
  await importSearchCases(device.library, FAMILY)
  await prepareLibrary(device.library)
  await renderScreen('/search', device)
  await screen.findByText('Recent people')
  return device.library
}

const typeQuery = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text)
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))
const getHighlights = () => screen.getAllByTestId('highlight').map((element) => element.props.children)

test('counts people and memories', async () => {
  await openSearch()

  typeQuery('ros')

  expect(await screen.findByRole('button', { name: 'People 1' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Memories 2' })).toBeOnTheScreen()
})

test('highlights what was typed', async () => {
  await openSearch()

  typeQuery('ekstro')

  await screen.findByText('Ingrid Ekström')
  expect(getHighlights()).toEqual(['Ekströ'])
})

test('says when it corrected a typo', async () => {
  await openSearch()

  typeQuery('ingird')

  expect(await screen.findByText('Showing results for Ingrid')).toBeOnTheScreen()
})

test('keeps the previous results until the next arrive', async () => {
  const library = await openSearch()
  typeQuery('ros')
  await screen.findByText('Rosa Lind')
  jest.spyOn(library.search, 'search').mockReturnValue(new Promise(() => {}))

  typeQuery('rosx')

  expect(screen.getByText('Rosa Lind')).toBeOnTheScreen()
})

test('ignores a slow earlier query', async () => {
  const library = await openSearch()
  const earlierPage = await library.search.search('ros')
  let resolveEarlierQuery
  jest.spyOn(library.search, 'search').mockReturnValueOnce(new Promise((resolve) => { resolveEarlierQuery = resolve }))
  typeQuery('ros')
  typeQuery('ingrid')
  await screen.findByText('Ingrid Ekström')

  await act(async () => resolveEarlierQuery(earlierPage))

  expect(screen.queryByText('Rosa Lind')).toBeNull()
})

test('announces the number of results', async () => {
  await openSearch()

  typeQuery('ros')

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3 results'))
})

test('shows a record that is added while its query is open', async () => {
  const library = await openSearch()
  typeQuery('greta')
  await screen.findByText('Nothing for “greta”')

  await act(() => library.people.savePerson({ name: 'Greta Holm' }))

  expect(await screen.findByText('Greta Holm')).toBeOnTheScreen()
})

test('lists only memories of the chosen type', async () => {
  await openSearch()
  typeQuery('ros')

  await pressButton('Filter by type')
  await pressButton('Meals')

  expect(await screen.findByRole('button', { name: 'All 1' })).toBeOnTheScreen()
  expect(screen.getByText('Lunch in town')).toBeOnTheScreen()
})

test('refuses a year of two digits', async () => {
  await openSearch()
  await pressButton('Filter by year')

  fireEvent.changeText(screen.getByLabelText('From year'), '88')
  await pressButton('Show these years')

  expect(screen.getByText('Use four digits, like 1988.')).toBeOnTheScreen()
})

test('offers to drop the filter that hides all results', async () => {
  await openSearch()
  await pressButton('choir')
  typeQuery('ingrid')
  await screen.findByText('Nothing for “ingrid”')

  await pressButton('Search without “choir”')

  expect(await screen.findByText('Ingrid Ekström')).toBeOnTheScreen()
})

test('offers to add a person whom it cannot find', async () => {
  await openSearch()
  typeQuery('greta holm')

  await pressButton('Add Greta Holm as a person')

  expect(await screen.findByDisplayValue('Greta Holm')).toBeOnTheScreen()
})

test('removes a recent search', async () => {
  await openSearch((library) => library.search.addRecentSearch('sauna'))

  await pressButton('Remove sauna from recent searches')

  await waitFor(() => expect(screen.queryByText('sauna')).toBeNull())
})

test('offers a retry when the search fails', async () => {
  const library = await openSearch()
  jest.spyOn(library.search, 'search').mockRejectedValueOnce(new Error('database is locked'))
  typeQuery('ros')

  await pressButton('Try again')

  expect(await screen.findByText('Rosa Lind')).toBeOnTheScreen()
})

test('opens a memory with the match highlighted', async () => {
  await openSearch()
  typeQuery('labels')

  await pressButton(/Planting the rose garden/)

  await screen.findByRole('button', { name: 'Edit memory' })
  expect(getHighlights()).toEqual(['labels'])
})

test('opens a person at the note that matched', async () => {
  await openSearch()
  typeQuery('bees')

  await pressButton(/Kept bees/)

  await screen.findByText('Your private notes')
  expect(getHighlights()).toEqual(['bees'])
})
