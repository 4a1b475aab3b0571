import { getLifeDateErrors } from '../personRules.js'

const TODAY = '2027-03-12'

test('accepts a death within a partial birth date', () => {
  expect(getLifeDateErrors({ birthDate: '1950', deathDate: '1950-02' }, TODAY)).toEqual({})
})

test('refuses a death before the birth', () => {
  expect(getLifeDateErrors({ birthDate: '1950-03-12', deathDate: '1950-02' }, TODAY)).toHaveProperty('deathDate')
})

test('accepts a birth today', () => {
  expect(getLifeDateErrors({ birthDate: TODAY, deathDate: null }, TODAY)).toEqual({})
})

test.each(['birthDate', 'deathDate'])('refuses a %s in the future', (fieldName) => {
  expect(getLifeDateErrors({ [fieldName]: '2027-03-13' }, TODAY)[fieldName]).toMatch('future')
})
