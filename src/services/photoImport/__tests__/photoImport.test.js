import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { createAsset, createImage, createPhotoAsset, savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { createDetections, createEmbedding } from '../../../../dev/testing/createFaces.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { waitForState } from '../../../../dev/testing/waitForState.js'
import { createFaceQueueService } from '../../faces/faceQueueService.js'

const DETECT_PATH = '/faces/detect'
let server
let device
let library

async function openDevice (options) {
  server = createFakeServer()
  device = await signUpDevice(server, options)
  library = device.library
}

afterEach(() => device.account.close())

const createPhotos = (colors) => Promise.all(colors.map(async (background) => ({ asset: await createPhotoAsset(library, createImage({ background })) })))
const importColors = async (colors, options) => library.photoImport.importPhotos(await createPhotos(colors), options)
const countDetectionRequests = () => server.requests.filter(({ path }) => path === DETECT_PATH).length

describe('import', () => {
  beforeEach(() => openDevice())

  test('makes each photo a memory with the date of the batch', async () => {
    await importColors(['red', 'blue'], { date: 'about 1955' })

    expect(await library.memories.listMemories()).toMatchObject(Array(2).fill({ type: 'photo', date: 'about 1955', media: [{ date: 'about 1955' }] }))
  })

  test('rotates a scan', async () => {
    await library.photoImport.importPhotos([{ asset: await createPhotoAsset(library, createImage({ width: 60, height: 40 })), rotation: 90 }])

    expect(await library.records.list('media')).toMatchObject([{ width: 40, height: 60 }])
  })

  test('skips duplicates, within a batch and across batches', async () => {
    await importColors(['red'])
    await importColors(['red', 'blue', 'blue'])

    expect(library.photoImport.getState()).toMatchObject({ savedCount: 1, duplicateCount: 2, remainingCount: 0 })
  })

  test('imports a photo again after its memory was deleted', async () => {
    await importColors(['red'])
    await library.memories.deleteMemory((await library.memories.listMemories())[0].id)
    await importColors(['red'])

    expect(await library.memories.countMemories()).toBe(1)
  })

  test('carries on past a damaged file', async () => {
    const asset = await createAsset(library, 'not a photo', { kind: 'photo', mimeType: 'image/jpeg' })
    await library.photoImport.importPhotos([{ asset }, ...await createPhotos(['red'])])

    expect(library.photoImport.getState()).toMatchObject({ savedCount: 1, failedCount: 1 })
  })

  test('stops and says why when the plan is full', async () => {
    server.state.usersById.get(library.userId).storageUsedBytes = 1e9
    await library.account.refreshUser()
    await importColors(['red', 'blue'])

    expect(library.photoImport.getState()).toMatchObject({ remainingCount: 0, error: { code: 'storage_limit_exceeded' } })
  })
})

describe('the face queue', () => {
  beforeEach(async () => {
    await openDevice()
    await library.imageConsent.setConsent(true)
  })

  test('detects a photo that was added to a memory', async () => {
    server.state.detectionResults.push(createDetections([createEmbedding(1)]))
    await savePhotoMemory(library)
    await library.faceQueue.processQueue()

    expect(await library.records.list('face')).toMatchObject([{ status: 'unnamed', modelVersion: 'test-1' }])
  })

  test('sends nothing after the consent is withdrawn', async () => {
    await importColors(['red'])
    await library.imageConsent.setConsent(false)
    await library.faceQueue.processQueue()

    expect([library.faceQueue.getState().phase, countDetectionRequests()]).toEqual(['needsConsent', 0])
  })

  test('refuses to detect a single photo without consent', async () => {
    await library.imageConsent.setConsent(false)
    const { media: [photo] } = await savePhotoMemory(library)

    await expect(library.faceQueue.detectFaces(photo.id)).rejects.toMatchObject({ code: 'consent_required' })
  })

  test('keeps its photos and its pause across a restart', async () => {
    await importColors(['red', 'blue'])
    await library.faceQueue.setPaused(true)
    const restartedQueue = createFaceQueueService(library)
    await restartedQueue.processQueue()

    expect(restartedQueue.getState()).toMatchObject({ phase: 'paused', queuedCount: 2 })
  })

  test('keeps a photo while the server is busy', async () => {
    await importColors(['red'])
    server.failNextRequests(1, { path: DETECT_PATH, statusCode: 503, code: 'server_busy' })
    await library.faceQueue.processQueue()

    expect(library.faceQueue.getState()).toMatchObject({ phase: 'busy', queuedCount: 1 })
  })

  test('carries on past a photo that the server refuses', async () => {
    await importColors(['red', 'blue'])
    server.failNextRequests(1, { path: DETECT_PATH, statusCode: 422, code: 'image_unreadable' })
    await library.faceQueue.processQueue()

    expect(library.faceQueue.getState()).toMatchObject({ phase: 'idle', doneCount: 1, failedCount: 1 })
  })

  test('a second device does not queue the photos of the first', async () => {
    await importColors(['red'])
    await library.sync.synchronize()
    const { library: secondLibrary } = await unlockDevice(server, { email: device.email })
    await secondLibrary.sync.synchronize()
    await secondLibrary.faceQueue.processQueue()

    expect(countDetectionRequests()).toBe(0)
  })
})

test('the face queue waits offline, and drains when the connection returns', async () => {
  await openDevice({ startsBackgroundWork: true })
  await library.imageConsent.setConsent(true)
  device.adapters.network.setOnline(false)
  await importColors(['red'])
  await waitForState(library.faceQueue, ({ phase }) => phase === 'offline')

  device.adapters.network.setOnline(true)
  await waitForState(library.faceQueue, ({ phase }) => phase === 'idle')

  expect(countDetectionRequests()).toBe(1)
})
