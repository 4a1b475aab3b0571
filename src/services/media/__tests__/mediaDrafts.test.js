import { existsSync, readFileSync, readdirSync } from 'node:fs'
import sharp from 'sharp'
import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { createAsset, createImage, createPhotoAsset } from '../../../../dev/testing/createAssets.js'
import { signUpDevice } from '../../../../dev/testing/createTestDevice.js'
import { KinleafError } from '../../../domain/errors.js'

const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42 and the rest of a video')
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 53/1 0/1' } }
let server
let library

async function setTier (tier) {
  server.state.usersById.get(library.userId).tier = tier
  await library.account.refreshUser()
}

const createPhotoDraft = async (image) => library.media.createDraft(await createPhotoAsset(library, image))
const createVideoDraft = async (durationSec) => library.media.createDraft(await createAsset(library, MP4_BYTES, { kind: 'video', mimeType: 'video/mp4', durationSec }))
const readImage = async (draft, role) => sharp(await library.fileStore.readBytes(draft, role))
const listFiles = (directory) => readdirSync(library.adapters.files.getUri(directory, ''))

beforeEach(async () => {
  server = createFakeServer()
  library = (await signUpDevice(server)).library
})

test.each([['free', 1600], ['memories', 3000]])('stores a photo on the %s plan at %i px', async (tier, expectedWidth) => {
  await setTier(tier)

  const draft = await createPhotoDraft(createImage({ width: 4000, height: 400 }))

  expect((await (await readImage(draft, 'content')).metadata()).width).toBe(expectedWidth)
})

test('keeps the original, byte for byte, on the Archive plan', async () => {
  await setTier('archive')
  const asset = await createPhotoAsset(library, createImage().withExif(GPS_EXIF))
  const originalBytes = readFileSync(asset.uri)

  const draft = await library.media.createDraft(asset)

  expect(originalBytes.equals(await library.fileStore.readBytes(draft, 'original'))).toBe(true)
})

test.each(['content', 'thumbnail'])('leaves the location out of the %s', async (role) => {
  const draft = await createPhotoDraft(createImage().withExif(GPS_EXIF))

  expect((await (await readImage(draft, role)).metadata()).exif).toBeUndefined()
})

test.each([
  ['1988:05:04 14:30:00', '1988-05-04'], ['0000:00:00 00:00:00', null], ['1970:01:01 00:00:00', null], [undefined, null]
])('dates a photo whose EXIF says %s as %s', async (exifDateText, expectedDate) => {
  expect((await library.media.createDraft({ ...await createPhotoAsset(library), exifDateText })).date).toBe(expectedDate)
})

test('stores no image or video signature', async () => {
  await createPhotoDraft()
  await createVideoDraft(10)

  const storedText = listFiles('media').map((name) => readFileSync(library.fileStore.getEncryptedUri(name), 'latin1'))

  expect(storedText).toHaveLength(3)
  for (const text of storedText) expect(text).not.toMatch(/^\xFF\xD8\xFF|\xFF\xD8\xFF[\xDB\xE0\xE1]|JFIF\0|ftypmp42/)
})

test('removes the plaintext copies', async () => {
  await createPhotoDraft()

  expect(listFiles('temporary')).toEqual([])
})

test('accepts a video of five minutes', async () => {
  expect(await createVideoDraft(300.4)).toMatchObject({ kind: 'video', durationSec: 300.4 })
})

test('refuses a longer video', async () => {
  await expect(createVideoDraft(301)).rejects.toMatchObject({ code: 'video_too_long' })
})

test('refuses a recording longer than 30 minutes', async () => {
  const asset = await createAsset(library, MP4_BYTES, { kind: 'audio', mimeType: 'audio/mp4', durationSec: 1801 })

  await expect(library.media.createDraft(asset)).rejects.toMatchObject({ code: 'audio_too_long' })
})

test('refuses a file that is not an image', async () => {
  const asset = await createAsset(library, 'not a picture', { kind: 'photo', mimeType: 'image/jpeg' })

  await expect(library.media.createDraft(asset)).rejects.toMatchObject({ code: 'file_unreadable' })
})

test('leaves no partial file when the disk is full', async () => {
  const { files } = library.adapters
  const { openWriter } = files
  files.openWriter = async (uri) => ({ ...await openWriter(uri), write: () => Promise.reject(new KinleafError('disk_full', 'no space')) })

  await expect(createPhotoDraft()).rejects.toMatchObject({ code: 'disk_full' })

  expect(listFiles('media')).toEqual([])
})

test('removes the files of a discarded draft', async () => {
  const draft = await createPhotoDraft()

  await library.media.releaseDrafts([draft])

  expect(existsSync(library.fileStore.getEncryptedUri(draft.files.content.id))).toBe(false)
})
