export const MODE_NAMES = { match: 'Match', reconstruct: 'Reconstruct' }
export const ROUND_COUNT = 10
export const CHOICE_COUNT = 4
export const GRID_SIZE = 3
export const TIME_LIMIT_MS = 90_000
export const MAX_SEED = 2 ** 31 - 1

const MS_PER_POINT = 100

/** Reconstruct gives a point for each tenth of a second that is left. */
export const getPuzzleScore = (elapsedMs) => Math.min(Math.max(Math.ceil((TIME_LIMIT_MS - elapsedMs) / MS_PER_POINT), 0), TIME_LIMIT_MS / MS_PER_POINT)

export const formatScore = (mode, score) => mode === 'match' ? `${score} of ${ROUND_COUNT}` : `${score} points`
