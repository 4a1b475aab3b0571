import { createFakeServer } from '../../../dev/fakeServer/index.js'
import { signUpDevice, unlockDevice } from '../../../dev/testing/createTestDevice.js'
import { waitForState } from '../../../dev/testing/waitForState.js'
import { createAccountService } from '../../services/account/accountService.js'
import { MAX_ATTEMPT_COUNT, getBackoffDelayMs } from '../backoff.js'

let server
let device
let sync

const countPushes = () => server.requests.filter((request) => request.path === '/sync').length
const waitUntilSynced = () => waitForState(sync, (state) => state.phase === 'idle' && state.hasSynced && state.pendingCount === 0)

async function addPerson () {
  await device.library.people.savePerson({ name: 'Rosa' })
  await sync.refreshCounts()
}

async function failAllAttempts () {
  server.failNextRequests(MAX_ATTEMPT_COUNT)
  await addPerson()
  while (sync.getState().phase !== 'failed') await jest.advanceTimersByTimeAsync(1000)
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date'], advanceTimers: true })
  server = createFakeServer()
  device = await signUpDevice(server, { startsBackgroundWork: true })
  sync = device.library.sync
  await waitUntilSynced()
})

afterEach(async () => {
  await device.account.close()
  jest.useRealTimers()
})

test('doubles the delay after each failure, with jitter', () => {
  expect([getBackoffDelayMs(1, 0), getBackoffDelayMs(1, 1), getBackoffDelayMs(5, 1)]).toEqual([500, 1000, 16_000])
})

test('pushes an edit without being asked', async () => {
  await addPerson()
  await waitUntilSynced()

  expect(server.state.recordsByKey.size).toBe(1)
})

test("pulls another device's edit when the server announces it", async () => {
  const { library: tablet } = await unlockDevice(server, { email: device.email })
  await tablet.people.savePerson({ name: 'Erik' })
  await tablet.sync.synchronize()

  await waitForState(sync, (state) => state.receivedCount === 1)

  expect(await device.library.people.countPeople()).toBe(1)
})

test('sends nothing while offline, and the queue when the network returns', async () => {
  device.adapters.network.setOnline(false)
  await addPerson()
  expect(sync.getState()).toMatchObject({ phase: 'offline', pendingCount: 1 })

  device.adapters.network.setOnline(true)
  await waitUntilSynced()

  expect(countPushes()).toBe(1)
})

test('stops after six attempts', async () => {
  await failAllAttempts()
  await jest.advanceTimersByTimeAsync(600_000)

  expect(countPushes()).toBe(6)
})

test('sends a failed queue on retry', async () => {
  await failAllAttempts()

  sync.retrySync()
  await waitUntilSynced()

  expect(server.state.recordsByKey.size).toBe(1)
})

test('keeps the queue through an ended session, and sends it after sign-in', async () => {
  server.revokeSessions()
  await addPerson()
  await waitForState(sync, (state) => state.phase === 'signInRequired')

  await device.account.requestCode(device.email)
  await device.account.renewSession(server.getLatestCode(device.email))
  await waitUntilSynced()

  expect(server.state.recordsByKey.size).toBe(1)
})

test('syncs 20,000 queued changes after a restart', async () => {
  const { records, createId } = device.library
  device.adapters.network.setOnline(false)
  await records.commit(Array.from({ length: 20_000 }, (_, index) => ({ entity: 'setting', id: createId(), fields: { name: `setting${index}`, value: index } })))
  await device.account.close()
  device.adapters.network.setOnline(true)

  device.account = createAccountService(device.adapters)
  await device.account.restoreSession()
  sync = device.account.getState().library.sync
  await waitUntilSynced()

  expect(server.state.recordsByKey.size).toBe(20_000)
}, 180_000)
