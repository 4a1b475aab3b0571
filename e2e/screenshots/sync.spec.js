import { signIn, signUp } from '../flows/account.js'
import { answerDialog } from '../flows/navigation.js'
import { addPerson, goBack, openPerson } from '../flows/people.js'
import { expect, test } from '../support/fixtures.js'
import { captureScreen } from './captureScreen.js'

async function editPerson (page, name, { nickname, birthPlace }) {
  await openPerson(page, name)
  await page.getByRole('button', { name: 'Edit person' }).click()
  await page.getByLabel('Nickname').fill(nickname)
  await page.getByLabel('Place of birth').fill(birthPlace)
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await goBack(page)
}

test('offline queue and other version', async ({ openDevice, server }) => {
  const { context, page } = await openDevice()
  const { page: otherPage } = await openDevice()
  const account = await signUp(page, server)
  await addPerson(page, { name: 'Rosa Lind' })
  await signIn(otherPage, server, account)

  await context.setOffline(true)
  await editPerson(page, 'Rosa Lind', { nickname: 'Rosie', birthPlace: 'Røsvik' })
  await addPerson(page, { name: 'Erik Lind' })
  await captureScreen(page, 'sync-banner-offline')

  await page.getByRole('button', { name: 'Offline. 2 changes will sync later.' }).click()
  await expect(page.getByText('Waiting to sync')).toBeVisible()
  await captureScreen(page, 'sync-queue')

  await editPerson(otherPage, 'Rosa Lind', { nickname: 'Mormor', birthPlace: 'Røsvik, Nordland' })
  await otherPage.getByRole('tab', { name: 'Home' }).click()
  await expect(otherPage.getByRole('button', { name: 'All saved' })).toBeVisible()
  await context.setOffline(false)
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible()
  await captureScreen(page, 'sync-other-version')

  await page.getByRole('button', { name: 'Restore' }).click()
  await answerDialog(page, 'Restore')
  await expect(page.getByText('Other version restored.')).toBeVisible()
  await captureScreen(page, 'sync-restored')
})

test('ended session', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await page.route(`${server.url}/sync`, (route) => route.fulfill({ status: 401, json: { code: 'unauthorized' } }))
  await addPerson(page, { name: 'Rosa Lind' })
  await expect(page.getByRole('button', { name: 'Sign in again to keep syncing.' })).toBeVisible()
  await captureScreen(page, 'sync-banner-sign-in')

  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible()
  await captureScreen(page, 'renew-session')
})
