import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'
import { parse as parseConnectionString } from 'pg-connection-string'
import { migrateDatabase } from '../src/database/migrate.js'

// Debian's and macOS's socket directories. Debian accepts a login without a password only on the socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']
const MAINTENANCE_DATABASE_NAME = 'postgres'
const UNDEFINED_DATABASE_CODE = '3D000'
const CONNECTION_TIMEOUT_MS = 10_000

/** Returns DATABASE_URL, or the `kinleaf` database of the server that the PG variables name (by default the local one). */
export function getDatabaseUrl (environment = process.env) {
  if (environment.DATABASE_URL) return environment.DATABASE_URL
  const port = environment.PGPORT || '5432'
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`))
  const host = environment.PGHOST || socketDirectory || 'localhost'
  const parameters = new URLSearchParams({ host, port, user: environment.PGUSER || userInfo().username })
  return `postgresql:///${encodeURIComponent(environment.PGDATABASE || 'kinleaf')}?${parameters}`
}

/** Uses a pattern because `URL` rejects libpq's `postgresql://user@/name` form. */
const replaceDatabaseName = (databaseUrl, name) => databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)

/** Runs one statement on its own connection, and returns its rows. */
export async function queryDatabase (databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  await client.connect()
  try {
    return (await client.query(sql, values)).rows
  } finally {
    await client.end()
  }
}

const getQuotedName = (databaseUrl) => pg.escapeIdentifier(parseConnectionString(databaseUrl).database)
const queryMaintenanceDatabase = (databaseUrl, sql) => queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql)

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase (databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1')
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) throw error
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`)
  }
  await migrateDatabase(databaseUrl)
}

async function restoreDump (databaseUrl, dumpPath) {
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`)
  execFileSync('psql', ['--dbname', databaseUrl, '--quiet', '--set', 'ON_ERROR_STOP=1', '--file', dumpPath])
}

/** Creates a migrated database with a random name, on the server of `getDatabaseUrl()`. With `dumpPath`, it starts from that SQL dump. */
export async function createTemporaryDatabase (dumpPath) {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `kinleaf_test_${randomBytes(6).toString('hex')}`)
  const dropDatabase = () => queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`)
  try {
    if (dumpPath) await restoreDump(databaseUrl, dumpPath)
    await prepareDatabase(databaseUrl)
  } catch (error) {
    await dropDatabase()
    throw error
  }
  return { databaseUrl, dropDatabase }
}
