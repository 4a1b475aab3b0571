import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { useStyles, useTheme } from '../../theme/index.js'

const PULSE_DURATION_MS = 900

/** A pulsing block that stands where content is loading. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton ({ width = '100%', height = 16, radius = 8, style }) {
  const { colors } = useTheme()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true))
  }, [opacity])

  return <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }, pulseStyle, style]} />
}

/** The skeleton of a list of rows, each with a picture and two lines. */
export function SkeletonRows ({ rowCount = 6, pictureSize = 48, pictureRadius = pictureSize / 2 }) {
  const styles = useStyles(createStyles)
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={pictureSize} height={pictureSize} radius={pictureRadius} />
      <View style={styles.lines}>
        <Skeleton width='60%' />
        <Skeleton width='40%' height={12} />
      </View>
    </View>
  ))
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm }
})
