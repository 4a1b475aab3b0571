import { matchPeople } from '../matchPeople.js'

function listMatches (draftPeople, existingPeople) {
  const addIds = (people, prefix) => people.map((person, index) => ({ id: `${prefix}${index}`, name: 'Karl Lind', ...person }))
  return [...matchPeople(addIds(draftPeople, 'draft'), addIds(existingPeople, 'existing'))].map(([id, match]) => `${id}=${match.id}`)
}

test('matches a name in another spelling of its accents', () => {
  expect(listMatches([{ name: 'JOSE  Garcia' }], [{ name: 'José García' }])).toEqual(['draft0=existing0'])
})

test('keeps a son apart from his father of the same name', () => {
  expect(listMatches([{ birthDate: '1950' }, { birthDate: '1919' }], [{ birthDate: '1919-04-02' }])).toEqual(['draft1=existing0'])
})

test('matches no namesake by name alone', () => {
  expect(listMatches([{}], [{ birthDate: '1919' }, { birthDate: '1950' }])).toEqual([])
})

test('tells birthdays without a year apart', () => {
  expect(listMatches([{ birthDate: '--02-18' }], [{ birthDate: '1950-03-12' }])).toEqual([])
})

test('matches people without a name only by their import key', () => {
  expect(listMatches([{ name: 'Unknown', importKey: 'a' }, { name: 'Unknown', importKey: 'b' }], [{ name: 'Unknown', importKey: 'b' }, { name: 'Unknown' }])).toEqual(['draft1=existing0'])
})
