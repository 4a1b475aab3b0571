import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { signUpDevice } from '../../../../dev/testing/createTestDevice.js'
import { addMember, findMember, synchronizeAll } from '../../../../dev/testing/sharing.js'
import { createCollectionKey, wrapCollectionKey } from '../../../crypto/collectionKeys.js'

// Each test changes the in-memory server's own state, as a dishonest operator could.

let state
let maja
let nils
let outsider
let collectionId

const getStoredUser = (library) => state.usersById.get(library.userId)
const getStoredMembership = (library) => state.memberships.find(({ userId }) => userId === library.userId)
const getProblem = (library) => library.directory.getCollection(collectionId).problem

function swapPublicKey (library) {
  getStoredUser(library).keys = { ...getStoredUser(library).keys, publicKey: getStoredUser(outsider).keys.publicKey }
}

function addOutsider (fields) {
  state.memberships.push({ id: outsider.createId(), collectionId, userId: outsider.userId, email: getStoredUser(outsider).email, role: 'viewer', state: 'active', wrappedKeys: [], ...fields })
}

beforeEach(async () => {
  const server = createFakeServer()
  state = server.state
  maja = (await signUpDevice(server)).library
  nils = (await signUpDevice(server)).library
  outsider = (await signUpDevice(server)).library
  collectionId = await maja.collections.createCollection({ name: 'Summers' })
  await addMember(maja, collectionId, nils, 'editor')
})

test("the owner wraps no key for a member's swapped public key", async () => {
  swapPublicKey(nils)
  getStoredMembership(nils).wrappedKeys = []

  await maja.sync.synchronize()

  expect(findMember(maja, collectionId, nils).problem).toBe('public_key_changed')
  expect(getStoredMembership(nils).wrappedKeys).toEqual([])
})

test("a member refuses the owner's swapped public key", async () => {
  swapPublicKey(maja)

  await nils.sync.synchronize()

  expect(getProblem(nils)).toBe('public_key_changed')
})

test('a member refuses a wrapped key that the owner did not make', async () => {
  const { crypto } = outsider.adapters
  const { privateKey } = await outsider.collectionSync.keyService.getOwnKeys()
  const exchange = { privateKey, peerPublicKey: getStoredUser(nils).keys.publicKey, collectionId, keyVersion: 2, memberId: nils.userId }
  getStoredMembership(nils).wrappedKeys.push(await wrapCollectionKey(crypto, createCollectionKey(crypto), exchange))
  state.collectionsById.get(collectionId).keyVersion = 2

  await nils.sync.synchronize()

  expect([getProblem(nils), nils.keyring.getCurrentKeyVersion(collectionId)]).toEqual(['wrapped_key_invalid', 1])
})

test('the owner grants no key to a member whom the server added', async () => {
  addOutsider()

  await maja.sync.synchronize()

  expect(findMember(maja, collectionId, outsider).problem).toBe('unexpected_member')
  expect(getStoredMembership(outsider).wrappedKeys).toEqual([])
})

test('a rotation leaves out a member whom the server added', async () => {
  addOutsider({ wrappedKeys: ['AAAA'] })

  await maja.members.removeMember(collectionId, findMember(maja, collectionId, nils))

  expect(getStoredMembership(outsider).wrappedKeys).toHaveLength(1)
})

test('the owner grants no key to a member who left and whom the server put back', async () => {
  await nils.members.leaveCollection(collectionId)
  await maja.sync.synchronize()
  getStoredMembership(nils).state = 'active'

  await maja.sync.synchronize()

  expect(getStoredMembership(nils).wrappedKeys).toEqual([])
})

test('a member refuses a changed owner', async () => {
  getStoredMembership(maja).role = 'editor'
  addOutsider({ role: 'owner' })
  state.collectionsById.get(collectionId).ownerId = outsider.userId

  await nils.sync.synchronize()

  expect(getProblem(nils)).toBe('owner_changed')
})

test('a member refuses a lowered keyVersion, and sends nothing under the old key', async () => {
  await addMember(maja, collectionId, outsider)
  await maja.members.removeMember(collectionId, findMember(maja, collectionId, outsider))
  await nils.sync.synchronize()
  state.collectionsById.get(collectionId).keyVersion = 1
  await nils.threads.createPost(collectionId, { body: 'Secret' })

  await nils.sync.synchronize()

  expect(getProblem(nils)).toBe('key_version_lowered')
  expect([...state.recordsByKey.values()].filter(({ entity }) => entity === 'post')).toEqual([])
})

test("an edit to a private record does not reach a member's claimed copy of it", async () => {
  const id = await maja.memories.saveMemory({ title: 'Diary' })
  await nils.records.commit([{ entity: 'memory', id: nils.createId(), collectionId, fields: { title: 'Claimed', sourceRecordId: id } }])
  await synchronizeAll(nils, maja)

  await maja.memories.saveMemory({ title: 'Secret diary' }, await maja.memories.getMemory(id))
  await synchronizeAll(maja, nils)

  expect(await nils.memories.listMemories()).toMatchObject([{ title: 'Claimed' }])
})
