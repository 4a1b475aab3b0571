import { signUp } from '../flows/account.js'
import { openImport, pickChart, pickGedcom } from '../flows/imports.js'
import { test } from '../support/fixtures.js'
import { captureScreen } from './captureScreen.js'

test('imports', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click()
  await signUp(page, server)
  await openImport(page)
  await pickGedcom(page, 'not a tree')
  await page.getByText('This isn’t a GEDCOM file').waitFor()
  await captureScreen(page, 'import-sources')

  await pickGedcom(page)
  await page.getByRole('tab', { name: 'Links' }).click()
  await captureScreen(page, 'import-links')
  await page.getByRole('tab', { name: /Report/ }).click()
  await captureScreen(page, 'import-report')
  await pressButton('Import 4 people')
  await page.getByText('Import finished').waitFor()
  await captureScreen(page, 'import-finished')

  await pressButton('Done')
  await pressButton('Import people')
  await pickGedcom(page)
  await page.getByText('4 people found').waitFor()
  await captureScreen(page, 'import-matches')
  await pressButton('Correct Signe Ek')
  await captureScreen(page, 'import-correction')

  await page.goto('/import?source=contacts')
  await page.getByRole('checkbox', { name: /Astrid Holm/ }).click()
  await captureScreen(page, 'import-contacts')
})

test('chart import', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openImport(page)
  await pickChart(page)
  await captureScreen(page, 'import-chart')
})
