import { TEST_PASSPHRASE, signUpDevice } from '../dev/testing/createTestDevice.js'
import { addMember, synchronizeAll } from '../dev/testing/sharing.js'
import { decryptRecord } from '../src/crypto/recordEnvelope.js'
import { signIn, signUp } from './flows/account.js'
import { collectConsoleProblems } from './flows/consoleProblems.js'
import { answerDialog, openDrawerEntry } from './flows/navigation.js'
import { openTab } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

/** Returns a real account with a device in Node, which arranges data, and `openPage` for a device in the browser. */
async function createUser ({ openDevice, server }, displayName) {
  const { library, email } = await signUpDevice(server, { displayName, scryptCost: 2 ** 17 })
  async function openPage () {
    const { page } = await openDevice()
    await library.sync.synchronize()
    await signIn(page, server, { email, passphrase: TEST_PASSPHRASE })
    await expect(page.getByRole('button', { name: /All saved|Only you can read/ })).toBeVisible()
    return page
  }
  return { library, email, openPage }
}

async function shareCollection (fixtures) {
  const [maja, nils] = await Promise.all([createUser(fixtures, 'Maja Lind'), createUser(fixtures, 'Nils Lind')])
  const memoryId = await maja.library.memories.saveMemory({ title: 'Picnic', body: 'The wasps came too.' })
  const collectionId = await maja.library.collections.createCollection({ name: 'Summers' })
  await maja.library.collections.addMemories(collectionId, [memoryId])
  const postId = await maja.library.threads.createPost(collectionId, { body: 'Which summer was this?', memoryId })
  await addMember(maja.library, collectionId, nils.library, 'viewer')
  await synchronizeAll(maja.library, nils.library)
  return { maja, nils, collectionId, postId }
}

test('a viewer sees no edit controls, and can comment', { tag: '@acceptance-9' }, async ({ openDevice, server }) => {
  const { maja, nils, postId } = await shareCollection({ openDevice, server })
  const page = await nils.openPage()
  await openTab(page, 'Shared')

  await page.getByRole('button', { name: 'Picnic' }).click()
  await expect(page.getByRole('heading', { name: 'Picnic' })).toBeVisible()
  await expect(page.getByRole('button', { name: /Edit memory|More/ })).toHaveCount(0)

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Add a comment' }).click()
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('1987, I think')
  await page.getByRole('button', { name: 'Send' }).click()
  await expect.poll(async () => {
    await maja.library.sync.synchronize()
    return (await maja.library.threads.getPost(postId)).comments
  }).toMatchObject([{ body: '1987, I think', author: { name: 'Nils Lind' } }])
})

test('a removed member loses the collection, and their key fails on a new post', { tag: '@acceptance-10' }, async ({ openDevice, server }) => {
  const { maja, nils, collectionId, postId } = await shareCollection({ openDevice, server })
  const oldKey = nils.library.keyring.getKey(collectionId, 1)
  const [ownerPage, memberPage] = [await maja.openPage(), await nils.openPage()]
  await memberPage.goto(`/collection/${collectionId}`)
  await expect(memberPage.getByText('Picnic')).toBeVisible()

  await ownerPage.goto(`/collection/${collectionId}/members`)
  await ownerPage.getByRole('button', { name: 'Nils Lind' }).click()
  await ownerPage.getByRole('menuitem', { name: 'Remove' }).click()
  await answerDialog(ownerPage, 'Remove')
  await expect(ownerPage.getByText('Nils Lind was removed')).toBeVisible()
  await ownerPage.goto(`/post/new?collectionId=${collectionId}`)
  await ownerPage.getByLabel('Your post').fill('Just us now')
  await ownerPage.getByRole('button', { name: 'Post', exact: true }).click()
  await memberPage.reload()

  await expect(memberPage.getByText('You don’t have access')).toBeVisible()
  const findNewPost = async () => (await maja.library.api.sync.getChanges({ collectionId })).records.find(({ entity, id }) => entity === 'post' && id !== postId)
  await expect.poll(findNewPost).toMatchObject({ keyVersion: 2 })
  const oldKeyring = { ...nils.library.keyring, getKey: () => oldKey }
  await expect(decryptRecord(nils.library.adapters.crypto, oldKeyring, await findNewPost())).rejects.toMatchObject({ code: 'decryption_failed' })
})

test('an owner creates a collection and invites someone, who joins Kinleaf and accepts', async ({ openDevice, server }) => {
  const maja = await createUser({ openDevice, server }, 'Maja Lind')
  await maja.library.memories.saveMemory({ title: 'Picnic' })
  const page = await maja.openPage()
  const consoleProblems = collectConsoleProblems(page)
  const email = `rosa.${maja.email}`
  await openDrawerEntry(page, 'Collections')
  await page.getByRole('button', { name: 'Create a collection' }).click()
  await page.getByLabel('Name').fill('Summers')
  await page.getByRole('button', { name: 'Create', exact: true }).click()
  await page.getByRole('button', { name: 'Add memories' }).click()
  await page.getByRole('checkbox', { name: 'Picnic' }).click()
  await page.getByRole('button', { name: 'Add 1 memory' }).click()
  await page.getByRole('button', { name: 'Members' }).click()
  await page.getByRole('button', { name: 'Invite someone' }).click()
  await page.getByLabel('E-mail address').fill(email)
  await page.getByRole('button', { name: 'Send invitation' }).click()
  await expect(page.getByText('hasn’t joined Kinleaf yet')).toBeVisible()

  const { page: inviteePage } = await openDevice()
  await signUp(inviteePage, server, { email, name: 'Rosa Lind' })
  await openTab(inviteePage, 'Shared')
  await expect(inviteePage.getByText('Maja Lind invited you')).toBeVisible()
  await page.reload()
  await inviteePage.getByRole('button', { name: 'Accept' }).click()

  await openTab(inviteePage, 'Home')
  await expect(inviteePage.getByRole('button', { name: /Picnic.*Summers/ })).toBeVisible()
  expect(consoleProblems).toEqual([])
})
