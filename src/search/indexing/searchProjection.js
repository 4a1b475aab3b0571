import { dequal } from 'dequal'
import { getPersonFacet } from '../facets.js'
import { getParticipantFields } from '../fields.js'
import { SEARCH_SOURCES } from '../sources/index.js'
import { reindexDocuments } from './indexWriter.js'

function hasNameChanged ({ record, previousRecord }) {
  return !dequal(record && getParticipantFields(record), previousRecord && getParticipantFields(previousRecord))
}

/** Asks the index itself, since it also knows the people that sources added to a memory. */
async function selectMemoryIdsOfPeople (transaction, personIds) {
  const rows = await transaction.all(
    `SELECT DISTINCT search_document.id FROM json_each(?) AS person
     CROSS JOIN search_memory_heading ON search_memory_heading MATCH person.value
     CROSS JOIN search_document ON sort_key = search_memory_heading.rowid`,
    [JSON.stringify(personIds.map((personId) => `"${getPersonFacet(personId)}"`))]
  )
  return rows.map((row) => row.id)
}

async function getChangedIds (transaction, kind, changes) {
  let ids = changes.filter((change) => change.entity === kind).map((change) => change.id)
  for (const source of SEARCH_SOURCES.filter((source) => source.kind === kind)) {
    const sourceChanges = changes.filter((change) => source.entities.includes(change.entity))
    if (sourceChanges.length > 0) ids = ids.concat(await source.getChangedIds(transaction, sourceChanges))
  }
  return ids
}

/** @type {import('../../storage/recordStore.js').Projection} */
export const searchProjection = {
  entities: ['person', 'memory', ...SEARCH_SOURCES.flatMap((source) => source.entities)],

  async applyChanges (transaction, changes) {
    const renamedPersonIds = changes.filter((change) => change.entity === 'person' && hasNameChanged(change)).map((change) => change.id)
    const renamedMemoryIds = renamedPersonIds.length > 0 ? await selectMemoryIdsOfPeople(transaction, renamedPersonIds) : []
    await reindexDocuments(transaction, 'person', await getChangedIds(transaction, 'person', changes))
    await reindexDocuments(transaction, 'memory', renamedMemoryIds.concat(await getChangedIds(transaction, 'memory', changes)))
  }
}
