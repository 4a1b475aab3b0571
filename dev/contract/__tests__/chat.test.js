import { connectSocket, listBodies, savePeopleWithPortraits, startDirectChat } from '../../testing/chat.js'
import { createPhotoAsset } from '../../testing/createAssets.js'
import { signUpDevice } from '../../testing/createTestDevice.js'
import { addMember, findMember, synchronizeAll } from '../../testing/sharing.js'
import { CONTRACT_SERVERS } from '../servers.js'

const getEmail = (library) => library.account.getUser().email

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  let devices
  let maja
  let nils

  async function createGroup () {
    const chatId = await maja.collections.createCollection({ kind: 'chat', name: 'Cousins' })
    await addMember(maja, chatId, nils, 'editor')
    await Promise.all([maja, nils].map(connectSocket))
    return chatId
  }

  async function createChallenge () {
    const chatId = await startDirectChat(maja, nils)
    await savePeopleWithPortraits(maja)
    const game = await maja.game.createGame('match', 7)
    return { game, gameId: await maja.game.prepareChallenge(chatId, game)() }
  }

  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())
  beforeEach(async () => {
    devices = await Promise.all(['Maja', 'Nils'].map((displayName) => signUpDevice(server, { displayName })));
    [maja, nils] = devices.map(({ library }) => library)
  })
  afterEach(() => Promise.all(devices.map(({ account }) => account.close())))

  test('a message arrives over the socket, without a pull', async () => {
    const chatId = await startDirectChat(maja, nils)
    const arrival = new Promise((resolve) => nils.records.subscribe(({ topics }) => topics.includes('message') && resolve()))
    await maja.messages.sendMessage(chatId, { body: 'Hello' })
    await arrival
    expect(await nils.chats.listChats()).toMatchObject([{ title: 'Maja', unreadCount: 1, lastMessage: { body: 'Hello' } }])
  })

  test('a pull fills the gap of a disconnection in order', async () => {
    const chatId = await startDirectChat(maja, nils)
    nils.socket.disconnect()
    for (const body of ['One', 'Two']) await maja.messages.sendMessage(chatId, { body })
    await connectSocket(nils)
    await nils.messages.sendMessage(chatId, { body: 'Three' })
    await nils.sync.synchronize()
    expect(await listBodies(nils, chatId)).toEqual(['One', 'Two', 'Three'])
  })

  test('a larger limit extends the history with older messages', async () => {
    const chatId = await startDirectChat(maja, nils)
    for (const body of ['One', 'Two', 'Three', 'Four']) await maja.messages.sendMessage(chatId, { body })
    await nils.sync.synchronize()
    expect(await nils.messages.listMessages(chatId, { limit: 2 })).toMatchObject([{ body: 'Four' }, { body: 'Three' }])
    expect(await nils.messages.listMessages(chatId, { limit: 3 })).toMatchObject([{ body: 'Four' }, { body: 'Three' }, { body: 'Two' }])
  })

  test('a send without a connection is not queued', async () => {
    const chatId = await startDirectChat(maja, nils)
    maja.socket.disconnect()
    await expect(maja.messages.sendMessage(chatId, { body: 'Hello' })).rejects.toMatchObject({ code: 'needs_connection' })
    await maja.sync.synchronize()
    expect(await listBodies(maja, chatId)).toEqual([])
  })

  test('a retry after a lost acknowledgement stores one message', async () => {
    const chatId = await startDirectChat(maja, nils)
    const acknowledgedSocket = maja.socket.timeout.bind(maja.socket)
    maja.socket.off('message:new', maja.socket.listeners('message:new')[0])
    jest.spyOn(maja.socket, 'timeout').mockImplementationOnce((timeoutMs) => ({
      emitWithAck: (...parameters) => acknowledgedSocket(timeoutMs).emitWithAck(...parameters).then(() => { throw new Error('timeout') })
    }))
    await expect(maja.messages.sendMessage(chatId, { body: 'Hello' })).rejects.toMatchObject({ code: 'needs_connection' })
    const [failedMessage] = await maja.messages.listMessages(chatId)
    expect(failedMessage.status).toBe('failed')
    await maja.messages.retryMessage(failedMessage)
    await nils.sync.synchronize()
    expect(await listBodies(nils, chatId)).toEqual(['Hello'])
  })

  test('a photo reaches the other member with its message', async () => {
    const chatId = await startDirectChat(maja, nils)
    await maja.messages.sendMessage(chatId, { media: [await maja.media.createDraft(await createPhotoAsset(maja))] })
    await synchronizeAll(maja, nils)
    expect(await nils.messages.listMessages(chatId)).toMatchObject([{ media: [{ kind: 'photo' }] }])
  })

  test("a photo returns after the chat's creator deletes the other member's", async () => {
    const chatId = await startDirectChat(maja, nils)
    const draft = await nils.media.createDraft(await createPhotoAsset(nils))
    await nils.messages.sendMessage(chatId, { media: [draft] })
    await synchronizeAll(nils, maja)
    await maja.media.deleteMedia(draft.id)
    await maja.sync.synchronize()
    expect(await maja.messages.listMessages(chatId)).toMatchObject([{ media: [{ id: draft.id }] }])
  })

  test("the chat's creator is not offered the deletion of the other member's photo", async () => {
    const chatId = await startDirectChat(maja, nils)
    await nils.messages.sendMessage(chatId, { media: [await nils.media.createDraft(await createPhotoAsset(nils))] })
    await synchronizeAll(nils, maja)
    const [{ media }] = await maja.messages.listMessages(chatId)
    expect(await maja.access.addAccess('media', media)).toMatchObject([{ canDelete: false }])
  })

  test("a stranger's chat stays a request", async () => {
    await maja.chats.openDirectChat(getEmail(nils))
    await nils.sync.synchronize()
    await nils.chats.answerRequests()
    expect(await nils.chats.listChats()).toMatchObject([{ isRequest: true }])
  })

  test("a contact's chat is accepted without a question", async () => {
    await createGroup()
    const chatId = await maja.chats.openDirectChat(getEmail(nils))
    await nils.sync.synchronize()
    await nils.chats.answerRequests()
    expect(await nils.chats.getChat(chatId)).toMatchObject({ isRequest: false })
  })

  test('a pair gets no second direct chat', async () => {
    await startDirectChat(maja, nils)
    await expect(nils.collections.createCollection({ kind: 'chat', peerEmail: getEmail(maja) })).rejects.toMatchObject({ code: 'collection_exists' })
  })

  test('the creator of a direct chat can neither add nor remove a member', async () => {
    const chatId = await startDirectChat(maja, nils)
    await expect(maja.chats.addMember(chatId, 'rosa@example.org')).rejects.toMatchObject({ code: 'forbidden' })
    await expect(maja.members.removeMember(chatId, findMember(maja, chatId, nils))).rejects.toMatchObject({ code: 'forbidden' })
  })

  test('a blocked user cannot write until the blocker starts a chat', async () => {
    const chatId = await startDirectChat(maja, nils)
    await nils.chats.blockSender(await nils.chats.getChat(chatId))
    await expect(maja.messages.sendMessage(chatId, { body: 'Hello' })).rejects.toMatchObject({ code: 'chat_read_only' })
    await maja.members.leaveCollection(chatId)
    await expect(maja.chats.openDirectChat(getEmail(nils))).rejects.toMatchObject({ code: 'collection_exists' })
    await expect(startDirectChat(nils, maja)).resolves.not.toBe(chatId)
  })

  test('a group stays readable and becomes read-only when its owner leaves', async () => {
    const chatId = await createGroup()
    await maja.messages.sendMessage(chatId, { body: 'Goodbye' })
    await maja.members.leaveCollection(chatId)
    await nils.sync.synchronize()
    expect(await nils.chats.getChat(chatId)).toMatchObject({ isReadOnly: true, problem: null, lastMessage: { body: 'Goodbye' } })
  })

  test('a send under a rotated key is encrypted again', async () => {
    const chatId = await createGroup()
    await maja.chats.addMember(chatId, 'rosa@example.org')
    await maja.members.removeMember(chatId, maja.directory.getCollection(chatId).members.find(({ email }) => email === 'rosa@example.org'))
    await nils.messages.sendMessage(chatId, { body: 'Still here' })
    await maja.sync.synchronize()
    expect(await listBodies(maja, chatId)).toEqual(['Still here'])
  })

  test('a friend without those people gets the same rounds', async () => {
    const { game, gameId } = await createChallenge()
    await nils.sync.synchronize()
    expect((await nils.records.get('message', gameId)).challenge).toEqual(game)
  })

  test("a player's first score stands", async () => {
    const { gameId } = await createChallenge()
    await maja.game.submitScore(gameId, 6)
    await maja.game.submitScore(gameId, 10)
    expect(await nils.game.submitScore(gameId, 8)).toMatchObject({ state: 'finished', playerScores: { [maja.userId]: 6, [nils.userId]: 8 } })
  })

  test('a score from a lost connection is submitted at the next join', async () => {
    const { gameId } = await createChallenge()
    maja.socket.disconnect()
    await expect(maja.game.submitScore(gameId, 6)).rejects.toMatchObject({ code: 'needs_connection' })
    await connectSocket(maja)
    expect((await maja.game.joinChallenge(gameId)).playerScores).toEqual({ [maja.userId]: 6 })
  })
})
