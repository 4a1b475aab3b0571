import { signUp } from '../flows/account.js'
import { openDrawerEntry } from '../flows/navigation.js'
import { openTab } from '../flows/people.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('the feed and a thread', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openTab(page, 'Shared')
  await expect(page.getByText('Found these behind the bookcase')).toBeVisible()
  await captureScreen(page, 'shared')

  await page.getByRole('button', { name: 'Father had just painted' }).click()
  await page.getByRole('button', { name: 'Reply to Rosa Lind' }).click()
  await captureScreen(page, 'thread')

  await page.goto('/post/new')
  await expect(page.getByLabel('Your post')).toBeVisible()
  await captureScreen(page, 'post-editor')
})

test('collections and members', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openDrawerEntry(page, 'Collections')
  await expect(page.getByText('10 memories')).toBeVisible()
  await captureScreen(page, 'collections')

  await page.getByRole('button', { name: 'Summers at the lake' }).click()
  await expect(page.getByRole('button', { name: 'The bicycle comes up' })).toBeVisible()
  await captureScreen(page, 'collection')

  await page.getByRole('button', { name: 'Members', exact: true }).click()
  await expect(page.getByText('Maja Lind (you)')).toBeVisible()
  await captureScreen(page, 'members')

  await page.getByRole('button', { name: 'Nils Lind' }).click()
  await page.getByRole('menuitem', { name: 'Compare security code' }).click()
  await expect(page.getByText(/\d{5}\s+\d{5}/)).toBeVisible()
  await captureScreen(page, 'members-security-code')

  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByRole('button', { name: 'Invite someone' }).click()
  await expect(page.getByText('Members will see')).toBeVisible()
  await captureScreen(page, 'members-invite')
})

test('nothing shared', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openTab(page, 'Shared')
  await captureScreen(page, 'shared-empty')

  await page.goto('/collection/unknown')
  await expect(page.getByText('You don’t have access')).toBeVisible()
  await captureScreen(page, 'collection-no-access')
})
