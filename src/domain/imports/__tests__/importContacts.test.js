import { importContacts } from '../importContacts.js'

test('reads the year 1604 as a birthday without a year', () => {
  expect(importContacts([{ id: 'a', name: 'Ida', birthday: { year: 1604, month: 2, day: 18 } }]).people[0].birthDate).toBe('--02-18')
})

test('imports everyone when one birthday is malformed', () => {
  const draft = importContacts([{ id: 'a', name: 'Ida', birthday: { month: 13, day: 40 } }, { id: 'b', name: 'Leo', birthday: { year: 2017, month: 1, day: 5 } }])
  expect(draft).toMatchObject({ people: [{ birthDate: null }, { birthDate: '2017-01-05' }], warnings: [{ code: 'date_unusable' }] })
})

test('suggests one relation where both contacts name each other', () => {
  const draft = importContacts([
    { id: 'a', name: 'Ida', relations: [{ label: '_$!<Mother>!$_', name: 'Maja' }] },
    { id: 'b', name: 'Maja', relations: [{ label: 'child', name: 'ida' }, { label: 'manager', name: 'Ida' }] }
  ])
  expect(draft).toMatchObject({ relations: [{ kind: 'parent', fromPersonId: 'b', toPersonId: 'a' }], warnings: [] })
})

test('skips a contact without a name', () => {
  expect(importContacts([{ id: 'a', name: null, phone: '112' }]).people).toEqual([])
})
