import { isCertainlyBefore } from '../dates/calendarDate.js'
import { getNameSortKey } from '../entities/person.js'
import { UNKNOWN_NAME } from './importDraft.js'

const getNameKey = ({ name }) => name === UNKNOWN_NAME ? '' : getNameSortKey(name).replace(/[^a-z0-9]+/g, ' ').trim()
const getNameAndDatesKey = (person) => (person.birthDate || person.deathDate) && `${getNameKey(person)}|${person.birthDate}|${person.deathDate}`

function areDatesConflicting (date, otherDate) {
  if (!date || !otherDate) return false
  const [monthAndDay, otherMonthAndDay] = [date, otherDate].map((text) => /^(?:\d{4}|-)-(\d\d-\d\d)$/.exec(text)?.[1])
  if (monthAndDay && otherMonthAndDay && monthAndDay !== otherMonthAndDay) return true
  return isCertainlyBefore(date, otherDate) || isCertainlyBefore(otherDate, date)
}

function arePeopleConflicting (person, other) {
  return Boolean(person.gender && other.gender && person.gender !== other.gender) ||
    areDatesConflicting(person.birthDate, other.birthDate) ||
    areDatesConflicting(person.deathDate, other.deathDate) ||
    isCertainlyBefore(person.deathDate, other.birthDate) ||
    isCertainlyBefore(other.deathDate, person.birthDate)
}

function hasSharedEvidence (person, other) {
  return ['birthDate', 'deathDate'].some((name) => person[name] && other[name]) ||
    ['phone', 'email'].some((name) => person[name] && person[name] === other[name])
}

function groupByKey (people, getKey) {
  const groups = new Map()
  for (const person of people) {
    const key = getKey(person)
    if (key) groups.set(key, [...groups.get(key) ?? [], person])
  }
  return groups
}

/**
 * Pairs draft people with existing ones, one to one, strongest evidence first.
 * A name alone matches only if one person on each side has it, so a father and son stay two people.
 * @param {import('./importDraft.js').DraftPerson[]} draftPeople
 * @param {object[]} existingPeople
 * @returns {Map<string, object>} The existing person by draft person id.
 */
export function matchPeople (draftPeople, existingPeople) {
  const matches = new Map()
  const matchedPeople = new Set()

  function matchByKey ({ getKey, getExistingKey = getKey, isMatch = () => true }) {
    const candidatesByKey = groupByKey(existingPeople, getExistingKey)
    for (const person of draftPeople.filter(({ id }) => !matches.has(id))) {
      const candidates = candidatesByKey.get(getKey(person)) ?? []
      const match = candidates.find((candidate) => !matchedPeople.has(candidate) && isMatch(person, candidate, candidates))
      if (!match) continue
      matches.set(person.id, match)
      matchedPeople.add(match)
    }
  }

  const draftPeopleByName = groupByKey(draftPeople, getNameKey)
  const isNameUnique = (person, candidates) => candidates.length === 1 && draftPeopleByName.get(getNameKey(person)).length === 1

  // Kinleaf's own GEDCOM export carries each person's id as the import key.
  matchByKey({ getKey: (person) => person.importKey, getExistingKey: (person) => person.id })
  matchByKey({ getKey: (person) => person.importKey })
  matchByKey({ getKey: (person) => getNameKey(person) && getNameAndDatesKey(person), isMatch: (person, other) => !arePeopleConflicting(person, other) })
  matchByKey({
    getKey: getNameKey,
    isMatch: (person, other, candidates) => (hasSharedEvidence(person, other) || isNameUnique(person, candidates)) && !arePeopleConflicting(person, other)
  })
  return matches
}
