import { createHash, randomBytes } from 'node:crypto'

const TOKEN_BYTE_COUNT = 32
const SESSION_IDLE_DAYS = 180

const hashToken = (token) => createHash('sha256').update(token).digest()

/** Returns the new session's token. Only its hash is stored. */
export async function createSession (database, { userId, deviceName }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url')
  await database.query(
    'INSERT INTO session (user_id, token_hash, device_name, expires_at) VALUES ($1, $2, $3, now() + make_interval(days => $4))',
    [userId, hashToken(token), deviceName, SESSION_IDLE_DAYS]
  )
  return token
}

/**
 * Returns the live session of `token`, or null. Extends its expiry at most once an hour, so most requests write nothing.
 * @returns {Promise<{ id: string, userId: string } | null>}
 */
export async function findSession (database, token) {
  if (typeof token !== 'string') return null
  const { rows: [row] } = await database.query({
    name: 'findSession',
    text: `SELECT id, user_id, last_used_at < now() - interval '1 hour' AS needs_extension
           FROM session WHERE token_hash = $1 AND expires_at > now()`,
    values: [hashToken(token)]
  })
  if (!row) return null
  if (row.needs_extension) {
    await database.query(
      'UPDATE session SET last_used_at = now(), expires_at = now() + make_interval(days => $2) WHERE id = $1',
      [row.id, SESSION_IDLE_DAYS]
    )
  }
  return { id: row.id, userId: row.user_id }
}

export async function deleteSession (database, sessionId) {
  await database.query('DELETE FROM session WHERE id = $1', [sessionId])
}

/** Returns false if the user has no such session. */
export async function deleteSessionOfUser (database, userId, sessionId) {
  return (await database.query('DELETE FROM session WHERE id = $1 AND user_id = $2', [sessionId, userId])).rowCount === 1
}

/** Lists the live sessions of `currentSession`'s user, that one first. */
export async function selectSessions (database, currentSession) {
  const { rows } = await database.query(`
    SELECT id, device_name AS "deviceName", (extract(epoch FROM last_used_at) * 1000)::bigint AS "lastUsedAt", id = $2 AS "isCurrent"
    FROM session WHERE user_id = $1 AND expires_at > now() ORDER BY "isCurrent" DESC, last_used_at DESC`, [currentSession.userId, currentSession.id])
  return rows
}
