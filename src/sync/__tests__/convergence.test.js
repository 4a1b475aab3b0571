import fc from 'fast-check'
import { createFakeServer } from '../../../dev/fakeServer/index.js'
import { createTestAdapters, signUpDevice, unlockDevice } from '../../../dev/testing/createTestDevice.js'
import { createAccountService } from '../../services/account/accountService.js'

const DEVICE_COUNT = 3

class SimulatedCrash extends Error {}

/** Returns storage adapters that fail from a chosen call on, as if the app had been killed there. */
function createCrashableStorage ({ database, keyValueStore }) {
  let remainingCallCount = Infinity
  const guardCall = (method) => async (...parameters) => {
    // SQLite itself rolls back the open transaction of a killed process.
    if (parameters[0] !== 'ROLLBACK' && remainingCallCount-- <= 0) throw new SimulatedCrash()
    return method(...parameters)
  }
  const guardMethods = (object) => Object.fromEntries(Object.entries(object).map(([name, method]) => [name, guardCall(method)]))
  return {
    setRemainingCallCount: (count) => { remainingCallCount = count },
    adapters: {
      keyValueStore: guardMethods(keyValueStore),
      database: { ...database, open: async () => guardMethods(await database.open()) }
    }
  }
}

async function createDevices (server) {
  const devices = []
  for (let index = 0; index < DEVICE_COUNT; index++) {
    const { adapters, setRemainingCallCount } = createCrashableStorage(createTestAdapters(server))
    const device = index === 0 ? await signUpDevice(server, { adapters }) : await unlockDevice(server, { adapters, email: devices[0].email })
    devices.push({ ...device, setRemainingCallCount })
  }
  return devices
}

async function restartDevice (device) {
  const account = createAccountService(device.adapters, { startsBackgroundWork: false })
  await account.restoreSession()
  device.library = account.getState().library
}

/** `history` records each title that was saved, and each that a user saw and then replaced or deleted on purpose. */
async function applyStep (server, device, { action, memoryIndex }, history) {
  const { memories, sync } = device.library
  const visibleMemories = await memories.listMemories()
  const memory = visibleMemories[memoryIndex % visibleMemories.length]

  if (action === 'create' || (action === 'edit' && memory)) {
    const title = `title ${history.titleCount++}`
    await memories.saveMemory({ title }, action === 'edit' ? memory : undefined)
    history.savedTitles.push(title)
    if (action === 'edit') history.replacedTitles.push(memory.title)
  } else if (action === 'delete' && memory) {
    await memories.deleteMemory(memory.id)
    history.replacedTitles.push(memory.title)
  } else if (action === 'toggleNetwork') {
    device.adapters.network.setOnline(!device.adapters.network.isOnline())
  } else if (action === 'sync' || action === 'syncAndLoseResponse') {
    if (action === 'syncAndLoseResponse') server.loseNextResponses(1)
    await sync.synchronize()
  }
}

async function runStep (server, device, step, history) {
  device.setRemainingCallCount(step.callCountBeforeCrash ?? Infinity)
  try {
    await applyStep(server, device, step, history)
  } catch (error) {
    if (!(error instanceof SimulatedCrash) && error.code !== 'network_unreachable') throw error
  }
  server.clearFaults()
  device.setRemainingCallCount(Infinity)
  if (step.callCountBeforeCrash !== null) await restartDevice(device)
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom('create', 'edit', 'edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'syncAndLoseResponse', 'toggleNetwork'),
  memoryIndex: fc.nat(1),
  callCountBeforeCrash: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.nat(30))
})

test('three devices converge, and each edit is present, kept as another version, or was knowingly replaced', async () => {
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }), async (steps) => {
    const server = createFakeServer()
    const devices = await createDevices(server)
    const history = { titleCount: 0, savedTitles: [], replacedTitles: [] }

    for (const step of steps) await runStep(server, devices[step.deviceIndex], step, history)
    for (const device of [...devices, ...devices]) {
      device.adapters.network.setOnline(true)
      await device.library.sync.synchronize()
    }

    const memoryLists = await Promise.all(devices.map(({ library }) => library.records.list('memory')))
    const otherVersions = (await Promise.all(devices.map(({ library }) => library.otherVersions.listOtherVersions()))).flat()
    const keptTitles = [...memoryLists[0].map((memory) => memory.title), ...otherVersions.map(({ fields }) => fields.title), ...history.replacedTitles]
    for (const memories of memoryLists) expect(new Set(memories)).toEqual(new Set(memoryLists[0]))
    expect(keptTitles).toEqual(expect.arrayContaining(history.savedTitles))
    for (const { adapters } of devices) await adapters.database.remove()
  }), { seed: 20270312, numRuns: 60, endOnFailure: true })
}, 240_000)
