import { getYear } from '../dates/calendarDate.js'
import { countDaysBetween, getWeekdayName } from '../dates/dayArithmetic.js'
import { formatDate } from '../dates/formatDate.js'
import { formatPeopleNames, getMemoryTitle } from '../memoryText.js'
import { getFirstName, isPersonDeceased } from '../personRules.js'
import { capitalize, getPersonSubtitle, getRelationText, joinDetails } from '../personText.js'
import { getSharedFromText } from '../sharing/sharingText.js'

/**
 * @typedef {object} DigestItem
 * @property {string} id
 * @property {'birthday' | 'death' | 'wedding' | 'event' | 'memory' | 'reminder'} kind An `event` is at a milestone.
 * @property {string} date The day on which it is shown.
 * @property {number | null} yearCount
 * @property {object[]} people Whose birthday or anniversary it is.
 * @property {object} [memory]
 * @property {string} [time] Set for a reminder.
 */

/** Older trees often lack a date of death. */
const MAX_LIVING_AGE = 115
const MAX_RELATIVE_DAY_COUNT = 30

const formatYearCount = (yearCount) => `${yearCount} ${yearCount === 1 ? 'year' : 'years'}`

function getBirthdayTitle ({ people: [person], yearCount }) {
  const name = getFirstName(person.name)
  if (yearCount === null) return person.isSelf ? 'Your birthday' : `${name}’s birthday`
  if (isPersonDeceased(person) || yearCount > MAX_LIVING_AGE) return `${name} would have been ${yearCount}`
  return person.isSelf ? `You turn ${yearCount}` : `${name} turns ${yearCount}`
}

function getWeddingTitle ({ people }) {
  if (people.some((person) => person.isSelf)) return 'Your wedding anniversary'
  return `${formatPeopleNames(people)}’s ${people.some(isPersonDeceased) ? 'wedding day' : 'anniversary'}`
}

/** @param {DigestItem} item */
export function getItemTitle (item) {
  if (item.memory) return getMemoryTitle(item.memory)
  if (item.kind === 'birthday') return getBirthdayTitle(item)
  return item.kind === 'wedding' ? getWeddingTitle(item) : `Remembering ${getFirstName(item.people[0].name)}`
}

/** Returns the line that says why an item is shown: "Your mother · born 1950", "8 years ago". @param {DigestItem} item */
export function getItemDetail ({ kind, people, yearCount, date, time }) {
  switch (kind) {
    case 'birthday': return getPersonSubtitle(people[0])
    case 'death': return capitalize(joinDetails([getRelationText(people[0]), yearCount ? `died ${formatYearCount(yearCount)} ago` : 'died on this day']))
    case 'wedding': return yearCount ? `${formatYearCount(yearCount)} · married ${getYear(date) - yearCount}` : 'Married on this day'
    case 'event': return `Milestone · ${formatYearCount(yearCount)}`
    case 'reminder': return `Reminder at ${time}`
    default: return `${formatYearCount(yearCount)} ago`
  }
}

/** Returns the names of the collections through which someone else shared an item. @param {DigestItem} item */
export function getCollectionNames ({ memory, people }) {
  return [...new Set((memory ? [memory] : people).map(getSharedFromText).filter(Boolean))]
}

/** Formats "Friday 12 March". */
export const formatDayHeading = (date) => `${getWeekdayName(date)} ${formatDate(date, { includeYear: false })}`

/** Formats a signed number of days from today: "3 days ago", "Today", "In 6 days". */
export function formatDayOffset (dayOffset) {
  if (Math.abs(dayOffset) <= 1) return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1]
  return dayOffset > 0 ? `In ${dayOffset} days` : `${-dayOffset} days ago`
}

/** Formats a day within a month of `today` by its offset, and any other as its date. */
export function formatRelativeDay (date, today) {
  const dayCount = countDaysBetween(today, date)
  return Math.abs(dayCount) <= MAX_RELATIVE_DAY_COUNT ? formatDayOffset(dayCount) : formatDate(date, { includeYear: getYear(date) !== getYear(today) })
}
