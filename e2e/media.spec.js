import { execFileSync } from 'node:child_process'
import sharp from 'sharp'
import { createImage } from '../dev/testing/createAssets.js'
import { signIn, signUp } from './flows/account.js'
import { addMedia, createPhotoFile } from './flows/media.js'
import { answerDialog } from './flows/navigation.js'
import { expect, test } from './support/fixtures.js'

async function openMemoryEditor ({ openDevice, server }) {
  const { context, page } = await openDevice()
  const login = await signUp(page, server)
  await page.goto('/memory/new?title=Picnic')
  return { context, page, login }
}

const saveMemory = (page) => page.getByRole('button', { name: 'Save', exact: true }).click()

/** Records a second of a canvas as WebM. */
async function createVideoFile (page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas')
    const recorder = new window.MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' })
    const timer = setInterval(() => canvas.getContext('2d').fillRect(Math.random() * 200, 0, 20, 100), 50)
    recorder.start()
    setTimeout(() => recorder.stop(), 1000)
    const { data } = await new Promise((resolve) => { recorder.ondataavailable = resolve })
    clearInterval(timer)
    return [...new Uint8Array(await data.arrayBuffer())]
  })
  return { name: 'video.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) }
}

test('a 50 MB video is blocked with an upgrade message at 0.99 GB on the free plan', { tag: '@acceptance-7' }, async ({ openDevice, server }) => {
  const { page, login } = await openMemoryEditor({ openDevice, server })
  execFileSync('psql', [server.databaseUrl, '--command', `UPDATE app_user SET storage_used_bytes = 990000000 WHERE email = '${login.email}'`])
  await Promise.all([page.waitForResponse('**/account'), page.reload()])

  await addMedia(page, { name: 'video.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(50e6) })

  await expect(page.getByRole('alertdialog')).toContainText('Upgrade for more space')
  await answerDialog(page, 'Not now')
  await expect(page.getByLabel('Title')).toHaveValue('Picnic')
  await expect(page.getByLabel('Caption for video 1')).toHaveCount(0)
})

test('an eleventh item is refused with the limit message', { tag: '@acceptance-11' }, async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })
  await addMedia(page, Array(10).fill(await createPhotoFile()))
  await expect(page.getByText('10 of 10')).toBeVisible()

  await page.getByRole('button', { name: 'Photo or video' }).click()
  await page.getByRole('menuitem', { name: 'Choose photos or videos' }).click()

  await expect(page.getByText('A memory holds up to 10 photos, videos and recordings.')).toBeVisible()
  await expect(page.getByText('10 of 10')).toBeVisible()
})

test('a photo added offline shows at once, and later on another device', async ({ openDevice, server }) => {
  const { context, page, login } = await openMemoryEditor({ openDevice, server })
  await expect(page.getByLabel('Title')).toBeVisible()
  await context.setOffline(true)
  await addMedia(page, await createPhotoFile())
  await expect(page.getByText('1 of 10')).toBeVisible()
  await saveMemory(page)
  await expect(page.getByRole('button', { name: 'Picnic' }).locator('img')).toBeVisible()

  await context.setOffline(false)
  await expect(page.getByRole('button', { name: 'All saved' })).toBeVisible()
  const { page: tabletPage } = await openDevice()
  await signIn(tabletPage, server, login)

  await expect(tabletPage.getByRole('button', { name: 'Picnic' }).locator('img')).toBeVisible()
})

test('photos with EXIF orientations 1 to 8 are all stored upright', async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })
  const corner = await createImage({ width: 20, height: 20, background: 'white' }).png().toBuffer()
  const upright = await createImage({ background: 'black' }).composite([{ input: corner, left: 0, top: 0 }]).png().toBuffer()
  // Each orientation's inverse, as [is mirrored, degrees].
  const transforms = [[false, 0], [true, 0], [false, 180], [true, 180], [true, 270], [false, 270], [true, 90], [false, 90]]
  const files = await Promise.all(transforms.map(async ([isMirrored, degrees], index) => {
    const pixels = await sharp(await sharp(upright).flop(isMirrored).toBuffer()).rotate(degrees).toBuffer()
    return createPhotoFile(sharp(pixels).withMetadata({ orientation: index + 1 }))
  }))

  await addMedia(page, files)

  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(8)
  for (const uri of await page.locator('img[src^="data:image/jpeg"]').evaluateAll((images) => images.map((image) => image.src))) {
    const { data, info } = await sharp(Buffer.from(uri.split(',')[1], 'base64')).raw().toBuffer({ resolveWithObject: true })
    expect({ width: info.width, isCornerWhite: data[0] > 200 }).toEqual({ width: 60, isCornerWhite: true })
  }
})

test("a photo's EXIF date becomes the date of a new memory", async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })

  await addMedia(page, await createPhotoFile(createImage().withExif({ IFD2: { DateTimeOriginal: '1988:05:04 14:30:00' } })))

  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('4 May 1988')
})

test('a video plays in the viewer', async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })
  await addMedia(page, await createVideoFile(page))
  await expect(page.getByText('1 of 10')).toBeVisible()
  await saveMemory(page)

  await page.getByRole('button', { name: 'Picnic' }).click()
  await page.getByRole('button', { name: /^Video/ }).click()

  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0)
})

test('a recording is kept and plays', async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })
  await page.getByRole('button', { name: 'Record', exact: true }).click()
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/)
  await page.getByRole('button', { name: 'Stop and keep' }).click()
  await expect(page.getByText('1 of 10')).toBeVisible()
  await saveMemory(page)

  await page.getByRole('button', { name: 'Picnic' }).click()
  await page.getByRole('button', { name: 'Play recording' }).click()

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible()
})

test('a denied microphone is explained, with a link to settings', async ({ openDevice, server }) => {
  const { page } = await openMemoryEditor({ openDevice, server })
  await page.evaluate(() => { globalThis.kinleafPreview.deniedPermissions = ['microphone'] })

  await page.getByRole('button', { name: 'Record', exact: true }).click()

  await expect(page.getByRole('alertdialog')).toContainText('Kinleaf can’t use the microphone')
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible()
})
