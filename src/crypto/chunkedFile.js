import { ENVELOPE_OVERHEAD_BYTE_COUNT, decryptBytes, encryptToParts, importAesKey } from './aead.js'

export const CHUNK_BYTE_COUNT = 2 ** 20
/** Chunks that are being transformed while others are read and written. It bounds the memory that a file needs. */
const MAX_PENDING_CHUNK_COUNT = 3

/**
 * @typedef {object} FileTransform
 * @property {string} fileId
 * @property {Uint8Array} keyBytes
 * @property {{ byteCount: number, read: (byteCount: number) => Promise<Uint8Array> }} reader
 * @property {{ write: (bytes: Uint8Array) => Promise<void> }} writer
 */

const countChunks = (byteCount, chunkByteCount) => Math.max(1, Math.ceil(byteCount / chunkByteCount))

export function getEncryptedByteCount (byteCount) {
  return byteCount + countChunks(byteCount, CHUNK_BYTE_COUNT) * ENVELOPE_OVERHEAD_BYTE_COUNT
}

/** Each chunk is bound to its index and to whether it is the last, so a reordered or truncated file fails. */
async function transformChunks (crypto, { fileId, keyBytes, reader, writer }, chunkByteCount, transformChunk) {
  const key = await importAesKey(crypto, keyBytes)
  const chunkCount = countChunks(reader.byteCount, chunkByteCount)
  const pendingChunks = []
  for (let index = 0; index < chunkCount; index++) {
    const chunk = await reader.read(Math.min(chunkByteCount, reader.byteCount - index * chunkByteCount))
    const isFinal = index === chunkCount - 1
    // Settled at once, so that a failure waits its turn and is not reported as unhandled.
    pendingChunks.push(Promise.allSettled([transformChunk(crypto, key, chunk, ['file', fileId, index, isFinal])]))
    while (pendingChunks.length > (isFinal ? 0 : MAX_PENDING_CHUNK_COUNT - 1)) {
      const [outcome] = await pendingChunks.shift()
      if (outcome.status === 'rejected') throw outcome.reason
      for (const part of [outcome.value].flat()) await writer.write(part)
    }
  }
}

/** Writes one envelope per 1 MiB of the reader's bytes, in parts, which saves copying each chunk. @param {FileTransform} transform */
export function encryptFile (crypto, transform) {
  return transformChunks(crypto, transform, CHUNK_BYTE_COUNT, encryptToParts)
}

/** Reverses `encryptFile`. Throws `decryption_failed`; the caller then discards what was written. @param {FileTransform} transform */
export function decryptFile (crypto, transform) {
  return transformChunks(crypto, transform, CHUNK_BYTE_COUNT + ENVELOPE_OVERHEAD_BYTE_COUNT, decryptBytes)
}
