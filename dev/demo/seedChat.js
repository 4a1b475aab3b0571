import { connectSocket, startDirectChat } from '../testing/chat.js'
import { addMember } from '../testing/sharing.js'
import { createDrawingAsset } from './pictures/createAssets.js'
import { drawScene } from './pictures/scenes.js'

const MINUTE_MS = 60_000

function sendPastMessage (library, chatId, minuteCount, values) {
  return library.messages.sendMessage(chatId, { ...values, createdAt: Date.now() - minuteCount * MINUTE_MS })
}

/** Starts a group of the three demo accounts, and a direct chat in which Nils has played a challenge that waits for Maja. */
export async function seedChat ({ maja, nils, rosa }) {
  const directChatId = await startDirectChat(maja, nils)
  await sendPastMessage(nils, directChatId, 200, { body: 'I could name everyone in that album with my eyes shut.' })
  await sendPastMessage(maja, directChatId, 195, { body: 'You called Aunt Ingrid “Karl” at Easter. Prove it.' })
  const gameId = await maja.game.prepareChallenge(directChatId, await maja.game.createGame('match', 1962))()
  await nils.game.submitScore(gameId, 8)

  const groupId = await maja.collections.createCollection({ kind: 'chat', name: 'Midsummer at the lake' })
  for (const library of [nils, rosa]) await addMember(maja, groupId, library, 'editor')
  await connectSocket(rosa)
  const photo = await nils.media.createDraft(await createDrawingAsset(nils, drawScene({ paletteName: 'spring', subject: 'lake', seed: 90, width: 1080, height: 720 })))
  await sendPastMessage(maja, groupId, 1500, { body: 'Who is bringing what this year?' })
  await sendPastMessage(rosa, groupId, 1490, { body: 'Strawberry cake, as always.' })
  await sendPastMessage(maja, groupId, 1485, { body: 'I’ll do the herring and the new potatoes.' })
  await sendPastMessage(nils, groupId, 42, { body: 'Drove up to check on the boat. It floats!', media: [photo] })
  await sendPastMessage(rosa, groupId, 35, { body: 'Your father would be so pleased.' })
}
