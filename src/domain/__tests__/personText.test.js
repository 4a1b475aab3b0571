import { getAgeText, getPersonSubtitle } from '../personText.js'

const rosa = { birthDate: '1950-03-12', deathDate: null, isDeceased: false, relationLabel: 'neighbour' }

test('gives the relation and life years under a name', () => {
  expect(getPersonSubtitle(rosa)).toBe('Neighbour · born 1950')
})

test.each([['2027-03-12', '77 today'], ['2027-03-11', '76 years old']])('gives the age on %s as "%s"', (today, expectedText) => {
  expect(getAgeText(rosa, today)).toBe(expectedText)
})

test('gives life years, not an age, for someone who has died', () => {
  expect(getAgeText({ ...rosa, deathDate: '1999' }, '2027-03-12')).toBe('1950–1999')
})
