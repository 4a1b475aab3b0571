import { createEmail, enterCode, enterPassphrase, requestCode, signUp, waitForHome } from './flows/account.js'
import { collectConsoleProblems } from './flows/consoleProblems.js'
import { answerDialog, openDrawerEntry } from './flows/navigation.js'
import { expect, test } from './support/fixtures.js'

test('signs up, reloads and signs out without a console error or warning', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const consoleProblems = collectConsoleProblems(page)

  await signUp(page, server)
  await page.reload()
  await waitForHome(page)
  await openDrawerEntry(page, 'Settings')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await answerDialog(page, 'Sign out')

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible()
  expect(consoleProblems).toEqual([])
})

test('signs in with a resent code after a wrong one', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const email = createEmail()
  await requestCode(page, email)

  await page.getByLabel('Six-digit code').fill(await server.getLatestCode(email) === '000000' ? '111111' : '000000')
  await expect(page.getByText('That code isn’t right.')).toBeVisible()
  await page.getByRole('button', { name: 'Send a new code' }).click()
  await expect(page.getByText('A new code is on its way.')).toBeVisible()
  await enterCode(page, server, email)

  await expect(page.getByLabel('Your name')).toBeVisible()
})

test('unlocks a second device only with the right passphrase', async ({ openDevice, server }) => {
  const { email } = await signUp((await openDevice()).page, server)
  const { page } = await openDevice()
  await requestCode(page, email)
  await enterCode(page, server, email)

  await enterPassphrase(page, 'not the right passphrase')
  await expect(page.getByText('That passphrase isn’t right.')).toBeVisible({ timeout: 60_000 })
  await enterPassphrase(page)

  await waitForHome(page)
})

test('sends a signed-out visitor from a deep link to Welcome', async ({ openDevice }) => {
  const { page } = await openDevice()

  await page.goto('/sync')

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible()
})

test('asks before an edited name is discarded', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server, { name: 'Maja Lind' })
  await openDrawerEntry(page, 'Settings')
  await page.getByRole('button', { name: /Maja Lind/ }).click()
  await page.getByLabel('Your name').fill('Maja Berg')

  await page.getByRole('button', { name: 'Close', exact: true }).click()
  await answerDialog(page, 'Keep editing')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('button', { name: /Maja Berg/ })).toBeVisible()
})
