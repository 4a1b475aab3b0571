import { formatGedcomDate, parseGedcomDate } from '../gedcomDates.js'

test.each([
  ['12 MAR 1950', '1950-03-12'],
  ['  2 Mar   1950 ', '1950-03-02'],
  ['Abt. 1890', 'about 1890'],
  ['EST 1890', 'about 1890'],
  ['CAL MAR 1890', 'about 1890-03'],
  ['BEF 17 MAY 1716', 'before 1716-05-17'],
  ['AFT 1900', 'after 1900'],
  ['1950-03-12', '1950-03-12'],
  ['25/12/1900', '1900-12-25'],
  ['GREGORIAN 1 JAN 1900', '1900-01-01'],
  ['(about 1890)', 'about 1890']
])('reads %j as %s', (text, date) => {
  expect(parseGedcomDate(text)).toEqual({ date, isSimplified: false })
})

test.each([
  ['BET 1900 AND 1910', 'about 1905'],
  ['BET 1 MAR 1900 AND 9 MAR 1900', '1900-03'],
  ['FROM 1900 TO 1902', 'about 1901'],
  ['FROM 1900', 'after 1900'],
  ['INT 1900 (the year of the flood)', '1900'],
  ['11 FEB 1731/32', '1732-02-11'],
  ['@#DJULIAN@ 19 AUG 14', '0014-08-19'],
  ['@#DFRENCH R@ 11 FRIM 13', '1804-12-02'],
  ['HEBREW 1 TSH 5784', 'about 2023'],
  ['3/4/1950', '1950'],
  ['Spring 1890', 'about 1890'],
  ['31 FEB 1900', 'about 1900'],
  ['1200 B.C.', null],
  ['12 MAR 50', null],
  ['(in the war)', null]
])('simplifies %j to %s', (text, date) => {
  expect(parseGedcomDate(text)).toEqual({ date, isSimplified: true })
})

test.each(['1950-03-12', 'about 1890', 'before 1716-05', '0280', '0014-08-19', '--02-29'])('reads back %s as it was written', (date) => {
  expect(parseGedcomDate(formatGedcomDate(date))).toEqual({ date, isSimplified: false })
})
