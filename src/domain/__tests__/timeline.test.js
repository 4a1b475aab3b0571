import { buildTimeline, getLifeEvents } from '../timeline.js'

const lifeEvents = getLifeEvents({ birthDate: '1950-03-12', deathDate: null })
const createMemories = (...dates) => dates.map((date, index) => ({ id: `memory${index}`, date }))

test('puts the birth after later memories and before undated ones', () => {
  const entries = buildTimeline({ lifeEvents, memories: createMemories('1988', null), hasMoreMemories: false })

  expect(entries.map((entry) => entry.key)).toEqual(['memory0', 'birth', 'memory1'])
})

test('holds back an event that is older than the loaded memories', () => {
  const entries = buildTimeline({ lifeEvents, memories: createMemories('1988'), hasMoreMemories: true })

  expect(entries.map((entry) => entry.key)).toEqual(['memory0'])
})

test('labels only the first entry of each year', () => {
  const entries = buildTimeline({ lifeEvents: [], memories: createMemories('1988-05-04', '1988-01', null), hasMoreMemories: false })

  expect(entries.map((entry) => entry.yearLabel)).toEqual(['1988', undefined, 'Undated'])
})
