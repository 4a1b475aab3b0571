import { createImage } from '../../dev/testing/createAssets.js'

/** Returns a JPEG for `pickFiles`. */
export async function createPhotoFile (image = createImage()) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() }
}

/** Presses `button`, and answers the picker that it opens with `files`. */
export async function pickFiles (page, button, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
  await fileChooser.setFiles(files)
}

/** Adds `files` in the memory editor. */
export async function addMedia (page, files) {
  await page.getByRole('button', { name: 'Photo or video' }).click()
  await pickFiles(page, page.getByRole('menuitem', { name: 'Choose photos or videos' }), files)
}
