import { randomBytes } from 'node:crypto'
import { createNodeCrypto } from '../../../dev/adapters/nodeCrypto.js'
import { CHUNK_BYTE_COUNT, decryptFile, encryptFile, getEncryptedByteCount } from '../chunkedFile.js'

const crypto = createNodeCrypto()
const keyBytes = randomBytes(32)
const ENCRYPTED_CHUNK_BYTE_COUNT = getEncryptedByteCount(CHUNK_BYTE_COUNT)

async function transformBytes (transformFile, bytes, fileId = 'file') {
  const chunks = []
  let offset = 0
  const reader = {
    byteCount: bytes.length,
    async read (byteCount) {
      offset += byteCount
      return bytes.subarray(offset - byteCount, offset)
    }
  }
  await transformFile(crypto, { fileId, keyBytes, reader, writer: { write: async (chunk) => { chunks.push(chunk) } } })
  return Buffer.concat(chunks)
}

test.each([1, CHUNK_BYTE_COUNT, 4 * CHUNK_BYTE_COUNT + 1])('restores a file of %i bytes', async (byteCount) => {
  const plaintext = randomBytes(byteCount)
  const ciphertext = await transformBytes(encryptFile, plaintext)

  expect(ciphertext).toHaveLength(getEncryptedByteCount(byteCount))
  expect((await transformBytes(decryptFile, ciphertext)).equals(plaintext)).toBe(true)
})

test.each([
  ['cut at a chunk boundary', ([first, second]) => [first, second]],
  ['cut inside a chunk', ([first, second, third]) => [first, second, third.subarray(0, 100)]],
  ['emptied', () => []],
  ['reordered', ([first, second, third]) => [second, first, third]],
  ['altered', ([first, second, third]) => [first, second.with(500, second[500] ^ 1), third]]
])('refuses a file that was %s', async (description, damageChunks) => {
  const ciphertext = await transformBytes(encryptFile, randomBytes(3 * CHUNK_BYTE_COUNT))
  const chunks = [0, 1, 2].map((index) => ciphertext.subarray(index * ENCRYPTED_CHUNK_BYTE_COUNT, (index + 1) * ENCRYPTED_CHUNK_BYTE_COUNT))

  await expect(transformBytes(decryptFile, Buffer.concat(damageChunks(chunks)))).rejects.toMatchObject({ code: 'decryption_failed' })
})

test('refuses the bytes of another file', async () => {
  const ciphertext = await transformBytes(encryptFile, randomBytes(10))

  await expect(transformBytes(decryptFile, ciphertext, 'otherFile')).rejects.toMatchObject({ code: 'decryption_failed' })
})
