import { LIFE_EVENT_TYPE, UNDATED, getDecade, getUpperSortKey } from '../../domain/timeline.js'
import { selectTimelineMemories } from '../../storage/memoryTimeline.js'

/** Reads the memories of a timeline. Its life events come from the people and relations that a screen already holds. */
export function createTimelinesService ({ database, memories }) {
  async function selectRows (personIds, { type, decade }, page) {
    if (type === LIFE_EVENT_TYPE) return []
    return selectTimelineMemories(database, { personIds, type, beforeSortKey: getUpperSortKey(decade), ...page })
  }

  return {
    /**
     * Returns a page of the memories with any of `personIds`, newest first and undated last.
     * @param {import('../../domain/timeline.js').TimelineFilter} filter
     */
    listMemories: async (personIds, filter, page) => memories.getMemories((await selectRows(personIds, filter, page)).map(({ id }) => id)),

    /** Returns the decades that have such a memory, with one index lookup for each. */
    async listDecades (personIds, { type }) {
      const decades = []
      while (decades.at(-1) !== UNDATED) {
        const [row] = await selectRows(personIds, { type, decade: decades.length > 0 ? decades.at(-1) - 10 : null }, { limit: 1 })
        if (!row) break
        decades.push(getDecade(row.sortKey))
      }
      return decades
    }
  }
}
