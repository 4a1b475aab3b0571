export const ACCOUNT_MESSAGES = {
  email_not_vouched: 'We couldn’t confirm that address. Continue with e-mail instead, and we’ll send you a code.',
  social_login_failed: 'That sign-in didn’t finish. Try again, or continue with e-mail.',
  code_invalid: 'That code isn’t right. Check the e-mail and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Send yourself a new code.',
  mail_unavailable: 'We couldn’t send the e-mail just now. Please try again in a moment.',
  wrong_passphrase: 'That passphrase isn’t right. Capitals and spaces count.',
  weak_kdf: 'Your album’s lock doesn’t look as it should, so we haven’t opened it. Please try again later.',
  account_changed: 'This e-mail address now belongs to a different account. Sign out to use it.'
}
