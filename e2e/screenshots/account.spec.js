import { createEmail, createPassphrase, enterCode, enterName, PASSPHRASE, requestCode, waitForHome } from '../flows/account.js'
import { answerDialog, openDrawerEntry } from '../flows/navigation.js'
import { expect, test } from '../support/fixtures.js'
import { captureScreen } from './captureScreen.js'

test('welcome and sign-in', async ({ openDevice }) => {
  const { context, page } = await openDevice()
  await page.goto('/')
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible()
  await captureScreen(page, 'welcome')

  await page.getByRole('button', { name: 'Continue with e-mail' }).click()
  await page.getByLabel('E-mail address').fill(createEmail())
  await captureScreen(page, 'sign-in')

  await context.setOffline(true)
  await page.getByRole('button', { name: 'Send me a code' }).click()
  await expect(page.getByText('We can’t reach Kinleaf.')).toBeVisible()
  await captureScreen(page, 'sign-in-offline')

  await context.setOffline(false)
  await page.getByRole('button', { name: 'Send me a code' }).click()
  await page.getByLabel('Six-digit code').fill('123456')
  await expect(page.getByText('That code isn’t right.')).toBeVisible()
  await captureScreen(page, 'sign-in-wrong-code')
})

test('first run, settings and unlock', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const email = createEmail()
  await requestCode(page, email)
  await enterCode(page, server, email)
  await expect(page.getByLabel('Your name')).toBeVisible()
  await captureScreen(page, 'your-name')

  await enterName(page, 'Maja Lind')
  await page.getByLabel('Recovery passphrase').fill(PASSPHRASE)
  await expect(page.getByText('Strong', { exact: true })).toBeVisible()
  await captureScreen(page, 'create-passphrase')

  await createPassphrase(page)
  await waitForHome(page)
  await openDrawerEntry(page, 'Settings')
  await expect(page.getByRole('button', { name: 'Sync All saved' })).toBeVisible()
  await captureScreen(page, 'settings')

  await page.getByRole('button', { name: 'Open menu' }).click()
  await captureScreen(page, 'drawer')

  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Sync All saved' }).click()
  await expect(page.getByRole('heading', { name: 'All saved' })).toBeVisible()
  await captureScreen(page, 'sync-saved')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await captureScreen(page, 'sign-out')

  await answerDialog(page, 'Sign out')
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible()
  await requestCode(page, email)
  await enterCode(page, server, email)
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible()
  await captureScreen(page, 'unlock')
})

test('start-up failure', async ({ openDevice }) => {
  const { context, page } = await openDevice()
  await context.addInitScript(() => window.localStorage.setItem('keyStore:session', 'not JSON'))
  await page.goto('/')
  await expect(page.getByText('Kinleaf couldn’t open')).toBeVisible()
  await captureScreen(page, 'start-up-failure')
})
