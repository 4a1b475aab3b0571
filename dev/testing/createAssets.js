import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'

/** Returns `bytes` as an Asset that was picked on the device of `library`. */
export async function createAsset ({ adapters }, bytes, fields) {
  const uri = adapters.files.getUri('temporary', randomUUID())
  await writeFile(uri, bytes)
  return { uri, ...fields }
}

/** Returns a sharp pipeline of a plain picture. */
export function createImage ({ width = 60, height = 40, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
}

export async function createPhotoAsset (library, image = createImage()) {
  return createAsset(library, await image.jpeg().toBuffer(), { kind: 'photo', mimeType: 'image/jpeg' })
}

/** Saves a memory that holds one photo, and returns it. */
export async function savePhotoMemory (library, { image, caption = '', ...values } = {}) {
  const draft = await library.media.createDraft(await createPhotoAsset(library, image))
  const id = await library.memories.saveMemory({ ...values, media: [{ ...draft, caption }] })
  await library.media.releaseDrafts([draft])
  return library.memories.getMemory(id)
}
