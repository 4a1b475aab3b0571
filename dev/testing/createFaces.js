import { savePhotoMemory } from './createAssets.js'

/** Returns a unit vector whose cosine with `createEmbedding(1)` is `similarity`. Another `axis` differs from it in another direction. */
export function createEmbedding (similarity, axis = 1) {
  return Array.from({ length: 8 }, (value, index) => ({ 0: similarity, [axis]: Math.sqrt(1 - similarity ** 2) })[index] ?? 0)
}

/** Returns a response of `POST /faces/detect` with one face per embedding, from left to right. */
export function createDetections (embeddings, modelVersion = 'test-1') {
  return embeddings.map((embedding, index) => ({ box: { x: index * 0.25, y: 0.2, w: 0.2, h: 0.3 }, embedding, modelVersion, score: 0.9 }))
}

/** Saves a memory whose photo has one unnamed face per embedding. Returns `{ memoryId, mediaId, faceIds }`. */
export async function savePhotoWithFaces (library, embeddings, { modelVersion, ...memoryValues } = {}) {
  const { id: memoryId, media: [{ id: mediaId }] } = await savePhotoMemory(library, memoryValues)
  return { memoryId, mediaId, faceIds: await library.faces.addDetectedFaces(mediaId, createDetections(embeddings, modelVersion)) }
}

/** Saves a person with one confirmed face, `createEmbedding(1)`. Returns their `personId`, and what `savePhotoWithFaces` does. */
export async function savePersonWithFace (library, name = 'Rosa Lind') {
  const personId = await library.people.savePerson({ name })
  const photo = await savePhotoWithFaces(library, [createEmbedding(1)])
  await library.faces.confirmFaces(photo.faceIds, personId)
  return { personId, ...photo }
}
