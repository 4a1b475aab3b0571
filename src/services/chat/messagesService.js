import pLimit from 'p-limit'
import { assertConnected, sendEvent } from '../../api/sendEvent.js'
import { encryptRecord } from '../../crypto/recordEnvelope.js'
import { parseFields } from '../../domain/entities/index.js'
import { createObservable } from '../../domain/observable.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { selectMessages } from '../../storage/messages.js'
import { decryptServerRecord, storeServerRecords } from '../../sync/serverRecords.js'
import { createMediaEdit } from '../media/mediaService.js'

/**
 * @typedef {import('../../storage/recordQueries.js').LibraryRecord & {
 *   status: 'sent' | 'sending' | 'failed', isOwn: boolean, senderName: string, media: object[]
 * }} Message
 */

const getDraftName = (chatId) => `chatDraft:${chatId}`
const getUnsentName = (chatId) => `chatUnsent:${chatId}`

/** A message becomes a record only once the server has acknowledged it, so the sync queue never sends one. */
export function createMessagesService (library) {
  const { account, adapters, clock, collectionSync, database, directory, keyring, media, records, socket, sync, userId, createId } = library
  const { getState, updateState, subscribe } = createObservable({ isConnected: false })
  // One at a time, so that the server stores messages in the order in which they were written.
  const enqueue = pLimit(1)
  const sendingIds = new Set()
  const arrivals = new Set()

  /** The pull that follows each message brings whatever this cannot store, such as one under a key that has not arrived. */
  async function storeRecord (serverRecord) {
    const decryptedRecord = await decryptServerRecord(library, serverRecord)
    await database.transaction(async (transaction) => {
      if (!decryptedRecord.error && directory.isOpen(serverRecord.collectionId)) await storeServerRecords(library, transaction, [decryptedRecord])
    })
  }

  socket
    .on('connect', () => updateState({ isConnected: true }))
    .on('disconnect', () => updateState({ isConnected: false }))
    .on('message:new', ({ record }) => {
      const arrival = Promise.allSettled([storeRecord(record)]).then(() => arrivals.delete(arrival))
      arrivals.add(arrival)
    })

  function createOutgoingMessage (chatId, values) {
    const fields = parseFields('message', { createdAt: clock.getCurrentTime(), authorName: account.getUser().displayName, ...values })
    return { id: createId(), collectionId: chatId, updatedAt: clock.getCurrentTime(), fields }
  }

  /**
   * Encrypts an outgoing message under the current key, and stores it once acknowledged. Returns the acknowledgement.
   * @param {(encryptedMessage: object) => Promise<{ record: object }>} send
   */
  async function deliverMessage ({ fields, ...header }, send) {
    async function encryptAndSend () {
      await collectionSync.keyService.loadKeys(header.collectionId)
      const { keyVersion, encBlob } = await encryptRecord(adapters.crypto, keyring, { ...header, entity: 'message', fields })
      return send({ ...header, keyVersion, encBlob })
    }

    const acknowledgement = await encryptAndSend().catch(async (error) => {
      if (error.code !== 'stale_key_version') throw error
      await sync.synchronize()
      return encryptAndSend()
    })
    await storeRecord(acknowledgement.record)
    return acknowledgement
  }

  const readUnsent = async (queryable, chatId) => await readDeviceState(queryable, getUnsentName(chatId)) ?? []

  async function updateUnsent (chatId, update) {
    await database.transaction(async (transaction) => writeDeviceState(transaction, getUnsentName(chatId), update(await readUnsent(transaction, chatId))))
    records.notifyChange(['chat'])
  }

  const removeUnsent = ({ id, collectionId }) => updateUnsent(collectionId, (messages) => messages.filter((message) => message.id !== id))

  async function sendUnsent (message) {
    sendingIds.add(message.id)
    records.notifyChange(['chat'])
    try {
      await enqueue(() => deliverMessage(message, (payload) => sendEvent(socket, 'message:send', payload)))
      await removeUnsent(message)
    } finally {
      sendingIds.delete(message.id)
      records.notifyChange(['chat'])
    }
  }

  /** A message whose acknowledgement was lost has arrived by pull, and is left out. */
  async function listUnsent (chatId) {
    const messages = await readUnsent(database, chatId)
    const sentIds = (await records.getMany('message', messages.map(({ id }) => id))).map(({ id }) => id)
    return messages
      .filter(({ id }) => !sentIds.includes(id))
      .map(({ id, fields }) => ({ ...fields, id, collectionId: chatId, ownerId: userId, status: sendingIds.has(id) ? 'sending' : 'failed' }))
      .reverse()
  }

  return {
    getState,
    subscribe,
    createOutgoingMessage,
    deliverMessage,

    /** @returns {Promise<Message[]>} The newest `limit` messages, newest first, after the unsent ones. */
    async listMessages (chatId, { limit } = {}) {
      const unsentMessages = await listUnsent(chatId)
      const sentMessages = await selectMessages(database, chatId, { limit })
      const messages = [...unsentMessages.filter(({ id }) => !sentMessages.some((message) => message.id === id)), ...sentMessages]
      const photos = await records.list('media', { parentIds: messages.filter(({ photoCount }) => photoCount > 0).map(({ id }) => id) })
      const members = directory.getCollection(chatId)?.members ?? []
      return messages.map((message) => ({
        status: 'sent',
        ...message,
        isOwn: message.ownerId === userId,
        senderName: members.find((member) => member.userId === message.ownerId)?.displayName ?? message.authorName,
        media: photos.filter(({ postId, ownerId }) => postId === message.id && ownerId === message.ownerId)
      }))
    },

    /**
     * Rejects with `needs_connection` and keeps nothing while the socket is down. Otherwise it calls `onAccepted`
     * once the message is listed as `sending`; if it rejects after that, the message stays listed as `failed`.
     * @param {{ body?: string, media?: object[], createdAt?: number }} values `media` are drafts.
     */
    async sendMessage (chatId, { media: drafts = [], ...values }, { onAccepted } = {}) {
      assertConnected(socket)
      const message = createOutgoingMessage(chatId, { ...values, photoCount: drafts.length })
      await records.commit(drafts.map((draft, position) => ({ ...createMediaEdit(draft, { postId: message.id, position }), collectionId: chatId })))
      await media.releaseDrafts(drafts)
      sendingIds.add(message.id)
      await updateUnsent(chatId, (messages) => [...messages, message])
      onAccepted?.()
      await sendUnsent(message)
    },

    async retryMessage ({ id, collectionId }) {
      const message = (await readUnsent(database, collectionId)).find((unsentMessage) => unsentMessage.id === id)
      if (message) await sendUnsent(message)
    },

    /** Drops a failed message with its photos. */
    async discardMessage (message) {
      await records.commit(message.media.map(({ id }) => ({ entity: 'media', id, isDeleted: true })))
      await removeUnsent(message)
    },

    getDraft: async (chatId) => await readDeviceState(database, getDraftName(chatId)) ?? '',
    saveDraft: (chatId, text) => writeDeviceState(database, getDraftName(chatId), text),

    stop: () => Promise.all([...arrivals, enqueue(() => {})])
  }
}
