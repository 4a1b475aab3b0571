import { captionSource } from './captionSource.js'
import { createCollectionSource } from './collectionSource.js'
import { personNoteSource } from './personNoteSource.js'

/**
 * What another record adds to a person's or a memory's search document.
 * @typedef {object} SourceContent
 * @property {string} id The person or memory. Several contents may have the same id.
 * @property {import('../fields.js').SearchField[]} [fields]
 * @property {string[]} [personIds] More people of a memory. Their names find it, and renames are followed.
 * @property {string[]} [facets]
 *
 * @typedef {object} SearchSource
 * @property {'person' | 'memory'} kind The documents that it adds to.
 * @property {string[]} entities The entities whose changes can alter its content.
 * @property {(transaction: import('../../storage/database.js').Transaction, changes: import('../../storage/recordStore.js').RecordChange[]) => Promise<string[]> | string[]} getChangedIds
 * @property {(queryable: import('../../storage/database.js').Queryable, ids: string[]) => Promise<SourceContent[]>} loadContents
 */

/**
 * After a release, raise INDEX_VERSION with each change to this list.
 * @type {SearchSource[]}
 */
export const SEARCH_SOURCES = [
  personNoteSource,
  createCollectionSource('person'),
  createCollectionSource('memory'),
  captionSource
]

/** @returns {Promise<Map<string, Required<Omit<SourceContent, 'id'>>>>} The merged content of all sources, for each of `ids`. */
export async function loadSourceContents (queryable, kind, ids) {
  const contentsById = new Map(ids.map((id) => [id, { fields: [], personIds: [], facets: [] }]))
  if (ids.length === 0) return contentsById
  for (const source of SEARCH_SOURCES.filter((source) => source.kind === kind)) {
    for (const { id, fields = [], personIds = [], facets = [] } of await source.loadContents(queryable, ids)) {
      const content = contentsById.get(id)
      content.fields.push(...fields)
      content.personIds.push(...personIds)
      content.facets.push(...facets)
    }
  }
  return contentsById
}
