import { readFile } from 'node:fs/promises'
import { signUp } from './flows/account.js'
import { openImport, pickChart, pickGedcom } from './flows/imports.js'
import { expect, test } from './support/fixtures.js'

test('a GEDCOM file becomes a tree, which exports without private notes', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openImport(page)
  await pickGedcom(page)
  await page.getByRole('button', { name: 'Import 4 people' }).click()
  await page.getByRole('button', { name: 'Open the tree' }).click()
  await page.getByRole('button', { name: 'Tree options' }).click()
  await page.getByRole('menuitem', { name: 'Export as GEDCOM' }).click()
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('menuitem', { name: 'Export without my notes' }).click()])

  const text = await readFile(await download.path(), 'utf8')
  expect(text).toContain('1 NAME Britta /Ek/')
  expect(text).not.toContain('Kept bees')
})

test('contacts come in from the empty Home', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await page.getByRole('button', { name: 'Import from contacts' }).click()
  await page.getByRole('checkbox', { name: /Astrid Holm/ }).click()
  await page.getByRole('button', { name: 'Import 1 person' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(page.getByRole('button', { name: /Astrid/ })).toBeVisible()
})

test('a name that was read from a chart is corrected over the photo', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openImport(page)
  await pickChart(page)
  await page.getByRole('button', { name: 'Karl Lind, in the photo' }).click()
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Kårl Lind')
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.getByRole('button', { name: 'Import 8 people' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(page.getByRole('button', { name: /Kårl Lind/ })).toBeVisible()
})

test('chart reading needs a connection', async ({ openDevice, server }) => {
  const { context, page } = await openDevice()
  await signUp(page, server)
  await openImport(page)
  await context.setOffline(true)
  await expect(page.getByRole('button', { name: /Needs connection/ })).toBeDisabled()
})
