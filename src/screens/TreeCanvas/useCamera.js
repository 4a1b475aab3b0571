import { startTransition, useCallback, useState } from 'react'
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getDetailLevel } from '../../domain/trees/viewport.js'

const FLIGHT_DURATION_MS = 450
/** How far the drawn region reaches past each edge, as a fraction of the viewport. */
const REGION_MARGIN = 0.4
const MAX_REGION_ZOOM_FACTOR = 1.2

/** @returns {import('../../domain/trees/viewport.js').Region} */
function getRegion ({ x, y, scale }, { width, height }) {
  'worklet'
  const halfWidth = width * (0.5 + REGION_MARGIN) / scale
  const halfHeight = height * (0.5 + REGION_MARGIN) / scale
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight, scale }
}

/** Returns true once `camera` has used half the margin of the region that was drawn for `drawnCamera`. */
function needsRedraw (camera, drawnCamera, { width, height }) {
  'worklet'
  return Math.max(camera.scale / drawnCamera.scale, drawnCamera.scale / camera.scale) > MAX_REGION_ZOOM_FACTOR ||
    Math.abs(camera.x - drawnCamera.x) * camera.scale > width * REGION_MARGIN / 2 ||
    Math.abs(camera.y - drawnCamera.y) * camera.scale > height * REGION_MARGIN / 2
}

/**
 * Holds the camera on the UI thread. React renders only when the camera nears the edge of the drawn `region`.
 * @param {import('../../domain/trees/viewport.js').Camera} initialCamera
 * @param {import('../../domain/trees/viewport.js').Size} size
 */
export function useCamera (initialCamera, size) {
  const x = useSharedValue(initialCamera.x)
  const y = useSharedValue(initialCamera.y)
  const scale = useSharedValue(initialCamera.scale)
  const drawnCamera = useSharedValue(initialCamera)
  const [region, setRegion] = useState(() => getRegion(initialCamera, size))
  // A transition renders in slices, so mounting many cards does not block the JavaScript thread.
  const drawRegion = useCallback((nextRegion) => startTransition(() => setRegion(nextRegion)), [])

  useAnimatedReaction(() => ({ x: x.get(), y: y.get(), scale: scale.get() }), (camera) => {
    if (!needsRedraw(camera, drawnCamera.get(), size)) return
    drawnCamera.set(camera)
    scheduleOnRN(drawRegion, getRegion(camera, size))
  })

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: size.width / 2 - x.get() * scale.get() },
      { translateY: size.height / 2 - y.get() * scale.get() },
      { scale: scale.get() }
    ]
  }))

  function flyTo (camera) {
    const timing = { duration: FLIGHT_DURATION_MS }
    x.set(withTiming(camera.x, timing))
    y.set(withTiming(camera.y, timing))
    scale.set(withTiming(camera.scale, timing))
  }

  return { x, y, scale, region, detailLevel: getDetailLevel(region.scale), transformStyle, flyTo }
}
