import { execFileSync } from 'node:child_process'

const INPUT = {
  now: '2026-12-31T12:00:00',
  people: [
    { name: 'Nils', birthDate: '1980-07-22' },
    { name: 'Leo', birthDate: '2016-02-29' },
    { name: 'Ida', birthDate: '--02-29' },
    { name: 'Karl', birthDate: '1930-10-05', deathDate: '1999' },
    { name: 'Per', birthDate: 'before 1716-05-17' },
    { name: 'Anna', birthDate: '1950-12-31' }
  ],
  memories: [{ title: 'New Year walk', date: '2026-01-01', reminder: { date: '2027-06-10', time: '18:30' } }]
}

// Each zone changes to or from daylight saving between January and July.
describe.each(['America/Winnipeg', 'Pacific/Auckland', 'Australia/Melbourne', 'Europe/Stockholm'])('planning on 31 December in %s', (timeZone) => {
  let plan
  beforeAll(() => {
    plan = JSON.parse(execFileSync(process.execPath, ['dev/testing/printPlan.js', JSON.stringify(INPUT)], { env: { ...process.env, TZ: timeZone } }))
  })

  test.each([
    ['a birthday keeps its day and local time after a daylight-saving change', '2027-07-22 08:00:00', 'Nils turns 47'],
    ['29 February falls on the 28th, with or without a year', '2027-02-28 08:00:00', 'Ida’s birthday and Leo turns 11'],
    ['a person who has died would have been that age', '2027-10-05 08:00:00', 'Karl would have been 97'],
    ['1 January includes the memory of the ending year', '2027-01-01 08:00:00', 'New Year walk'],
    ['a memory reminder fires at its own local time', '2027-06-10 18:30:00', 'New Year walk'],
    ["today's birthday moves to next year once its time has passed", '2027-12-31 08:00:00', 'Anna turns 77']
  ])('%s', (_, localTime, body) => {
    expect(plan).toContainEqual({ localTime, body })
  })

  test('an open-ended birth date, and a day without items, have no notification', () => {
    expect(plan).toHaveLength(6)
  })
})
