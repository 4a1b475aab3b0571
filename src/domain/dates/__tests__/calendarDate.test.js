import { execFileSync } from 'node:child_process'
import { getAge, getAnniversaryDate, getDateSortKey } from '../calendarDate.js'
import { formatDate, formatLifeYears, formatRecentDate } from '../formatDate.js'

/** Jest cannot change its own time zone, so the expression runs in a child process. */
function evaluateInTimeZone (timeZone, expression) {
  const source = `import { getLocalDate } from './calendarDate.js'; import { formatDate } from './formatDate.js'; console.log(${expression})`
  const options = { cwd: 'src/domain/dates', env: { ...process.env, TZ: timeZone }, encoding: 'utf8' }
  return execFileSync(process.execPath, ['--input-type=module', '--eval', source], options).trim()
}

test.each(['America/Winnipeg', 'Pacific/Auckland', 'UTC'])('shows 1980-07-22 as 22 July in %s', (timeZone) => {
  expect(evaluateInTimeZone(timeZone, "formatDate('1980-07-22', { locale: 'en-GB' })")).toBe('22 July 1980')
})

test('returns the local date at 08:00 in Melbourne', () => {
  expect(evaluateInTimeZone('Australia/Melbourne', "getLocalDate(new Date('2027-03-11T21:00:00Z'))")).toBe('2027-03-12')
})

test.each(['2000-02-29', '--02-29'])('returns 28 February as the anniversary of %s in a non-leap year', (date) => {
  expect(getAnniversaryDate(date, 2027)).toBe('2027-02-28')
})

test('returns no anniversary for a qualified date', () => {
  expect(getAnniversaryDate('before 1716-05-17', 2027)).toBeNull()
})

test('counts a year of age on the birthday, not the day before', () => {
  expect([getAge('1950-03-12', '2027-03-11').years, getAge('1950-03-12', '2027-03-12').years]).toEqual([76, 77])
})

test('marks an age from a bare year as inexact', () => {
  expect(getAge('1950', '2027-03-12')).toEqual({ years: 77, isExact: false })
})

test('returns no age for an open-ended birth date', () => {
  expect(getAge('before 1716-05-17', '1780-01-01')).toBeNull()
})

test('sorts a partial date before the days within it', () => {
  expect(['1950-03-12', '1950', '0280', '1950-03'].map(getDateSortKey).sort()).toEqual(['0280-00-00', '1950-00-00', '1950-03-00', '1950-03-12'])
})

test('writes the month first in en-US', () => {
  expect(formatDate('1950-03-12', { locale: 'en-US' })).toBe('March 12, 1950')
})

test.each([
  [{ birthDate: '1950-03-12' }, 'born 1950'],
  [{ birthDate: 'about 1919', deathDate: '1994' }, 'c. 1919–1994'],
  [{ birthDate: '1890', isDeceased: true }, '1890–?'],
  [{ deathDate: '1999' }, 'died 1999'],
  [{ birthDate: '--03-12' }, '']
])('formats the life years of %j as "%s"', (person, expectedText) => {
  expect(formatLifeYears(person)).toBe(expectedText)
})

test.each([
  ['2027-03-12', 'Today'],
  ['2027-03-11', 'Yesterday'],
  ['2027-03-07', 'Last Sunday'],
  ['2027-03-05', '5 March 2027'],
  ['2027-03', 'March 2027'],
  [null, 'Undated']
])('formats %s as "%s" on 12 March 2027', (date, expectedText) => {
  expect(formatRecentDate(date, '2027-03-12', { locale: 'en-GB' })).toBe(expectedText)
})
