import pg from 'pg'

const CONNECTION_TIMEOUT_MS = 10_000

// Versions, byte counts and millisecond timestamps are bigint columns that stay below 2^53.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)

export function createPool ({ databaseUrl, size, log }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: size, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, types })
  // Without these listeners, a connection that PostgreSQL closes ends the process.
  pool.on('connect', (client) => client.on('error', (err) => log.error({ err }, 'PostgreSQL connection failed')))
  pool.on('error', (err) => log.debug({ err }, 'removed an idle PostgreSQL connection from the pool'))
  return pool
}

/** Calls `callback` with a client inside a transaction, and commits unless it throws. */
export async function runTransaction (pool, callback) {
  const client = await pool.connect()
  try {
    await client.query('BEGIN')
    const result = await callback(client)
    await client.query('COMMIT')
    return result
  } catch (error) {
    await client.query('ROLLBACK')
    throw error
  } finally {
    client.release()
  }
}
