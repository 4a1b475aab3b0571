/**
 * Returns a memory's people after some of its faces changed. A person whom the user added to the memory is never taken off.
 * @param {string[]} personIds The memory's people before the change.
 * @param {object[]} previousFaces All the faces in the memory's photos, before the change.
 * @param {object[]} faces The same faces after it.
 * @returns {{ personIds: string[], addedPersonIds: string[] }} `addedPersonIds` are those who are listed only because of a face.
 */
export function getMemoryPeople (personIds, previousFaces, faces) {
  const previouslyAddedIds = previousFaces.filter((face) => face.hasAddedPerson).map((face) => face.personId)
  const newlyConfirmedIds = faces.filter((face, index) => face.personId && face.personId !== previousFaces[index].personId).map((face) => face.personId)
  const keptIds = personIds.filter((id) => !previouslyAddedIds.includes(id) || faces.some((face) => face.personId === id))
  const allIds = [...new Set([...keptIds, ...newlyConfirmedIds])]
  return { personIds: allIds, addedPersonIds: allIds.filter((id) => previouslyAddedIds.includes(id) || !personIds.includes(id)) }
}
