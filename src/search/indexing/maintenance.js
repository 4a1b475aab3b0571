import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { countRecords } from '../../storage/recordQueries.js'
import { COMPACTION_STATE_NAME, INDEX_TABLES, reindexDocuments } from './indexWriter.js'

/** Raise this when the same records would give other terms. Each device then rebuilds its index. */
export const INDEX_VERSION = 1
export const REBUILD_STATE_NAME = 'searchRebuild'

const REBUILD_BATCH_SIZE = 200
const MERGED_PAGE_COUNT = 200
const FTS_TABLE_NAMES = Object.values(INDEX_TABLES).flatMap(Object.keys)

async function beginRebuild (transaction) {
  for (const table of FTS_TABLE_NAMES) await transaction.run(`INSERT INTO ${table} (${table}) VALUES ('delete-all')`)
  await transaction.exec('DELETE FROM search_document; DELETE FROM search_term')
  const totalCount = await countRecords(transaction, 'person') + await countRecords(transaction, 'memory')
  return { version: INDEX_VERSION, pendingKinds: ['person', 'memory'], lastId: '', indexedCount: 0, totalCount }
}

/**
 * Indexes the next batch of an outdated index. The cursor is written in the same transaction, so an interrupted rebuild resumes.
 * @returns {Promise<{ indexedCount: number, totalCount: number } | null>} null if the index is complete.
 */
export async function runRebuildStep (transaction) {
  const storedState = await readDeviceState(transaction, REBUILD_STATE_NAME)
  const state = storedState?.version === INDEX_VERSION ? storedState : await beginRebuild(transaction)
  const [kind, ...laterKinds] = state.pendingKinds
  if (!kind) return null

  const rows = await transaction.all(
    'SELECT logical_id FROM record INDEXED BY record_by_logical_id WHERE entity = ? AND logical_id > ? AND is_visible = 1 ORDER BY logical_id LIMIT ?',
    [kind, state.lastId, REBUILD_BATCH_SIZE]
  )
  const ids = rows.map((row) => row.logical_id)
  await reindexDocuments(transaction, kind, ids)
  const cursor = ids.length < REBUILD_BATCH_SIZE ? { pendingKinds: laterKinds, lastId: '' } : { lastId: ids.at(-1) }
  const indexedCount = Math.min(state.indexedCount + ids.length, state.totalCount)
  await writeDeviceState(transaction, REBUILD_STATE_NAME, { ...state, ...cursor, indexedCount })
  return { indexedCount, totalCount: state.totalCount }
}

/**
 * FTS5 hides a deleted row at once, but keeps its bytes until their segment is merged. This merges a few pages.
 * @returns {Promise<boolean>} Whether another step is needed.
 */
export async function runCompactionStep (transaction) {
  if (!await readDeviceState(transaction, COMPACTION_STATE_NAME)) return false
  const countChanges = async () => (await transaction.get('SELECT total_changes() AS count')).count
  for (const table of FTS_TABLE_NAMES) {
    const previousChangeCount = await countChanges()
    await transaction.run(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', -${MERGED_PAGE_COUNT})`)
    // FTS5's documented signal: the command itself counts as one change, and merge work as more.
    if (await countChanges() - previousChangeCount > 1) return true
  }
  await writeDeviceState(transaction, COMPACTION_STATE_NAME, false)
  return false
}
