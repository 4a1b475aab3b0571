import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'
import { addDays } from '../../../domain/dates/dayArithmetic.js'

const ROSA = { name: 'Rosa Lind', birthDate: '1950-03-12' }

let library, scheduler
beforeEach(async () => {
  library = await openLocalLibrary()
  scheduler = library.notificationScheduler
})
afterEach(() => library.close())

function waitForNextUpdate (notificationScheduler) {
  return new Promise((resolve) => notificationScheduler.subscribe(resolve))
}

test('schedules the soonest of 200 birthdays, within the cap', async () => {
  await library.records.commit(Array.from({ length: 200 }, (_, index) =>
    ({ entity: 'person', id: library.createId(), fields: { name: `Person ${index}`, birthDate: addDays('1950-01-01', index) } })))

  const plan = await scheduler.createPlan(new Date(2027, 0, 10, 12).getTime())

  expect(plan.map(({ href }) => href.slice(-10))).toEqual(Array.from({ length: 50 }, (_, index) => addDays('2027-01-11', index)))
})

test('gives counts and no names by default', async () => {
  await library.people.savePerson(ROSA)
  for (const date of ['2019-03-12', '2020-03-12']) await library.memories.saveMemory({ title: 'Sauna', date })

  expect((await scheduler.createPlan())[0].body).toBe('1 birthday and 2 memories')
})

test('leaves out the reminder of a deleted memory', async () => {
  await library.memories.deleteMemory(await library.memories.saveMemory({ reminder: { date: '2090-01-01', time: '08:00' } }))

  expect(await scheduler.createPlan()).toEqual([])
})

test('does not ask for permission while there is nothing to schedule', async () => {
  await scheduler.updateSchedule()

  expect(library.adapters.push.getRegistrationCount()).toBe(0)
})

test('asks for permission once', async () => {
  await library.people.savePerson(ROSA)

  await scheduler.updateSchedule()
  await scheduler.updateSchedule()

  expect(library.adapters.push.getRegistrationCount()).toBe(1)
})

test('plans again after the reminder time changes', async () => {
  await library.people.savePerson(ROSA)
  scheduler.start()
  await waitForNextUpdate(scheduler)

  await library.settings.setSetting('reminderTime', '19:00')
  await waitForNextUpdate(scheduler)

  expect(new Date(library.adapters.notifications.getSchedule()[0].timestamp).getHours()).toBe(19)
})

test('reports a failure of the adapter as its status', async () => {
  library.adapters.notifications.replaceSchedule = () => Promise.reject(new Error('replaceSchedule failed'))

  await scheduler.updateSchedule()

  expect(scheduler.getState().status).toBe('failed')
})

test('a reminder syncs to a second device, which schedules it', async () => {
  const server = createFakeServer()
  const firstDevice = await signUpDevice(server)
  const id = await firstDevice.library.memories.saveMemory({ reminder: { date: '2090-01-01', time: '08:00' } })
  await firstDevice.library.sync.synchronize()
  const secondDevice = await unlockDevice(server, { email: firstDevice.email })

  await secondDevice.library.sync.synchronize()

  expect(await secondDevice.library.notificationScheduler.createPlan()).toMatchObject([{ href: `/memory/${id}` }])
})

test('signing out cancels the notifications', async () => {
  const device = await signUpDevice(createFakeServer())
  await device.library.people.savePerson(ROSA)
  await device.library.notificationScheduler.updateSchedule()

  await device.account.signOut()

  expect(device.adapters.notifications.getSchedule()).toEqual([])
})
