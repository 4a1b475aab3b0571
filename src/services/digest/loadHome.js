import { addDays } from '../../domain/dates/dayArithmetic.js'

const DAY_LIMITS = { occasionLimit: 3, memoryLimit: 1 }
const UPCOMING_COUNT = 3
const UPCOMING_DAY_COUNT = 90

/** Reads what Home shows about `today`. Every query has a limit, so its cost does not follow the size of the library. */
export async function loadHome ({ digest, prompts }, today) {
  return {
    day: await digest.getDay(today, DAY_LIMITS),
    prompt: await prompts.getPrompt(today),
    upcomingItems: await digest.listUpcoming(addDays(today, 1), { toDate: addDays(today, UPCOMING_DAY_COUNT), limit: UPCOMING_COUNT })
  }
}
