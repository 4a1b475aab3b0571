import { getMemoryPeople } from '../../domain/faces/memoryPeople.js'
import { listRecords, selectRecords } from '../../storage/recordQueries.js'

const getUniqueValues = (items, fieldName) => [...new Set(items.flatMap((item) => item[fieldName] ?? []))]

/** Returns the edits that make `memory` list the people who are confirmed in its photos. */
async function createMemoryEdits (transaction, memory, changesByFaceId) {
  const photos = await listRecords(transaction, 'media', { parentIds: [memory.id] })
  const previousFaces = await listRecords(transaction, 'face', { parentIds: getUniqueValues(photos, 'id') })
  const faces = previousFaces.map((face) => ({ ...face, ...changesByFaceId.get(face.id) }))
  const { personIds, addedPersonIds } = getMemoryPeople(memory.personIds, previousFaces, faces)
  return [
    { entity: 'memory', id: memory.id, fields: { personIds } },
    ...faces.map(({ id, personId }) => ({ entity: 'face', id, fields: { hasAddedPerson: addedPersonIds.includes(personId) } }))
  ]
}

/**
 * Changes faces, together with the people of the user's own memories that hold them. Faces that are gone are skipped.
 * @param {(face: object) => object} getChanges Returns the fields to write.
 */
export function changeFaces ({ database, records, userId }, faceIds, getChanges) {
  return database.transaction(async (transaction) => {
    const faces = await selectRecords(transaction, 'face', faceIds)
    const changesByFaceId = new Map(faces.map((face) => [face.id, getChanges(face)]))
    const edits = [...changesByFaceId].map(([id, fields]) => ({ entity: 'face', id, fields }))
    const photos = await selectRecords(transaction, 'media', getUniqueValues(faces, 'mediaId'))
    for (const memory of await selectRecords(transaction, 'memory', getUniqueValues(photos, 'memoryId'))) {
      if (memory.ownerId === userId) edits.push(...await createMemoryEdits(transaction, memory, changesByFaceId))
    }
    await records.writeEdits(transaction, edits)
  })
}
