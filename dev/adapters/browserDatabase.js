/** SQLite in a worker (dev/public/databaseWorker.js), stored in the origin's private file system. One tab can hold it at a time. */
export function createBrowserDatabase () {
  const worker = new window.Worker('/databaseWorker.js', { type: 'module' })
  const pendingCallsById = new Map()
  let lastCallId = 0
  let workerError = null

  worker.addEventListener('message', ({ data: { id, result, errorMessage } }) => {
    const { resolve, reject } = pendingCallsById.get(id)
    pendingCallsById.delete(id)
    if (errorMessage) reject(new Error(errorMessage))
    else resolve(result)
  })

  worker.addEventListener('error', () => {
    workerError = new Error('databaseWorker.js failed to load; run `npm run prepare:preview`')
    for (const { reject } of pendingCallsById.values()) reject(workerError)
  })

  const callWorker = (method, ...parameters) => new Promise((resolve, reject) => {
    if (workerError) return reject(workerError)
    pendingCallsById.set(++lastCallId, { resolve, reject })
    worker.postMessage({ id: lastCallId, method, parameters })
  })

  return {
    async open () {
      await callWorker('open')
      return {
        exec: (sql) => callWorker('exec', sql),
        all: (sql, parameters) => callWorker('all', sql, parameters),
        close: () => callWorker('close')
      }
    },

    remove: () => callWorker('remove')
  }
}
