import { savePeopleWithPortraits } from '../dev/testing/chat.js'
import { TEST_PASSPHRASE, signUpDevice } from '../dev/testing/createTestDevice.js'
import { signIn } from './flows/account.js'
import { playMatch } from './flows/game.js'
import { openDrawerEntry } from './flows/navigation.js'
import { expect, test } from './support/fixtures.js'

const NAMES = ['Rosa', 'Erik', 'Karl', 'Ida', 'Leo', 'Ingrid', 'Sven', 'Elsa', 'Otto', 'Vera'].map((name) => `${name} Berg`)

/** Returns a real account with a `library` in Node, which arranges data, and a signed-in `page`. */
async function createUser ({ openDevice, server }, displayName, names = []) {
  const { library, email } = await signUpDevice(server, { displayName, scryptCost: 2 ** 17 })
  await savePeopleWithPortraits(library, names)
  await library.sync.synchronize()
  await library.uploads.uploadQueuedFiles()
  const { context, page } = await openDevice()
  await signIn(page, server, { email, passphrase: TEST_PASSPHRASE })
  await expect(page.getByRole('button', { name: /All saved|Only you can read/ })).toBeVisible()
  return { library, email, context, page }
}

async function chooseAddress (page, email) {
  await page.getByLabel('Name or e-mail address').fill(email)
  await page.getByRole('radio', { name: email }).click()
}

async function acceptRequest (page) {
  await page.getByRole('button', { name: 'Open menu' }).click()
  await page.getByRole('button', { name: 'Chats, 1 unread', exact: true }).click()
  await page.getByRole('button', { name: 'Wants to message you' }).click()
  await page.getByRole('button', { name: 'Accept' }).click()
}

test('two users play the same ten faces, and see both scores', { tag: '@acceptance-12' }, async ({ openDevice, server }) => {
  const [maja, nils] = await Promise.all([createUser({ openDevice, server }, 'Maja Lind', NAMES), createUser({ openDevice, server }, 'Nils Lind')])
  await openDrawerEntry(maja.page, 'Game')
  await maja.page.getByRole('button', { name: 'Challenge a friend' }).click()
  await chooseAddress(maja.page, nils.email)
  await maja.page.getByRole('button', { name: 'Send challenge' }).click()
  await maja.page.getByRole('button', { name: 'Start', exact: true }).click()
  await maja.library.sync.synchronize()
  const [{ challenge: { rounds } }] = await maja.library.records.list('message')
  const hostPictureUris = await playMatch(maja.page, (index) => rounds[index].name)

  await acceptRequest(nils.page)
  await nils.page.getByRole('button', { name: 'Play', exact: true }).click()
  await nils.page.getByRole('button', { name: 'Start', exact: true }).click()
  const friendPictureUris = await playMatch(nils.page, (index) => rounds[index].choices.find((name) => (name === rounds[index].name) === (index < 7)))

  expect(new Set(hostPictureUris).size).toBe(10)
  expect(friendPictureUris).toEqual(hostPictureUris)
  for (const name of ['You: 10 of 10', 'Nils Lind: 7 of 10']) await expect(maja.page.getByRole('group', { name })).toBeVisible()
  for (const name of ['You: 7 of 10', 'Maja Lind: 10 of 10']) await expect(nils.page.getByRole('group', { name })).toBeVisible()
})

test('a reconnection brings the missed message and keeps the draft', async ({ openDevice, server }) => {
  const [maja, nils] = await Promise.all(['Maja Lind', 'Nils Lind'].map((name) => createUser({ openDevice, server }, name)))
  await openDrawerEntry(maja.page, 'Chats')
  await maja.page.getByRole('button', { name: 'Start a chat' }).click()
  await chooseAddress(maja.page, nils.email)
  await maja.page.getByRole('button', { name: 'Start chat' }).click()
  await acceptRequest(nils.page)
  await nils.page.getByRole('textbox', { name: 'Message' }).fill('Half a thought')

  await nils.context.setOffline(true)
  await expect(nils.page.getByRole('button', { name: 'Send' })).toBeDisabled()
  await maja.page.getByRole('textbox', { name: 'Message' }).fill('Coffee at three?')
  await maja.page.getByRole('button', { name: 'Send' }).click()
  await nils.context.setOffline(false)

  await expect(nils.page.getByText('Coffee at three?').last()).toBeVisible()
  await nils.page.getByRole('button', { name: 'Send' }).click()
  await expect(maja.page.getByText('Half a thought').last()).toBeVisible()
})
