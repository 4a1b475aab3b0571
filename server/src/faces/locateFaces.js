import { runModel } from './models.js'
import { mapPoint, samplePatch } from './patches.js'

/**
 * A face in pixels. `angle` is the slope of the line through its eyes, in radians.
 * @typedef {{ center: [number, number], side: number, angle: number, score: number }} Detection
 */

const INPUT_SIDE = 192
const GRID_SIDE = 48
const VALUES_PER_ANCHOR = 17
const MIN_SCORE = 0.5
const MAX_OVERLAP = 0.4
const TILE_OVERLAP = 0.25
/** The long side of the image over the side of a tile. The first finds close-ups, and the last the back row of a group. */
const ZOOM_LEVELS = [0.5, 1, 2.5]

function getTileOffsets (length, side) {
  if (side >= length) return [(length - side) / 2]
  const stepCount = Math.ceil((length - side) / (side * (1 - TILE_OVERLAP)) - 1e-6)
  return Array.from({ length: stepCount + 1 }, (value, index) => index * (length - side) / stepCount)
}

/** @returns {import('./patches.js').Region[]} */
export function createTiles ({ width, height }, zoomLevels = ZOOM_LEVELS) {
  return zoomLevels.flatMap((zoomLevel) => {
    const side = Math.max(width, height) / zoomLevel
    return getTileOffsets(height, side).flatMap((y) => getTileOffsets(width, side).map((x) => ({ x, y, a: side, b: 0 })))
  })
}

function detectInTile (detector, image, tile) {
  const pixels = samplePatch(image, tile, { side: INPUT_SIDE, minValue: -1, maxValue: 1 })
  const [values] = runModel(detector, pixels, INPUT_SIDE, ['Identity'])
  const detections = []
  for (let anchorIndex = 0; anchorIndex < GRID_SIDE ** 2; anchorIndex++) {
    const offset = anchorIndex * VALUES_PER_ANCHOR
    const score = 1 / (1 + Math.exp(-values[offset]))
    if (score < MIN_SCORE) continue
    const [deltaX, deltaY, width, height, leftEyeX, leftEyeY, rightEyeX, rightEyeY] = values.subarray(offset + 1)
    const u = (anchorIndex % GRID_SIDE + 0.5) / GRID_SIDE + deltaX / INPUT_SIDE
    const v = (Math.floor(anchorIndex / GRID_SIDE) + 0.5) / GRID_SIDE + deltaY / INPUT_SIDE
    const side = tile.a * Math.max(width, height) / INPUT_SIDE
    detections.push({ center: mapPoint(tile, [u, v]), side, angle: Math.atan2(rightEyeY - leftEyeY, rightEyeX - leftEyeX), score })
  }
  return detections
}

/** Returns the share of the smaller square that the other covers, since a tile's edge can cut a face to a part. */
function getOverlap (first, second) {
  const smallerSide = Math.min(first.side, second.side)
  const getLength = (axis) => Math.min(smallerSide, Math.max(0, (first.side + second.side) / 2 - Math.abs(first.center[axis] - second.center[axis])))
  return getLength(0) * getLength(1) / smallerSide ** 2
}

/** Keeps the best of each set of overlapping detections. */
export function suppressDuplicates (detections) {
  const keptDetections = []
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    if (keptDetections.every((keptDetection) => getOverlap(keptDetection, detection) <= MAX_OVERLAP)) keptDetections.push(detection)
  }
  return keptDetections
}

/** @returns {Detection[]} Best first. */
export function locateFaces ({ detector }, image) {
  const isInImage = ({ center: [x, y] }) => x > 0 && y > 0 && x < image.width && y < image.height
  return suppressDuplicates(createTiles(image).flatMap((tile) => detectInTile(detector, image, tile)).filter(isInImage))
}
