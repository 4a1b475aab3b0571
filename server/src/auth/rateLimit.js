import { ApiError } from '../errors.js'

/**
 * Counts one request in a fixed window, in PostgreSQL so that all instances agree. Throws `rate_limited` past the limit.
 * @param {string} name A key of `config.rateLimits`.
 * @param {string} key What is limited, such as an IP address.
 */
export async function enforceRateLimit ({ pool, config }, name, key) {
  const { maxCount, windowSeconds } = config.rateLimits[name]
  const { rows: [row] } = await pool.query(
    `INSERT INTO rate_limit AS stored (name, key, request_count, expires_at) VALUES ($1, $2, 1, now() + make_interval(secs => $3))
     ON CONFLICT (name, key) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds`,
    [name, key, windowSeconds]
  )
  if (row.request_count > maxCount) {
    const headers = { 'retry-after': row.remaining_seconds }
    throw new ApiError(429, 'rate_limited', `${name} is limited to ${maxCount} in ${windowSeconds} seconds`, { headers })
  }
}
