import { fork } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import pLimit from 'p-limit'

// Jest and Playwright run in the repository root, and Jest has no import.meta.
const ENTRY_PATH = resolve('server/dev/childProcess.js')

/**
 * Starts the real server on a temporary database, in a child process because Jest cannot load its ES module dependencies.
 * @param {{ databaseUrl?: string, dumpPath?: string, mediaDirectory?: string }} [options] See `startDevServer`.
 * @returns {Promise<{ url: string, databaseUrl: string, mediaDirectory: string, getLatestCode: (email: string) => Promise<string>, setLoginClaims: (claims: object) => Promise<void>, getLog: () => Promise<string>, kill: () => void, close: () => Promise<void> }>}
 */
export async function startRealServer (options = {}) {
  const child = fork(ENTRY_PATH, [JSON.stringify(options)], { execArgv: [] })
  const exitPromise = once(child, 'exit')
  const enqueue = pLimit(1)

  async function receiveMessage () {
    const [message] = await Promise.race([
      once(child, 'message'),
      exitPromise.then(([exitCode]) => { throw new Error(`${ENTRY_PATH} exited with code ${exitCode}; see its output above`) })
    ])
    return message
  }

  const callMethod = (methodName, argument) => enqueue(async () => {
    child.send({ methodName, argument })
    return (await receiveMessage()).value
  })

  return {
    ...await receiveMessage(),
    getLatestCode: (email) => callMethod('getLatestCode', email),
    setLoginClaims: (claims) => callMethod('setLoginClaims', claims),
    getLog: () => callMethod('getLog'),
    kill: () => child.kill('SIGKILL'),

    async close () {
      if (child.connected) child.disconnect()
      await exitPromise
    }
  }
}
