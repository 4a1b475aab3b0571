/**
 * @typedef {{ data: Uint8Array, width: number, height: number }} Bitmap One byte per pixel.
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Bounds Inclusive.
 */

/** In a flattened bitmap, where paper is 255, anything darker than this is ink. */
const INK_THRESHOLD = 185

export const isInk = (value) => value < INK_THRESHOLD

/** Applies `choose` to each pixel and its neighbours at each distance in turn, which covers a square whose radius is their sum. */
export function filterBitmap ({ data, width, height }, choose, distances) {
  let source = data
  for (const offset of distances.flatMap((distance) => [distance, distance * width])) {
    const target = new Uint8Array(source.length)
    const lastIndex = source.length - 1
    for (let index = 0; index <= lastIndex; index++) {
      target[index] = choose(source[index], source[index < offset ? index : index - offset], source[index + offset > lastIndex ? index : index + offset])
    }
    source = target
  }
  return { data: source, width, height }
}

/**
 * Labels the 4-connected regions of ink, or of paper.
 * @returns {{ labels: Int32Array, regions: (Bounds & { label: number, pixelCount: number })[] }} Label 0 marks the other pixels.
 */
export function labelRegions ({ data, width, height }, { ofInk }) {
  const labels = new Int32Array(data.length)
  const stack = new Int32Array(data.length)
  const regions = []
  let stackSize = 0

  function visitPixel (index) {
    if (labels[index] !== 0 || isInk(data[index]) !== ofInk) return
    labels[index] = regions.length + 1
    stack[stackSize++] = index
  }

  for (let startIndex = 0; startIndex < data.length; startIndex++) {
    visitPixel(startIndex)
    if (stackSize === 0) continue
    const region = { label: regions.length + 1, pixelCount: 0, left: width, top: height, right: 0, bottom: 0 }
    while (stackSize > 0) {
      const index = stack[--stackSize]
      const x = index % width
      const y = (index - x) / width
      region.pixelCount += 1
      region.left = Math.min(region.left, x)
      region.right = Math.max(region.right, x)
      region.top = Math.min(region.top, y)
      region.bottom = Math.max(region.bottom, y)
      if (x > 0) visitPixel(index - 1)
      if (x < width - 1) visitPixel(index + 1)
      if (y > 0) visitPixel(index - width)
      if (y < height - 1) visitPixel(index + width)
    }
    regions.push(region)
  }
  return { labels, regions }
}
