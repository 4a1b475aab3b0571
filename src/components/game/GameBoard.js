import { MatchBoard } from './MatchBoard.js'
import { PuzzleBoard } from './PuzzleBoard.js'

/** @param {{ game: import('../../services/game/gameService.js').Game, onFinish: (result: { score: number, missedRounds: object[] }) => void }} props */
export function GameBoard (props) {
  return props.game.mode === 'match' ? <MatchBoard {...props} /> : <PuzzleBoard {...props} />
}
