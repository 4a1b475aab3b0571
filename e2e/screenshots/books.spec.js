import { openDrawerEntry } from '../flows/navigation.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('the demo books', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  const pressButton = (name) => page.getByRole('button', { name }).first().click()
  const waitForPage = (number) => expect(page.frameLocator(`[title="Page ${number}"]`).locator('.page')).toBeVisible()
  await openDrawerEntry(page, 'Books')
  await expect(page.getByText('Ready to make')).toBeVisible()
  await captureScreen(page, 'books')

  await pressButton(/^The Lind family · From your tree/)
  await waitForPage(1)
  await captureScreen(page, 'book-cover')

  for (let number = 2; number <= 6; number++) {
    await pressButton('Next page')
    await waitForPage(number)
  }
  await captureScreen(page, 'book-page')

  await pressButton('Book options')
  await expect(page.getByLabel('Title')).toBeInViewport()
  await captureScreen(page, 'book-options')
  await pressButton('Leave something out')
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport()
  await captureScreen(page, 'book-exclusions')
  await pressButton('Done')
  await pressButton('Update the book')

  await pressButton('Share link')
  await expect(page.getByText('New collection')).toBeInViewport()
  await captureScreen(page, 'book-share')
  await pressButton('New collection')
  await expect(page.getByRole('button', { name: 'Open PDF' })).toBeVisible({ timeout: 60_000 })
  await captureScreen(page, 'book-shared')
})
