export const MEDIA_KIND_NOUNS = { photo: 'photo', video: 'video', audio: 'recording' }

/** Formats "3 photos, 1 recording". */
export function formatMediaCounts (mediaItems) {
  return Object.entries(MEDIA_KIND_NOUNS)
    .map(([kind, noun]) => [mediaItems.filter((item) => item.kind === kind).length, noun])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => `${count} ${noun}${count === 1 ? '' : 's'}`)
    .join(', ')
}

/** Formats "4:07". */
export function formatDuration (durationSec) {
  const wholeSeconds = Math.floor(durationSec)
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}

/** Formats "320 KB" or "1.5 GB", in the decimal units of the plans. */
export function formatByteCount (byteCount) {
  const [unitByteCount, unit] = [[1e9, 'GB'], [1e6, 'MB']].find(([threshold]) => byteCount >= threshold) ?? [1e3, 'KB']
  const value = byteCount / unitByteCount
  return `${value < 10 ? Math.round(value * 10) / 10 : Math.round(value)} ${unit}`
}
