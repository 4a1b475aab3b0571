import { formatCount } from '../formatCount.js'

const SERVER_TROUBLE_MESSAGE = 'Kinleaf is having trouble right now. Please try again in a moment.'

export const GENERAL_MESSAGES = {
  network_unreachable: 'We can’t reach Kinleaf. Check your connection and try again.',
  server_error: SERVER_TROUBLE_MESSAGE,
  database_unavailable: SERVER_TROUBLE_MESSAGE,
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  forbidden: 'You don’t have permission to do that.',
  not_found: 'That’s no longer there.',
  rate_limited: ({ retryAfterSeconds }) => retryAfterSeconds
    ? `Too many tries for now. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`
    : 'Too many tries for now. Wait a little, then try again.',
  invalid_fields: 'Some of the details need another look.',
  record_deleted: 'This was deleted on another device.',
  decryption_failed: 'This can’t be opened yet. We’ll try again after the next sync.',
  key_unavailable: 'This can’t be opened yet. We’ll try again after the next sync.'
}
