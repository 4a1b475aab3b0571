import fc from 'fast-check'
import { getDateParts } from '../calendarDate.js'
import { formatDate } from '../formatDate.js'
import { parseTypedDate } from '../parseTypedDate.js'

test.each([
  ['12 March 1950', '1950-03-12'],
  ['12th of march, 1950', '1950-03-12'],
  ['Mar. 12, 1950', '1950-03-12'],
  ['12.3.1950', '1950-03-12'],
  ['1950-03-12', '1950-03-12'],
  ['１９５０/3/12', '1950-03-12'],
  ['Sept 1950', '1950-09'],
  ['3/1950', '1950-03'],
  [' 1950 ', '1950'],
  ['0280', '0280'],
  ['about 1890', 'about 1890'],
  ['abt. 1890', 'about 1890'],
  ['c.1890', 'about 1890'],
  ['before 17 May 1716', 'before 1716-05-17'],
  ['29 February', '--02-29'],
  ['--03-04', '--03-04']
])('parses "%s" as %s', (text, expectedDate) => {
  expect(parseTypedDate(text, { locale: 'en-GB' })).toBe(expectedDate)
})

test.each([['en-GB', '1950-04-03'], ['sv-SE', '1950-04-03'], ['en-US', '1950-03-04']])('reads 3/4/1950 in the order of %s', (locale, expectedDate) => {
  expect(parseTypedDate('3/4/1950', { locale })).toBe(expectedDate)
})

test('reads a dotted date day first in a month-first locale', () => {
  expect(parseTypedDate('12.3.1950', { locale: 'en-US' })).toBe('1950-03-12')
})

test.each(['', 'soon', '29 February 1950', '31.4.1950', '12/3/50', '0000', 'March'])('refuses "%s"', (text) => {
  expect(parseTypedDate(text, { locale: 'en-GB' })).toBeNull()
})

test.each(['en-GB', 'en-US'])('parses what formatDate writes in %s', (locale) => {
  const dates = ['1950-03-04', '1950-03', '0280', '--03-04', 'about 1890', 'after 1716-05-17']

  expect(dates.map((date) => parseTypedDate(formatDate(date, { locale }), { locale }))).toEqual(dates)
})

test('returns null or a valid date for any text', () => {
  const text = fc.array(fc.oneof(fc.string(), fc.nat(3000), fc.constantFrom('may', 'abt', '.', '-', '/')), { maxLength: 6 }).map((parts) => parts.join(' '))

  fc.assert(fc.property(text, (value) => {
    const date = parseTypedDate(value)
    return date === null || getDateParts(date) !== null
  }), { seed: 1, numRuns: 3000 })
})
