import pLimit from 'p-limit'
import { addSuggestions, groupFaces } from '../../domain/faces/faceGroups.js'
import { createFaceIndex } from '../../domain/faces/faceIndex.js'
import { runInSlices } from '../../domain/faces/runInSlices.js'
import { selectFaceVersions } from '../../storage/faces.js'

const PAGE_SIZE = 100
/** After this long a screen gets the groups as they stand, and asks again. */
const MATCH_TIMEOUT_MS = 1000

/** Keeps a face index in step with the records. It loads nothing until it is first asked. */
export function createFaceMatcher ({ database, records }) {
  const index = createFaceIndex()
  const enqueue = pLimit(1)
  let isOutdated = true

  records.subscribe(({ topics }) => {
    if (topics.some((topic) => ['face', 'media', 'person'].includes(topic))) isOutdated = true
  })

  function isCurrent ({ id, updatedAt, hasPerson }) {
    const face = index.entriesById.get(id)?.face
    return face?.updatedAt === updatedAt && Boolean(face.personId) === Boolean(hasPerson)
  }

  async function loadPage (versions) {
    const changedVersions = versions.filter((version) => !isCurrent(version))
    const idsWithPerson = new Set(changedVersions.filter(({ hasPerson }) => hasPerson).map(({ id }) => id))
    for (const face of await records.getMany('face', changedVersions.map(({ id }) => id))) {
      // The person can be missing here, as when a relative deleted them from a shared tree.
      const hasLostPerson = face.personId && !idsWithPerson.has(face.id)
      index.setFace(hasLostPerson ? { ...face, status: 'unnamed', personId: null, clusterId: face.personId } : face)
    }
    if (changedVersions.length > 0 && versions.length === PAGE_SIZE) await new Promise((resolve) => setTimeout(resolve, 0))
  }

  async function loadChanges () {
    const missingIds = new Set(index.entriesById.keys())
    let versions = []
    do {
      versions = await selectFaceVersions(database, { afterId: versions.at(-1)?.id ?? '', limit: PAGE_SIZE })
      for (const { id } of versions) missingIds.delete(id)
      await loadPage(versions)
    } while (versions.length === PAGE_SIZE)
    for (const id of missingIds) index.removeFace(id)
  }

  /** Calls `callback` once the index is current, and keeps the index unchanged until it resolves. */
  const withCurrentIndex = (callback) => enqueue(async () => {
    if (isOutdated) {
      isOutdated = false
      await loadChanges().catch((error) => {
        isOutdated = true
        throw error
      })
    }
    return callback()
  })

  return {
    /** @returns {Promise<{ groups: import('../../domain/faces/faceGroups.js').FaceGroup[], isMatching: boolean }>} */
    listGroups: () => withCurrentIndex(async () => {
      const { done } = await runInSlices(index.matchFaces(), { timeoutMs: MATCH_TIMEOUT_MS })
      return { groups: (await runInSlices(groupFaces(index.entriesById.values()))).value, isMatching: !done }
    }),

    listFacesOfPhoto: (mediaId) => withCurrentIndex(async () => {
      const entries = [...index.entriesById.values()].filter(({ face }) => face.mediaId === mediaId)
      await runInSlices(index.matchFaces(entries))
      return addSuggestions(entries).sort((first, second) => first.box.x - second.box.x)
    }),

    /** Returns a cluster id for each new face of one photo. A face that matches no cluster starts one under its own id. */
    findClusterIds: (faces) => withCurrentIndex(async () => {
      const clusterIds = []
      for (const face of faces) clusterIds.push((await runInSlices(index.findClusterId(face, clusterIds))).value ?? face.id)
      return clusterIds
    })
  }
}
