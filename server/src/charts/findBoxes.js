import { isInk, labelRegions } from './bitmaps.js'

const MIN_BOX_WIDTH = 40
const MIN_BOX_HEIGHT = 18
/** Of its bounds, a box's paper covers at least this much. That admits ovals. */
const MIN_PAPER_RATIO = 0.5
const MIN_TEXT_PIXEL_COUNT = 40
const OUTLINE_INSET = 2

const getWidth = ({ left, right }) => right - left + 1
const getHeight = ({ top, bottom }) => bottom - top + 1
const containsBounds = (outer, inner) => outer.left < inner.left && outer.right > inner.right && outer.top < inner.top && outer.bottom > inner.bottom

/** Copies what the region encloses, without its outline. */
function cropInterior (page, labels, region) {
  const width = getWidth(region)
  const data = new Uint8Array(width * getHeight(region)).fill(255)
  for (let y = region.top + OUTLINE_INSET; y <= region.bottom - OUTLINE_INSET; y++) {
    const rowOffset = y * page.width + region.left
    const rowLabels = labels.subarray(rowOffset, rowOffset + width)
    const start = rowLabels.indexOf(region.label) + OUTLINE_INSET
    const end = rowLabels.lastIndexOf(region.label) - OUTLINE_INSET
    if (start < end) data.set(page.data.subarray(rowOffset + start, rowOffset + end), (y - region.top) * width + start)
  }
  return { data, width, height: getHeight(region) }
}

/**
 * Finds the enclosed areas of paper that hold ink and no other such area, from top to bottom.
 * @returns {(import('./bitmaps.js').Bounds & { interior: import('./bitmaps.js').Bitmap })[]}
 */
export function findBoxes (page) {
  const { labels, regions } = labelRegions(page, { ofInk: false })
  const pageBounds = { left: 0, top: 0, right: page.width - 1, bottom: page.height - 1 }
  const candidates = regions
    .filter((region) => containsBounds(pageBounds, region) && getWidth(region) >= MIN_BOX_WIDTH && getHeight(region) >= MIN_BOX_HEIGHT)
    .filter((region) => region.pixelCount >= MIN_PAPER_RATIO * getWidth(region) * getHeight(region))
    .map((region) => ({ ...region, interior: cropInterior(page, labels, region) }))
    .filter(({ interior }) => interior.data.filter(isInk).length >= MIN_TEXT_PIXEL_COUNT)
  return candidates.filter((outer) => !candidates.some((inner) => containsBounds(outer, inner)))
}
