import { createHmac, randomInt } from 'node:crypto'
import { ApiError } from '../errors.js'

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10
export const MAX_ATTEMPT_COUNT = 5

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
const hashCode = (config, email, code) => createHmac('sha256', config.codeSecret).update(`${email}:${code}`).digest()

const createCodeMessage = (email, code) => ({
  to: email,
  subject: `${code} is your Kinleaf code`,
  text: [
    `Your Kinleaf sign-in code is ${code}.`,
    `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`
  ].join('\n\n')
})

/** Replaces the address's code with a new one and mails it. Does not read the accounts, so it reveals nothing about them. */
export async function sendEmailCode ({ pool, config, mailer }, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
  await pool.query(
    `INSERT INTO email_code (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, hashCode(config, email, code), CODE_LIFETIME_MINUTES]
  )
  try {
    await mailer.sendMail(createCodeMessage(email, code))
  } catch (cause) {
    throw new ApiError(503, 'mail_unavailable', 'the SMTP server did not accept the message', { cause })
  }
}

/** Deletes the address's code if `code` matches it. Throws `code_invalid`, `code_expired` or `code_attempts_exceeded`. */
export async function consumeEmailCode ({ pool, config }, email, code) {
  // The attempt is counted before the comparison, so concurrent requests share the limit.
  const { rows: [row] } = await pool.query(
    'UPDATE email_code SET attempt_count = attempt_count + 1 WHERE email = $1 AND expires_at > now() RETURNING attempt_count',
    [email]
  )
  if (!row) throw new ApiError(400, 'code_expired', 'email has no unexpired code')
  if (row.attempt_count <= MAX_ATTEMPT_COUNT) {
    const { rowCount } = await pool.query('DELETE FROM email_code WHERE email = $1 AND code_hash = $2', [email, hashCode(config, email, code)])
    if (rowCount === 1) return
  }
  if (row.attempt_count < MAX_ATTEMPT_COUNT) throw new ApiError(400, 'code_invalid', 'code does not match')
  throw new ApiError(400, 'code_attempts_exceeded', `code has used its ${MAX_ATTEMPT_COUNT} attempts`)
}
