import { useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useTheme } from '../../../theme/index.js'

const ACTIVATION_DISTANCE = 16
const SWIPE_DISTANCE = 64

/** Follows a sideways drag, then calls `onSwipe` with 1 for the next page or -1 for the previous one, which slides in. */
export function SwipeArea ({ onSwipe, children }) {
  const { motion: { spring } } = useTheme()
  const { width } = useWindowDimensions()
  const offset = useSharedValue(0)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) > SWIPE_DISTANCE) {
        const direction = -Math.sign(translationX)
        offset.set(translationX + direction * width)
        scheduleOnRN(onSwipe, direction)
      }
      offset.set(withSpring(0, spring))
    })
  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <Animated.View style={[{ flex: 1 }, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  )
}
