import { getLocalDate } from '../dates/calendarDate.js'
import { formatDate } from '../dates/formatDate.js'

export const ROLE_LABELS = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' }

const MINUTE_MS = 60_000

export const getMemberName = (member) => member.displayName ?? member.email

export const getOwner = (collection) => collection.members.find((member) => member.role === 'owner')

/** Formats how long ago `time` was: "Just now", "5 min", "2 h", "3 d", then the date. */
export function formatTimeAgo (time, now = Date.now()) {
  const minuteCount = Math.floor((now - time) / MINUTE_MS)
  if (minuteCount < 1) return 'Just now'
  if (minuteCount < 60) return `${minuteCount} min`
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h`
  if (minuteCount < 7 * 24 * 60) return `${Math.floor(minuteCount / (24 * 60))} d`
  return formatDate(getLocalDate(new Date(time)))
}

/** Returns the names of the collections through which the user sees someone else's record, or ''. */
export function getSharedFromText ({ collections = [], isOwn = true }) {
  return isOwn ? '' : collections.map((collection) => collection.name).join(', ')
}
