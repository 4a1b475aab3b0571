import { setImmediate } from 'node:timers/promises'

const TIMEOUT_MS = 30_000

/** Resolves when a statement in the pool's database is blocked by a lock. */
export async function waitForBlockedStatement (pool) {
  const deadline = Date.now() + TIMEOUT_MS
  while (Date.now() < deadline) {
    const { rowCount } = await pool.query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
    if (rowCount > 0) return
    await setImmediate()
  }
  throw new Error(`no statement was blocked by a lock within ${TIMEOUT_MS} ms`)
}
