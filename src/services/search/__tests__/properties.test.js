import fc from 'fast-check'
import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { openSearchLibrary } from './openSearchLibrary.js'

const SEED = 20270312
const WORDS = ['rosa', 'Røsvik', 'rose', 'Erik', 'Émile', 'lake', 'Lind', 'sauna', 'snow', 'Straße']
const QUERIES = ['r', 'ros', 'rosa', 'rosv', 'e', 'emile', 'l', 'lake', 'lind ro', 'sa', 'snow erik', 'strass', '1988', 'ros 2019']

const textArbitrary = fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 }).map((words) => words.join(' '))
const operationArbitrary = fc.record({
  name: fc.constantFrom('addPerson', 'addMemory', 'addMemory', 'editPerson', 'editMemory', 'deletePerson', 'deleteMemory', 'sync', 'sync', 'compact'),
  deviceIndex: fc.nat(1),
  recordIndex: fc.nat(),
  text: textArbitrary,
  otherText: textArbitrary,
  date: fc.constantFrom(null, '1988', '1988-05-04', '2019-03')
})

async function applyOperation (library, { name, recordIndex, text, otherText, date }) {
  const pickRecord = (records) => records[recordIndex % records.length]
  const person = pickRecord(await library.people.listPeople())
  const memory = pickRecord(await library.memories.listMemories())
  const personValues = { name: text, notes: otherText, birthDate: date }
  const memoryValues = { title: text, body: otherText, date, personIds: person ? [person.id] : [] }
  await {
    addPerson: () => library.people.savePerson(personValues),
    addMemory: () => library.memories.saveMemory(memoryValues),
    editPerson: () => library.people.savePerson(personValues, person),
    editMemory: () => library.memories.saveMemory(memoryValues, memory),
    deletePerson: () => person && library.people.deletePerson(person.id),
    deleteMemory: () => memory && library.memories.deleteMemory(memory.id),
    sync: () => library.sync.synchronize(),
    compact: () => library.search.maintainIndex()
  }[name]()
}

/** Reads every record, with a folding of its own that covers WORDS. */
async function scanRecords (library) {
  const getWords = (texts) => texts.join(' ').toLowerCase().replace(/ø/g, 'o').replace(/é/g, 'e').replace(/ß/g, 'ss').split(/[ -]/)
  const people = await library.people.listPeople()
  const memories = await library.memories.listMemories()
  return [
    ...people.map(({ id, name, notes, birthDate }) => ({ id, words: getWords([name, notes, birthDate]) })),
    ...memories.map(({ id, title, body, date, people }) => ({ id, words: getWords([title, body, date, ...people.map((person) => person.name)]) }))
  ]
}

async function expectIndexToMatchScan (library) {
  const records = await scanRecords(library)
  for (const queryText of QUERIES) {
    const expectedRecords = records.filter(({ words }) => queryText.split(' ').every((prefix) => words.some((word) => word.startsWith(prefix))))
    const { results, totalCount } = await library.search.search(queryText, { limit: 1000 })
    expect(results.filter((result) => !result.isApproximate).map((result) => result.id).sort()).toEqual(expectedRecords.map((record) => record.id).sort())
    expect(totalCount).toBe(results.length)
  }
  const indexedTerms = (await library.database.all("SELECT term FROM search_term WHERE term <> 'roesvik' ORDER BY term")).map((row) => row.term)
  expect(indexedTerms).toEqual([...new Set(records.flatMap((record) => record.words))].filter((word) => /[a-z]/.test(word)).sort())
}

test('agrees with a scan of the records after random adds, edits, deletions and syncs', async () => {
  await fc.assert(fc.asyncProperty(fc.array(operationArbitrary, { minLength: 20, maxLength: 60 }), async (operations) => {
    const server = createFakeServer()
    const firstDevice = await signUpDevice(server)
    const devices = [firstDevice, await unlockDevice(server, { email: firstDevice.email })]

    for (const operation of operations) await applyOperation(devices[operation.deviceIndex].library, operation)

    for (const { library, account } of devices) {
      await expectIndexToMatchScan(library)
      await account.close()
    }
  }), { seed: SEED, numRuns: 25, endOnFailure: true })
})

test('throws for no query', async () => {
  const { library } = await openSearchLibrary({
    people: [{ id: 'rosa', name: 'Rosa O’Connor', phone: '555 0123' }],
    memories: [{ id: 'trip', title: '北京 🎂', body: 'A rose garden', date: '1988', personIds: ['rosa'] }]
  })
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('"', '*', '(', ')', '{', ':', '^', '-', '+', "'", ' ', ' ', '.', '/', '§', '\0', '\ud83c', '\u0301', 'ﷺ', 'NEAR', 'AND', 'NOT', 'with', 'the', 's'),
    fc.constantFrom('rosa', 'rsoa', 'gardne', 'meals', '北', '1988', '0000', '13', 'may', 'last ', 'before ', ' years ago', 'constructor'),
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.nat(3000).map(String)
  )
  const queryArbitrary = fc.array(fragmentArbitrary, { maxLength: 120, size: 'medium' }).chain((fragments) => fc.nat(fragments.length).map((length) => fragments.slice(0, length).join('')))

  await fc.assert(fc.asyncProperty(queryArbitrary, async (queryText) => {
    expect((await library.search.search(queryText)).results).toBeInstanceOf(Array)
  }), { seed: SEED, numRuns: 2000 })
})
