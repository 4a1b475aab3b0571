/**
 * @typedef {{ data: Uint8Array, width: number, height: number }} RgbImage
 *
 * A square of an image, possibly rotated. Its point (u, v), each from 0 to 1, is the pixel (x + a u - b v, y + b u + a v).
 * @typedef {{ x: number, y: number, a: number, b: number }} Region
 */

export const mapPoint = ({ x, y, a, b }, [u, v]) => [x + a * u - b * v, y + b * u + a * v]

/** @returns {Region} */
export function createRegion ([centerX, centerY], side, angle = 0) {
  const a = side * Math.cos(angle)
  const b = side * Math.sin(angle)
  return { x: centerX - (a - b) / 2, y: centerY - (a + b) / 2, a, b }
}

export const getCentroid = (points) => [0, 1].map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length)

/** Returns the Region that maps `regionPoints` onto `imagePoints` with the least squared error. */
export function fitRegion (regionPoints, imagePoints) {
  const [meanU, meanV] = getCentroid(regionPoints)
  const [meanX, meanY] = getCentroid(imagePoints)
  let dotSum = 0
  let crossSum = 0
  let variance = 0
  regionPoints.forEach((point, index) => {
    const [u, v, x, y] = [point[0] - meanU, point[1] - meanV, imagePoints[index][0] - meanX, imagePoints[index][1] - meanY]
    dotSum += u * x + v * y
    crossSum += u * y - v * x
    variance += u * u + v * v
  })
  const [a, b] = [dotSum / variance, crossSum / variance]
  return { x: meanX - a * meanU + b * meanV, y: meanY - b * meanU - a * meanV, a, b }
}

/** Adds `weight` times the bilinear sample at (x, y) to one pixel of `patch`. Outside the image it adds nothing. */
function addSample ({ data, width, height }, x, y, weight, patch, patchOffset) {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return
  const fractionX = x - Math.floor(x)
  const fractionY = y - Math.floor(y)
  const topOffset = 3 * (Math.floor(y) * width + Math.floor(x))
  const bottomOffset = topOffset + 3 * width
  for (let channel = 0; channel < 3; channel++) {
    const top = data[topOffset + channel] * (1 - fractionX) + data[topOffset + channel + 3] * fractionX
    const bottom = data[bottomOffset + channel] * (1 - fractionX) + data[bottomOffset + channel + 3] * fractionX
    patch[patchOffset + channel] += weight * (top * (1 - fractionY) + bottom * fractionY)
  }
}

/**
 * Resamples `region` to `side` x `side` RGB pixels, with values from `minValue` to `maxValue`.
 * A shrinking patch averages several samples per pixel, to avoid aliasing.
 */
export function samplePatch (image, { x, y, a, b }, { side, minValue = 0, maxValue }) {
  const patch = new Float32Array(side * side * 3).fill(minValue)
  const samplesPerSide = Math.min(Math.max(1, Math.round(Math.hypot(a, b) / side / 1.5)), 4)
  const gridSide = side * samplesPerSide
  const weight = (maxValue - minValue) / 255 / samplesPerSide ** 2
  for (let row = 0; row < gridSide; row++) {
    const v = (row + 0.5) / gridSide
    for (let column = 0; column < gridSide; column++) {
      const u = (column + 0.5) / gridSide
      const patchOffset = 3 * (Math.floor(row / samplesPerSide) * side + Math.floor(column / samplesPerSide))
      addSample(image, x + a * u - b * v - 0.5, y + b * u + a * v - 0.5, weight, patch, patchOffset)
    }
  }
  return patch
}
