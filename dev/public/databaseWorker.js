// Metro cannot bundle sqlite-wasm, so `npm run prepare:preview` copies it to ./sqlite/.
import initializeSqlite from './sqlite/index.mjs'

const DATABASE_PATH = '/kinleaf.db'

// Only the access handle pool is used. The other OPFS back ends need cross-origin isolation, and warn without it.
globalThis.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } }

const sqlitePromise = initializeSqlite()
let database = null

const getPool = async () => (await sqlitePromise).installOpfsSAHPoolVfs({ forceReinitIfPreviouslyFailed: true })

const METHODS = {
  async open () {
    const { OpfsSAHPoolDb } = await getPool()
    database ??= new OpfsSAHPoolDb(DATABASE_PATH)
  },

  exec (sql) {
    database.exec(sql)
  },

  all: (sql, parameters) => database.selectObjects(sql, parameters.length > 0 ? parameters : undefined),

  close () {
    database?.close()
    database = null
  },

  async remove () {
    METHODS.close()
    await (await getPool()).wipeFiles()
  }
}

globalThis.addEventListener('message', async ({ data: { id, method, parameters } }) => {
  try {
    globalThis.postMessage({ id, result: await METHODS[method](...parameters) })
  } catch (error) {
    globalThis.postMessage({ id, errorMessage: error.message })
  }
})
