import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MediaImage } from '../../../components/media/MediaImage.js'

const DOUBLE_TAP_SCALE = 2.5
const MAX_SCALE = 6
const IDENTITY = { scale: 1, x: 0, y: 0 }

/** A photo that a pinch or a double tap enlarges, and a drag then moves. */
export function ZoomablePhoto ({ media, isCurrent, width, height, isZoomed, onZoomChange }) {
  const transform = useSharedValue(IDENTITY)

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY))
  }, [isZoomed, transform])

  function clampTransform ({ scale, x, y }) {
    'worklet'
    const maxX = width * (scale - 1) / 2
    const maxY = height * (scale - 1) / 2
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
  }

  /** Keeps the point under the fingers still. */
  function zoomAround (factor, focalX, focalY) {
    'worklet'
    const { scale, x, y } = transform.get()
    const ratio = clamp(scale * factor, 1, MAX_SCALE) / scale
    const offsetX = focalX - width / 2
    const offsetY = focalY - height / 2
    return clampTransform({ scale: scale * ratio, x: offsetX + (x - offsetX) * ratio, y: offsetY + (y - offsetY) * ratio })
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => transform.set(zoomAround(scaleChange, focalX, focalY)))
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1))
  const pan = Gesture.Pan().enabled(isZoomed).onChange(({ changeX, changeY }) => {
    const { scale, x, y } = transform.get()
    transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }))
  })
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd(({ x, y }) => {
    if (!isZoomed) transform.set(withTiming(zoomAround(DOUBLE_TAP_SCALE, x, y)))
    scheduleOnRN(onZoomChange, !isZoomed)
  })

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View accessible role='img' aria-label={media.caption || 'Photo'} collapsable={false} style={styles.page}>
        <Animated.View style={[styles.page, animatedStyle]}>
          <MediaImage media={media} isSharp={isCurrent} contentFit='contain' />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' }
})
