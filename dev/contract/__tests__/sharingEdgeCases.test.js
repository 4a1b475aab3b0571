import { createPhotoAsset, savePhotoMemory } from '../../testing/createAssets.js'
import { signUpDevice, unlockDevice } from '../../testing/createTestDevice.js'
import { addMember, findMember, synchronizeAll } from '../../testing/sharing.js'
import { CONTRACT_SERVERS } from '../servers.js'

const listTitles = async (library) => (await library.memories.listMemories()).map((memory) => memory.title)

async function editMemory (library, id, title) {
  const memory = await library.memories.getMemory(id)
  await library.memories.saveMemory({ title, media: memory.media }, memory)
}

async function addPhoto (library, id) {
  const memory = await library.memories.getMemory(id)
  const draft = await library.media.createDraft(await createPhotoAsset(library))
  await library.memories.saveMemory({ media: [...memory.media, draft] }, memory)
  return draft.id
}

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  let maja
  let nils
  let memory

  async function shareMemory (role = 'editor') {
    const collectionId = await maja.collections.createCollection({ name: 'Summers' })
    await maja.collections.addMemories(collectionId, [memory.id])
    await addMember(maja, collectionId, nils, role)
    return collectionId
  }

  async function unshareMemory (collectionId) {
    await maja.collections.removeMemories(collectionId, [memory.id])
    await maja.sync.synchronize()
  }

  async function unlockTablet () {
    const { library } = await unlockDevice(server, { email: maja.account.getUser().email })
    await library.sync.synchronize()
    return library
  }

  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())

  beforeEach(async () => {
    maja = (await signUpDevice(server)).library
    nils = (await signUpDevice(server, { displayName: 'Nils' })).library
    memory = await savePhotoMemory(maja, { title: 'Picnic' })
    await maja.sync.synchronize()
  })

  test('an offline edit follows a memory that another device shared', async () => {
    const tablet = await unlockTablet()
    await shareMemory()
    await editMemory(tablet, memory.id, 'Picnic in the rain')

    await synchronizeAll(tablet, nils)

    expect(await listTitles(nils)).toEqual(['Picnic in the rain'])
  })

  test('an offline deletion follows a memory that another device shared', async () => {
    const tablet = await unlockTablet()
    await tablet.memories.deleteMemory(memory.id)
    await shareMemory()

    await synchronizeAll(tablet, nils)

    expect([await listTitles(nils), await nils.records.count('media')]).toEqual([[], 0])
  })

  test('an offline edit follows a memory whose collection another device deleted', async () => {
    const collectionId = await shareMemory()
    const tablet = await unlockTablet()
    await editMemory(tablet, memory.id, 'Picnic in the rain')
    await maja.collections.deleteCollection(collectionId)

    await synchronizeAll(tablet, maja)

    expect(await listTitles(maja)).toEqual(['Picnic in the rain'])
  })

  test('a photo added offline stays private if another device unshared its memory', async () => {
    const collectionId = await shareMemory()
    const tablet = await unlockTablet()
    await addPhoto(tablet, memory.id)
    await unshareMemory(collectionId)

    await synchronizeAll(tablet, nils)

    expect(await nils.records.count('media')).toBe(0)
  })

  test('an editor keeps the photo that they added to a memory that is then unshared', async () => {
    const collectionId = await shareMemory()
    const mediaId = await addPhoto(nils, memory.id)
    await synchronizeAll(nils, maja)
    await unshareMemory(collectionId)

    await nils.sync.synchronize()

    expect(await nils.memories.listMemories()).toMatchObject([{ title: 'What I added to Picnic', media: [{ id: mediaId }] }])
  })

  test("a removed editor keeps the photo that they added to the owner's memory", async () => {
    const collectionId = await shareMemory()
    const mediaId = await addPhoto(nils, memory.id)
    await nils.sync.synchronize()
    await maja.members.removeMember(collectionId, findMember(maja, collectionId, nils))

    await nils.sync.synchronize()

    expect(await nils.memories.listMemories()).toMatchObject([{ title: 'What I added to Picnic', media: [{ id: mediaId }] }])
  })

  test("an edit made during the sync that finds its collection deleted reaches the owner's other device", async () => {
    const collectionId = await shareMemory()
    const tablet = await unlockTablet()
    await maja.collections.deleteCollection(collectionId)
    const { listScopes } = tablet.api.sync
    jest.spyOn(tablet.api.sync, 'listScopes').mockImplementationOnce(async () => {
      await editMemory(tablet, memory.id, 'Picnic in the rain')
      return listScopes()
    })

    await synchronizeAll(tablet, maja)

    expect(await listTitles(maja)).toEqual(['Picnic in the rain'])
  })

  test("a viewer edits their own memory although it holds another member's photo", async () => {
    const collectionId = await shareMemory()
    const memoryId = await nils.memories.saveMemory({ title: 'Wasps' })
    await nils.collections.addMemories(collectionId, [memoryId])
    await synchronizeAll(nils, maja)
    await addPhoto(maja, memoryId)
    await maja.members.changeRole(collectionId, findMember(maja, collectionId, nils), 'viewer')
    await nils.sync.synchronize()

    await editMemory(nils, memoryId, 'Hornets')

    expect(await nils.memories.getMemory(memoryId)).toMatchObject({ title: 'Hornets', media: [{ ownerId: maja.userId }] })
  })

  test("an editor may remove their own photo from a memory, and not the owner's", async () => {
    await shareMemory()
    await addPhoto(nils, memory.id)

    const { media } = await nils.memories.getMemory(memory.id)

    expect(media.map(nils.media.canRemoveMedia)).toEqual([false, true])
  })

  test('a removed member who is invited again reads the collection', async () => {
    const collectionId = await shareMemory()
    await maja.members.removeMember(collectionId, findMember(maja, collectionId, nils))

    await addMember(maja, collectionId, nils)

    expect(await listTitles(nils)).toEqual(['Picnic'])
  })

  test('sharing a tree resumes if the network fails once its collection exists', async () => {
    const treeId = await maja.trees.createTree({ name: 'Lind' })
    jest.spyOn(maja.api.sync, 'listScopes').mockRejectedValueOnce(new Error('no response'))
    await Promise.allSettled([maja.collections.shareTree(treeId)])

    await maja.sync.synchronize()

    expect((await maja.records.get('tree', treeId)).collectionId).not.toBeNull()
  })
})
