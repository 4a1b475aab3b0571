import { countMissingPeople, planRounds, shuffleTiles } from '../rounds.js'
import { getPuzzleScore } from '../rules.js'

const createCandidates = (names) => names.map((name, index) => ({ id: `face-${index}`, personId: name, name }))
const planMatch = (seed, candidates) => planRounds({ mode: 'match', seed, candidates })
const CANDIDATES = createCandidates([...'ABCDEFGHIJKL'])

test('a seed gives the same rounds whatever the order of the candidates', () => {
  expect(planMatch(7, [...CANDIDATES].reverse())).toEqual(planMatch(7, CANDIDATES))
})

test('another seed gives other rounds', () => {
  expect(planMatch(8, CANDIDATES)).not.toEqual(planMatch(7, CANDIDATES))
})

test('nobody appears twice while there are enough people', () => {
  expect(new Set(planMatch(7, CANDIDATES).map(({ candidate }) => candidate.name)).size).toBe(10)
})

test('each round has four different names, with the right one among them', () => {
  for (const { candidate, choices } of planMatch(7, createCandidates([...'ABCDAA']))) {
    expect(new Set(choices).size).toBe(4)
    expect(choices).toContain(candidate.name)
  }
})

test('namesakes count as one person', () => {
  expect(countMissingPeople('match', createCandidates([...'AAB']))).toBe(2)
})

test('no tile starts at its own position', () => {
  for (let seed = 0; seed < 100; seed++) expect(shuffleTiles(seed).filter((tile, position) => tile === position)).toEqual([])
})

test.each([[0, 900], [12_340, 777], [90_000, 0], [120_000, 0]])('a puzzle solved after %i ms scores %i', (elapsedMs, expectedScore) => {
  expect(getPuzzleScore(elapsedMs)).toBe(expectedScore)
})
