import { getFirstName } from './personRules.js'

export const MEMORY_TYPE_LABELS = { moment: 'Moment', meal: 'Meal', meeting: 'Meeting', event: 'Event', photo: 'Photo' }

const MAX_LISTED_NAME_COUNT = 3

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
export function getMemoryTitle ({ title, type, people }) {
  if (title) return title
  const otherPeople = people.filter((person) => !person.isSelf)
  const typeLabel = MEMORY_TYPE_LABELS[type]
  return otherPeople.length > 0 ? `${typeLabel} with ${formatPeopleNames(otherPeople)}` : typeLabel
}
