import { setTimeout } from 'node:timers/promises'

const TIMEOUT_MS = 90_000
const POLL_INTERVAL_MS = 50

export async function waitUntil (checkCondition) {
  const deadline = Date.now() + TIMEOUT_MS
  while (!await checkCondition()) {
    if (Date.now() > deadline) throw new Error(`condition ${checkCondition} was not met within ${TIMEOUT_MS} ms`)
    await setTimeout(POLL_INTERVAL_MS)
  }
}
