import { connectSocket, savePeopleWithPortraits } from '../testing/chat.js'
import { loadBook } from '../testing/books.js'
import { createAsset, savePhotoMemory } from '../testing/createAssets.js'
import { createEmbedding, savePhotoWithFaces } from '../testing/createFaces.js'

export const MARKER_TEXT = 'Zqxmarker'
export const MARKER_DATES = ['1873-04-19', '1941-11-27']

/** Each feature has one function that writes the markers into every field that it stores. */
export const MARKER_WRITERS = [
  async function writeBook (library) {
    const personId = await library.people.savePerson({ name: MARKER_TEXT, birthDate: MARKER_DATES[0] })
    const collectionId = await library.collections.createCollection({ name: MARKER_TEXT })
    await library.books.shareBook({ ...await loadBook(library, 'person', personId), collectionId })
  },
  async function writeSharing ({ collections, memories, threads }) {
    const collectionId = await collections.createCollection({ name: MARKER_TEXT })
    await collections.updateDetails(collectionId, { name: `${MARKER_TEXT} renamed` })
    await collections.addMemories(collectionId, [await memories.saveMemory({ title: MARKER_TEXT, date: MARKER_DATES[0] })])
    const post = await threads.getPost(await threads.createPost(collectionId, { body: MARKER_TEXT }))
    await threads.addComment(post, { body: MARKER_TEXT })
  },
  async function writeReminders ({ memories, people, reminders }) {
    await memories.saveMemory({ reminder: { date: MARKER_DATES[0], time: '08:00' } })
    await reminders.setPersonMuted(await people.savePerson({ name: MARKER_TEXT }), true)
  },
  async function writeChatAndGame (library) {
    await connectSocket(library)
    const { chatId } = await library.chats.createGroup({ name: MARKER_TEXT, emails: [] })
    await library.messages.saveDraft(chatId, MARKER_TEXT)
    await library.messages.sendMessage(chatId, { body: MARKER_TEXT })
    await savePeopleWithPortraits(library, ['A', 'B', 'C', 'D'].map((initial) => `${initial} ${MARKER_TEXT}`))
    await library.game.prepareChallenge(await library.chats.openDirectChat('friend@example.org'), await library.game.createGame('match', 1))()
  },
  async function writeMedia (library) {
    const memory = await savePhotoMemory(library, { caption: MARKER_TEXT })
    const recording = await library.media.createDraft(await createAsset(library, MARKER_TEXT, { kind: 'audio', mimeType: 'audio/mp4' }))
    await library.memories.saveMemory({ media: [{ ...recording, date: MARKER_DATES[0] }] }, memory)
  },
  async function writeFaces (library) {
    const { faceIds } = await savePhotoWithFaces(library, [createEmbedding(1)], { modelVersion: MARKER_TEXT })
    await library.faces.confirmFaces(faceIds, MARKER_TEXT)
  },
  async function writePeopleAndMemories ({ people, memories, settings }) {
    const textFieldNames = ['name', 'birthName', 'nickname', 'birthPlace', 'relationLabel', 'notes', 'phone', 'email', 'address']
    const personId = await people.savePerson({
      ...Object.fromEntries(textFieldNames.map((name) => [name, MARKER_TEXT])),
      tags: [MARKER_TEXT],
      birthDate: MARKER_DATES[0],
      deathDate: MARKER_DATES[1],
      isSelf: true
    })
    await memories.saveMemory({ type: 'meal', title: MARKER_TEXT, body: MARKER_TEXT, date: MARKER_DATES[0], personIds: [personId] })
    await settings.setSetting(MARKER_TEXT, MARKER_TEXT)
  },

  async function writeTree ({ trees, createId }) {
    const [fromPersonId, toPersonId] = [createId(), createId()]
    await trees.addToTree(await trees.createTree({ name: MARKER_TEXT }), {
      newPeople: [fromPersonId, toPersonId].map((id) => ({ id, name: MARKER_TEXT })),
      relations: [{ kind: 'spouse', fromPersonId, toPersonId, startDate: MARKER_DATES[0], endDate: MARKER_DATES[1] }]
    })
  }
]
