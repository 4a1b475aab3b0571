import { createEmbedding, createDetections, savePersonWithFace, savePhotoWithFaces } from '../../../../dev/testing/createFaces.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'

let library
let rosa

beforeEach(async () => {
  library = await openLocalLibrary()
  rosa = await savePersonWithFace(library)
})

afterEach(() => library.close())

const getStatuses = async ({ mediaId }) => (await library.faces.listFacesOfPhoto(mediaId)).map((face) => face.status)
const getPersonIds = async ({ memoryId }) => (await library.memories.getMemory(memoryId)).personIds
const listUnnamedGroups = async () => (await library.faces.listGroups()).groups.filter((group) => group.status === 'unnamed')

describe('suggestions', () => {
  test('suggests the person for a face at 0.9, and leaves a stranger unnamed', async () => {
    const { mediaId } = await savePhotoWithFaces(library, [createEmbedding(0.9), createEmbedding(0.2, 2)])

    expect(await library.faces.listFacesOfPhoto(mediaId)).toMatchObject([{ status: 'suggested', person: { name: 'Rosa Lind' } }, { status: 'unnamed', person: null }])
  })

  test.each([[0.8, 'suggested'], [0.79, 'unnamed']])('a face at %d is %s', async (similarity, status) => {
    expect(await getStatuses(await savePhotoWithFaces(library, [createEmbedding(similarity)]))).toEqual([status])
  })

  test('a suggestion adds nobody to the memory', async () => {
    expect(await getPersonIds(await savePhotoWithFaces(library, [createEmbedding(1)]))).toEqual([])
  })

  test('suggests a person only for the closest face of a photo', async () => {
    expect(await getStatuses(await savePhotoWithFaces(library, [createEmbedding(0.85), createEmbedding(0.95)]))).toEqual(['unnamed', 'suggested'])
  })

  test('does not suggest a person who is confirmed in the photo', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(0.85), createEmbedding(0.95)])
    await library.faces.confirmFaces([photo.faceIds[0]], rosa.personId)

    expect(await getStatuses(photo)).toEqual(['confirmed', 'unnamed'])
  })

  test('a rejected suggestion does not return after a closer face is confirmed', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(0.9)])
    await library.faces.separateFaces(photo.faceIds, rosa.personId)
    await library.faces.confirmFaces((await savePhotoWithFaces(library, [createEmbedding(0.9)])).faceIds, rosa.personId)

    expect(await getStatuses(photo)).toEqual(['unnamed'])
  })

  test('a confirmation brings a suggestion that the first face missed', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(0.7)])
    expect(await getStatuses(photo)).toEqual(['unnamed'])

    await library.faces.confirmFaces((await savePhotoWithFaces(library, [createEmbedding(0.9)])).faceIds, rosa.personId)

    expect(await getStatuses(photo)).toEqual(['suggested'])
  })

  test('untagging a face withdraws the suggestions that it caused', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(0.9)])
    expect(await getStatuses(photo)).toEqual(['suggested'])

    await library.faces.separateFaces(rosa.faceIds, rosa.personId)

    expect(await getStatuses(photo)).toEqual(['unnamed'])
  })

  test('never compares embeddings of different model versions', async () => {
    expect(await getStatuses(await savePhotoWithFaces(library, [createEmbedding(1)], { modelVersion: 'test-2' }))).toEqual(['unnamed'])
  })
})

describe('clusters', () => {
  test('puts similar faces of different photos in one cluster', async () => {
    for (const embedding of [createEmbedding(0), createEmbedding(0.1), createEmbedding(0, 2)]) await savePhotoWithFaces(library, [embedding])

    expect((await listUnnamedGroups()).map((group) => group.faces.length)).toEqual([2, 1])
  })

  test('keeps two similar faces of one photo apart', async () => {
    await savePhotoWithFaces(library, [createEmbedding(0)])
    await savePhotoWithFaces(library, [createEmbedding(0), createEmbedding(0.1)])

    expect(await listUnnamedGroups()).toHaveLength(2)
  })

  test('merges two unnamed clusters', async () => {
    for (const axis of [1, 2]) await savePhotoWithFaces(library, [createEmbedding(0, axis)])
    const groups = await listUnnamedGroups()
    await library.faces.mergeGroups(groups, groups[0])

    expect((await listUnnamedGroups()).map((group) => group.faces.length)).toEqual([2])
  })

  test('a second detection does not bring back what is not a face', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(0)])
    await library.faces.rejectFaces(photo.faceIds)
    await library.faces.addDetectedFaces(photo.mediaId, createDetections([createEmbedding(0)]))

    expect(await getStatuses(photo)).toEqual([])
  })
})

describe("a memory's people", () => {
  test('search finds a photo by the two people who are confirmed in it', async () => {
    const { memoryId, faceIds } = await savePhotoWithFaces(library, [createEmbedding(1), createEmbedding(0)])
    await library.faces.confirmFaces([faceIds[0]], rosa.personId)
    await library.faces.confirmFaces([faceIds[1]], await library.people.savePerson({ name: 'Erik Berg' }))

    expect(JSON.stringify(await library.search.search('Rosa Erik'))).toContain(memoryId)
  })

  test('untagging takes off a person whom the face added', async () => {
    await library.faces.separateFaces(rosa.faceIds, rosa.personId)

    expect(await getPersonIds(rosa)).toEqual([])
  })

  test('untagging keeps a person whom the user added', async () => {
    const photo = await savePhotoWithFaces(library, [createEmbedding(1)], { personIds: [rosa.personId] })
    await library.faces.confirmFaces(photo.faceIds, rosa.personId)
    await library.faces.separateFaces(photo.faceIds, rosa.personId)

    expect(await getPersonIds(photo)).toEqual([rosa.personId])
  })

  test('a person stays until the last of their faces is untagged', async () => {
    const drawnFaceId = await library.faces.addDrawnFace(rosa.mediaId, { x: 0.5, y: 0.5, w: 0.2, h: 0.2 })
    await library.faces.confirmFaces([drawnFaceId], rosa.personId)
    await library.faces.separateFaces(rosa.faceIds, rosa.personId)
    expect(await getPersonIds(rosa)).toEqual([rosa.personId])

    await library.faces.rejectFaces([drawnFaceId])

    expect(await getPersonIds(rosa)).toEqual([])
  })
})

test('lists confirmed faces with their photo and person', async () => {
  await savePhotoWithFaces(library, [createEmbedding(0.9)])

  expect(await library.faces.listConfirmedFaces()).toMatchObject([{ media: { id: rosa.mediaId }, person: { name: 'Rosa Lind' } }])
})

test('deleting a person makes their faces unnamed', async () => {
  await library.people.deletePerson(rosa.personId)

  expect(await library.records.get('face', rosa.faceIds[0])).toMatchObject({ status: 'unnamed', personId: null })
})

test('deleting a memory deletes its faces', async () => {
  await library.memories.deleteMemory(rosa.memoryId)

  expect(await library.records.count('face')).toBe(0)
})

test('a face becomes a square portrait', async () => {
  const [face] = await library.faces.listConfirmedFaces({ personId: rosa.personId })
  await library.faces.setFaceAsPortrait(face)

  expect((await library.people.getPerson(rosa.personId)).portrait).toMatchObject({ width: 22, height: 22 })
})
