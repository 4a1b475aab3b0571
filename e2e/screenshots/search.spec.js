import { signUp } from '../flows/account.js'
import { goBack } from '../flows/people.js'
import { openSearch, typeQuery } from '../flows/search.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('search in an empty library', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openSearch(page)
  await expect(page.getByText('Find anyone, or any story')).toBeVisible()
  await captureScreen(page, 'search-empty')
})

test('search', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openSearch(page)
  for (const queryText of ['meals with rosa', 'rose garden']) {
    await typeQuery(page, queryText)
    await page.keyboard.press('Enter')
  }
  await page.getByRole('button', { name: 'Clear search' }).click()
  await expect(page.getByText('Recent searches')).toBeVisible()
  await captureScreen(page, 'search-start')

  await typeQuery(page, 'ros')
  await expect(page.getByRole('heading', { name: 'Memories' })).toBeVisible()
  await captureScreen(page, 'search-results')

  await typeQuery(page, 'ingird')
  await expect(page.getByText('Showing results for Ingrid')).toBeVisible()
  await captureScreen(page, 'search-typo')

  await typeQuery(page, 'flour')
  await page.getByRole('button', { name: 'Carmen’s empanada' }).click()
  await expect(page.getByRole('button', { name: 'Edit memory' })).toBeVisible()
  await captureScreen(page, 'search-match')

  await goBack(page)
  await page.getByRole('button', { name: 'Filter by year' }).click()
  await expect(page.getByLabel('From year')).toBeInViewport()
  await captureScreen(page, 'search-years')

  await page.getByRole('button', { name: '1970s' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await typeQuery(page, 'greta holm')
  await expect(page.getByText('Nothing for “greta holm”')).toBeVisible()
  await captureScreen(page, 'search-no-results')
})
