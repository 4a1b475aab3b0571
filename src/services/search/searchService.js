import { getLocalDate } from '../../domain/dates/calendarDate.js'
import { getPersonFacet } from '../../search/facets.js'
import { searchProjection } from '../../search/indexing/searchProjection.js'
import { normalizeQueryText, parseQuery } from '../../search/query/parseQuery.js'
import { runQuery } from '../../search/query/runQuery.js'
import { formatCorrection } from '../../search/results/describeMatch.js'
import { createIndexMaintenance } from './indexMaintenance.js'
import { loadResults } from './searchResults.js'
import { createSearchSuggestions } from './searchSuggestions.js'

/**
 * Finds the phrases of a query that stand for people, such as "my grandmother". It runs on each keystroke.
 * @typedef {(text: string) => Promise<{ start: number, end: number, personIds: string[] }[]>} PersonResolver
 *
 * @typedef {object} SearchPage
 * @property {import('./searchResults.js').SearchResult[]} results In screen order.
 * @property {{ person: number, memory: number }} counts Of all pages, whatever the `kind` filter.
 * @property {number} totalCount The results on all pages.
 * @property {string | null} correction What was searched instead, if the page's first result is approximate.
 * @property {number | null} nextOffset null on the last page.
 */

/** The topics of `records.subscribe` after which the same query can give other results. */
export const SEARCH_TOPICS = [...searchProjection.entities, 'setting', 'relation', 'searchIndex']

const DEFAULT_LIMIT = 20

export function createSearchService (library) {
  const { status, ...maintenance } = createIndexMaintenance(library)
  const personResolvers = []

  async function findHits (queryText, kinds, { filters = {}, limit = DEFAULT_LIMIT, offset = 0, today = getLocalDate() }) {
    const text = normalizeQueryText(queryText)
    const resolvedPhrases = (await Promise.all(personResolvers.map((resolvePeople) => resolvePeople(text)))).flat()
    const resolvedSpans = resolvedPhrases.map(({ start, end, personIds }) => ({ start, end, facets: personIds.map(getPersonFacet), isPhrase: true }))
    const query = parseQuery(text, { today, resolvedSpans })
    return { query, ...await runQuery(library.database, query, { kinds, filters, limit, offset }) }
  }

  return {
    ...maintenance,
    ...createSearchSuggestions(library),
    indexStatus: status,

    /** @param {PersonResolver} resolvePeople */
    addPersonResolver (resolvePeople) {
      personResolvers.push(resolvePeople)
    },

    /**
     * @param {{ filters?: import('../../search/query/filters.js').SearchFilters, limit?: number, offset?: number, today?: string }} [options]
     * @returns {Promise<SearchPage>}
     */
    async search (queryText, options = {}) {
      const { sections, hits, query, correctedQuery } = await findHits(queryText, ['person', 'memory'], options)
      const results = await loadResults(library, { hits, query, correctedQuery })
      const counts = { person: 0, memory: 0 }
      for (const { kind, count } of sections) counts[kind] += count
      const totalCount = counts[options.filters?.kind] ?? counts.person + counts.memory
      const endOffset = (options.offset ?? 0) + hits.length
      return {
        results,
        counts,
        totalCount,
        correction: results[0]?.isApproximate ? formatCorrection(correctedQuery, results[0].matchedWords) : null,
        nextOffset: hits.length > 0 && endOffset < totalCount ? endOffset : null
      }
    },

    /**
     * @param {{ limit?: number, offset?: number }} [page]
     * @returns {Promise<import('../people/peopleService.js').Person[]>} In rank order; none for an empty query.
     */
    async searchPeople (queryText, page = {}) {
      const { hits } = await findHits(queryText, ['person'], page)
      return library.people.getPeople(hits.map((hit) => hit.id))
    }
  }
}
