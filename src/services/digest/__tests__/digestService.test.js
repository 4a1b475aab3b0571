import { savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'
import { getItemDetail, getItemTitle } from '../../../domain/digest/digestText.js'

const DATE = '2027-03-12'

let library
beforeEach(async () => { library = await openLocalLibrary() })
afterEach(() => library.close())

const listTitles = async (date = DATE) => (await library.digest.getDay(date)).items.map(getItemTitle)

async function addCoupleToTrees (treeCount, relationFields) {
  const [fromPersonId, toPersonId] = [await library.people.savePerson({ name: 'Rosa', birthDate: '1950-03-12' }), await library.people.savePerson({ name: 'Erik' })]
  await library.records.commit(Array.from({ length: treeCount }, (_, index) => ({
    entity: 'relation',
    id: library.createId(),
    fields: { treeId: `tree${index}`, kind: 'spouse', fromPersonId, toPersonId, startDate: '1974-03-12', ...relationFields }
  })))
}

const listKinds = async () => (await library.digest.getDay(DATE)).items.map(({ kind }) => kind)

test('a person and a couple in two trees have one card each', async () => {
  await addCoupleToTrees(2)

  expect(await listKinds()).toEqual(['birthday', 'wedding'])
})

test('a marriage that has ended has no anniversary', async () => {
  await addCoupleToTrees(1, { hasEnded: true })

  expect(await listKinds()).toEqual(['birthday'])
})

test('a death anniversary counts its years', async () => {
  await library.people.savePerson({ name: 'Ingrid', deathDate: '2011-03-12' })

  expect((await library.digest.getDay(DATE)).items.map(getItemDetail)).toEqual(['Died 16 years ago'])
})

test('a person born in 0280 would have been that age', async () => {
  await library.people.savePerson({ name: 'Helena', birthDate: '0280-03-12' })

  expect(await listTitles()).toEqual(['Helena would have been 1747'])
})

test('29 February stays on its day in a leap year', async () => {
  await library.people.savePerson({ name: 'Leo', birthDate: '2016-02-29' })

  expect([await listTitles('2028-02-28'), await listTitles('2028-02-29')]).toEqual([[], ['Leo turns 12']])
})

test.each([[1, 'event'], [5, 'event'], [7, 'memory'], [10, 'event'], [25, 'event'], [75, 'event']])('an event of %i years ago has the kind %s', async (yearCount, kind) => {
  await library.memories.saveMemory({ type: 'event', date: `${2027 - yearCount}-03-12` })

  expect(await listKinds()).toEqual([kind])
})

test('a memory of the same year is not shown', async () => {
  await library.memories.saveMemory({ date: DATE })

  expect(await listTitles()).toEqual([])
})

test('an edited date moves the card', async () => {
  const id = await library.people.savePerson({ name: 'Rosa', birthDate: '1950-03-12' })

  await library.people.savePerson({ birthDate: '1950-03-13' }, await library.people.getPerson(id))

  expect([await listTitles(), await listTitles('2027-03-13')]).toEqual([[], ['Rosa turns 77']])
})

test('a limit keeps the memory that has a picture', async () => {
  await library.memories.saveMemory({ title: 'Story', date: '1990-03-12' })
  await library.memories.saveMemory({ title: 'Photo', date: '2019-03-12' }, await savePhotoMemory(library))

  expect(await library.digest.getDay(DATE, { memoryLimit: 1 })).toMatchObject({ items: [{ memory: { title: 'Photo' } }], hasMore: true })
})

test('muting a person hides their birthday and their memories', async () => {
  const id = await library.people.savePerson({ name: 'Rosa', birthDate: '1950-03-12' })
  await library.memories.saveMemory({ date: '2019-03-12', personIds: [id] })

  await library.reminders.setPersonMuted(id, true)

  expect(await listTitles()).toEqual([])
})

test('upcoming items continue into the next year', async () => {
  for (const birthDate of ['1950-01-02', '1950-12-31']) await library.people.savePerson({ name: 'Rosa', birthDate })

  const items = await library.digest.listUpcoming('2026-12-30', { limit: 5 })

  expect(items.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-02'])
})
