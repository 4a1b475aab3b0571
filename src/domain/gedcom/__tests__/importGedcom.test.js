import fc from 'fast-check'
import { FAMILY_LINES, createGedcomText } from '../../../../dev/testing/gedcomFiles.js'
import { parseFields } from '../../entities/index.js'
import { createRelationChecker } from '../../trees/relationRules.js'
import { importGedcom } from '../importGedcom.js'

const importLines = (lines) => importGedcom(Buffer.from(createGedcomText(lines)))
const importPerson = (...lines) => importLines(['0 @I1@ INDI', ...lines]).people[0]
const createIndividuals = (...names) => names.flatMap((name) => [`0 @${name}@ INDI`, `1 NAME ${name}`])
const describeRelations = ({ people, relations }) => relations.map(({ kind, parentType, fromPersonId, toPersonId }) =>
  `${people.find(({ id }) => id === fromPersonId).name} ${parentType ?? kind} ${people.find(({ id }) => id === toPersonId).name}`)
const expectErrorCode = (bytes, code) => expect(() => importGedcom(bytes)).toThrow(expect.objectContaining({ code }))

describe('people', () => {
  test('reads names, gender, dates, places and notes', () => {
    expect(importLines(FAMILY_LINES).people.slice(0, 3)).toMatchObject([
      { name: 'Anders Ek', gender: 'male', birthDate: 'about 1890', birthPlace: 'Falun', deathDate: '1961-05-03', notes: 'Kept bees.' },
      { name: 'Signe Ek', birthName: 'Dahl', gender: 'female' },
      { nickname: 'Lillen', isDeceased: false }
    ])
  })

  test('marks a person with a bare DEAT as deceased', () => {
    expect(importPerson('1 DEAT')).toMatchObject({ isDeceased: true, deathDate: null })
  })

  test('keeps a person who has no name', () => {
    expect(importPerson('1 NAME //').name).toBe('Unknown')
  })

  test('moves an unusable date to the notes and the report', () => {
    const { people, warnings } = importLines(FAMILY_LINES)
    expect(people[3]).toMatchObject({ birthDate: null, notes: 'Birth date: (after the war)' })
    expect(warnings).toEqual([{ code: 'date_unusable', message: expect.stringContaining('Britta Ek') }])
  })

  test('moves a death before the birth to the notes', () => {
    expect(importPerson('1 BIRT', '2 DATE 1900', '1 DEAT', '2 DATE 1800')).toMatchObject({ deathDate: null, isDeceased: true, notes: 'Date of death: 1800' })
  })

  test('keeps other events and shared notes in the notes', () => {
    expect(importPerson('1 NOTE @N1@', '1 OCCU Miller', '2 PLAC Ystad', '0 @N1@ NOTE First', '1 CONT Second').notes).toBe('First\nSecond\nOccupation: Miller, Ystad')
  })

  test('reports the sources that it leaves out', () => {
    expect(importLines(['0 @I1@ INDI', '1 BIRT', '2 SOUR @S1@']).warnings).toMatchObject([{ code: 'details_omitted' }])
  })
})

describe('encodings and syntax', () => {
  test('decodes CHAR ANSI', () => {
    const bytes = Buffer.from(createGedcomText(['0 @I1@ INDI', '1 NAME \xC6\xD8\xC5'], { charset: 'ANSI' }), 'latin1')
    expect(importGedcom(bytes).people[0].name).toBe('ÆØÅ')
  })

  test('keeps an emoji in a name', () => {
    expect(importPerson('1 NAME Ida 🌻 /𠮷田/').name).toBe('Ida 🌻 𠮷田')
  })

  test('decodes Cyrillic in UTF-16', () => {
    const bytes = Buffer.from(`\uFEFF${createGedcomText(['0 @I1@ INDI', '1 NAME Анна'], { charset: 'UNICODE' })}`, 'utf16le')
    expect(importGedcom(bytes).people[0].name).toBe('Анна')
  })

  test('accepts blank and indented lines', () => {
    expect(importLines(FAMILY_LINES.map((line) => `\n  ${line}`))).toEqual(importLines(FAMILY_LINES))
  })

  test('accepts no-break spaces between the parts of a line', () => {
    expect(importPerson('1\u00A0NAME\u00A0Ida').name).toBe('Ida')
  })

  test('accepts a raw line break in a note', () => {
    expect(importPerson('1 NOTE She had', '12 goats.', '1 SEX F')).toMatchObject({ notes: 'She had\n12 goats.', gender: 'female' })
  })

  test('reports a file that stops early', () => {
    expect(importGedcom(Buffer.from('0 HEAD\n0 @I1@ INDI\n1 NAME Ida')).warnings).toMatchObject([{ code: 'file_truncated' }])
  })

  test.each(['', 'name,born\nIda,1900', 'PK\x03\x04'])('refuses %j as not GEDCOM', (text) => expectErrorCode(Buffer.from(text), 'gedcom_invalid'))

  test('refuses a file without people', () => expectErrorCode(Buffer.from(createGedcomText([])), 'gedcom_empty'))

  test('refuses a file above 50 MB', () => expectErrorCode(new Uint8Array(50e6 + 1), 'gedcom_too_large'))

  test('refuses more than 50,000 people', () => expectErrorCode(Buffer.from(createGedcomText(Array(50_001).fill('0 INDI'))), 'gedcom_too_many_people'))
})

