import { existsSync } from 'node:fs'
import { createPhotoAsset, savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'

let library

const createDrafts = (count) => Promise.all(Array.from({ length: count }, async () => library.media.createDraft(await createPhotoAsset(library))))

beforeEach(async () => {
  library = await openLocalLibrary()
})

test('refuses an eleventh item', async () => {
  await expect(library.memories.saveMemory({ media: await createDrafts(11) })).rejects.toMatchObject({ code: 'media_count_exceeded' })
})

test('saves a new order', async () => {
  const [first, second] = await createDrafts(2)
  const memory = await library.memories.getMemory(await library.memories.saveMemory({ media: [first, second] }))

  await library.memories.saveMemory({ media: memory.media.toReversed() }, memory)

  expect((await library.memories.getMemory(memory.id)).media.map((item) => item.id)).toEqual([second.id, first.id])
})

test('finds a memory by a caption', async () => {
  const memory = await savePhotoMemory(library, { caption: 'The crooked boat' })

  expect((await library.search.search('crooked')).results.map((result) => result.id)).toEqual([memory.id])
})

test("deletes a memory's media with it", async () => {
  const memory = await savePhotoMemory(library)

  await library.memories.deleteMemory(memory.id)

  expect(await library.records.count('media')).toBe(0)
})

test("keeps a deleted person's photos as a memory", async () => {
  const personId = await library.people.savePerson({ name: 'Rosa' })
  await library.media.addPersonPhoto(personId, await createPhotoAsset(library), { isPortrait: true })

  await library.people.deletePerson(personId)

  expect(await library.memories.listMemories()).toMatchObject([{ type: 'photo', media: [{ kind: 'photo' }] }])
})

test("lists a person's own photos before those of their memories", async () => {
  const personId = await library.people.savePerson({ name: 'Rosa' })
  const memory = await savePhotoMemory(library, { date: '1988', personIds: [personId] })
  await library.media.addPersonPhoto(personId, await createPhotoAsset(library))

  expect(await library.media.listPicturesOfPerson(personId)).toMatchObject([{ personId }, { memoryId: memory.id }])
})

test('removes a decrypted copy after use', async () => {
  const { media: [photo] } = await savePhotoMemory(library)

  const uri = await library.media.withTemporaryCopy(photo, 'content', (copy) => copy.uri)

  expect(existsSync(uri)).toBe(false)
})
