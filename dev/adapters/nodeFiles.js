import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { KinleafError } from '../../src/domain/errors.js'

/**
 * Files in a temporary directory, which is created on first use. URIs are paths.
 * @returns {import('../../src/services/media/fileStore.js').FilesAdapter}
 */
export function createNodeFiles () {
  let rootDirectory

  return {
    getUri (directory, name) {
      rootDirectory ??= mkdtempSync(join(tmpdir(), 'kinleaf-device-'))
      mkdirSync(join(rootDirectory, directory), { recursive: true })
      return join(rootDirectory, directory, name)
    },

    async openReader (path) {
      const handle = await open(path).catch((cause) => { throw new KinleafError('file_unreadable', `path ${path} cannot be opened`, { cause }) })
      return {
        byteCount: (await handle.stat()).size,
        async read (byteCount) {
          const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafeSlow(byteCount), 0, byteCount)
          return new Uint8Array(buffer.buffer, 0, bytesRead)
        },
        close: () => handle.close()
      }
    },

    async openWriter (path) {
      const handle = await open(path, 'w')
      return { write: async (bytes) => { await handle.write(bytes) }, close: () => handle.close() }
    },

    removeFile: (path) => rm(path, { force: true }),

    async clearDirectory (directory) {
      if (rootDirectory) rmSync(join(rootDirectory, directory), { recursive: true, force: true })
    }
  }
}
