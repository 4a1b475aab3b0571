import { getDateSortKey, getLocalDate, isCertainlyBefore } from './dates/calendarDate.js'

/**
 * Checks the dates that a user entered. Partial dates compare as intervals.
 * @returns {{ birthDate?: string, deathDate?: string }} A message for each refused field.
 */
export function getLifeDateErrors ({ birthDate, deathDate }, today = getLocalDate()) {
  const isFuture = (date) => getDateSortKey(date) > today
  const errors = {}
  if (isFuture(birthDate)) errors.birthDate = 'The birth date can’t be in the future.'
  if (isFuture(deathDate)) errors.deathDate = 'The date of death can’t be in the future.'
  else if (isCertainlyBefore(deathDate, birthDate)) errors.deathDate = 'The date of death can’t be before the birth date.'
  return errors
}

export function isPersonDeceased (person) {
  return person.isDeceased || person.deathDate !== null
}

export function getFirstName (name) {
  return name.split(/\s+/)[0]
}
