import { getLocalTimestamp } from '../dates/clockTime.js'

/**
 * @typedef {{ date: string, birthdayCount: number, occasionCount: number, itemCount: number }} DayCounts Occasions include birthdays, and items include occasions.
 * @typedef {{ id: string, timestamp: number, href: string, day?: DayCounts, memoryId?: string }} PlanEntry
 */

/**
 * Returns the soonest notifications after `now`: one for each of `days`, and one for each reminder.
 * @param {{ days: DayCounts[], reminders: { sourceId: string, schedule: { date: string, time: string } }[], reminderTime: string, now: number, maxCount: number }} options
 * @returns {PlanEntry[]}
 */
export function planNotifications ({ days, reminders, reminderTime, now, maxCount }) {
  const digestEntries = days.map((day) =>
    ({ id: `digest:${day.date}:${reminderTime}`, timestamp: getLocalTimestamp(day.date, reminderTime), href: `/on-this-day?date=${day.date}`, day }))
  const reminderEntries = reminders.map(({ sourceId, schedule: { date, time } }) =>
    ({ id: `memory:${sourceId}:${date}:${time}`, timestamp: getLocalTimestamp(date, time), href: `/memory/${sourceId}`, memoryId: sourceId }))
  return [...digestEntries, ...reminderEntries]
    .filter(({ timestamp }) => timestamp > now)
    .sort((entry, otherEntry) => entry.timestamp - otherEntry.timestamp)
    .slice(0, maxCount)
}

const formatList = (parts) => parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0]

/**
 * Formats "1 birthday and 2 memories" or, given the `titles` of the day's first items, "Rosa turns 77 and 2 more".
 * @param {DayCounts} day
 */
export function formatDigestBody ({ birthdayCount, occasionCount, itemCount }, titles = []) {
  if (titles.length > 0) return formatList(itemCount > titles.length ? [...titles, `${itemCount - titles.length} more`] : titles)
  const counts = [[birthdayCount, 'birthday', 'birthdays'], [occasionCount - birthdayCount, 'anniversary', 'anniversaries'], [itemCount - occasionCount, 'memory', 'memories']]
  return formatList(counts.filter(([count]) => count > 0).map(([count, singular, plural]) => `${count} ${count === 1 ? singular : plural}`))
}
