import removeMarkdown from 'remove-markdown'
import { getFirstName } from './personRules.js'

export const MEMORY_TYPE_LABELS = { moment: 'Moment', meal: 'Meal', meeting: 'Meeting', event: 'Event', photo: 'Photo' }

const MAX_LISTED_NAME_COUNT = 3
const EXCERPT_SOURCE_LENGTH = 400

/**
 * Formats "Rosa, Erik and you", or "Rosa, Erik and 4 others".
 * @param {{ name: string, isSelf?: boolean }[]} people
 */
export function formatPeopleNames (people) {
  const names = people.filter((person) => !person.isSelf).map((person) => getFirstName(person.name))
  if (names.length < people.length) names.push('you')
  if (names.length > MAX_LISTED_NAME_COUNT) return `${names[0]}, ${names[1]} and ${names.length - 2} others`
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('')
}

/** Returns the memory's title, or one made from its type and people: "Meal with Rosa". */
export function getMemoryTitle ({ title, type, people, guestNames = [] }) {
  if (title) return title
  const otherPeople = [...people.filter((person) => !person.isSelf), ...guestNames.map((name) => ({ name }))]
  const typeLabel = MEMORY_TYPE_LABELS[type]
  return otherPeople.length > 0 ? `${typeLabel} with ${formatPeopleNames(otherPeople)}` : typeLabel
}

/** Returns the start of a Markdown body as one line of plain text. */
export function getExcerpt (body) {
  return removeMarkdown(body.slice(0, EXCERPT_SOURCE_LENGTH)).replace(/\s+/g, ' ').trim()
}

/** Returns one line to go under the title: the start of the story, who was there, or the type. */
export function getMemorySummary ({ title, body, type, people }) {
  const hasCompany = title !== '' && people.some((person) => !person.isSelf)
  return getExcerpt(body) || (hasCompany ? `With ${formatPeopleNames(people)}` : MEMORY_TYPE_LABELS[type])
}
