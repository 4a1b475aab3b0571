import { FAMILY_LINES, createGedcomText } from '../../dev/testing/gedcomFiles.js'
import { CHART_LAYOUTS, generateChart } from '../../server/test/support/charts.js'
import { pickFiles } from './media.js'

// Drawn on import, because the server's first image task blocks SVG decoding in the whole process.
const { jpegBytes } = await generateChart(CHART_LAYOUTS['three generations'])

export async function openImport (page) {
  await page.getByRole('tab', { name: 'People' }).click()
  await page.getByRole('button', { name: 'Import people' }).click()
}

export function pickGedcom (page, text = createGedcomText(FAMILY_LINES)) {
  return pickFiles(page, page.getByRole('button', { name: /GEDCOM file/ }), { name: 'The Ek family.ged', mimeType: 'text/plain', buffer: Buffer.from(text) })
}

/** Gives consent, and picks a chart of eight people. */
export async function pickChart (page) {
  await page.getByRole('button', { name: /Photo of a chart/ }).click()
  await page.getByRole('menuitem', { name: 'Choose a photo' }).click()
  await pickFiles(page, page.getByRole('button', { name: 'Allow', exact: true }), { name: 'chart.jpg', mimeType: 'image/jpeg', buffer: jpegBytes })
  await page.getByText('8 people found').waitFor({ timeout: 60_000 })
}
