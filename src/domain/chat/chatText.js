import { getLocalDate } from '../dates/calendarDate.js'
import { formatDate } from '../dates/formatDate.js'
import { MODE_NAMES } from '../game/rules.js'

/** Returns one line for a message in the list of chats. */
export function getMessagePreview ({ body, photoCount, challenge }) {
  if (challenge) return `${MODE_NAMES[challenge.mode]} challenge`
  return body.replace(/\s+/g, ' ') || (photoCount === 1 ? 'Photo' : `${photoCount} photos`)
}

export const getDayOfTime = (time) => getLocalDate(new Date(time))

export function formatDayLabel (time, now = Date.now()) {
  const yesterday = new Date(now)
  yesterday.setDate(yesterday.getDate() - 1)
  const day = getDayOfTime(time)
  if (day === getDayOfTime(now)) return 'Today'
  return day === getLocalDate(yesterday) ? 'Yesterday' : formatDate(day)
}

export const formatClockTime = (time) => new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })

/** Adds `isFirstOfDay`, `isFirstOfRun` and `isLastOfRun` to messages that are newest first. A run has one sender and one day. */
export function markMessageRuns (messages) {
  const isSameDay = (message, other) => other !== undefined && getDayOfTime(message.createdAt) === getDayOfTime(other.createdAt)
  const isSameRun = (message, other) => isSameDay(message, other) && message.ownerId === other.ownerId
  return messages.map((message, index) => ({
    ...message,
    isFirstOfDay: !isSameDay(message, messages[index + 1]),
    isFirstOfRun: !isSameRun(message, messages[index + 1]),
    isLastOfRun: !isSameRun(message, messages[index - 1])
  }))
}
