import { importSearchCases } from '../dev/eval/importSearchCases.js'
import { signUpDevice } from '../dev/testing/createTestDevice.js'
import { PASSPHRASE, signIn } from './flows/account.js'
import { goBack } from './flows/people.js'
import { openSearch, typeQuery } from './flows/search.js'
import { expect, test as baseTest } from './support/fixtures.js'

const WALK_COUNT = 80
const LONG_STORY = `${'We rowed on, and the shore went by.\n\n'.repeat(60)}At last we saw the **kingfisher**.`

const test = baseTest.extend({
  /** A device on the Search screen, whose account has a long story and many walks. */
  device: async ({ openDevice, server }, use) => {
    const { account, library, email } = await signUpDevice(server, { passphrase: PASSPHRASE, scryptCost: null })
    const walks = Array.from({ length: WALK_COUNT }, (_, index) => ({ id: library.createId(), title: `Walk number ${index + 1}`, date: String(2020 - index) }))
    await importSearchCases(library, { memories: [...walks, { id: library.createId(), title: 'Down the river', body: LONG_STORY }] })
    await library.sync.synchronize()
    await account.close()

    const device = await openDevice()
    await signIn(device.page, server, { email })
    await expect(device.page.getByRole('button', { name: 'All saved' })).toBeVisible()
    await openSearch(device.page)
    await use(device)
  }
})

async function scrollToResult (page, title) {
  const result = page.getByRole('button', { name: title })
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(result).toBeInViewport({ ratio: 1, timeout: 500 })
  }).toPass()
  return result
}

test('searches offline', async ({ device: { context, page } }) => {
  await context.setOffline(true)

  await typeQuery(page, 'kingfihser')

  await expect(page.getByText('Showing results for kingfisher')).toBeVisible()
})

test('sends no query to any server', async ({ device: { page } }) => {
  const sentTexts = []
  page.on('request', (request) => sentTexts.push(`${request.url()} ${request.postData()}`))

  await typeQuery(page, 'kingfisher')
  await page.getByRole('button', { name: 'Down the river' }).click()
  await expect(page.getByRole('heading', { name: 'Down the river' })).toBeVisible()

  expect(sentTexts.join()).not.toContain('kingfisher')
})

test('scrolls an opened story to the match', async ({ device: { page } }) => {
  await typeQuery(page, 'kingfisher')

  await page.getByRole('button', { name: 'Down the river' }).click()

  await expect(page.getByText('At last we saw the kingfisher.', { exact: true })).toBeInViewport()
})

test('pages to the last result, and returns to it from the memory', async ({ device: { page } }) => {
  await typeQuery(page, 'walk')
  await expect(page.getByRole('button', { name: `Memories ${WALK_COUNT}` })).toBeVisible()
  const lastResult = await scrollToResult(page, `Walk number ${WALK_COUNT}`)

  await lastResult.click()
  await goBack(page)

  await expect(page.getByRole('searchbox')).toHaveValue('walk')
  await expect(lastResult).toBeInViewport()
})
