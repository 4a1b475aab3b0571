import { formatPeopleNames, getMemoryTitle } from '../../domain/memoryText.js'
import { getMemoryFields, getParticipantFields, getPersonFields } from '../../search/fields.js'
import { describeMatch } from '../../search/results/describeMatch.js'
import { createPatterns } from '../../search/results/highlights.js'
import { loadSourceContents } from '../../search/sources/index.js'

/**
 * @typedef {import('../../search/query/runQuery.js').Hit & import('../../search/results/describeMatch.js').MatchDescription & {
 *   person?: import('../people/peopleService.js').Person, memory?: import('../memories/memoriesService.js').Memory
 * }} SearchResult
 */

const RESULT_KINDS = {
  person: {
    loadRecords: (library, ids) => library.people.getPeople(ids),
    getTitle: (person) => person.name,
    getFields: getPersonFields
  },
  memory: {
    loadRecords: (library, ids) => library.memories.getMemories(ids),
    getTitle: getMemoryTitle,
    getFields: (memory) => [
      { name: 'people', text: formatPeopleNames(memory.people), column: 'alias' },
      ...getMemoryFields(memory),
      ...memory.people.flatMap(getParticipantFields)
    ]
  }
}

/**
 * Loads the records of `hits` and highlights them. A record that was deleted since the query is left out.
 * @returns {Promise<SearchResult[]>}
 */
export async function loadResults (library, { hits, query, correctedQuery }) {
  const exactPatterns = createPatterns(query.clauses)
  const approximatePatterns = correctedQuery && createPatterns(correctedQuery.clauses)
  const getPatterns = (hit) => hit.isApproximate ? approximatePatterns : exactPatterns
  const isExplained = (result) => getPatterns(result).every((pattern) => result.matchedWords[pattern.clauseIndex] !== undefined)
  const resultsByHit = new Map()
  for (const [kind, { loadRecords, getTitle, getFields }] of Object.entries(RESULT_KINDS)) {
    const hitsById = new Map(hits.filter((hit) => hit.kind === kind).map((hit) => [hit.id, hit]))

    function describeRecord (record, sourceFields) {
      const hit = hitsById.get(record.id)
      const description = describeMatch({ title: getTitle(record), isName: kind === 'person', getFields: () => [...getFields(record), ...sourceFields] }, getPatterns(hit))
      resultsByHit.set(hit, { ...hit, ...description, [kind]: record })
    }

    const records = await loadRecords(library, [...hitsById.keys()])
    for (const record of records) describeRecord(record, [])
    // Each source costs a statement, so they are read only for matches that the record's own fields do not explain.
    const unexplainedRecords = records.filter((record) => !isExplained(resultsByHit.get(hitsById.get(record.id))))
    const contentsById = await loadSourceContents(library.database, kind, unexplainedRecords.map((record) => record.id))
    for (const record of unexplainedRecords) describeRecord(record, contentsById.get(record.id).fields)
  }
  return hits.flatMap((hit) => resultsByHit.get(hit) ?? [])
}
