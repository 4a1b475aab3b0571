import { readFile } from 'node:fs/promises'
import { DEMO_LOGINS } from '../dev/demo/seedDemo.js'
import { signUp } from './flows/account.js'
import { printBook } from './flows/books.js'
import { openDrawerEntry } from './flows/navigation.js'
import { openTree } from './flows/trees.js'
import { expect, test } from './support/demoFixtures.js'

async function downloadFile (page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: buttonName }).click()])
  return readFile(await download.path(), 'utf8')
}

test('the exported Family Book has the pages of its preview @book', async ({ browser, openDemoDevice }, testInfo) => {
  const { page } = await openDemoDevice()
  await openTree(page, 'The Lind family')
  await page.getByRole('button', { name: 'Book', exact: true }).click()
  await page.getByRole('button', { name: 'Book options' }).click()
  await page.getByLabel('Title').fill('For Rosa, with love')
  await page.getByRole('button', { name: 'Update the book' }).click()
  await expect(page.frameLocator('[title="Page 1"]').getByRole('heading')).toHaveText('For Rosa, with love')
  await page.getByRole('button', { name: 'Next page' }).click()
  const pageCount = Number((await page.getByText(/^Page 2 of/).textContent()).split(' ').at(-1))

  await page.getByRole('button', { name: 'Export PDF' }).click()
  const { pageTexts, overflowingPageNumbers } = await printBook(browser, await downloadFile(page, 'Save or send'), testInfo.outputPath('book.pdf'))

  expect(pageTexts).toHaveLength(pageCount)
  expect(pageTexts[0]).toContain('For Rosa, with love')
  expect(overflowingPageNumbers).toEqual([])
})

test('a book’s link opens for a member and for nobody else @book', async ({ demoServer, openDemoDevice, openDevice }) => {
  const { page, context } = await openDemoDevice()
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openDrawerEntry(page, 'Books')
  await page.getByRole('button', { name: /^The Lind family/ }).click()
  await page.getByRole('button', { name: 'Share link' }).click()
  await page.getByRole('dialog').getByRole('button', { name: /The Lind family/ }).first().click()
  await expect(page.getByRole('button', { name: 'Open PDF' })).toBeVisible({ timeout: 60_000 })
  const link = await page.evaluate(() => navigator.clipboard.readText())
  expect(link).toMatch(/\/shared-book\/[\da-f-]{36}$/)

  const member = await openDemoDevice(DEMO_LOGINS[1].email)
  await member.page.goto(link)
  expect(await downloadFile(member.page, 'Open PDF')).toContain('Rosa Lind')

  const stranger = await openDevice()
  await signUp(stranger.page, demoServer)
  await stranger.page.goto(link)
  await expect(stranger.page.getByText('You don’t have access')).toBeVisible()
})
