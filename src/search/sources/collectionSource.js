import { selectLiveCopyHeaders } from '../../storage/collectionQueries.js'
import { selectRecords } from '../../storage/recordQueries.js'
import { getCollectionFacet } from '../facets.js'

/** Returns the names that shared memories carry for people whom this user cannot read. */
async function loadGuestContents (queryable, memoryIds) {
  const memories = await selectRecords(queryable, 'memory', memoryIds)
  const knownIds = new Set((await selectRecords(queryable, 'person', memories.flatMap((memory) => memory.personIds))).map((person) => person.id))
  return memories.map(({ id, personIds, personNames }) => ({
    id,
    fields: personIds
      .filter((personId) => personNames?.[personId] && !knownIds.has(personId))
      .map((personId) => ({ name: 'guest', text: personNames[personId], column: 'alias', isName: true }))
  }))
}

/**
 * Lets a search be filtered by collection. A change of scope is a change of the record itself, so it needs no entities of its own.
 * @returns {import('./index.js').SearchSource}
 */
export function createCollectionSource (kind) {
  return {
    kind,
    entities: [],
    getChangedIds: () => [],

    async loadContents (queryable, ids) {
      const sharedCopies = (await selectLiveCopyHeaders(queryable, kind, ids)).filter((copy) => copy.collectionId !== null)
      const facetContents = sharedCopies.map((copy) => ({ id: copy.logicalId, facets: [getCollectionFacet(copy.collectionId)] }))
      return kind === 'memory' ? [...facetContents, ...await loadGuestContents(queryable, [...new Set(sharedCopies.map((copy) => copy.logicalId))])] : facetContents
    }
  }
}
