import { insertRows } from '../../storage/database.js'
import { writeDeviceState } from '../../storage/deviceState.js'
import { ID_LIST_SQL } from '../../storage/recordRows.js'
import { loadDocuments } from './documents.js'
import { updateVocabulary } from './vocabulary.js'

/** The FTS5 tables of each kind, with their columns. Titles and people have a table of their own, so ranking by them reads no story. */
export const INDEX_TABLES = {
  person: { search_person: ['heading', 'alias', 'detail', 'facet'] },
  memory: { search_memory: ['heading', 'alias', 'detail', 'facet'], search_memory_heading: ['heading', 'alias', 'facet'] }
}
export const COMPACTION_STATE_NAME = 'searchNeedsCompaction'

const BATCH_SIZE = 1000
const BUCKET_SIZE = 2 ** 20

/**
 * A document's FTS5 rowid is its sort key, so a query reads the first page of a rank group and stops, without sorting.
 * Within a bucket, keys are given out downwards, which lists the latest addition first.
 */
async function assignSortKeys (transaction, documents, previousKeysById) {
  const bucketRows = await transaction.all(
    `SELECT value AS bucket,
       (SELECT min(sort_key) FROM search_document WHERE sort_key >= value * ${BUCKET_SIZE} AND sort_key < (value + 1) * ${BUCKET_SIZE}) AS lowest_key
     FROM json_each(?)`,
    [JSON.stringify([...new Set(documents.map((document) => document.sortBucket))])]
  )
  const lowestKeysByBucket = new Map(bucketRows.map((row) => [row.bucket, row.lowest_key ?? (row.bucket + 1) * BUCKET_SIZE]))
  return documents.map((document) => {
    const previousKey = previousKeysById.get(document.id)
    if (Math.floor(previousKey / BUCKET_SIZE) === document.sortBucket) return { ...document, sortKey: previousKey }
    const sortKey = lowestKeysByBucket.get(document.sortBucket) - 1
    lowestKeysByBucket.set(document.sortBucket, sortKey)
    return { ...document, sortKey }
  })
}

async function reindexBatch (transaction, kind, ids) {
  const previousRows = await transaction.all(
    `SELECT sort_key, id, terms FROM search_document WHERE kind = ? AND id IN ${ID_LIST_SQL}`,
    [kind, JSON.stringify(ids)]
  )
  const previousKeysById = new Map(previousRows.map((row) => [row.id, row.sort_key]))
  const documents = await assignSortKeys(transaction, await loadDocuments(transaction, kind, ids), previousKeysById)
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  documents.sort((document, otherDocument) => document.sortKey - otherDocument.sortKey)

  if (previousRows.length > 0) {
    for (const table of ['search_document', ...Object.keys(INDEX_TABLES[kind])]) {
      await transaction.run(`DELETE FROM ${table} WHERE rowid IN ${ID_LIST_SQL}`, [JSON.stringify([...previousKeysById.values()])])
    }
  }
  await insertRows(
    transaction,
    'INSERT INTO search_document (sort_key, kind, id, terms)',
    documents.map(({ sortKey, id, terms }) => [sortKey, kind, id, terms.join(' ')])
  )
  for (const [table, columnNames] of Object.entries(INDEX_TABLES[kind])) {
    const rows = documents.map(({ sortKey, columns }) => [sortKey, ...columnNames.map((name) => columns[name])])
    await insertRows(transaction, `INSERT INTO ${table} (rowid, ${columnNames.join()})`, rows)
  }

  const removedDocuments = previousRows.map((row) => ({ terms: row.terms === '' ? [] : row.terms.split(' ') }))
  const removedTermCount = await updateVocabulary(transaction, { addedDocuments: documents, removedDocuments })
  if (removedTermCount > 0 || documents.length < previousRows.length) await writeDeviceState(transaction, COMPACTION_STATE_NAME, true)
}

/**
 * Makes the index agree with the current records of `ids`, whether they are new, edited or deleted.
 * @param {'person' | 'memory'} kind
 */
export async function reindexDocuments (transaction, kind, ids) {
  const distinctIds = [...new Set(ids)]
  for (let index = 0; index < distinctIds.length; index += BATCH_SIZE) {
    await reindexBatch(transaction, kind, distinctIds.slice(index, index + BATCH_SIZE))
  }
}
