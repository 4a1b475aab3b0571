import { countDaysBetween } from '../dates/dayArithmetic.js'

export const NAME_PLACEHOLDER = '{name}'

/** A prime step spreads consecutive days over the list, whose neighbours share a theme. */
const DAY_STEP = 37

/** Returns an element of `items` that depends only on `date`. */
export const chooseForDate = (items, date) => items[Math.abs(countDaysBetween('1970-01-01', date)) * DAY_STEP % items.length]

/**
 * Chooses an unused prompt, and starts a new cycle once all are used.
 * @param {{ prompts: { id: number, text: string }[], usedIds: number[], date: string, hasPerson: boolean }} options `hasPerson` allows prompts with a name.
 * @returns {{ promptId: number, usedIds: number[] } | null}
 */
export function choosePrompt ({ prompts, usedIds, date, hasPerson }) {
  const allowedIds = prompts.filter(({ text }) => hasPerson || !text.includes(NAME_PLACEHOLDER)).map(({ id }) => id)
  if (allowedIds.length === 0) return null
  const unusedIds = allowedIds.filter((id) => !usedIds.includes(id))
  const isNewCycle = unusedIds.length === 0
  const promptId = chooseForDate(isNewCycle ? allowedIds : unusedIds, date)
  return { promptId, usedIds: isNewCycle ? [promptId] : [...usedIds, promptId] }
}
