import { isLineal } from './familyLinks.js'
import { chooseClosest, createBloodPathFinder, createParentLookup } from './lineage.js'

/**
 * What one person is to another. A parent is 1 up, a sibling 1 up and 1 down, and a first cousin 2 up and 2 down.
 * @typedef {import('./lineage.js').BloodPath & { type: 'blood' | 'partner' | 'formerPartner' | 'step' | 'foster' | 'inLaw' }} Kinship
 */

const createKinship = (type, upCount, downCount) => ({ type, upCount, downCount, isHalf: false })

/**
 * Returns a function that gives a person's Kinship to `egoId`, or null for the ego and for someone unrelated.
 * @param {(personId: string) => import('./familyLinks.js').FamilyLinks} getLinks Must know both people and their partners,
 *   and the ancestors of all these for `generationCount` generations.
 */
export function createKinshipFinder (getLinks, egoId, generationCount) {
  const listParentIds = createParentLookup(getLinks)
  const listPartnerIds = (id) => [...getLinks(id).partners].filter(([, couple]) => !couple.hasEnded).map(([partnerId]) => partnerId)
  const findBloodPath = createBloodPathFinder(listParentIds, egoId, generationCount)
  const partnerPathFinders = listPartnerIds(egoId).map((partnerId) => createBloodPathFinder(listParentIds, partnerId, generationCount))
  const egoLinks = getLinks(egoId)

  function findDirectKinship (personId) {
    const { parents, children, partners, siblings } = egoLinks
    if (partners.has(personId)) return createKinship(partners.get(personId).hasEnded ? 'formerPartner' : 'partner', 0, 0)
    if (!isLineal(parents.get(personId))) return createKinship(parents.get(personId), 1, 0)
    if (!isLineal(children.get(personId))) return createKinship(children.get(personId), 0, 1)
    return siblings.has(personId) && !findBloodPath(personId)?.isHalf ? createKinship('blood', 1, 1) : null
  }

  /** For a person who shares no ancestor with the ego, but whose parent is the ego's too, or a partner of one. */
  function findStepSibling (personId) {
    const parentTypes = getLinks(personId).parents
    const sharedParentId = [...parentTypes.keys()].find((id) => egoLinks.parents.has(id))
    if (sharedParentId) return createKinship([parentTypes.get(sharedParentId), egoLinks.parents.get(sharedParentId)].includes('foster') ? 'foster' : 'step', 1, 1)
    return [...egoLinks.parents.keys()].flatMap(listPartnerIds).some((id) => parentTypes.has(id)) ? createKinship('step', 1, 1) : null
  }

  function findKinshipByMarriage (personId) {
    const partnerIds = listPartnerIds(personId)
    const asPartnerOfRelative = partnerIds.map(findBloodPath).map((path) => path && { ...path, type: path.downCount === 0 ? 'step' : 'inLaw' })
    const asRelativeOfPartner = partnerPathFinders.map((findPath) => findPath(personId)).map((path) => path && { ...path, type: path.upCount === 0 ? 'step' : 'inLaw' })
    const isPartnerOfSiblingInLaw = partnerPathFinders.flatMap((findPath) => partnerIds.map(findPath)).some((path) => path?.upCount === 1 && path.downCount === 1)
    return chooseClosest([...asPartnerOfRelative, ...asRelativeOfPartner, findStepSibling(personId), isPartnerOfSiblingInLaw && createKinship('inLaw', 1, 1)])
  }

  return (personId) => {
    if (personId === egoId) return null
    const bloodPath = findBloodPath(personId)
    // A stepmother who is also a third cousin is a stepmother. At equal distance, blood comes first.
    return findDirectKinship(personId) ?? chooseClosest([bloodPath && { ...bloodPath, type: 'blood' }, findKinshipByMarriage(personId)])
  }
}
