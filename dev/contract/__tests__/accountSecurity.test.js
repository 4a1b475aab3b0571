import { signUpDevice, unlockDevice } from '../../testing/createTestDevice.js'
import { addMember } from '../../testing/sharing.js'
import { CONTRACT_SERVERS } from '../servers.js'

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  let phone

  async function deleteAccount ({ account, email }) {
    await account.requestCode(email)
    await account.deleteAccount(await server.getLatestCode(email))
  }

  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())
  beforeEach(async () => { phone = await signUpDevice(server) })

  test('a new passphrase opens the same records', async () => {
    await phone.library.people.savePerson({ name: 'Rosa' })
    await phone.library.sync.synchronize()

    await phone.account.changePassphrase('a different passphrase')

    const { library } = await unlockDevice(server, { email: phone.email, passphrase: 'a different passphrase' })
    await library.sync.synchronize()
    expect(await library.people.countPeople()).toBe(1)
  })

  test('the old passphrase stops working', async () => {
    await phone.account.changePassphrase('a different passphrase')

    await expect(unlockDevice(server, { email: phone.email })).rejects.toMatchObject({ code: 'wrong_passphrase' })
  })

  test('a device that was signed out remotely cannot sync', async () => {
    const { library: tablet } = await unlockDevice(server, { email: phone.email })
    const { sessions } = await phone.library.api.account.listSessions()

    await phone.library.api.account.endSession(sessions.find((session) => !session.isCurrent).id)

    await expect(tablet.sync.synchronize()).rejects.toMatchObject({ statusCode: 401 })
  })

  test("one account cannot end another's session", async () => {
    const { library: otherLibrary } = await signUpDevice(server)
    const { sessions: [session] } = await phone.library.api.account.listSessions()

    await otherLibrary.api.account.endSession(session.id)

    expect((await phone.library.api.account.listSessions()).sessions).toHaveLength(1)
  })

  test('deleting the account wipes the device', async () => {
    await deleteAccount(phone)

    expect([phone.account.getState().status, await phone.adapters.keyStore.getItem('vaultKey')]).toEqual(['signedOut', null])
  })

  test("a member keeps what they added to a deleted account's tree", async () => {
    const { library: nils } = await signUpDevice(server)
    const treeId = await phone.library.trees.createTree({ name: 'Lind', rootPersonId: await phone.library.people.savePerson({ name: 'Rosa' }) })
    await addMember(phone.library, await phone.library.collections.shareTree(treeId), nils, 'editor')
    await nils.trees.addToTree(treeId, { newPeople: [{ id: nils.createId(), name: 'Amara' }] })
    await nils.sync.synchronize()

    await deleteAccount(phone)
    await nils.sync.synchronize()

    expect(await nils.people.listPeople()).toMatchObject([{ name: 'Amara', collections: [] }])
  })
})
