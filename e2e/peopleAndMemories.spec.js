import { unlockDevice } from '../dev/testing/createTestDevice.js'
import { signIn, signUp } from './flows/account.js'
import { collectConsoleProblems } from './flows/consoleProblems.js'
import { addPerson, openPerson } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

const ROSA = { name: 'Rosa Lind', birthDate: '1950-03-12' }

async function searchFor (page, queryText) {
  await page.getByRole('button', { name: 'Search', exact: true }).click()
  await page.getByRole('searchbox').fill(queryText)
}

test('a new account opens on an empty Home', { tag: '@acceptance-1' }, async ({ openDevice, server }) => {
  const { page } = await openDevice()

  await signUp(page, server)

  await expect(page.getByRole('heading')).toHaveText(['Welcome, Maja', 'Add your first person'])
})

test('a new person appears in People and is found by "ros"', { tag: '@acceptance-2' }, async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)

  await addPerson(page, ROSA)
  await expect(page.getByRole('button', { name: 'Rosa Lind Born 1950' })).toBeVisible()
  await searchFor(page, 'ros')

  await expect(page.getByRole('button', { name: 'Rosa Lind Born 1950' })).toBeVisible()
})

test('three taps put a meal on the timeline, dated today', { tag: '@acceptance-3' }, async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const consoleProblems = collectConsoleProblems(page)
  await signUp(page, server)
  await addPerson(page, ROSA)
  await page.getByRole('button', { name: 'Keep a memory' }).click()

  await page.getByRole('radio', { name: 'Meal' }).click()
  await page.getByRole('checkbox', { name: 'Rosa Lind' }).click()
  await page.getByRole('button', { name: 'Save meal with Rosa' }).click()

  await openPerson(page, 'Rosa Lind')
  await expect(page.getByRole('button', { name: 'Meal with Rosa' })).toContainText('Today')
  expect(consoleProblems).toEqual([])
})

test('a memory saved offline reaches the server when the network returns', { tag: '@acceptance-4' }, async ({ openDevice, server }) => {
  const { context, page } = await openDevice()
  const { email, passphrase } = await signUp(page, server)
  await context.setOffline(true)
  await page.getByRole('button', { name: 'Keep a memory' }).click()
  await page.getByLabel('Add a few words').fill('Written on the plane')
  await page.getByRole('button', { name: 'Save moment' }).click()
  await expect(page.getByRole('button', { name: 'Written on the plane' })).toBeVisible()
  await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible()

  await context.setOffline(false)

  await expect(page.getByRole('button', { name: 'All saved' })).toBeVisible()
  const { library } = await unlockDevice(server, { email, passphrase, scryptCost: 2 ** 17 })
  await library.sync.synchronize()
  expect(await library.memories.listMemories()).toMatchObject([{ body: 'Written on the plane' }])
})

test('a second device unlocks with the passphrase and finds "ros"', async ({ openDevice, server }) => {
  const { page: firstPage } = await openDevice()
  const login = await signUp(firstPage, server)
  await addPerson(firstPage, ROSA)
  const { page } = await openDevice()

  await signIn(page, server, login)
  await searchFor(page, 'ros')

  await expect(page.getByRole('button', { name: 'Rosa Lind Born 1950' })).toBeVisible()
})
