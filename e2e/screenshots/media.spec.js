import { addMedia, createPhotoFile } from '../flows/media.js'
import { openPerson } from '../flows/people.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('photos and the viewer', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openPerson(page, 'Rosa Lind')
  await page.getByRole('tab', { name: 'Photos' }).click()
  await expect(page.getByRole('button', { name: 'From the steps' }).locator('img')).toBeVisible()
  await captureScreen(page, 'person-photos')

  await page.getByRole('button', { name: 'From the steps' }).click()
  await expect(page.getByRole('img', { name: 'From the steps' })).toBeInViewport()
  await captureScreen(page, 'viewer')

  await page.getByRole('img', { name: 'From the steps' }).dblclick()
  await captureScreen(page, 'viewer-zoomed')

  await page.getByRole('button', { name: 'More' }).click()
  await page.getByRole('menuitem', { name: 'Open its memory' }).click()
  await expect(page.getByText('The ice was still on the lake')).toBeVisible()
  await captureScreen(page, 'memory-photos')

  await page.getByRole('button', { name: 'Edit memory' }).click()
  await page.getByRole('button', { name: 'Record', exact: true }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'memory-editor-media')

  await page.getByRole('button', { name: 'Record', exact: true }).click()
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/)
  await captureScreen(page, 'recorder')
})

test('the upload queue', async ({ openDemoDevice }) => {
  const { context, page } = await openDemoDevice()
  await page.goto('/memory/new?title=Picnic')
  await expect(page.getByLabel('Title')).toBeVisible()
  await context.setOffline(true)
  await addMedia(page, [await createPhotoFile()])
  await expect(page.getByText('1 of 10')).toBeVisible()
  await page.getByRole('button', { name: 'Save', exact: true }).click()

  await page.getByRole('button', { name: 'Offline', exact: true }).click()
  await expect(page.getByText('Waiting to upload')).toBeVisible()
  await captureScreen(page, 'upload-queue')
})
