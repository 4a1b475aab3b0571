import { getPortraitCrop, isSameFace } from '../../domain/faces/boxes.js'
import { encodeEmbedding } from '../../domain/faces/embeddings.js'
import { selectFacesOfPeople, selectUnreviewedPhotoIds } from '../../storage/faces.js'
import { listRecords } from '../../storage/recordQueries.js'
import { changeFaces } from './changeFaces.js'
import { createFaceMatcher } from './faceMatcher.js'

/**
 * A face with its photo, which is what `FaceCrop` draws, and the person who is confirmed or suggested.
 * @typedef {import('../../domain/faces/faceGroups.js').ReviewedFace & { media: import('../media/mediaService.js').Media, person: import('../people/peopleService.js').Person | null }} Face
 */

const UNNAMED_FIELDS = { status: 'unnamed', personId: null, hasAddedPerson: false }

const indexById = (items) => new Map(items.map((item) => [item.id, item]))

export function createFacesService (library) {
  const { database, records, people, media, createId } = library
  const matcher = createFaceMatcher(library)

  records.addDeletionRule('media', async (transaction, mediaIds) =>
    (await listRecords(transaction, 'face', { parentIds: mediaIds })).map(({ id }) => ({ entity: 'face', id, isDeleted: true })))

  // The faces stay together, as one unnamed cluster.
  records.addDeletionRule('person', async (transaction, personIds) =>
    (await selectFacesOfPeople(transaction, personIds)).map(({ id, personId }) => ({ entity: 'face', id, fields: { ...UNNAMED_FIELDS, clusterId: personId } })))

  const getPeopleById = async (items) => indexById(await people.getPeople([...new Set(items.flatMap((item) => item.personId ?? []))]))

  /** @returns {Promise<Face[]>} Without those whose photo is gone. */
  async function addPhotosAndPeople (faces) {
    const photosById = indexById(await records.getMany('media', [...new Set(faces.map((face) => face.mediaId))]))
    const peopleById = await getPeopleById(faces)
    return faces.map((face) => ({ ...face, media: photosById.get(face.mediaId), person: peopleById.get(face.personId) ?? null })).filter((face) => face.media)
  }

  return {
    /** @returns {Promise<Face[]>} The confirmed faces of `personId`, or of everyone. Each has its `media` and `person`. */
    async listConfirmedFaces ({ personId } = {}) {
      const faces = personId ? await selectFacesOfPeople(database, [personId]) : await records.list('face')
      return (await addPhotosAndPeople(faces.filter((face) => face.personId))).filter((face) => face.person)
    },

    /** Returns the faces of one photo from left to right, with their suggestions. */
    listFacesOfPhoto: async (mediaId) => addPhotosAndPeople(await matcher.listFacesOfPhoto(mediaId)),

    listUnreviewedPhotoIds: () => selectUnreviewedPhotoIds(database),

    /** Returns every FaceGroup with its `person`. The faces have no `media`. While `isMatching`, another call finds more suggestions. */
    async listGroups () {
      const { groups, isMatching } = await matcher.listGroups()
      const peopleById = await getPeopleById(groups)
      return { groups: groups.map((group) => ({ ...group, person: peopleById.get(group.personId) ?? null })), isMatching }
    },

    /** Saves a response of `POST /faces/detect` as unnamed faces, except those that the photo has already. Returns their ids. */
    async addDetectedFaces (mediaId, detectedFaces) {
      const knownFaces = await records.list('face', { parentIds: [mediaId] })
      const faces = detectedFaces
        .filter(({ box }) => !knownFaces.some((knownFace) => isSameFace(knownFace.box, box)))
        .map((face) => ({ ...face, id: createId(), mediaId, embedding: encodeEmbedding(face.embedding) }))
      const clusterIds = await matcher.findClusterIds(faces)
      if (!await records.get('media', mediaId)) return []
      await records.commit(faces.map(({ id, ...fields }, index) => ({ entity: 'face', id, fields: { ...fields, clusterId: clusterIds[index] } })))
      return faces.map((face) => face.id)
    },

    /** Saves a box that the user drew as an unnamed face, and returns its id. */
    async addDrawnFace (mediaId, box) {
      const id = createId()
      await records.commit([{ entity: 'face', id, fields: { mediaId, box, clusterId: id } }])
      return id
    },

    confirmFaces: (faceIds, personId) => changeFaces(library, faceIds, () => ({ status: 'confirmed', personId, hasAddedPerson: false })),

    /** Takes faces out of their group, into one new cluster. A `personId`, whether confirmed or suggested, is not suggested for them again. */
    separateFaces (faceIds, personId) {
      const clusterId = createId()
      return changeFaces(library, faceIds, ({ rejectedPersonIds }) =>
        ({ ...UNNAMED_FIELDS, clusterId, rejectedPersonIds: personId ? [...new Set([...rejectedPersonIds, personId])] : rejectedPersonIds }))
    },

    /** "Not a face". The record stays, so that a second detection does not bring the box back. */
    rejectFaces: (faceIds) => changeFaces(library, faceIds, () => ({ ...UNNAMED_FIELDS, status: 'rejected' })),

    /** Moves the faces of `groups` into `targetGroup`, which confirms them if that is named. */
    mergeGroups (groups, targetGroup) {
      const { personId, faces: [{ clusterId }] } = targetGroup
      const faceIds = groups.filter((group) => group.id !== targetGroup.id).flatMap((group) => group.faces.map((face) => face.id))
      return changeFaces(library, faceIds, () => personId ? { status: 'confirmed', personId, hasAddedPerson: false } : { ...UNNAMED_FIELDS, clusterId })
    },

    /** Cuts a confirmed face out of its photo, as a new photo that is its person's portrait. */
    async setFaceAsPortrait ({ mediaId, personId, box }) {
      const photo = await records.get('media', mediaId)
      await media.withTemporaryCopy(photo, 'content', (file) =>
        media.addPersonPhoto(personId, { kind: 'photo', ...file }, { isPortrait: true, crop: getPortraitCrop(box, photo) }))
    }
  }
}
