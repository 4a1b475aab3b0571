import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { createPhotoFile, pickFiles } from './media.js'

/** Returns the right part of one of face-api's sample photos, from `leftFraction` of its width, for `pickFiles`. */
export async function createSamplePhotoFile (name, leftFraction = 0) {
  const image = sharp(await readFile(`server/node_modules/@vladmandic/face-api/demo/${name}.jpg`))
  const { width, height } = await image.metadata()
  const left = Math.round(leftFraction * width)
  return createPhotoFile(image.extract({ left, top: 0, width: width - left, height }))
}

export async function choosePhotosToImport (page, files) {
  await page.goto('/faces/import')
  await pickFiles(page, page.getByRole('button', { name: 'Choose photos' }), files)
}

/** Answers "Who is this?" with a new person. */
export async function addPersonAsName (page, name) {
  await page.getByRole('dialog').getByLabel('Find a person').fill(name)
  await page.getByRole('button', { name: `Add “${name}”` }).click()
}

/** Drags a box across the middle of the photo. */
export async function drawFaceBox (page) {
  await page.getByRole('button', { name: 'Add a face' }).click()
  const { x, y, width, height } = await page.getByLabel('Drawing area').boundingBox()
  await page.mouse.move(x + 0.4 * width, y + 0.2 * height)
  await page.mouse.down()
  await page.mouse.move(x + 0.6 * width, y + 0.5 * height, { steps: 12 })
  await page.mouse.up()
}
