import { readFileSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { enterCode, requestCode, signUp } from './flows/account.js'
import { answerDialog, openDrawerEntry } from './flows/navigation.js'
import { addPerson } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

async function openSetting ({ openDevice, server }, label) {
  const { page } = await openDevice()
  const { email } = await signUp(page, server)
  await addPerson(page, { name: 'Rosa Lind' })
  await openDrawerEntry(page, 'Settings')
  await page.getByRole('button', { name: label }).click()
  return { page, email }
}

test('the export is a ZIP with the records', { tag: '@export' }, async ({ openDevice, server }) => {
  const { page } = await openSetting({ openDevice, server }, 'Export everything')

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Create the export' }).click()])

  const entries = unzipSync(readFileSync(await download.path()))
  expect(JSON.parse(strFromU8(entries['records/person.json']))).toMatchObject([{ name: 'Rosa Lind' }])
})

test('after deletion the address starts a new account', { tag: '@account-deletion' }, async ({ openDevice, server }) => {
  const { page, email } = await openSetting({ openDevice, server }, 'Delete account')
  await page.getByRole('button', { name: 'Send me a code' }).click()
  await expect(page.getByLabel('Six-digit code')).toBeVisible()
  await enterCode(page, server, email)

  await answerDialog(page, 'Delete everything')

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible()
  await requestCode(page, email)
  await enterCode(page, server, email)
  await expect(page.getByLabel('Your name')).toBeVisible()
})
