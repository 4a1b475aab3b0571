import { getAnniversaryDate } from '../domain/dates/calendarDate.js'
import { ANNIVERSARY_SOURCES, getMonthDayRanges } from '../domain/digest/anniversaries.js'
import { insertRows } from './database.js'
import { ID_LIST_SQL } from './recordRows.js'
import { MUTED_IDS_SQL } from './reminders.js'

/**
 * Indexes births, deaths, weddings and memories by month and day.
 * @type {import('./recordStore.js').Projection}
 */
export const anniversaryProjection = {
  entities: Object.keys(ANNIVERSARY_SOURCES),
  async applyChanges (transaction, changes) {
    const editedIds = changes.filter((change) => change.previousRecord).map((change) => change.id)
    await transaction.run(`DELETE FROM anniversary WHERE source_id IN ${ID_LIST_SQL}`, [JSON.stringify(editedIds)])
    await insertRows(
      transaction,
      'INSERT OR REPLACE INTO anniversary (source_id, kind, month_day, year, person_id, partner_id)',
      changes.filter((change) => change.record).flatMap(({ entity, id, record }) => ANNIVERSARY_SOURCES[entity](record)
        .map(({ kind, monthDay, year, personIds: [personId = null, partnerId = null] }) => [id, kind, monthDay, year, personId, partnerId]))
    )
  }
}

// Every query binds ?1 to the year that is shown, ?2 and ?3 to a range of `month_day`, and ?4 to its limit.

/** An event's milestones are 1, 5 and 10 years, and every 25. */
const IS_OCCASION_SQL = "(kind <> 'memory' AND (kind <> 'event' OR ?1 - year IN (1, 5, 10) OR (?1 - year) % 25 = 0))"

const createIsShownSql = (idColumn) => `(${idColumn} NOT IN ${MUTED_IDS_SQL} AND EXISTS (
  SELECT 1 FROM record INDEXED BY record_by_logical_id WHERE entity = 'person' AND logical_id = ${idColumn} AND is_visible = 1))`

const IS_FIRST_OF_COUPLE_SQL = `NOT EXISTS (
  SELECT 1 FROM anniversary AS other WHERE other.month_day = anniversary.month_day AND other.kind = 'wedding'
  AND other.person_id = anniversary.person_id AND other.partner_id = anniversary.partner_id AND other.source_id < anniversary.source_id)`

const HAS_NO_MUTED_PERSON_SQL = `(NOT EXISTS ${MUTED_IDS_SQL} OR NOT EXISTS (
  SELECT 1 FROM memory_person WHERE memory_id = source_id AND memory_person.person_id IN ${MUTED_IDS_SQL}))`

const IS_DUE_SQL = `month_day BETWEEN ?2 AND ?3 AND (year IS NULL OR year < ?1) AND CASE
  WHEN person_id IS NULL THEN ${HAS_NO_MUTED_PERSON_SQL}
  WHEN partner_id IS NULL THEN person_id NOT IN ${MUTED_IDS_SQL}
  ELSE ${createIsShownSql('person_id')} AND ${createIsShownSql('partner_id')} AND ${IS_FIRST_OF_COUPLE_SQL} END`

const HAS_PICTURE_SQL = `EXISTS (
  SELECT 1 FROM record INDEXED BY record_by_parent
  WHERE entity = 'media' AND is_visible = 1 AND parent_id = source_id AND fields ->> '$.files.thumbnail' IS NOT NULL)`

const COLUMNS_SQL = 'source_id AS sourceId, month_day AS monthDay, ?1 - year AS yearCount, person_id AS personId, partner_id AS partnerId'

/** Runs `sql` for each calendar year of the range, and adds to each row the `date` on which it falls. */
async function selectInRange (queryable, sql, { fromDate, toDate, limit = Number.MAX_SAFE_INTEGER }) {
  let rows = []
  for (const { year, firstMonthDay, lastMonthDay } of getMonthDayRanges(fromDate, toDate)) {
    if (rows.length === limit) break
    const yearRows = await queryable.all(sql, [year, firstMonthDay, lastMonthDay, limit - rows.length])
    rows = rows.concat(yearRows.map(({ monthDay, ...row }) => ({ ...row, date: getAnniversaryDate(`--${monthDay}`, year) })))
  }
  return rows
}

/** Returns birthdays, death and wedding anniversaries, and milestones (of the kind `event`), soonest first. */
export function selectOccasions (queryable, range) {
  return selectInRange(queryable, `
    SELECT kind, ${COLUMNS_SQL} FROM anniversary INDEXED BY occasion_by_day
    WHERE ${IS_OCCASION_SQL} AND ${IS_DUE_SQL} ORDER BY month_day, kind LIMIT ?4`, range)
}

/** Returns the memories of earlier years that are not milestones: those with a picture first, then the oldest. */
export function selectRecurringMemories (queryable, range) {
  return selectInRange(queryable, `
    SELECT 'memory' AS kind, ${COLUMNS_SQL} FROM anniversary INDEXED BY anniversary_by_day
    WHERE NOT ${IS_OCCASION_SQL} AND ${IS_DUE_SQL} ORDER BY ${HAS_PICTURE_SQL} DESC, year LIMIT ?4`, range)
}

/** Returns `{ date, birthdayCount, occasionCount, itemCount }` for each day that has items, soonest first. 28 February can have two rows. */
export function selectDayCounts (queryable, range) {
  return selectInRange(queryable, `
    SELECT month_day AS monthDay, sum(kind = 'birthday') AS birthdayCount, sum(${IS_OCCASION_SQL}) AS occasionCount, count(*) AS itemCount
    FROM anniversary INDEXED BY anniversary_by_day WHERE ${IS_DUE_SQL} GROUP BY month_day ORDER BY month_day LIMIT ?4`, range)
}
