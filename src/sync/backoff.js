export const MAX_ATTEMPT_COUNT = 6
const BASE_DELAY_MS = 1000

/** Returns the delay after `attemptCount` failures: exponential, with jitter over its upper half. */
export function getBackoffDelayMs (attemptCount, random = Math.random()) {
  return BASE_DELAY_MS * 2 ** (attemptCount - 1) * (1 + random) / 2
}
