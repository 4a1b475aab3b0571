import { useState } from 'react'
import { MAX_SEED } from '../../domain/game/rules.js'
import { useLibraryQuery } from '../../hooks/index.js'

const createSeed = () => Math.floor(Math.random() * MAX_SEED)

/** Returns the `query` of a Game with a random seed, and `changeSeed`, which loads another. */
export function useNewGame (mode) {
  const [seed, setSeed] = useState(createSeed)
  const query = useLibraryQuery({ key: ['game', mode, seed], topics: [], load: ({ game }) => game.createGame(mode, seed) })
  return { query, changeSeed: () => setSeed(createSeed()) }
}
