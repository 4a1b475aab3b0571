import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the pending migrations in one transaction, and returns their names. Concurrent callers wait for each other. */
export async function migrateDatabase (databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migration',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // Branches merge in any order, so a pending migration may be older than an applied one.
    checkOrder: false,
    logger: { info: () => {}, warn: console.warn, error: console.error }
  })
  return migrations.map((migration) => migration.name)
}
