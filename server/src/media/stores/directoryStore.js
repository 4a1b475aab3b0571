import { createWriteStream } from 'node:fs'
import { mkdir, open, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'

/** @returns {import('./index.js').FileStore} */
export function createDirectoryStore (rootDirectory) {
  // 256 subdirectories keep each one small.
  const getPath = (storageKey) => join(rootDirectory, storageKey.slice(0, 2), storageKey)

  return {
    async writeObject (storageKey, chunks) {
      const path = getPath(storageKey)
      await mkdir(dirname(path), { recursive: true })
      await pipeline(chunks, createWriteStream(path, { mode: 0o600, flush: true }))
    },

    readObject: async (storageKey) => (await open(getPath(storageKey))).createReadStream(),

    removeObject: (storageKey) => rm(getPath(storageKey), { force: true })
  }
}
