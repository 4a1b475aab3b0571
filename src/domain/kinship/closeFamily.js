import { getDateSortKey } from '../dates/calendarDate.js'
import { getFirstName } from '../personRules.js'
import { formatAgeOn } from '../timeline.js'

/** @typedef {{ person: object, kinship: import('./findKinship.js').Kinship, weddingDate: string | null }} CloseRelative */

/** Partners, children, parents and siblings, with step and foster parents and children. */
export function isCloseKinship ({ type, upCount, downCount }) {
  return type !== 'inLaw' && upCount <= 1 && downCount <= 1 && (type === 'blood' || upCount + downCount <= 1)
}

/** Partners first, then children, parents and siblings, each oldest first. @param {CloseRelative[]} relatives */
export function sortCloseFamily (relatives) {
  const getSortKey = ({ person, kinship }) => `${kinship.upCount}${kinship.downCount}${Number(kinship.type === 'formerPartner')}${getDateSortKey(person.birthDate) || '9'}`
  return [...relatives].sort((relative, otherRelative) => getSortKey(relative).localeCompare(getSortKey(otherRelative)))
}

/**
 * Returns the dated marriages of `person` and the births of their children.
 * @param {CloseRelative[]} closeFamily
 * @returns {import('../timeline.js').TimelineEntry[]}
 */
export function getFamilyEvents (person, closeFamily) {
  return closeFamily.flatMap(({ person: relative, kinship, weddingDate }) => {
    const isChild = kinship.type === 'blood' && kinship.upCount === 0
    const date = isChild ? relative.birthDate : weddingDate
    const title = isChild ? `${getFirstName(relative.name)} was born` : `Married ${getFirstName(relative.name)}`
    return date ? { key: `family:${relative.id}`, date, title, detail: formatAgeOn(person, date) } : []
  })
}
