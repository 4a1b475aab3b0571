import { execFileSync } from 'node:child_process'
import cases from '../searchCases.json'

let output

beforeAll(() => {
  output = execFileSync(process.execPath, ['dev/eval/search.js', 'dev/eval/searchCases.json'], { encoding: 'utf8', env: { ...process.env, INIT_CWD: '.' } })
})

test('prints one line', () => {
  expect(output).toMatch(/^[^\n]+\n$/)
})

test.each(cases.queries)('$category: $queryText', ({ queryText, expectedFirstId, expectedIds = [], excludedIds = [] }) => {
  const { resultIds } = JSON.parse(output).find((result) => result.queryText === queryText)

  if (expectedFirstId) expect(resultIds[0]).toBe(expectedFirstId)
  expect(resultIds).toEqual(expect.arrayContaining(expectedIds))
  expect(resultIds.filter((id) => excludedIds.includes(id))).toEqual([])
})
