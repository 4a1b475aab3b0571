import { createFakeServer } from '../../../dev/fakeServer/index.js'
import { signUpDevice, unlockDevice } from '../../../dev/testing/createTestDevice.js'

let server
let phone
let tablet
let personId

async function synchronizeAll (...libraries) {
  for (const library of libraries) await library.sync.synchronize()
}

async function renamePerson (library, name) {
  jest.advanceTimersByTime(1000)
  await library.people.savePerson({ name }, await library.people.getPerson(personId))
}

const listNames = async (library) => (await library.people.listPeople()).map((person) => person.name)

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] })
  server = createFakeServer()
  const device = await signUpDevice(server)
  phone = device.library
  tablet = (await unlockDevice(server, { email: device.email })).library
  personId = await phone.people.savePerson({ name: 'Rosa' })
  await synchronizeAll(phone, tablet)
})

afterEach(() => jest.useRealTimers())

test('an edit made after a sync is no conflict', async () => {
  await renamePerson(tablet, 'Rosa Lind')
  await synchronizeAll(tablet, phone)

  expect(await listNames(phone)).toEqual(['Rosa Lind'])
  expect(await tablet.otherVersions.listOtherVersions()).toEqual([])
})

test('the later edit wins even if it arrives first', async () => {
  await renamePerson(phone, 'Earlier')
  await renamePerson(tablet, 'Later')
  await synchronizeAll(tablet, phone)

  expect(await listNames(phone)).toEqual(['Later'])
  expect(await phone.otherVersions.listOtherVersions()).toMatchObject([{ reason: 'conflict', fields: { name: 'Earlier' } }])
})

test('the device that wins keeps the version it replaced', async () => {
  await renamePerson(phone, 'Earlier')
  await renamePerson(tablet, 'Later')
  await synchronizeAll(phone, tablet)

  expect(await tablet.otherVersions.listOtherVersions()).toMatchObject([{ fields: { name: 'Earlier' }, currentRecord: { name: 'Later' } }])
})

test('a restored version reaches the other device', async () => {
  await renamePerson(phone, 'Earlier')
  await renamePerson(tablet, 'Later')
  await synchronizeAll(tablet, phone)

  await phone.otherVersions.restoreOtherVersion((await phone.otherVersions.listOtherVersions())[0])
  await synchronizeAll(phone, tablet)

  expect(await listNames(tablet)).toEqual(['Earlier'])
})

test('a deletion wins over a later edit, which is kept as another version', async () => {
  await phone.people.deletePerson(personId)
  await renamePerson(tablet, 'Later')
  await synchronizeAll(phone, tablet)

  expect(await listNames(tablet)).toEqual([])
  expect(await tablet.otherVersions.listOtherVersions()).toMatchObject([{ reason: 'deleted', fields: { name: 'Later' } }])
})

test('a record that fails to decrypt is quarantined, and the rest of its page applies', async () => {
  await renamePerson(phone, 'Rosa Lind')
  await phone.people.savePerson({ name: 'Erik' })
  await phone.sync.synchronize()
  const storedRecord = [...server.state.recordsByKey.values()].find((record) => record.id === personId)
  storedRecord.updatedAt += 1

  await tablet.sync.synchronize()

  expect(await listNames(tablet)).toEqual(['Erik', 'Rosa'])
  expect(tablet.sync.getState().quarantinedCount).toBe(1)
})

test('a refused edit is kept as another version and is not sent again', async () => {
  // JSON writes each control character as six bytes, which takes the blob past 512 KiB.
  await phone.memories.saveMemory({ title: 'Too large', body: '\u0001'.repeat(100_000) })

  await phone.sync.synchronize()

  expect(await phone.otherVersions.listOtherVersions()).toMatchObject([{ fields: { title: 'Too large' }, currentRecord: null }])
  expect(phone.sync.getState().pendingCount).toBe(0)
})