describe('relations', () => {
  test('links the birth parents, and names the adoptive ones in the report and the notes', () => {
    const draft = importLines([
      ...createIndividuals('Bo', 'Cia', 'Dag', 'Eva', 'Ada'), '1 FAMC @F1@', '2 PEDI adopted',
      '0 @F1@ FAM', '1 HUSB @Dag@', '1 WIFE @Eva@', '1 CHIL @Ada@',
      '0 @F2@ FAM', '1 HUSB @Bo@', '1 WIFE @Cia@', '1 CHIL @Ada@'
    ])
    expect(describeRelations(draft)).toEqual(['Bo birth Ada', 'Cia birth Ada', 'Dag spouse Eva', 'Bo spouse Cia'])
    expect(draft.people[4].notes).toBe('Adoptive parent: Dag\nAdoptive parent: Eva')
    expect(draft.warnings.map(({ message }) => message)).toEqual([expect.stringContaining('Dag'), expect.stringContaining('Eva')])
  })

  test('reads a type for each parent', () => {
    const draft = importLines([...createIndividuals('Ada', 'Bo', 'Cia'), '0 @F1@ FAM', '1 HUSB @Bo@', '1 WIFE @Cia@', '1 CHIL @Ada@', '2 _FREL Step'])
    expect(describeRelations(draft)).toEqual(expect.arrayContaining(['Bo step Ada', 'Cia birth Ada']))
  })

  test('links the children of unknown parents as siblings', () => {
    expect(describeRelations(importLines([...createIndividuals('Ada', 'Bo'), '0 @F1@ FAM', '1 CHIL @Ada@', '1 CHIL @Bo@']))).toEqual(['Ada sibling Bo'])
  })

  test('keeps both people of a cycle, and one of its links', () => {
    const draft = importLines([...createIndividuals('Ada', 'Bo'), '0 @F1@ FAM', '1 WIFE @Ada@', '1 CHIL @Bo@', '0 @F2@ FAM', '1 HUSB @Bo@', '1 CHIL @Ada@'])
    expect(describeRelations(draft)).toEqual(['Ada birth Bo'])
  })

  test('reports a link to someone who is not in the file', () => {
    expect(importLines([...createIndividuals('Ada'), '0 @F1@ FAM', '1 WIFE @Ada@', '1 CHIL @I9@']).warnings).toMatchObject([{ code: 'link_refused' }])
  })
})

test('maps any records to valid people and relations, and drops nobody', () => {
  const pointer = fc.constantFrom('@A@', '@B@', '@C@', '@D@', '@E@', '@VOID@')
  const dateWord = fc.constantFrom('ABT', 'BET', 'AND', 'FROM', 'TO', 'INT', '31', 'FEB', 'TSH', 'VEND', '1900', '9999', '0', '1731/32', 'HEBREW', 'JULIAN', 'FRENCH_R', 'BC')
  const value = fc.oneof(pointer, fc.string({ unit: 'grapheme' }), fc.string({ minLength: 201, maxLength: 250 }), fc.array(dateWord, { maxLength: 5 }).map((words) => words.join(' ')))
  const createLine = (level, tags, lineValue) => fc.tuple(fc.constantFrom(...tags), lineValue).map(([tag, text]) => `${level} ${tag} ${text}`)
  const line = fc.oneof(
    createLine(1, ['HUSB', 'WIFE', 'CHIL', 'FAMC', 'FAMS'], pointer),
    createLine(1, ['NAME', 'SEX', 'BIRT', 'DEAT', 'MARR', 'DIV', 'NOTE', 'ADOP', 'constructor'], value),
    createLine(2, ['DATE', 'DATE', 'PLAC', 'PEDI', 'TYPE', 'CONT'], value)
  )
  const record = fc.tuple(pointer, fc.constantFrom('INDI', 'FAM'), fc.array(line)).map(([id, tag, lines]) => [`0 ${id} ${tag}`, ...lines])

  fc.assert(fc.property(fc.array(record), (records) => {
    const lines = ['0 @A@ INDI', ...records.flat()]
    const { people, relations } = importLines(lines)
    expect(people).toHaveLength(lines.filter((text) => /^0 .* INDI$/.test(text)).length)
    for (const person of people) parseFields('personNote', { ...parseFields('person', person), personId: person.id })
    const checker = createRelationChecker([])
    for (const relation of relations) {
      expect(checker.findViolation(parseFields('relation', { ...relation, treeId: 'tree' }))).toBeNull()
      checker.addRelation(relation)
    }
  }), { seed: 1919, numRuns: 500 })
})
