import { getOtherPersonId, hasCoupleEnded } from '../trees/relationRules.js'

/**
 * One person's direct relatives, merged from all trees.
 * @typedef {object} FamilyLinks
 * @property {Map<string, string>} parents The parent type, by person id.
 * @property {Map<string, string>} children The parent type, by person id.
 * @property {Map<string, { startDate: string | null, hasEnded: boolean }>} partners
 * @property {Set<string>} siblings Only those who are linked directly.
 */

/** Adoption makes a lineage as birth does; step and foster links do not. */
export const isLineal = (parentType = 'birth') => parentType === 'birth' || parentType === 'adoptive'

/** @param {import('../trees/relationRules.js').Relation[]} relations Those that involve `personId`. @returns {FamilyLinks} */
export function createFamilyLinks (personId, relations) {
  const links = { parents: new Map(), children: new Map(), partners: new Map(), siblings: new Set() }
  for (const relation of relations) {
    const otherId = getOtherPersonId(relation, personId)
    if (relation.kind === 'sibling') links.siblings.add(otherId)
    if (relation.kind === 'parent') links[relation.toPersonId === personId ? 'parents' : 'children'].set(otherId, relation.parentType)
    if (relation.kind === 'spouse') {
      const known = links.partners.get(otherId)
      links.partners.set(otherId, { startDate: known?.startDate ?? relation.startDate, hasEnded: known?.hasEnded || hasCoupleEnded(relation) })
    }
  }
  return links
}
