import { getFirstName } from '../../domain/personRules.js'

export const KIND_LABELS = { person: 'People', memory: 'Memories' }
export const TYPE_FILTER_LABELS = { moment: 'Moments', meal: 'Meals', meeting: 'Meetings', event: 'Events', photo: 'Photos' }

export function formatYearRange ({ first, last }) {
  if (first === last) return String(first)
  return first % 10 === 0 && last === first + 9 ? `${first}s` : `${first}–${last}`
}

export const formatPersonFilter = (person) => `With ${getFirstName(person.name)}`
