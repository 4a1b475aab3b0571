import { createImage } from '../../dev/testing/createAssets.js'
import { choosePhotosToImport } from '../flows/faces.js'
import { createPhotoFile } from '../flows/media.js'
import { openDrawerEntry } from '../flows/navigation.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('the face library, the review and the import', async ({ openDemoDevice }) => {
  const { context, page } = await openDemoDevice()
  await openDrawerEntry(page, 'Faces')
  await expect(page.getByRole('button', { name: 'Review faces' })).toBeVisible()
  await captureScreen(page, 'face-library')

  await page.getByRole('button', { name: 'Select', exact: true }).click()
  await page.getByRole('checkbox').first().click()
  await captureScreen(page, 'face-library-selection')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Review faces' }).click()
  await expect(page.getByText('Is this Rosa?')).toBeVisible()
  await captureScreen(page, 'face-review')

  await page.getByRole('button', { name: 'Check each face of Rosa Lind' }).click()
  await expect(page.getByRole('button', { name: 'Take face 1 out' })).toBeVisible()
  await captureScreen(page, 'face-group')

  await page.getByRole('button', { name: 'Face 4', exact: true }).click()
  await page.getByRole('menuitem', { name: 'See the photo' }).click()
  await expect(page.getByRole('button', { name: 'Add a face' })).toBeVisible()
  await captureScreen(page, 'face-photo')

  const colors = ['tan', 'cadetblue', 'rosybrown', 'darkseagreen', 'wheat']
  await choosePhotosToImport(page, await Promise.all(colors.map((background) => createPhotoFile(createImage({ background })))))
  await page.getByLabel('When were they taken?').fill('about 1955')
  await captureScreen(page, 'photo-import')

  await context.setOffline(true)
  await page.getByRole('button', { name: 'Import 5 photos' }).click()
  await expect(page.getByRole('button', { name: 'Allow' })).toBeInViewport()
  await captureScreen(page, 'image-consent')

  await page.getByRole('button', { name: 'Allow' }).click()
  await expect(page.getByRole('progressbar', { name: 'Needs connection' })).toBeVisible()
  await captureScreen(page, 'face-review-offline')
})
