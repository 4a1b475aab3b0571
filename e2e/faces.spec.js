import { signUp } from './flows/account.js'
import { addPersonAsName, choosePhotosToImport, createSamplePhotoFile, drawFaceBox } from './flows/faces.js'
import { addMedia, createPhotoFile } from './flows/media.js'
import { expect, test } from './support/fixtures.js'

/** The first photo waits for a worker to start and load its models. */
const DETECTION_TIMEOUT_MS = 60_000

test('a known face is suggested and a stranger is listed as unnamed', { tag: '@acceptance-5' }, async ({ openDevice, server }) => {
  test.slow()
  const { page } = await openDevice()
  await signUp(page, server)
  await choosePhotosToImport(page, [await createSamplePhotoFile('sample1', 0.62)])
  await page.getByRole('button', { name: 'Import 1 photo' }).click()
  await page.getByRole('button', { name: 'Allow' }).click()
  await page.getByRole('button', { name: 'Add a name 1 photo' }).click({ timeout: DETECTION_TIMEOUT_MS })
  await page.getByRole('button', { name: 'Add a name', exact: true }).click()
  await addPersonAsName(page, 'Rosa Lind')
  await expect(page.getByText('All caught up')).toBeVisible()

  await choosePhotosToImport(page, [await createSamplePhotoFile('sample3', 0.48)])
  await page.getByRole('button', { name: 'Import 1 photo' }).click()
  await page.getByRole('button', { name: 'Review photo by photo' }).click({ timeout: DETECTION_TIMEOUT_MS })

  await expect(page.getByText('Face 1 · Rosa Lind')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Yes, this is Rosa Lind' })).toHaveCount(1)
  await expect(page.getByRole('button', { name: 'Name face 2' })).toBeVisible()
  await expect(page.getByText('Unnamed', { exact: true }).last()).toBeVisible()
})

test('a face is tagged by hand, and no picture is sent without consent', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const requestUrls = []
  page.on('request', (request) => requestUrls.push(request.url()))
  await signUp(page, server)
  await page.goto('/memory/new?title=Picnic')
  await addMedia(page, [await createPhotoFile()])
  await expect(page.getByText('1 of 10')).toBeVisible()
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByRole('button', { name: /Picnic/ }).first().click()
  await page.getByRole('button', { name: /^Photo/ }).click()
  await page.getByRole('button', { name: 'More', exact: true }).last().click()
  await page.getByRole('menuitem', { name: 'Tag faces' }).click()

  await drawFaceBox(page)
  await addPersonAsName(page, 'Karl Ekström')

  await expect(page.getByRole('button', { name: 'Name face 1' })).toBeHidden()
  await expect(page.getByText('Karl Ekström', { exact: true }).last()).toBeVisible()
  expect(requestUrls.join()).not.toContain('/faces/detect')
})
