import { existsSync } from 'node:fs'
import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { waitForState } from '../../../../dev/testing/waitForState.js'
import { getEncryptedByteCount } from '../../../crypto/chunkedFile.js'
import { createAccountService } from '../../account/accountService.js'
import { createFileStore } from '../fileStore.js'

let server
let device
let library
let photo

async function uploadAll () {
  await library.sync.synchronize()
  await library.uploads.uploadQueuedFiles()
}

async function openSecondDevice () {
  const { library: tablet } = await unlockDevice(server, { email: device.email })
  await tablet.sync.synchronize()
  return tablet
}

const countFilesOnDisk = () => photo.fileIds.filter((fileId) => existsSync(library.fileStore.getEncryptedUri(fileId))).length
const evictAllFiles = () => createFileStore(library, { maxCacheByteCount: 0 }).evictCachedFiles()

beforeEach(async () => {
  server = createFakeServer()
  device = await signUpDevice(server)
  library = device.library
  photo = (await savePhotoMemory(library)).media[0]
})

test('shows a photo that was added offline', async () => {
  device.adapters.network.setOnline(false)

  expect(await library.media.getImageUri(photo, 'content')).toMatch(/^data:image\/jpeg;base64,\/9j\//)
})

test('waits for the Media record to sync', async () => {
  await library.uploads.uploadQueuedFiles()

  expect(library.uploads.getState().uploads).toMatchObject([{ mediaId: photo.id, uploadState: 'local' }])
})

test('another device opens an uploaded photo', async () => {
  await uploadAll()
  const tablet = await openSecondDevice()

  expect(await tablet.media.getImageUri(photo, 'content')).toBe(await library.media.getImageUri(photo, 'content'))
})

test('another device is told that a photo is not uploaded yet', async () => {
  await library.sync.synchronize()
  const tablet = await openSecondDevice()

  await expect(tablet.media.getImageUri(photo, 'content')).rejects.toMatchObject({ code: 'file_not_found' })
})

test('an upload whose answer was lost finishes later and is counted once', async () => {
  server.loseNextResponses(1, { path: '/media' })
  await expect(uploadAll()).rejects.toMatchObject({ code: 'network_unreachable' })

  await uploadAll()

  const { content, thumbnail } = photo.files
  expect(library.account.getUser().storageUsedBytes).toBe(getEncryptedByteCount(content.byteCount) + getEncryptedByteCount(thumbnail.byteCount))
})

test("marks an upload as failed when the server's quota refuses it", async () => {
  server.failNextRequests(2, { path: '/media', statusCode: 413, code: 'storage_limit_exceeded' })

  await uploadAll()

  expect(library.uploads.getState().uploads).toMatchObject([{ uploadState: 'failed', errorCode: 'storage_limit_exceeded' }])
})

test('the queue survives a restart', async () => {
  await device.account.close()
  const account = createAccountService(device.adapters)

  await account.restoreSession()

  await waitForState(account, ({ user }) => user.storageUsedBytes > 0)
  expect(account.getState().library.uploads.getState().uploads).toEqual([])
  await account.close()
})

test('the cache never evicts a file that is not uploaded', async () => {
  await evictAllFiles()

  expect(countFilesOnDisk()).toBe(2)
})

test('the cache evicts uploaded files, except the last one used', async () => {
  await uploadAll()

  await evictAllFiles()

  expect(countFilesOnDisk()).toBe(1)
})
