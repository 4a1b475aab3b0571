import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'

let library
let people

beforeEach(async () => {
  library = await openLocalLibrary()
  people = library.people
})

const addPerson = async (values) => people.getPerson(await people.savePerson(values))

test('reads back a person with their private fields', async () => {
  const person = await addPerson({ name: ' Rosa Lind ', birthDate: '1950-03-12', tags: ['choir'] })

  expect(person).toMatchObject({ name: 'Rosa Lind', birthDate: '1950-03-12', tags: ['choir'], notes: '', isSelf: false })
})

test('keeps private fields out of the Person record', async () => {
  const { id } = await addPerson({ name: 'Rosa Lind', phone: '555 0123' })

  expect(await library.records.get('person', id)).not.toHaveProperty('phone')
})

test('lists people in alphabetical order, ignoring case and accents', async () => {
  for (const name of ['Zoe', 'Émile', 'anna']) await people.savePerson({ name })

  expect((await people.listPeople()).map((person) => person.name)).toEqual(['anna', 'Émile', 'Zoe'])
})

test('refuses a blank name', async () => {
  await expect(people.savePerson({ name: '  ' })).rejects.toMatchObject({ fieldErrors: { name: 'Enter a name.' } })
})

test('refuses a death before the birth', async () => {
  await expect(people.savePerson({ name: 'Karl', birthDate: '1950', deathDate: '1949' })).rejects.toMatchObject({ code: 'invalid_fields' })
})

test('marks only the latest person chosen as the user', async () => {
  await people.savePerson({ name: 'Maja', isSelf: true })
  await people.savePerson({ name: 'Nils', isSelf: true })

  expect((await people.listPeople()).map((person) => person.isSelf)).toEqual([false, true])
})

test('keeps a field that changed while the editor was open', async () => {
  const original = await addPerson({ name: 'Rosa' })
  await people.savePerson({ nickname: 'Rosie' }, original)

  await people.savePerson({ name: 'Rosa Lind', nickname: '' }, original)

  expect(await people.getPerson(original.id)).toMatchObject({ name: 'Rosa Lind', nickname: 'Rosie' })
})

test('keeps a value that the editor overwrote unseen as another version', async () => {
  const original = await addPerson({ name: 'Rosa' })
  await people.savePerson({ nickname: 'Rosie' }, original)

  await people.savePerson({ nickname: 'Ro' }, original)

  expect(await library.otherVersions.listOtherVersions()).toMatchObject([{ fields: { nickname: 'Rosie' } }])
})

test('creates a person again if they were deleted while the editor was open', async () => {
  const original = await addPerson({ name: 'Rosa', notes: 'Sings alto' })
  await people.deletePerson(original.id)

  await people.savePerson({ name: 'Rosa Lind' }, original)

  expect(await people.listPeople()).toMatchObject([{ name: 'Rosa Lind', notes: 'Sings alto' }])
})

test('clears the notes of a deleted person', async () => {
  const { id } = await addPerson({ name: 'Rosa', notes: 'Sings alto' })

  await people.deletePerson(id)

  expect(await library.records.list('personNote')).toMatchObject([{ notes: '' }])
})

test('keeps the memories of a deleted person', async () => {
  const { id } = await addPerson({ name: 'Rosa' })
  await library.memories.saveMemory({ title: 'Picnic', personIds: [id] })

  await people.deletePerson(id)

  expect(await library.memories.listMemories()).toMatchObject([{ title: 'Picnic', people: [] }])
})

test('lists the people of the latest memory first among recent people', async () => {
  await addPerson({ name: 'Anna' })
  const { id } = await addPerson({ name: 'Zoe' })
  await library.memories.saveMemory({ personIds: [id] })

  expect((await people.listRecentPeople(5)).map((person) => person.name)).toEqual(['Zoe', 'Anna'])
})
