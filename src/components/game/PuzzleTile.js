import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { GRID_SIZE } from '../../domain/game/rules.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { IconDisc } from '../ui/index.js'
import { RoundPicture } from './RoundPicture.js'

const LIFTED_SCALE = 1.08

/**
 * Shows part `tile` of the picture at grid index `position`, and springs there when that changes.
 * A mark shows that it is at its own position, because two tiles of plain background can look alike.
 */
export function PuzzleTile ({ round, tile, position, size, isSelected, isLocked, onSelect, onSwap }) {
  const { motion: { spring } } = useTheme()
  const styles = useStyles(createStyles)
  const [column, row] = [position % GRID_SIZE, Math.floor(position / GRID_SIZE)]
  const x = useSharedValue(column * size)
  const y = useSharedValue(row * size)
  const isDragged = useSharedValue(false)

  useEffect(() => {
    x.set(withSpring(column * size, spring))
    y.set(withSpring(row * size, spring))
  }, [column, row, size, spring, x, y])

  const drag = Gesture.Pan()
    .enabled(!isLocked)
    .onStart(() => isDragged.set(true))
    .onUpdate(({ translationX, translationY }) => {
      x.set(column * size + translationX)
      y.set(row * size + translationY)
    })
    .onEnd((event, isCompleted) => {
      const [targetColumn, targetRow] = [x.get(), y.get()].map((offset) => Math.min(Math.max(Math.round(offset / size), 0), GRID_SIZE - 1))
      isDragged.set(false)
      x.set(withSpring((isCompleted ? targetColumn : column) * size, spring))
      y.set(withSpring((isCompleted ? targetRow : row) * size, spring))
      if (isCompleted) scheduleOnRN(onSwap, position, targetRow * GRID_SIZE + targetColumn)
    })
  const tap = Gesture.Tap().enabled(!isLocked).runOnJS(true).onEnd((event, isCompleted) => isCompleted && onSelect(position))

  const motionStyle = useAnimatedStyle(() => {
    const isLifted = isDragged.get() || (isSelected && !isLocked)
    return { zIndex: isLifted ? 1 : 0, transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: withSpring(isLifted ? LIFTED_SCALE : 1, spring) }] }
  })

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View
        accessible
        role='button'
        aria-label={`Tile ${tile + 1}, ${isSelected ? 'selected, ' : ''}row ${row + 1}, column ${column + 1}`}
        aria-disabled={isLocked}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => !isLocked && onSelect(position)}
        style={[styles.tile, !isLocked && styles.rounded, { width: size, height: size }, motionStyle]}
      >
        <View style={[styles.picture, { left: -(tile % GRID_SIZE) * size, top: -Math.floor(tile / GRID_SIZE) * size }]}>
          <RoundPicture round={round} size={size * GRID_SIZE} radius={0} />
        </View>
        {!isLocked && <View style={[StyleSheet.absoluteFill, styles.rounded, styles.edge, isSelected && styles.selectedEdge]} />}
        {!isLocked && tile === position && <IconDisc icon='checkmark' tone='secondary' size={24} style={styles.mark} />}
      </Animated.View>
    </GestureDetector>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: { position: 'absolute', overflow: 'hidden' },
  rounded: { borderRadius: radii.thumbnail },
  picture: { position: 'absolute', pointerEvents: 'none' },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  edge: { borderWidth: 2, borderColor: colors.background },
  selectedEdge: { borderWidth: 4, borderColor: colors.primary }
})
