import { runTransaction } from '../database/pool.js'

/**
 * Ends a user's sessions and memberships, closes the collections that they own, and frees their address.
 * `deleteClosedAccounts` removes the rest.
 */
export async function closeAccount ({ pool, realtime }, { id: userId, email }) {
  const { sessionIds, memberIds } = await runTransaction(pool, async (client) => {
    const { rows: scopes } = await client.query(
      `SELECT id FROM scope WHERE collection_id IN (SELECT collection_id FROM membership WHERE user_id = $1 OR email = $2)
       ORDER BY id FOR NO KEY UPDATE`, [userId, email])
    const { rows: members } = await client.query(
      'SELECT DISTINCT user_id FROM membership WHERE collection_id = ANY($1) AND user_id <> $2', [scopes.map((scope) => scope.id), userId])
    await client.query(
      `UPDATE collection SET is_rotation_due = NOT (is_direct OR is_read_only)
       WHERE id IN (SELECT collection_id FROM membership WHERE user_id = $1 AND state <> 'removed')`, [userId])
    await client.query(
      'UPDATE collection SET is_read_only = true, pair_hash = NULL WHERE is_direct AND id = ANY($1)', [scopes.map((scope) => scope.id)])
    await client.query(
      'DELETE FROM membership WHERE user_id = $1 OR email = $2 OR collection_id IN (SELECT id FROM collection WHERE owner_id = $1)', [userId, email])
    await client.query('DELETE FROM rate_limit WHERE key = $1', [email])
    await client.query("UPDATE app_user SET closed_at = now(), email = id || '@closed.invalid', display_name = NULL WHERE id = $1", [userId])
    const { rows: sessions } = await client.query('DELETE FROM session WHERE user_id = $1 RETURNING id', [userId])
    return { sessionIds: sessions.map((session) => session.id), memberIds: members.map((member) => member.user_id) }
  })
  for (const sessionId of sessionIds) realtime.disconnectSession(sessionId)
  realtime.emitToUsers(memberIds, 'sync:changed', {})
}
