import { addMember, synchronizeAll } from '../testing/sharing.js'
import { createDrawingAsset } from './pictures/createAssets.js'
import { drawScene } from './pictures/scenes.js'

const LAKE_MEMORY_TITLES = [
  'Raising the lake house', 'The summer of the blue boat', 'Learning to swim', 'Planting the rose garden', 'What happened to my bicycle',
  'Midnight on the ice', 'First sauna of the year', 'Ida lets go of the rope', 'Everyone at the lake', 'The bicycle comes up'
]
const HOUR_MS = 3_600_000

/** Dates the newest post or comment of `library` back, as if the family had been writing for days. */
async function backdateNewest (library, entity, hourCount) {
  const [{ id }] = await library.records.list(entity, { isDescending: true, limit: 1 })
  await library.records.commit([{ entity, id, fields: { createdAt: Date.now() - hourCount * HOUR_MS } }])
  return id
}

/** Shares the tree and a collection between the three demo accounts, and starts their threads. Returns the two collections' ids. */
export async function seedSharing ({ maja, nils, rosa }, { personIdsByKey, memoryIdsByTitle, treeId }) {
  const treeCollectionId = await maja.collections.shareTree(treeId)
  const lakeCollectionId = await maja.collections.createCollection({ name: 'Summers at the lake' })
  await maja.collections.addMemories(lakeCollectionId, LAKE_MEMORY_TITLES.map((title) => memoryIdsByTitle[title]))
  for (const collectionId of [treeCollectionId, lakeCollectionId]) {
    await addMember(maja, collectionId, nils, 'editor')
    await addMember(maja, collectionId, rosa, 'viewer')
  }
  await nils.settings.setSetting('selfPersonId', personIdsByKey.nils)
  await rosa.settings.setSetting('selfPersonId', personIdsByKey.rosa)

  async function writePost (library, collectionId, values, hourCount) {
    await library.threads.createPost(collectionId, values)
    const id = await backdateNewest(library, 'post', hourCount)
    await synchronizeAll(library, maja, nils, rosa)
    return { id, collectionId }
  }

  async function writeComment (library, post, values, hourCount) {
    await library.threads.addComment(post, values)
    return backdateNewest(library, 'comment', hourCount)
  }

  const bicyclePost = await writePost(maja, lakeCollectionId, { body: 'For the record, since Nils has been telling this differently.', memoryId: memoryIdsByTitle['What happened to my bicycle'] }, 50)
  await writeComment(nils, bicyclePost, { body: 'The ramp was sound. The lake moved.' }, 49)
  await rosa.threads.setReaction(bicyclePost, '😂')

  const media = await Promise.all(['sepia', 'spring', 'winter'].map(async (paletteName, seed) =>
    nils.media.createDraft(await createDrawingAsset(nils, drawScene({ paletteName, subject: seed === 0 ? 'lake' : undefined, seed: seed + 70, width: 1080, height: 800 })))))
  const photoPost = await writePost(nils, treeCollectionId, { body: 'Found these behind the bookcase. Does anyone know which summer this was?', media }, 2)
  const parentCommentId = await writeComment(rosa, photoPost, { body: '1962. Father had just painted the boat.' }, 1.5)
  await writeComment(maja, photoPost, { body: 'Adding it to the book!', parentCommentId }, 1)
  for (const [library, emoji] of [[maja, '❤️'], [rosa, '❤️'], [nils, '🙏']]) await library.threads.setReaction(photoPost, emoji)
  return { treeCollectionId, lakeCollectionId }
}
