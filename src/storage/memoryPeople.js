import { ENTITIES } from '../domain/entities/index.js'
import { insertRows } from './database.js'
import { ID_LIST_SQL } from './recordRows.js'

const RECENT_LINK_COUNT = 200

/**
 * Indexes which people are in which memories.
 * @type {import('./recordStore.js').Projection}
 */
export const memoryPeopleProjection = {
  entities: ['memory'],
  async applyChanges (transaction, changes) {
    const editedIds = changes.filter((change) => change.previousRecord).map((change) => change.id)
    await transaction.run(`DELETE FROM memory_person WHERE memory_id IN ${ID_LIST_SQL}`, [JSON.stringify(editedIds)])
    await insertRows(
      transaction,
      'INSERT OR IGNORE INTO memory_person (memory_id, person_id, sort_key, updated_at)',
      changes.flatMap(({ id, record }) =>
        record?.personIds.map((personId) => [id, personId, ENTITIES.memory.getSortKey(record), record.updatedAt]) ?? [])
    )
  }
}

/** Returns the ids of the people in the most recently edited memories, most recent first. */
export async function selectRecentPersonIds (queryable) {
  const sqlRows = await queryable.all('SELECT person_id FROM memory_person ORDER BY updated_at DESC LIMIT ?', [RECENT_LINK_COUNT])
  return [...new Set(sqlRows.map((sqlRow) => sqlRow.person_id))]
}
