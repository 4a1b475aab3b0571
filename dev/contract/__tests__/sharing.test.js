import { decryptRecord } from '../../../src/crypto/recordEnvelope.js'
import { createPhotoAsset, savePhotoMemory } from '../../testing/createAssets.js'
import { createTestEmail, signUpDevice, unlockDevice } from '../../testing/createTestDevice.js'
import { addMember, findMember, synchronizeAll } from '../../testing/sharing.js'
import { CONTRACT_SERVERS } from '../servers.js'

const listTitles = async (library) => (await library.memories.listMemories()).map((memory) => memory.title)
const listNames = async (library) => (await library.people.listPeople()).map((person) => person.name)
const listPostBodies = async (library) => (await library.threads.listPosts()).map((post) => post.body)
const editTitle = async (library, id, title) => library.memories.saveMemory({ title }, await library.memories.getMemory(id))

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  let maja
  let nils
  let collectionId
  let memory

  const signUp = async (options) => (await signUpDevice(server, options)).library
  const removeNils = () => maja.members.removeMember(collectionId, findMember(maja, collectionId, nils))

  async function shareTreeWithRosa (personId) {
    const treeId = await maja.trees.createTree({ name: 'Lind', rootPersonId: personId })
    const treeCollectionId = await maja.collections.shareTree(treeId)
    await addMember(maja, treeCollectionId, nils, 'editor')
    await synchronizeAll(maja, nils)
    return { treeId, treeCollectionId }
  }

  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())

  beforeEach(async () => {
    [maja, nils] = [await signUp(), await signUp({ displayName: 'Nils' })]
    const personId = await maja.people.savePerson({ name: 'Rosa Lind', notes: 'Private', phone: '555 0123' })
    memory = await savePhotoMemory(maja, { title: 'Picnic', personIds: [personId] })
    collectionId = await maja.collections.createCollection({ name: 'Summers' })
    await maja.collections.addMemories(collectionId, [memory.id])
    await maja.sync.synchronize()
    await maja.uploads.uploadQueuedFiles()
  })

  test("a member reads a shared memory, its photo and its people's names, and no Person record", async () => {
    await addMember(maja, collectionId, nils)

    const [sharedMemory] = await nils.memories.listMemories()

    expect(sharedMemory).toMatchObject({ title: 'Picnic', guestNames: ['Rosa Lind'], canEdit: false, collections: [{ name: 'Summers' }] })
    expect(await nils.media.getImageUri(sharedMemory.media[0], 'content')).toBe(await maja.media.getImageUri(memory.media[0], 'content'))
    expect(await listNames(nils)).toEqual([])
  })

  test('an invitee reads nothing before accepting', async () => {
    await maja.members.inviteMember(collectionId, { email: nils.account.getUser().email, role: 'viewer' })

    await nils.sync.synchronize()

    expect(nils.directory.getCollection(collectionId)).toMatchObject({ state: 'invited', details: { name: 'Summers' } })
    expect(await listTitles(nils)).toEqual([])
  })

  test("an address without an account gets access after the owner's next sync", async () => {
    const email = createTestEmail()
    await maja.members.inviteMember(collectionId, { email: ` ${email.toUpperCase()} `, role: 'viewer' })
    const rosa = await signUp({ email })
    await rosa.sync.synchronize()
    expect(rosa.directory.getCollection(collectionId).state).toBe('awaitingKeys')

    await maja.sync.synchronize()
    await rosa.members.acceptInvitation(collectionId)

    expect(await listTitles(rosa)).toEqual(['Picnic'])
  })

  test('the free plan refuses a sixth member', async () => {
    const invite = () => maja.members.inviteMember(collectionId, { email: createTestEmail(), role: 'viewer' })
    for (let index = 0; index < 4; index++) await invite()

    await expect(invite()).rejects.toMatchObject({ code: 'member_limit_exceeded' })
  })

  test("an editor's edit reaches the owner", async () => {
    await addMember(maja, collectionId, nils, 'editor')

    await editTitle(nils, memory.id, 'Picnic in the rain')
    await synchronizeAll(nils, maja)

    expect(await listTitles(maja)).toEqual(['Picnic in the rain'])
  })

  test('an edit made before a change to viewer is refused and kept', async () => {
    await addMember(maja, collectionId, nils, 'editor')
    await editTitle(nils, memory.id, 'Too late')
    await maja.members.changeRole(collectionId, findMember(maja, collectionId, nils), 'viewer')

    await nils.sync.synchronize()

    expect(await listTitles(nils)).toEqual(['Picnic'])
    expect(await nils.otherVersions.listOtherVersions()).toMatchObject([{ reason: 'forbidden', fields: { title: 'Too late' } }])
  })

  test('a photo added to a shared memory follows it', async () => {
    await addMember(maja, collectionId, nils)
    const sharedMemory = await maja.memories.getMemory(memory.id)

    await maja.memories.saveMemory({ media: [...sharedMemory.media, await maja.media.createDraft(await createPhotoAsset(maja))] }, sharedMemory)
    await synchronizeAll(maja, nils)

    expect((await nils.memories.getMemory(memory.id)).media).toHaveLength(2)
  })

  test('an unshared memory leaves the member and stays with the owner', async () => {
    await addMember(maja, collectionId, nils)

    await maja.collections.removeMemories(collectionId, [memory.id])
    await synchronizeAll(maja, nils)

    expect([await listTitles(maja), await listTitles(nils)]).toEqual([['Picnic'], []])
  })

  test("the owner's other device reads the collection", async () => {
    const { library: tablet } = await unlockDevice(server, { email: maja.account.getUser().email })

    await tablet.sync.synchronize()

    expect(await tablet.memories.listMemories()).toMatchObject([{ title: 'Picnic', canEdit: true }])
  })

  test('a removed member loses the records and their search entries', async () => {
    await addMember(maja, collectionId, nils)

    await removeNils()
    await nils.sync.synchronize()

    expect([await listTitles(nils), (await nils.search.search('picnic')).results, await nils.records.count('media')]).toEqual([[], [], 0])
  })

  test("a removed member's key fails on a new post", async () => {
    await addMember(maja, collectionId, nils)
    const oldKey = nils.keyring.getKey(collectionId, 1)
    await removeNils()
    await maja.threads.createPost(collectionId, { body: 'After' })
    await maja.sync.synchronize()

    const post = (await maja.api.sync.getChanges({ collectionId, since: 0 })).records.find(({ entity }) => entity === 'post')

    expect(post.keyVersion).toBe(2)
    await expect(decryptRecord(nils.adapters.crypto, { ...nils.keyring, getKey: () => oldKey }, post)).rejects.toMatchObject({ code: 'decryption_failed' })
  })

  test('a removed member keeps what they wrote', async () => {
    await addMember(maja, collectionId, nils)
    await nils.threads.createPost(collectionId, { body: 'I remember the wasps' })
    await nils.sync.synchronize()

    await removeNils()
    await nils.sync.synchronize()

    expect(await nils.memories.listMemories()).toMatchObject([{ title: 'What I wrote in Summers', body: 'I remember the wasps' }])
  })

  test('a post written offline under the old key arrives after a rotation', async () => {
    const rosa = await signUp()
    await addMember(maja, collectionId, nils)
    await addMember(maja, collectionId, rosa)
    await rosa.threads.createPost(collectionId, { body: 'From the train' })

    await removeNils()
    await synchronizeAll(rosa, maja)

    expect(await listPostBodies(maja)).toEqual(['From the train'])
  })

  test('a new member reads what was written under earlier keys', async () => {
    await addMember(maja, collectionId, nils)
    await removeNils()
    const rosa = await signUp()

    await addMember(maja, collectionId, rosa)

    expect(await listTitles(rosa)).toEqual(['Picnic'])
  })

  test("the owner's device rotates the key after a member leaves", async () => {
    await addMember(maja, collectionId, nils)

    await nils.members.leaveCollection(collectionId)
    await maja.sync.synchronize()

    expect(maja.directory.getCollection(collectionId).keyVersion).toBe(2)
  })

  test("deleting a collection loses nobody's own memories", async () => {
    await addMember(maja, collectionId, nils, 'editor')
    await nils.collections.addMemories(collectionId, [await nils.memories.saveMemory({ title: 'Wasps' })])
    await nils.sync.synchronize()

    await maja.collections.deleteCollection(collectionId)
    await nils.sync.synchronize()
    const { library: tablet } = await unlockDevice(server, { email: maja.account.getUser().email })
    await tablet.sync.synchronize()

    expect([await listTitles(maja), await listTitles(tablet), await listTitles(nils)]).toEqual([['Picnic'], ['Picnic'], ['Wasps']])
  })

  test('a shared tree brings its people without their private fields', async () => {
    await shareTreeWithRosa(memory.personIds[0])

    expect(await nils.people.listPeople()).toMatchObject([{ name: 'Rosa Lind', notes: '', phone: '' }])
  })

  test('a person in two shared trees shows once', async () => {
    await shareTreeWithRosa(memory.personIds[0])
    await shareTreeWithRosa(memory.personIds[0])

    expect([await listNames(nils), await nils.search.searchPeople('rosa')]).toMatchObject([['Rosa Lind'], [{ collections: [{}, {}] }]])
  })

  test('a person whom an editor adds from their own library reaches the owner, and stays when sharing ends', async () => {
    const { treeId, treeCollectionId } = await shareTreeWithRosa(memory.personIds[0])
    await nils.trees.addToTree(treeId, { personIds: [await nils.people.savePerson({ name: 'Amara' })] })
    await nils.sync.synchronize()

    await maja.collections.deleteCollection(treeCollectionId)

    expect((await maja.trees.getTreeGraph(treeId)).people.map((person) => person.name).sort()).toEqual(['Amara', 'Rosa Lind'])
  })

  test("a viewer's comment and reaction reach the post's author", async () => {
    await addMember(maja, collectionId, nils)
    const postId = await maja.threads.createPost(collectionId, { body: 'Which summer?' })
    await synchronizeAll(maja, nils)
    const post = await nils.threads.getPost(postId)

    await nils.threads.addComment(post, { body: '1962' })
    await nils.threads.setReaction(post, '❤️')
    await synchronizeAll(nils, maja)

    expect(await maja.threads.getPost(postId)).toMatchObject({
      isUnread: true,
      comments: [{ body: '1962', author: { name: 'Nils' }, canEdit: false, canDelete: true }],
      reactions: [{ emoji: '❤️', names: ['Nils'] }, {}, {}, {}]
    })
  })
})
