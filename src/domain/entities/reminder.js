import { z } from 'zod'
import { isExactDate } from '../dates/calendarDate.js'
import { CLOCK_TIME_PATTERN } from '../dates/clockTime.js'

/** Sorts after every date. */
export const MUTED_SORT_KEY = 'muted'

/**
 * The user's own choice about one source: when to be reminded of a memory, or that a person is muted.
 * It is always in the vault. Its id derives from `sourceId`, so it is cleared and never deleted.
 * @type {import('./index.js').EntityDefinition}
 */
export const reminder = {
  schema: z.looseObject({
    sourceType: z.enum(['person', 'memory']),
    sourceId: z.string(),
    isMuted: z.boolean().default(false),
    schedule: z.object({ date: z.string().refine(isExactDate), time: z.string().regex(CLOCK_TIME_PATTERN) }).nullable().default(null)
  }),
  getParentId: (fields) => fields.sourceId,
  getSortKey ({ isMuted, schedule }) {
    if (isMuted) return MUTED_SORT_KEY
    return schedule ? `${schedule.date} ${schedule.time}` : ''
  }
}
