import { getAge, getAnniversaryDate, getYear } from './dates/calendarDate.js'
import { formatLifeYears } from './dates/formatDate.js'
import { formatKinship } from './kinship/kinshipTerms.js'
import { isPersonDeceased } from './personRules.js'
import { getSharedFromText } from './sharing/sharingText.js'

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1)

/** Joins the parts that have text with middle dots. */
export const joinDetails = (parts) => parts.filter(Boolean).join(' · ')

/** Returns who `person` is to the user, in lower case, or ''. Their own label wins over the derived term. */
export function getRelationText (person) {
  if (person.isSelf) return 'you'
  return person.relationLabel || (person.kinship ? `your ${formatKinship(person.kinship, person.gender)}` : '')
}

/** Returns the line under a name in a list: "Neighbour · born 1950". */
export function getPersonSubtitle (person) {
  return capitalize(joinDetails([getRelationText(person), formatLifeYears(person), getSharedFromText(person)]))
}

/** Returns "77 today" or "76 years old" for a living person with an exact birth date, otherwise their life years. */
export function getAgeText (person, today) {
  const age = isPersonDeceased(person) ? null : getAge(person.birthDate, today)
  if (!age?.isExact || age.years === 0) return formatLifeYears(person)
  if (getAnniversaryDate(person.birthDate, getYear(today)) === today) return `${age.years} today`
  return `${age.years} ${age.years === 1 ? 'year' : 'years'} old`
}
