import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { encodeUtf8 } from '../../crypto/encoding.js'

/** A ZIP file that is written as its entries arrive, so that it is never in memory. Entries are added one after another. */
export async function openZipArchive (files, uri) {
  const writer = await files.openWriter(uri)
  const outputChunks = []
  const size = { byteCount: 0, entryCount: 0 }
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    outputChunks.push(chunk)
  })

  async function flushOutput () {
    for (const chunk of outputChunks.splice(0)) {
      size.byteCount += chunk.length
      await writer.write(chunk)
    }
  }

  /** The entry is created by its first `write`, so a file that cannot be read leaves none. */
  function createEntryWriter (path, { isCompressed }) {
    let entry
    return {
      async write (bytes) {
        if (!entry) {
          entry = isCompressed ? new ZipDeflate(path) : new ZipPassThrough(path)
          zip.add(entry)
          size.entryCount += 1
        }
        entry.push(bytes)
        await flushOutput()
      },

      async close () {
        entry?.push(new Uint8Array(), true)
        await flushOutput()
      }
    }
  }

  return {
    uri,
    size,
    createEntryWriter,
    abort: () => writer.close(),

    async addText (path, text) {
      const entryWriter = createEntryWriter(path, { isCompressed: true })
      await entryWriter.write(encodeUtf8(text))
      await entryWriter.close()
    },

    async finish () {
      zip.end()
      await flushOutput()
      await writer.close()
    }
  }
}
