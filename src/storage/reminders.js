import { MUTED_SORT_KEY } from '../domain/entities/reminder.js'
import { RECORD_COLUMNS, parseRecord } from './recordQueries.js'

// A reminder's `parent_id` is its source, and its `sort_key` is its date and time, or MUTED_SORT_KEY.

export const MUTED_IDS_SQL = `(SELECT parent_id FROM record INDEXED BY record_by_sort_key WHERE entity = 'reminder' AND is_visible = 1 AND sort_key = '${MUTED_SORT_KEY}')`

export async function selectMutedPersonIds (queryable) {
  return (await queryable.all(`SELECT parent_id FROM ${MUTED_IDS_SQL}`)).map((sqlRow) => sqlRow.parent_id)
}

/** Returns the reminders from `fromDate` to `toDate` whose memory still exists, soonest first. */
export async function selectMemoryReminders (queryable, { fromDate, toDate = '9999-12-31', limit = -1 }) {
  const sqlRows = await queryable.all(
    `SELECT ${RECORD_COLUMNS} FROM record INDEXED BY record_by_sort_key
     WHERE entity = 'reminder' AND is_visible = 1 AND sort_key BETWEEN ? AND ? AND EXISTS (
       SELECT 1 FROM record AS memory INDEXED BY record_by_logical_id WHERE memory.entity = 'memory' AND memory.logical_id = record.parent_id AND memory.is_visible = 1)
     ORDER BY sort_key LIMIT ?`,
    [fromDate, `${toDate} 24:00`, limit]
  )
  return sqlRows.map(parseRecord)
}
