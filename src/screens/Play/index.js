import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { GameBoard } from '../../components/game/GameBoard.js'
import { GameResults } from '../../components/game/GameResults.js'
import { useNewGame } from '../../components/game/useNewGame.js'
import { Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { MODE_NAMES } from '../../domain/game/rules.js'
import { useAction, useLibrary } from '../../hooks/index.js'

function getResultMessage ({ isBest, missedRounds }) {
  if (isBest) return 'A new best score!'
  return missedRounds.length === 0 ? 'You know your family well.' : 'Take another look, then try again.'
}

export default function Play () {
  const mode = useLocalSearchParams().mode === 'reconstruct' ? 'reconstruct' : 'match'
  const library = useLibrary()
  const { query, changeSeed } = useNewGame(mode)
  const [result, setResult] = useState(null)
  const finishGame = useAction(async (newResult) => setResult({ ...newResult, isBest: await library.game.recordScore(mode, newResult.score) }))

  function playAgain () {
    setResult(null)
    changeSeed()
  }

  return (
    <Screen header={<Header title={MODE_NAMES[mode]} leading='close' hasSyncBanner={false} />}>
      {result
        ? <GameResults mode={mode} result={result} message={getResultMessage(result)} action={{ label: 'Play again', onPress: playAgain }} />
        : <QueryBoundary query={query}>{(game) => <GameBoard key={game.seed} game={game} onFinish={finishGame.run} />}</QueryBoundary>}
    </Screen>
  )
}
