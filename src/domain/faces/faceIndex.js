import { decodeEmbedding, getSimilarity, isMatch } from './embeddings.js'

/**
 * @typedef {object} FaceEntry
 * @property {object} face The Face record.
 * @property {import('./embeddings.js').Vector | null} vector
 * @property {number} comparedCount How many of the references it has been compared with.
 * @property {Map<string, { similarity: number, reference: FaceEntry }>} matchesByPersonId The best reference of each person at or above the threshold.
 * @property {boolean} isRemoved
 */

const COMPARISONS_PER_STEP = 64
/** A new face is compared with this many faces of each cluster, so its cost follows the number of clusters. */
const EXEMPLAR_COUNT = 3

const canCompare = (first, second) => first.modelVersion === second.modelVersion

/** The embeddings of a library in memory. It remembers what it has compared, so a change costs only its own comparisons. */
export function createFaceIndex () {
  /** @type {Map<string, FaceEntry>} */
  const entriesById = new Map()
  /** The confirmed entries. It only grows, so that `comparedCount` stays valid. */
  const references = []
  const unnamedEntriesByClusterId = new Map()

  function removeFace (id) {
    const entry = entriesById.get(id)
    if (!entry) return
    entry.isRemoved = true
    entriesById.delete(id)
    unnamedEntriesByClusterId.get(entry.face.clusterId)?.delete(entry)
  }

  function setFace (face) {
    removeFace(face.id)
    const entry = { face, vector: face.embedding && decodeEmbedding(face.embedding), comparedCount: 0, matchesByPersonId: new Map(), isRemoved: false }
    entriesById.set(face.id, entry)
    if (!entry.vector) return
    if (face.status === 'confirmed') references.push(entry)
    if (face.status === 'unnamed') unnamedEntriesByClusterId.set(face.clusterId, (unnamedEntriesByClusterId.get(face.clusterId) ?? new Set()).add(entry))
  }

  function * matchEntry (entry) {
    // Only the best reference of a person is kept, so losing it means looking again.
    if ([...entry.matchesByPersonId.values()].some(({ reference }) => reference.isRemoved)) {
      entry.matchesByPersonId.clear()
      entry.comparedCount = 0
    }
    while (entry.comparedCount < references.length) {
      const reference = references[entry.comparedCount++]
      if (reference.isRemoved || !canCompare(reference.face, entry.face)) continue
      const similarity = getSimilarity(reference.vector, entry.vector)
      const { personId } = reference.face
      if (isMatch(similarity) && similarity > (entry.matchesByPersonId.get(personId)?.similarity ?? 0)) entry.matchesByPersonId.set(personId, { similarity, reference })
      if (entry.comparedCount % COMPARISONS_PER_STEP === 0) yield
    }
  }

  /** Compares each unnamed face with the confirmed faces that it has not met yet. It can be abandoned and started again. */
  function * matchFaces (entries = entriesById.values()) {
    for (const entry of entries) {
      if (entry.face.status === 'unnamed' && entry.vector) yield * matchEntry(entry)
      yield
    }
  }

  /** Returns the id of the cluster that `face` matches best, or undefined. Pass the clusters already in its photo as `excludedClusterIds`. */
  function * findClusterId (face, excludedClusterIds) {
    const vector = decodeEmbedding(face.embedding)
    let bestMatch
    for (const [clusterId, entries] of unnamedEntriesByClusterId) {
      if (excludedClusterIds.includes(clusterId)) continue
      let exemplarCount = 0
      for (const exemplar of entries) {
        if (++exemplarCount > EXEMPLAR_COUNT) break
        const similarity = canCompare(exemplar.face, face) ? getSimilarity(exemplar.vector, vector) : 0
        if (isMatch(similarity) && similarity > (bestMatch?.similarity ?? 0)) bestMatch = { clusterId, similarity }
      }
      yield
    }
    return bestMatch?.clusterId
  }

  return { entriesById, setFace, removeFace, matchFaces, findClusterId }
}
