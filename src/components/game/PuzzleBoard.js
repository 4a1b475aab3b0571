import { useEffect, useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isPuzzleSolved, shuffleTiles, swapTiles } from '../../domain/game/rounds.js'
import { GRID_SIZE, TIME_LIMIT_MS, getPuzzleScore } from '../../domain/game/rules.js'
import { useAdapters } from '../../hooks/index.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Button, ProgressBar, Text } from '../ui/index.js'
import { PuzzleTile } from './PuzzleTile.js'

const TICK_MS = 250
const WARNING_TIME_MS = 15_000

/** Returns the milliseconds since mounting, and a function that reads them exactly. The first stops advancing unless `isRunning`. */
function useStopwatch (isRunning) {
  const [startTime] = useState(Date.now)
  const [elapsedMs, setElapsedMs] = useState(0)
  const isTicking = isRunning && elapsedMs < TIME_LIMIT_MS
  useEffect(() => {
    if (!isTicking) return
    const timer = setInterval(() => setElapsedMs(Date.now() - startTime), TICK_MS)
    return () => clearInterval(timer)
  }, [isTicking, startTime])
  return [elapsedMs, () => Date.now() - startTime]
}

/** Plays Reconstruct, and calls `onFinish` with `{ score, missedRounds }`. */
export function PuzzleBoard ({ game: { seed, rounds: [round] }, onFinish }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const { haptics } = useAdapters()
  const [tiles, setTiles] = useState(() => shuffleTiles(seed))
  const [selectedPosition, setSelectedPosition] = useState(null)
  const [score, setScore] = useState(null)
  const isSolved = score !== null
  const [elapsedMs, readElapsedMs] = useStopwatch(!isSolved)
  const remainingMs = Math.max(TIME_LIMIT_MS - elapsedMs, 0)
  const isOver = isSolved || remainingMs === 0
  const tileSize = Math.floor(Math.min(width - 2 * spacing.gutter, height * 0.48) / GRID_SIZE)

  function swapPositions (firstPosition, secondPosition) {
    const newTiles = swapTiles(tiles, firstPosition, secondPosition)
    setTiles(newTiles)
    setSelectedPosition(null)
    if (!isPuzzleSolved(newTiles)) return haptics.signalSelection()
    setScore(getPuzzleScore(readElapsedMs()))
    haptics.signalSuccess()
  }

  function selectPosition (position) {
    if (selectedPosition !== null) return swapPositions(selectedPosition, position)
    setSelectedPosition(position)
    haptics.signalSelection()
  }

  const ending = isSolved ? `It’s ${round.name}!` : `Time’s up. It was ${round.name}`
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ProgressBar progress={remainingMs / TIME_LIMIT_MS} label='Time left' detail={`${Math.ceil(remainingMs / 1000)} s`} color={remainingMs < WARNING_TIME_MS ? 'error' : 'secondary'} />
        <View style={styles.puzzle}>
          <View style={[{ width: tileSize * GRID_SIZE, height: tileSize * GRID_SIZE }, isOver && styles.finishedBoard]}>
            {tiles.map((_, tile) => {
              const position = isOver ? tile : tiles.indexOf(tile)
              return <PuzzleTile key={tile} round={round} tile={tile} position={position} size={tileSize} isSelected={position === selectedPosition} isLocked={isOver} onSelect={selectPosition} onSwap={swapPositions} />
            })}
          </View>
          <Text aria-live='polite' variant='title' align='center'>{isOver ? ending : 'Who is hiding here?'}</Text>
          <Text variant='secondary' align='center'>{isOver ? `${score ?? 0} points` : 'Drag a tile onto another, or tap two to swap them.'}</Text>
        </View>
      </ScrollView>
      <Button
        label='See results'
        isDisabled={!isOver}
        onPress={() => onFinish({ score: score ?? 0, missedRounds: isSolved ? [] : [round] })}
        style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }}
      />
    </>
  )
}

const createStyles = ({ radii, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  puzzle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  finishedBoard: { overflow: 'hidden', borderRadius: radii.sheet }
})
