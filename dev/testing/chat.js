import { createImage, createPhotoAsset } from './createAssets.js'

/** Connects the socket of a library that runs no background work. Closing the library disconnects it. */
export function connectSocket ({ socket }) {
  return socket.connected ? undefined : new Promise((resolve) => socket.once('connect', resolve).connect())
}

/** Returns the id of a direct chat that the user of the library `peer` has accepted. Both sockets are connected afterwards. */
export async function startDirectChat (creator, peer) {
  const chatId = await creator.chats.openDirectChat(peer.account.getUser().email)
  await peer.members.acceptInvitation(chatId)
  await Promise.all([creator.sync.synchronize(), connectSocket(creator), connectSocket(peer)])
  return chatId
}

/** Returns the bodies of a chat's messages, oldest first. */
export const listBodies = async (library, chatId) => (await library.messages.listMessages(chatId)).map(({ body }) => body).reverse()

/** Saves one person for each name, each with a portrait of another colour. */
export async function savePeopleWithPortraits (library, names = ['Rosa Lind', 'Erik Lind', 'Karl Berg', 'Ida Lind']) {
  for (const [index, name] of names.entries()) {
    const asset = await createPhotoAsset(library, createImage({ background: { r: index * 20, g: 120, b: 240 - index * 20 } }))
    await library.media.addPersonPhoto(await library.people.savePerson({ name }), asset, { isPortrait: true })
  }
}
