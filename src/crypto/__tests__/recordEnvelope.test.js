import { createNodeCrypto } from '../../../dev/adapters/nodeCrypto.js'
import { createRandomBytes, importAesKey } from '../aead.js'
import { decodeBase64, encodeBase64 } from '../encoding.js'
import { createKeyring } from '../keyring.js'
import { decryptRecord, encryptRecord } from '../recordEnvelope.js'

const crypto = createNodeCrypto()
const row = { entity: 'person', id: 'rosa', collectionId: null, updatedAt: 1000, fields: { name: 'Rosa Lind' } }
let vaultKey
let keyring
let serverRecord

beforeEach(async () => {
  vaultKey = await importAesKey(crypto, createRandomBytes(crypto, 32))
  keyring = createKeyring({ userId: 'maja', vaultKey })
  serverRecord = { ...row, ...await encryptRecord(crypto, keyring, row) }
})

test('decrypts the fields that it encrypted', async () => {
  expect(await decryptRecord(crypto, keyring, serverRecord)).toMatchObject({ name: 'Rosa Lind' })
})

test('uses a fresh nonce for each encryption', async () => {
  const getNonce = ({ encBlob }) => decodeBase64(encBlob).slice(1, 13)

  expect(getNonce(await encryptRecord(crypto, keyring, row))).not.toEqual(getNonce(serverRecord))
})

test('refuses a blob in which any one byte changed', async () => {
  const bytes = decodeBase64(serverRecord.encBlob)

  for (const index of bytes.keys()) {
    const encBlob = encodeBase64(bytes.with(index, bytes[index] ^ 1))
    await expect(decryptRecord(crypto, keyring, { ...serverRecord, encBlob })).rejects.toMatchObject({ code: 'decryption_failed' })
  }
})

test.each([
  { id: 'erik' },
  { entity: 'memory' },
  { updatedAt: 2000 },
  { references: { treeId: 'lind' } }
])('refuses a blob presented with %j', async (changes) => {
  await expect(decryptRecord(crypto, keyring, { ...serverRecord, ...changes })).rejects.toMatchObject({ code: 'decryption_failed' })
})

test('refuses a blob from another scope, even under the same key', async () => {
  await expect(decryptRecord(crypto, createKeyring({ userId: 'nils', vaultKey }), serverRecord)).rejects.toMatchObject({ code: 'decryption_failed' })
})

test('reports a key version that the device does not have', async () => {
  await expect(decryptRecord(crypto, keyring, { ...serverRecord, keyVersion: 3 })).rejects.toMatchObject({ code: 'key_unavailable' })
})
