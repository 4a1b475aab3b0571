import { CHOICE_COUNT, GRID_SIZE, ROUND_COUNT } from './rules.js'

/**
 * @typedef {{ id: string, personId: string, name: string }} Candidate One picture of one person.
 * @typedef {{ candidate: Candidate, choices: string[] }} RoundPlan
 */

const MIN_NAME_COUNTS_BY_MODE = { match: CHOICE_COUNT, reconstruct: 1 }

/** Mulberry32. Two players' devices must derive the same numbers from a seed, in every release. */
function createRandom (seed) {
  let state = seed
  return () => {
    state = (state + 0x6D2B79F5) | 0
    let value = Math.imul(state ^ (state >>> 15), state | 1)
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61)
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32
  }
}

function shuffleItems (items, getRandom) {
  return items.map((item) => ({ item, rank: getRandom() })).sort((first, second) => first.rank - second.rank).map(({ item }) => item)
}

const listNames = (candidates) => [...new Set(candidates.map(({ name }) => name))]

/** Returns how many more people need a picture before `mode` can be played. Namesakes count once. */
export const countMissingPeople = (mode, candidates) => Math.max(MIN_NAME_COUNTS_BY_MODE[mode] - listNames(candidates).length, 0)

/**
 * Returns the same rounds for the same seed and candidates, in whatever order those come.
 * Everyone appears once before anyone appears again, and then with another picture if there is one.
 * @param {{ mode: 'match' | 'reconstruct', seed: number, candidates: Candidate[] }} options
 * @returns {RoundPlan[]}
 */
export function planRounds ({ mode, seed, candidates }) {
  const getRandom = createRandom(seed)
  const shuffledCandidates = shuffleItems([...candidates].sort((first, second) => first.id < second.id ? -1 : 1), getRandom)
  const names = shuffleItems(listNames(shuffledCandidates), getRandom)
  return Array.from({ length: mode === 'match' ? ROUND_COUNT : 1 }, (_, index) => {
    const name = names[index % names.length]
    const pictures = shuffledCandidates.filter((candidate) => candidate.name === name)
    const otherNames = shuffleItems(names.filter((otherName) => otherName !== name), getRandom).slice(0, CHOICE_COUNT - 1)
    return { candidate: pictures[Math.floor(index / names.length) % pictures.length], choices: mode === 'match' ? shuffleItems([name, ...otherNames], getRandom) : [] }
  })
}

/** Returns the tile at each position of the grid. No tile starts at its own position. */
export function shuffleTiles (seed) {
  const getRandom = createRandom(seed)
  let tiles = Array.from({ length: GRID_SIZE ** 2 }, (_, tile) => tile)
  while (tiles.some((tile, position) => tile === position)) tiles = shuffleItems(tiles, getRandom)
  return tiles
}

export function swapTiles (tiles, firstPosition, secondPosition) {
  return tiles.map((tile, position) => {
    if (position === firstPosition) return tiles[secondPosition]
    return position === secondPosition ? tiles[firstPosition] : tile
  })
}

export const isPuzzleSolved = (tiles) => tiles.every((tile, position) => tile === position)
