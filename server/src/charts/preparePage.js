import sharp from 'sharp'
import { filterBitmap, isInk } from './bitmaps.js'

/** Their sum is half the widest stroke that counts as ink. */
const PAPER_FILTER_DISTANCES = [1, 3, 9]
const MAX_SKEW_DEGREES = 15
const SKEW_STEP_DEGREES = 0.2
const MAX_SKEW_SAMPLE_COUNT = 30_000

const convertToRadians = (degrees) => degrees * Math.PI / 180

async function renderBitmap (image) {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true })
  return { data: new Uint8Array(data), width: info.width, height: info.height }
}

export const openBitmap = ({ data, width, height }, channels = 1) => sharp(data, { raw: { width, height, channels } })

/** Divides by a copy without the ink. Unlike a blurred copy, that one keeps the sharp edge of a shadow. */
function removeShadows (bitmap) {
  const paper = filterBitmap(filterBitmap(bitmap, Math.max, PAPER_FILTER_DISTANCES), Math.min, PAPER_FILTER_DISTANCES)
  return { ...bitmap, data: bitmap.data.map((value, index) => Math.min(255, 255 * (value + 1) / (paper.data[index] + 1))) }
}

/** Returns the clockwise angle at which the ink falls into the fewest rows. */
function measureSkewDegrees ({ data, width, height }) {
  const inkIndexes = []
  data.forEach((value, index) => isInk(value) && inkIndexes.push(index))
  const stride = Math.ceil(inkIndexes.length / MAX_SKEW_SAMPLE_COUNT)
  const samples = inkIndexes.filter((_, index) => index % stride === 0)
  let best = { degrees: 0, score: 0 }
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const slope = Math.tan(convertToRadians(degrees))
    const rowCounts = new Uint32Array(height + 2 * width)
    for (const index of samples) rowCounts[Math.round(Math.floor(index / width) - (index % width) * slope) + width] += 1
    const score = rowCounts.reduce((sum, count) => sum + count * count, 0)
    if (score > best.score) best = { degrees, score }
  }
  return best.degrees
}

/**
 * Turns a decoded photo into a level page of ink on white.
 * @returns {Promise<{ page: import('./bitmaps.js').Bitmap, getPhotoBox: (bounds: import('./bitmaps.js').Bounds) => object }>}
 *   `getPhotoBox` maps bounds on the page to fractions of the photo.
 */
export async function preparePage (photo) {
  const flatBitmap = removeShadows(await renderBitmap(openBitmap(photo, 3).blur(0.6)))
  const skewDegrees = measureSkewDegrees(flatBitmap)
  const page = await renderBitmap(openBitmap(flatBitmap).rotate(-skewDegrees, { background: 'white' }))
  const [sine, cosine] = [Math.sin, Math.cos].map((getRatio) => getRatio(convertToRadians(skewDegrees)))

  function getPhotoBox ({ left, top, right, bottom }) {
    const offsetX = (left + right - page.width) / 2
    const offsetY = (top + bottom - page.height) / 2
    const w = Math.min((right - left) / photo.width, 1)
    const h = Math.min((bottom - top) / photo.height, 1)
    const getStart = (center, size) => Math.min(Math.max(0.5 + center - size / 2, 0), 1 - size)
    return { x: getStart((offsetX * cosine - offsetY * sine) / photo.width, w), y: getStart((offsetX * sine + offsetY * cosine) / photo.height, h), w, h }
  }

  return { page, getPhotoBox }
}
