/**
 * A Face record as the screens see it. With the status `suggested`, `personId` is the suggestion.
 * @typedef {{ id: string, mediaId: string, box: import('./boxes.js').Box, status: 'confirmed' | 'suggested' | 'unnamed', personId: string | null }} ReviewedFace
 *
 * The faces of one person with one status, or one cluster of unnamed faces.
 * @typedef {{ id: string, status: ReviewedFace['status'], personId: string | null, faces: ReviewedFace[] }} FaceGroup
 */

/**
 * Returns the faces of one photo with their suggestions. The closest match takes a person first, so nobody is suggested twice.
 * @param {import('./faceIndex.js').FaceEntry[]} entries
 * @returns {ReviewedFace[]}
 */
export function addSuggestions (entries) {
  const takenPersonIds = new Set(entries.map(({ face }) => face.personId))
  const candidates = entries
    .flatMap(({ face, matchesByPersonId }) => [...matchesByPersonId].map(([personId, match]) => ({ face, personId, match })))
    .filter(({ face, personId, match }) => !match.reference.isRemoved && !face.rejectedPersonIds.includes(personId))
    .sort((first, second) => second.match.similarity - first.match.similarity)
  const suggestionsByFaceId = new Map()
  for (const { face, personId } of candidates) {
    if (takenPersonIds.has(personId) || suggestionsByFaceId.has(face.id)) continue
    takenPersonIds.add(personId)
    suggestionsByFaceId.set(face.id, { ...face, status: 'suggested', personId })
  }
  return entries.filter(({ face }) => face.status !== 'rejected').map(({ face }) => suggestionsByFaceId.get(face.id) ?? face)
}

/** Returns the FaceGroups of `entries`, largest first. Run it with `runInSlices`. */
export function * groupFaces (entries) {
  const entriesByMediaId = new Map()
  for (const entry of entries) {
    entriesByMediaId.set(entry.face.mediaId, [...entriesByMediaId.get(entry.face.mediaId) ?? [], entry])
    yield
  }
  const groupsById = new Map()
  for (const photoEntries of entriesByMediaId.values()) {
    for (const face of addSuggestions(photoEntries)) {
      const id = `${face.status}-${face.personId ?? face.clusterId}`
      if (!groupsById.has(id)) groupsById.set(id, { id, status: face.status, personId: face.personId, faces: [] })
      groupsById.get(id).faces.push(face)
    }
    yield
  }
  return [...groupsById.values()].sort((first, second) => second.faces.length - first.faces.length)
}
