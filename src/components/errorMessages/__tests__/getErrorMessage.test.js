import { getErrorMessage } from '../index.js'

test('hides the technical message of an unknown error', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'))).toBe('Something went wrong. Please try again.')
})

test('rounds the delay of a rate limit up to whole minutes', () => {
  expect(getErrorMessage({ code: 'rate_limited', retryAfterSeconds: 61 })).toBe('Too many tries for now. Try again in 2 minutes.')
})
