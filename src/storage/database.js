import pLimit from 'p-limit'
import { MIGRATIONS } from './migrations/index.js'

/**
 * @typedef {object} Connection What the database adapter opens.
 * @property {(sql: string) => Promise<void>} exec Runs several statements without parameters.
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} all Runs one statement and returns its rows.
 * @property {() => Promise<void>} close
 *
 * @typedef {object} Queryable The database, or a transaction on it.
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | undefined>} get
 * @property {(sql: string, parameters?: unknown[]) => Promise<void>} run
 *
 * @typedef {Queryable & { exec: Connection['exec'], afterCommit: (callback: () => void) => void }} Transaction
 *
 * @typedef {Queryable & { transaction: <T>(callback: (transaction: Transaction) => Promise<T>) => Promise<T>, close: () => Promise<void> }} Database
 */

const MAX_PARAMETER_COUNT = 8000

function createQueryable (selectRows) {
  return {
    all: (sql, parameters = []) => selectRows(sql, parameters),
    get: async (sql, parameters = []) => (await selectRows(sql, parameters))[0],
    run: async (sql, parameters = []) => { await selectRows(sql, parameters) }
  }
}

async function runTransaction (connection, callback) {
  const commitCallbacks = []
  const transaction = {
    ...createQueryable((sql, parameters) => connection.all(sql, parameters)),
    exec: (sql) => connection.exec(sql),
    afterCommit: (commitCallback) => commitCallbacks.push(commitCallback)
  }
  let result
  await connection.exec('BEGIN IMMEDIATE')
  try {
    result = await callback(transaction)
    await connection.exec('COMMIT')
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and ROLLBACK fails. The first error names the cause.
    await connection.exec('ROLLBACK').catch(() => { throw error })
    throw error
  }
  for (const commitCallback of commitCallbacks) commitCallback()
  return result
}

async function applyMigrations (database) {
  await database.run('CREATE TABLE IF NOT EXISTS migration (name TEXT PRIMARY KEY)')
  const appliedNames = new Set((await database.all('SELECT name FROM migration')).map((row) => row.name))
  for (const { name, sql } of MIGRATIONS.filter((migration) => !appliedNames.has(migration.name))) {
    await database.transaction(async (transaction) => {
      await transaction.exec(sql)
      await transaction.run('INSERT INTO migration (name) VALUES (?)', [name])
    })
  }
}

/**
 * Migrates `connection` and serialises all use of it, so no read sees an open transaction.
 * Inside a transaction's callback, use only the transaction: a call on the database would wait for it forever.
 * @param {Connection} connection
 * @returns {Promise<Database>}
 */
export async function openDatabase (connection) {
  const enqueue = pLimit(1)
  const database = {
    ...createQueryable((sql, parameters) => enqueue(() => connection.all(sql, parameters))),
    transaction: (callback) => enqueue(() => runTransaction(connection, callback)),
    close: () => enqueue(() => connection.close())
  }
  await applyMigrations(database)
  return database
}

/**
 * Inserts many rows with few statements, since each call crosses the native bridge.
 * @param {Queryable} queryable
 * @param {string} insertSql The statement up to, but without, `VALUES`.
 * @param {unknown[][]} rows
 */
export async function insertRows (queryable, insertSql, rows) {
  if (rows.length === 0) return
  const placeholders = `(${rows[0].map(() => '?').join()})`
  const chunkRowCount = Math.floor(MAX_PARAMETER_COUNT / rows[0].length)
  for (let index = 0; index < rows.length; index += chunkRowCount) {
    const chunk = rows.slice(index, index + chunkRowCount)
    await queryable.run(`${insertSql} VALUES ${chunk.map(() => placeholders).join()}`, chunk.flat())
  }
}
