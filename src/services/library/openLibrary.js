import { importAesKey } from '../../crypto/aead.js'
import { createIdDeriver, createRandomId } from '../../crypto/ids.js'
import { createKeyring } from '../../crypto/keyring.js'
import { openDatabase } from '../../storage/database.js'
import { createRecordStore } from '../../storage/recordStore.js'
import { createSettingStore } from '../../storage/settingStore.js'
import { createCollectionSync } from '../../sync/collections/collectionSync.js'
import { openCollectionDirectory } from '../../sync/collections/directory.js'
import { createServerClock } from '../../sync/serverClock.js'
import { createSyncEngine } from '../../sync/syncEngine.js'
import { PROJECTIONS, SERVICE_FACTORIES } from './features.js'

/** @typedef {Awaited<ReturnType<typeof openLibrary>>} Library */

/**
 * Opens a signed-in user's data: the local database, the sync engine, and each service of `features.js` under its name.
 * Nothing runs in the background until `start()`.
 * @param {{ adapters: object, api: object, userId: string, vaultKeyBytes: Uint8Array, databaseKey: string, account: { getUser: Function, refreshUser: Function } }} options
 */
export async function openLibrary ({ adapters, api, account, userId, vaultKeyBytes, databaseKey }) {
  const { crypto } = adapters
  const database = await openDatabase(await adapters.database.open(databaseKey))
  const clock = await createServerClock(database)
  const directory = await openCollectionDirectory(database)
  const library = {
    adapters,
    api,
    account,
    userId,
    database,
    clock,
    directory,
    socket: api.createSocket(),
    keyring: createKeyring({ userId, vaultKey: await importAesKey(crypto, vaultKeyBytes) }),
    records: createRecordStore({ database, userId, getCurrentTime: clock.getCurrentTime, getRole: directory.getRole, projections: PROJECTIONS }),
    createId: () => createRandomId(crypto),
    deriveId: await createIdDeriver(crypto, vaultKeyBytes)
  }
  library.settings = createSettingStore(library)
  library.collectionSync = createCollectionSync(library)
  library.sync = await createSyncEngine(library)
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) library[name] = createService(library)
  const services = [library.sync, ...Object.keys(SERVICE_FACTORIES).map((name) => library[name])]

  return Object.assign(library, {
    start () {
      for (const service of services) service.start?.()
    },

    async close () {
      await Promise.all(services.map((service) => service.stop?.()))
      await database.close()
    }
  })
}
