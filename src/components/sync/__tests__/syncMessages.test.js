import { getSyncNotice, getSyncSummary } from '../syncMessages.js'

const SAVED_STATE = { phase: 'idle', hasSynced: true, pendingCount: 0, receivedCount: 0, otherVersionCount: 0, quarantinedCount: 0 }

test.each([
  [{ phase: 'offline', pendingCount: 2 }, 'Offline. 2 changes will sync later.'],
  [{ phase: 'retrying' }, 'Can’t reach Kinleaf. Trying again…'],
  [{ phase: 'failed', pendingCount: 1 }, '1 change couldn’t sync.'],
  [{ phase: 'syncing', hasSynced: false, receivedCount: 500 }, 'Fetching your album… 500 so far'],
  [{ otherVersionCount: 1 }, '1 other version to look at.'],
  [{ quarantinedCount: 3 }, '3 items can’t be opened yet.']
])('describes the state %j', (changes, expectedMessage) => {
  expect(getSyncNotice({ ...SAVED_STATE, ...changes }).message).toBe(expectedMessage)
})

test('has no notice during an ordinary save', () => {
  expect(getSyncNotice({ ...SAVED_STATE, phase: 'syncing', pendingCount: 1 })).toBeNull()
})

test('offers a retry after the last attempt has failed', () => {
  expect(getSyncNotice({ ...SAVED_STATE, phase: 'failed' }).remedy).toBe('retry')
})

test('does not report "All saved" while a change is pending', () => {
  expect(getSyncSummary({ ...SAVED_STATE, pendingCount: 1 }).label).toBe('Saving…')
})
