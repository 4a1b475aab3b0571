import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { TEST_PASSPHRASE, createTestAdapters, signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { createAccountService } from '../accountService.js'

const email = 'maja@example.org'
let server

async function signIn (adapters = createTestAdapters(server), address = email) {
  const account = createAccountService(adapters, { startsBackgroundWork: false })
  await account.requestCode(address)
  await account.signIn(address, server.getLatestCode(address))
  return account
}

async function restartApp (adapters) {
  const account = createAccountService(adapters, { startsBackgroundWork: false })
  await account.restoreSession()
  return account.getState()
}

beforeEach(() => {
  server = createFakeServer()
})

test('asks a new account for a name, then for keys', async () => {
  const account = await signIn()
  expect(account.getState().status).toBe('needsName')

  await account.setDisplayName('Maja')

  expect(account.getState().status).toBe('needsKeys')
})

test('locks a device that loses the race to create the keys', async () => {
  const slowerAccount = await signIn()
  await signUpDevice(server, { email })

  await slowerAccount.createKeys('another passphrase entirely')

  expect(slowerAccount.getState().status).toBe('locked')
})

test('unlocks with the same passphrase if the answer to creating the keys was lost', async () => {
  const account = await signIn()
  server.loseNextResponses(1)
  await expect(account.createKeys(TEST_PASSPHRASE)).rejects.toMatchObject({ code: 'network_unreachable' })
  await account.createKeys(TEST_PASSPHRASE)

  await account.unlockVault(TEST_PASSPHRASE)

  expect(account.getState().status).toBe('ready')
})

test('refuses a wrong passphrase on a second device', async () => {
  await signUpDevice(server, { email })

  await expect(unlockDevice(server, { email, passphrase: 'wrong' })).rejects.toMatchObject({ code: 'wrong_passphrase' })
})

test('opens the library after a restart without the network', async () => {
  const { adapters, library } = await signUpDevice(server)
  await library.people.savePerson({ name: 'Rosa' })
  adapters.network.setOnline(false)

  const state = await restartApp(adapters)

  expect(await state.library.people.countPeople()).toBe(1)
})

test('leaves no key on the device after sign-out', async () => {
  const { adapters, account } = await signUpDevice(server)

  await account.signOut()

  expect(await Promise.all(['session', 'vaultKey', 'databaseKey'].map(adapters.keyStore.getItem))).toEqual([null, null, null])
})

test("shows the next account nothing of the previous one's data", async () => {
  const { adapters, account, library } = await signUpDevice(server)
  await library.people.savePerson({ name: 'Rosa' })
  await account.signOut()

  const nextAccount = await signIn(adapters, 'nils@example.org')
  await nextAccount.createKeys(TEST_PASSPHRASE)

  expect(await nextAccount.getState().library.people.countPeople()).toBe(0)
})

test('signs out without the network', async () => {
  const { adapters, account } = await signUpDevice(server)
  adapters.network.setOnline(false)

  await account.signOut()

  expect(account.getState().status).toBe('signedOut')
})

test('ends signed out, and rejects, if the database cannot be removed', async () => {
  const { adapters, account } = await signUpDevice(server)
  jest.spyOn(adapters.database, 'remove').mockRejectedValue(new Error('database is locked'))

  await expect(account.signOut()).rejects.toThrow('database is locked')

  expect(account.getState().status).toBe('signedOut')
})

test('aborts a stalled sync request at sign-out', async () => {
  const { account, library } = await signUpDevice(server)
  await new Promise((resolve) => {
    library.api.sync.listScopes = ({ signal }) => new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason))
      resolve()
    })
    library.sync.start()
  })

  await account.signOut()

  expect(account.getState().status).toBe('signedOut')
})
