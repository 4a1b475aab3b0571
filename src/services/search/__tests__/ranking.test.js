import { openSearchLibrary } from './openSearchLibrary.js'

test('ranks people by exact name, whole word, prefix and other fields', async () => {
  const { findIds } = await openSearchLibrary({
    people: [{ id: 'note', name: 'Al', notes: 'Knows Ros' }, { id: 'prefix', name: 'Rosa' }, { id: 'word', name: 'Ann Ros' }, { id: 'exact', name: 'Ros' }]
  })

  expect(await findIds('ros')).toEqual(['exact', 'word', 'prefix', 'note'])
})

test('ranks memories by title, people and story, whatever their dates', async () => {
  const { findIds } = await openSearchLibrary({
    people: [{ id: 'rosa', name: 'Rosa' }],
    memories: [{ id: 'story', body: 'Rosa sang', date: '2020' }, { id: 'people', personIds: ['rosa'], date: '2010' }, { id: 'title', title: 'Rosa sings', date: '2000' }]
  })

  expect(await findIds('rosa')).toEqual(['rosa', 'title', 'people', 'story'])
})

test('ranks an old exact title above many newer titles with the same words', async () => {
  const newerMemories = Array.from({ length: 300 }, (_, index) => ({ id: `newer${index}`, title: 'The lake house again', date: '2026' }))
  const { findIds } = await openSearchLibrary({ memories: [{ id: 'old', title: 'Lake house', date: '1951' }, ...newerMemories] })

  expect((await findIds('lake house'))[0]).toBe('old')
})

test('ranks adjacent words above scattered ones', async () => {
  const { findIds } = await openSearchLibrary({
    memories: [{ id: 'scattered', body: 'A red hat and a boat', date: '2020' }, { id: 'adjacent', body: 'A red boat', date: '1990' }]
  })

  expect(await findIds('red boat')).toEqual(['adjacent', 'scattered'])
})

test('lists equal matches newest first, undated last', async () => {
  const { findIds } = await openSearchLibrary({
    memories: [{ id: 'old', body: 'boat', date: '1990' }, { id: 'undated', body: 'boat' }, { id: 'new', body: 'boat', date: '2020-01-05' }]
  })

  expect(await findIds('boat')).toEqual(['new', 'old', 'undated'])
})

test('ranks an exact memory above an approximate person', async () => {
  const { findIds } = await openSearchLibrary({ people: [{ id: 'rosa', name: 'Rosa' }], memories: [{ id: 'rose', body: 'One rose' }] })

  expect(await findIds('rose')).toEqual(['rose', 'rosa'])
})

test('ranks a memory one edit away above a person who only sounds alike', async () => {
  const { findIds } = await openSearchLibrary({ people: [{ id: 'sonna', name: 'Sonna' }], memories: [{ id: 'sauna', title: 'Sauna' }] })

  expect(await findIds('suana')).toEqual(['sauna', 'sonna'])
})

test('ranks a person named April above one born in April', async () => {
  const { findIds } = await openSearchLibrary({ people: [{ id: 'born', name: 'Al', birthDate: '1950-04' }, { id: 'named', name: 'Zoe April' }] })

  expect(await findIds('april')).toEqual(['named', 'born'])
})

test('pages through the same results as one long page', async () => {
  const people = Array.from({ length: 9 }, (_, index) => ({ id: `person${index}`, name: index % 2 ? 'Lake' : 'Lakeman' }))
  const memories = Array.from({ length: 40 }, (_, index) => ({ id: `memory${index}`, [index % 3 ? 'body' : 'title']: index % 2 ? 'lake' : 'lakes', date: String(1950 + index) }))
  const { findIds } = await openSearchLibrary({ people, memories })

  const pages = await Promise.all([0, 7, 14, 21, 28, 35, 42].map((offset) => findIds('lake', { limit: 7, offset })))

  expect(pages.flat()).toEqual(await findIds('lake', { limit: 49 }))
})
