import { createCalendarDate } from './dates/calendarDate.js'
import { KinleafError } from './errors.js'

export const MAX_MEDIA_PER_MEMORY = 10
export const MAX_DURATIONS_SEC = { video: 5 * 60, audio: 30 * 60 }
export const MAX_FILE_BYTE_COUNT = 4 * 2 ** 30
export const THUMBNAIL_SIDE = 640

export function assertMediaCountAllowed (mediaCount) {
  if (mediaCount > MAX_MEDIA_PER_MEMORY) {
    throw new KinleafError('media_count_exceeded', `mediaCount ${mediaCount} is above ${MAX_MEDIA_PER_MEMORY}`)
  }
}

/** A recorder that stops at the limit can overrun it by a fraction of a second, so whole seconds are compared. */
export function assertDurationAllowed ({ kind, durationSec }) {
  if (Math.floor(durationSec ?? 0) > MAX_DURATIONS_SEC[kind]) {
    throw new KinleafError(`${kind}_too_long`, `durationSec ${durationSec} of a ${kind} is above ${MAX_DURATIONS_SEC[kind]}`)
  }
}

/** Returns the date of EXIF text such as `1988:05:04 14:30:00`, or null. A camera with no clock writes zeros or 1970. */
export function parseExifDate (text) {
  const [year, month, day] = /^(\d{4})[:-](\d\d)[:-](\d\d)/.exec(text ?? '')?.slice(1).map(Number) ?? []
  const date = createCalendarDate({ year, month, day })
  return date === '1970-01-01' ? null : date
}

/** Returns the size of an image scaled down, never up, so that its long side is at most `maxSide`. */
export function fitImageSize ({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height))
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}

/** Returns the first item that has a picture, or undefined. */
export function getCoverMedia (mediaItems) {
  return mediaItems.find((item) => item.files.thumbnail)
}

/** Converts a crop in fractions of the image to whole pixels inside it. Without a crop, returns the whole image. */
export function getCropRectangle ({ width, height }, { x, y, w, h } = { x: 0, y: 0, w: 1, h: 1 }) {
  const left = Math.min(Math.max(0, Math.round(x * width)), width - 1)
  const top = Math.min(Math.max(0, Math.round(y * height)), height - 1)
  const clampLength = (length, maxLength) => Math.min(Math.max(1, Math.round(length)), maxLength)
  return { left, top, width: clampLength(w * width, width - left), height: clampLength(h * height, height - top) }
}

/** Returns width over height for a tile, within the range that still looks good in a column. */
export function getAspectRatio ({ width, height }) {
  return width && height ? Math.min(Math.max(width / height, 3 / 4), 16 / 9) : 4 / 3
}
