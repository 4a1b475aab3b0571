import { openSearchLibrary } from './openSearchLibrary.js'

const FAMILY = {
  people: [{ id: 'rosa', name: 'Rosa Lind', birthDate: '1950', tags: ['Choir'] }, { id: 'erik', name: 'Erik Lind' }],
  memories: [
    { id: 'dinner', type: 'meal', date: '1988-05', personIds: ['rosa'] },
    { id: 'walk', title: 'A walk', date: '2019', personIds: ['erik'] }
  ]
}

const getHighlights = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end))

async function findSnippet (body, queryText) {
  const { library } = await openSearchLibrary({ memories: [{ id: 'memory', body }] })
  return (await library.search.search(queryText)).results[0].snippet
}

test.each([
  [{ kind: 'memory' }, ['walk', 'dinner']],
  [{ personId: 'erik' }, ['walk']],
  [{ type: 'meal' }, ['dinner']],
  [{ tag: 'choir' }, ['rosa', 'dinner']],
  [{ tag: 'unused' }, []],
  [{ years: { first: 1949, last: 2018 } }, ['rosa', 'dinner']]
])('applies the filter %j', async (filters, expectedIds) => {
  const { findIds } = await openSearchLibrary(FAMILY)

  expect(await findIds('lind', { filters })).toEqual(expectedIds)
})

test('lists what passes a filter when nothing is typed', async () => {
  const { findIds } = await openSearchLibrary(FAMILY)

  expect(await findIds('', { filters: { type: 'meal' } })).toEqual(['dinner'])
})

test('counts both kinds under a kind filter', async () => {
  const { library } = await openSearchLibrary(FAMILY)

  expect(await library.search.search('lind', { filters: { kind: 'person' } })).toMatchObject({ counts: { person: 2, memory: 2 }, totalCount: 2, nextOffset: null })
})

test('returns people alone for pickers', async () => {
  const { library } = await openSearchLibrary(FAMILY)

  expect(await library.search.searchPeople('rsoa')).toMatchObject([{ name: 'Rosa Lind', tags: ['Choir'] }])
})

test('finds the people that a resolver names, and their memories', async () => {
  const { library, findIds } = await openSearchLibrary(FAMILY)

  library.search.addPersonResolver(async (text) => text.startsWith('my mother') ? [{ start: 0, end: 9, personIds: ['rosa'] }] : [])

  expect(await findIds('my mother')).toEqual(['rosa', 'dinner'])
})

test('spells a correction as the result does', async () => {
  const { library } = await openSearchLibrary({ people: [{ id: 'ingrid', name: 'Ingrid Ekström' }] })

  expect((await library.search.search('ing ekstorm')).correction).toBe('ing Ekström')
})

test.each([
  ['To Røsvik', 'ros', ['Røs']], ['Die Straße dort', 'strass', ['Straß']], ['Cafe\u0301s', 'cafe', ['Cafe\u0301']], ['Herr Köthe', 'koethe', ['Köthe']],
  ['Mrs O’Connor', 'oconnor', ['O’Connor']], ['我们在长城上', '长城', ['长城']], ['🎂 for Мария', 'maria', ['Мария']], ['a **rose** garden', '"rose garden"', ['rose garden']]
])('highlights the original text of %s for %s', async (body, queryText, expectedHighlights) => {
  expect(getHighlights(await findSnippet(body, queryText))).toEqual(expectedHighlights)
})

test('cuts a snippet from the end of the longest story', async () => {
  const snippet = await findSnippet(`${'and on '.repeat(14_000)}to Røsvik`, 'rosvik')

  expect(snippet.text).toBe('…and on and on to Røsvik')
})

test('lists recent searches latest first, each once', async () => {
  const { library } = await openSearchLibrary({})

  for (const text of ['rosa', 'lake', ' ', 'Rosa']) await library.search.addRecentSearch(text)

  expect(await library.search.listRecentSearches()).toEqual(['Rosa', 'lake'])
})
