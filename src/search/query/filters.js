import { getCollectionFacet, getPersonFacet, getTagFacet, getTypeFacet, getYearRangeFacets } from '../facets.js'
import { matchAnyFacet } from './matchExpression.js'

/**
 * @typedef {object} SearchFilters
 * @property {'person' | 'memory'} [kind] Lists only this kind. The other is still counted.
 * @property {string} [personId] Memories of this person.
 * @property {string} [collectionId] People and memories shared there.
 * @property {string} [type] Memories of this type.
 * @property {string} [tag] People with this tag, and their memories.
 * @property {{ first: number, last: number }} [years] Memories of these years, and people who were born or died in them.
 */

async function selectTaggedPersonIds (database, tag) {
  const rows = await database.all(
    'SELECT id FROM search_person CROSS JOIN search_document ON sort_key = search_person.rowid WHERE search_person MATCH ?',
    [matchAnyFacet([getTagFacet(tag)])]
  )
  return rows.map((row) => row.id)
}

/**
 * @param {SearchFilters} filters
 * @returns {Promise<{ kind: 'person' | 'memory', filterExpressions: string[] }[]>} The kinds that can pass `filters`, in screen order.
 */
export async function resolveFilters (database, { personId, type, tag, years, collectionId }) {
  const yearFacets = years && getYearRangeFacets(years.first, years.last)
  const collectionFacets = collectionId && [getCollectionFacet(collectionId)]
  const facetListsByKind = {
    person: personId || type ? [[]] : [tag && [getTagFacet(tag)], yearFacets, collectionFacets],
    memory: [
      personId && [getPersonFacet(personId)],
      type && [getTypeFacet(type)],
      tag && (await selectTaggedPersonIds(database, tag)).map(getPersonFacet),
      yearFacets,
      collectionFacets
    ]
  }
  return Object.entries(facetListsByKind)
    .filter(([, facetLists]) => !facetLists.some((facets) => facets?.length === 0))
    .map(([kind, facetLists]) => ({ kind, filterExpressions: facetLists.filter(Boolean).map(matchAnyFacet) }))
}
