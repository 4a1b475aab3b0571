import { createAccountService } from '../../src/services/account/accountService.js'
import { createNodeAdapters } from '../adapters/nodeAdapters.js'
import { seedChat } from './seedChat.js'
import { seedFaces } from './seedFaces.js'
import { seedFamily } from './seedFamily.js'
import { seedSharing } from './seedSharing.js'
import { seedTree } from './seedTree.js'
import { seedMedia } from './seedMedia.js'

const BACKDATE_MS = 2 * 86_400_000

export const DEMO_PASSPHRASE = 'forty roses by the lake'

/** The first account holds the family. */
export const DEMO_LOGINS = [
  { email: 'maja@example.org', displayName: 'Maja Lind' },
  { email: 'nils@example.org', displayName: 'Nils Lind' },
  { email: 'rosa@example.org', displayName: 'Rosa Lind' }
]

async function createDemoAccount (server, { email, displayName }) {
  const account = createAccountService(createNodeAdapters({ network: { apiUrl: server.url } }), { startsBackgroundWork: false })
  await account.requestCode(email)
  await account.signIn(email, await server.getLatestCode(email))
  await account.setDisplayName(displayName)
  await account.createKeys(DEMO_PASSPHRASE)
  return account
}

/** Home skips the prompt on a day when a memory was added. */
async function backdateMemories ({ records }) {
  const memories = await records.list('memory')
  await records.commit(memories.map(({ id, createdAt }) => ({ entity: 'memory', id, fields: { createdAt: createdAt - BACKDATE_MS } })))
}

/**
 * Creates the demo accounts through the app's own services, so their data is encrypted like anyone's.
 * @param {{ url: string, getLatestCode: (email: string) => string | Promise<string> }} server
 */
export async function seedDemo (server) {
  const accounts = await Promise.all(DEMO_LOGINS.map((login) => createDemoAccount(server, login)))
  const [maja, nils, rosa] = accounts.map((account) => account.getState().library)

  const family = await seedFamily(maja)
  await seedMedia(maja, family)
  await seedFaces(maja, family.personIdsByKey)
  const treeId = await seedTree(maja, family.personIdsByKey)
  await backdateMemories(maja)
  await seedSharing({ maja, nils, rosa }, { ...family, treeId })
  await seedChat({ maja, nils, rosa })

  for (const library of [maja, nils, rosa]) {
    await library.sync.synchronize()
    await library.uploads.uploadQueuedFiles()
  }
  for (const account of accounts) await account.close()
}
