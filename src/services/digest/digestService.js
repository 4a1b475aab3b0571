import { addDays } from '../../domain/dates/dayArithmetic.js'
import { selectDayCounts, selectOccasions, selectRecurringMemories } from '../../storage/anniversaries.js'
import { selectMemoryReminders } from '../../storage/reminders.js'

/** @typedef {import('../../domain/digest/digestText.js').DigestItem} DigestItem */

const LOOKAHEAD_DAY_COUNT = 365

const indexById = (records) => new Map(records.map((record) => [record.id, record]))
const getPersonIds = ({ personId, partnerId }) => [personId, partnerId].filter(Boolean)

/** Reads what recurs on a day. Muted people, and the memories that they are in, are left out. */
export function createDigestService ({ database, people, memories }) {
  async function selectReminderRows (range) {
    return (await selectMemoryReminders(database, range)).map(({ sourceId, schedule }) => ({ kind: 'reminder', sourceId, yearCount: null, ...schedule }))
  }

  /** @returns {Promise<DigestItem[]>} */
  async function createItems (rows) {
    const peopleById = indexById(await people.getPeople(rows.flatMap(getPersonIds)))
    const memoriesById = indexById(await memories.getMemories(rows.filter((row) => !row.personId).map((row) => row.sourceId)))
    const items = rows.map(({ kind, sourceId, date, time, yearCount, ...row }) =>
      ({ id: `${kind}:${sourceId}:${date}`, kind, date, time, yearCount, people: getPersonIds(row).map((id) => peopleById.get(id)), memory: memoriesById.get(sourceId) }))
    // A record can be deleted between the two reads.
    return items.filter((item) => item.people.length > 0 ? item.people.every(Boolean) : item.memory)
  }

  /** @returns {Promise<import('../../domain/digest/planNotifications.js').DayCounts[]>} The days with items, within a year of `fromDate`. */
  async function listDayCounts (fromDate, { toDate = addDays(fromDate, LOOKAHEAD_DAY_COUNT), limit } = {}) {
    const days = []
    for (const row of await selectDayCounts(database, { fromDate, toDate, limit })) {
      const day = days.at(-1)
      if (day?.date === row.date) for (const name of ['birthdayCount', 'occasionCount', 'itemCount']) day[name] += row[name]
      else days.push(row)
    }
    return days
  }

  return {
    listDayCounts,

    /**
     * Returns a day's occasions, reminders and memories, in that order. `hasMore` is true if a limit left some out.
     * @param {{ occasionLimit?: number, memoryLimit?: number }} [limits]
     * @returns {Promise<{ items: DigestItem[], hasMore: boolean }>}
     */
    async getDay (date, { occasionLimit, memoryLimit } = {}) {
      const range = { fromDate: date, toDate: date }
      const occasionRows = await selectOccasions(database, { ...range, limit: occasionLimit && occasionLimit + 1 })
      const memoryRows = await selectRecurringMemories(database, { ...range, limit: memoryLimit && memoryLimit + 1 })
      return {
        items: await createItems([...occasionRows.slice(0, occasionLimit), ...await selectReminderRows(range), ...memoryRows.slice(0, memoryLimit)]),
        hasMore: occasionRows.length > occasionLimit || memoryRows.length > memoryLimit
      }
    },

    /** Returns occasions and reminders, soonest first. Without `toDate`: a year of occasions, and all reminders. @returns {Promise<DigestItem[]>} */
    async listUpcoming (fromDate, { toDate, limit, offset = 0 }) {
      const range = { fromDate, toDate, limit: offset + limit }
      const rows = [...await selectOccasions(database, { ...range, toDate: toDate ?? addDays(fromDate, LOOKAHEAD_DAY_COUNT - 1) }), ...await selectReminderRows(range)]
      return createItems(rows.sort((row, otherRow) => row.date.localeCompare(otherRow.date)).slice(offset, offset + limit))
    }
  }
}
