import { CARD_HEIGHT, CARD_WIDTH } from './layout/dimensions.js'

/**
 * @typedef {{ x: number, y: number, scale: number }} Camera The canvas point at the centre of the viewport, and the zoom.
 * @typedef {import('./layoutTree.js').Bounds & { scale: number }} Region The part of the canvas that is drawn, for a zoom near `scale`.
 * @typedef {{ width: number, height: number }} Size
 */

export const READING_SCALE = 0.8
export const MAX_SCALE = 2
const MIN_FULL_DETAIL_SCALE = 0.55
const MIN_CARD_SCALE = 0.26
const FIT_PADDING = 16
/** The height at the bottom of the viewport that the toolbar and the floating buttons cover. */
const CONTROLS_HEIGHT = 150

/** @returns {'full' | 'compact' | 'outline'} */
export function getDetailLevel (scale) {
  if (scale >= MIN_FULL_DETAIL_SCALE) return 'full'
  return scale >= MIN_CARD_SCALE ? 'compact' : 'outline'
}

/** Returns the Camera that shows `point` in the middle of the uncovered area. */
export const getCameraAt = ({ x, y }, scale = READING_SCALE) => ({ x, y: y + CONTROLS_HEIGHT / 2 / scale, scale })

/** @param {Size} size @returns {Camera} */
export function getFittingCamera ({ left, top, right, bottom }, { width, height }) {
  const scale = Math.min(1, (width - 2 * FIT_PADDING) / (right - left), Math.max(height - CONTROLS_HEIGHT - 2 * FIT_PADDING, CARD_HEIGHT) / (bottom - top))
  return getCameraAt({ x: (left + right) / 2, y: (top + bottom) / 2 }, scale)
}

/** Shows the whole tree if its cards stay readable, and otherwise the first of `personIds` that it holds. */
export function getOverviewCamera ({ bounds, positions }, size, personIds) {
  const fittingCamera = getFittingCamera(bounds, size)
  if (getDetailLevel(fittingCamera.scale) === 'full') return fittingCamera
  const camera = getCameraAt(positions.get(personIds.find((id) => positions.has(id))) ?? positions.values().next().value)
  const topAlignedY = bounds.top + (size.height / 2 - FIT_PADDING) / camera.scale
  return { ...camera, y: Math.max(camera.y, Math.min(topAlignedY, getCameraAt({ x: 0, y: (bounds.top + bounds.bottom) / 2 }).y)) }
}

/** Returns the cards and connectors that touch `region`. @param {import('./layoutTree.js').TreeLayout} layout */
export function cullLayout ({ positions, connectors }, { left, top, right, bottom }) {
  const cards = []
  for (const [personId, { x, y }] of positions) {
    if (x + CARD_WIDTH > left && x - CARD_WIDTH < right && y + CARD_HEIGHT > top && y - CARD_HEIGHT < bottom) cards.push({ personId, x, y })
  }
  const touchesRegion = ({ points }) =>
    points.some(({ y }) => y > top) && points.some(({ y }) => y < bottom) && points.some(({ x }) => x > left) && points.some(({ x }) => x < right)
  return { cards, connectors: connectors.filter(touchesRegion) }
}
