import { formatCount } from '../formatCount.js'

export const GENERAL_MESSAGES = {
  network_unreachable: 'We can’t reach Kinleaf. Check your connection and try again.',
  server_error: 'Kinleaf is having trouble right now. Please try again in a moment.',
  rate_limited: ({ retryAfterSeconds }) => retryAfterSeconds
    ? `Too many tries for now. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`
    : 'Too many tries for now. Wait a little, then try again.',
  invalid_fields: 'Some of the details need another look.',
  record_deleted: 'This was deleted on another device.',
  decryption_failed: 'This can’t be opened yet. We’ll try again after the next sync.',
  key_unavailable: 'This can’t be opened yet. We’ll try again after the next sync.'
}
