import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'

let library
beforeAll(async () => {
  library = await openLocalLibrary()
  for (const [date, type, personIds] of [['2019', 'meal', ['rosa', 'erik']], ['1989-12-31', 'event', ['rosa']], ['1990', 'meal', ['erik']], [null, 'meal', ['rosa']], ['2001', 'meal', ['leo']]]) {
    await library.memories.saveMemory({ date, type, personIds })
  }
})
afterAll(() => library.close())

test.each([
  ['lists a person newest first, undated last', ['rosa'], {}, ['2019', '1989-12-31', null]],
  ['lists a memory of two members once', ['rosa', 'erik'], {}, ['2019', '1990', '1989-12-31', null]],
  ['filters by type', ['rosa'], { type: 'event' }, ['1989-12-31']],
  ['starts at the end of a decade', ['rosa', 'erik'], { decade: 1980 }, ['1989-12-31', null]],
  ['starts at the undated section', ['rosa'], { decade: 'undated' }, [null]]
])('%s', async (_, personIds, filter, expectedDates) => {
  expect((await library.timelines.listMemories(personIds, filter, { limit: 10 })).map(({ date }) => date)).toEqual(expectedDates)
})

test('lists only the decades that have a memory', async () => {
  expect(await library.timelines.listDecades(['rosa'], {})).toEqual([2010, 1980, 'undated'])
})
