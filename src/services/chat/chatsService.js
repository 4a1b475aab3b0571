import pLimit from 'p-limit'
import { getMemberName, getOwner } from '../../domain/sharing/sharingText.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { countUnreadMessages, selectMessages } from '../../storage/messages.js'

/**
 * @typedef {import('../../sync/collections/directory.js').Collection & {
 *   title: string, avatarId: string, isRequest: boolean, lastMessage: object | null, unreadCount: number, activityAt: number
 * }} Chat
 * @typedef {{ email: string, userId?: string, displayName?: string | null }} Contact
 */

const getReadName = (chatId) => `chatReadVersion:${chatId}`
const getBlockName = (email) => `blocked:${email}`
const normalizeEmail = (email) => email.trim().toLowerCase()

/** A chat is a collection of kind `chat`, whose members are all editors. */
export function createChatsService ({ database, directory, records, settings, collections, members, userId }) {
  const enqueue = pLimit(1)
  const listCollections = () => directory.getState().collections
  const listChatCollections = () => listCollections().filter(({ kind }) => kind === 'chat')
  const getPeerEmail = (chat) => chat.ownerId === userId ? chat.details.peerEmail : getOwner(chat).email
  const isBlocked = (email) => settings.getSetting(getBlockName(email), false)
  let unsubscribe

  /** @returns {Contact[]} The other members of the user's collections and chats, by name. */
  function listContacts () {
    const otherMembers = listCollections()
      .filter(({ id, isReadOnly }) => directory.isOpen(id) && !isReadOnly)
      .flatMap((collection) => collection.members)
      .filter((member) => member.state === 'active' && member.userId !== userId)
    return [...new Map(otherMembers.map((member) => [member.email, member])).values()]
      .sort((first, second) => getMemberName(first).localeCompare(getMemberName(second)))
  }

  function findPeer (chat) {
    const email = getPeerEmail(chat)
    return [...listContacts(), ...chat.members].find((member) => member.email === email && member.displayName) ?? { email }
  }

  /** @returns {Promise<Chat>} */
  async function createChat (collection) {
    const { id, isDirect, details, state, createdAt } = collection
    const [lastMessage = null] = await selectMessages(database, id, { limit: 1 })
    const readVersion = await readDeviceState(database, getReadName(id)) ?? 0
    const peer = isDirect && findPeer(collection)
    const isRequest = state !== 'active'
    return {
      ...collection,
      title: peer ? getMemberName(peer) : details.name || 'Group',
      avatarId: peer.userId ?? id,
      isRequest,
      lastMessage,
      unreadCount: isRequest ? 1 : await countUnreadMessages(database, id, { userId, readVersion }),
      activityAt: lastMessage?.createdAt ?? createdAt
    }
  }

  /** Declines the requests of blocked users, and accepts those of contacts. */
  async function answerRequests () {
    for (const chat of listChatCollections().filter(({ state, problem }) => state !== 'active' && problem === null)) {
      const owner = getOwner(chat)
      if (await isBlocked(owner.email)) await members.leaveCollection(chat.id)
      else if (chat.state === 'invited' && listContacts().some((contact) => contact.userId === owner.userId)) await members.acceptInvitation(chat.id)
    }
  }

  const addMember = (chatId, email) => members.inviteMember(chatId, { email, role: 'editor' })

  return {
    listContacts,
    answerRequests,
    addMember,

    /** @returns {Promise<Chat[]>} Newest first. */
    async listChats () {
      const chats = []
      for (const collection of listChatCollections()) {
        if (collection.state === 'active' || !await isBlocked(getOwner(collection).email)) chats.push(await createChat(collection))
      }
      return chats.sort((first, second) => second.activityAt - first.activityAt)
    },

    async getChat (chatId) {
      const collection = directory.getCollection(chatId)
      return collection?.kind === 'chat' ? createChat(collection) : null
    },

    /** Returns the id of the chat with that address, which it creates if there is none. Creating one unblocks the address. */
    async openDirectChat (typedEmail) {
      const email = normalizeEmail(typedEmail)
      const pairChats = listChatCollections().filter((chat) => chat.isDirect && getPeerEmail(chat) === email)
      const knownChat = pairChats.find((chat) => !chat.isReadOnly) ?? pairChats[0]
      const chatId = knownChat?.id ?? await collections.createCollection({ kind: 'chat', peerEmail: email })
      if (!knownChat && await isBlocked(email)) await settings.setSetting(getBlockName(email), null)
      // An earlier call can have lost the connection between creating and inviting.
      const { members: chatMembers, isReadOnly } = directory.getCollection(chatId)
      if (chatMembers.length === 1 && !isReadOnly) await addMember(chatId, email)
      return chatId
    },

    /** Returns the group's `chatId`, and the `failedEmails` that could not be added. */
    async createGroup ({ name, emails }) {
      const chatId = await collections.createCollection({ kind: 'chat', name })
      const failedEmails = []
      for (const email of emails) await addMember(chatId, email).catch(() => failedEmails.push(email))
      return { chatId, failedEmails }
    },

    /** Leaves a direct chat or declines a request, and declines that user's later requests too. */
    async blockSender (chat) {
      await settings.setSetting(getBlockName(getPeerEmail(chat)), true)
      await members.leaveCollection(chat.id)
    },

    async markAsRead ({ id, lastMessage }) {
      await writeDeviceState(database, getReadName(id), lastMessage.version)
      records.notifyChange(['chat'])
    },

    start () {
      // A request that cannot be answered now stays in the list, where the user can answer it.
      const requestAnswers = () => enqueue.pendingCount === 0 && Promise.allSettled([enqueue(answerRequests)])
      unsubscribe = directory.subscribe(requestAnswers)
      requestAnswers()
    },

    async stop () {
      unsubscribe?.()
      await enqueue(() => {})
    }
  }
}
