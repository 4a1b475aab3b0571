/** @typedef {{ x: number, y: number, w: number, h: number }} Box Fractions of the upright photo. */

/** A detector's box ends at the brow, and a portrait needs the hair and the chin. */
const PORTRAIT_SCALE = 1.8
const MIN_SAME_FACE_OVERLAP = 0.5

const clampValue = (value, minValue, maxValue) => Math.min(Math.max(value, minValue), maxValue)

/** Returns the Box around `box` that is square in pixels and lies inside the photo. */
export function getPortraitCrop (box, { width, height }) {
  const side = Math.min(PORTRAIT_SCALE * Math.max(box.w * width, box.h * height), width, height)
  const [w, h] = [side / width, side / height]
  return { x: clampValue(box.x + (box.w - w) / 2, 0, 1 - w), y: clampValue(box.y + box.h * 0.4 - h / 2, 0, 1 - h), w, h }
}

/** Returns the Box between two opposite corners, cut to the photo. */
export function createBox (firstCorner, secondCorner) {
  const [left, right] = [firstCorner.x, secondCorner.x].map((value) => clampValue(value, 0, 1)).sort((first, second) => first - second)
  const [top, bottom] = [firstCorner.y, secondCorner.y].map((value) => clampValue(value, 0, 1)).sort((first, second) => first - second)
  return { x: left, y: top, w: right - left, h: bottom - top }
}

export function isSameFace (first, second) {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x)
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y)
  return width > 0 && height > 0 && width * height >= MIN_SAME_FACE_OVERLAP * Math.min(first.w * first.h, second.w * second.h)
}
