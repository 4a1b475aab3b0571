/** An op that is repeated after this period is answered `superseded`, with its own record as `current`. */
const OP_RESULT_RETENTION_DAYS = 30

export async function pruneExpiredRows (pool) {
  await pool.query('DELETE FROM applied_batch WHERE created_at < now() - make_interval(days => $1)', [OP_RESULT_RETENTION_DAYS])
  for (const tableName of ['email_code', 'login_code', 'rate_limit', 'session', 'social_login']) {
    await pool.query(`DELETE FROM ${tableName} WHERE expires_at < now()`)
  }
}
