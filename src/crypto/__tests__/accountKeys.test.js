import { createNodeCrypto } from '../../../dev/adapters/nodeCrypto.js'
import { createAccountKeys, decryptVaultKey } from '../accountKeys.js'

const crypto = createNodeCrypto({ scryptCost: 2 })
const userId = 'maja'
const passphrase = 'caf\u00e9 by the frozen lake'
let account

beforeEach(async () => {
  account = await createAccountKeys(crypto, { userId, passphrase })
})

test('recovers the vault key with the passphrase', async () => {
  expect(await decryptVaultKey(crypto, { userId, passphrase, keys: account.keys })).toEqual(account.vaultKeyBytes)
})

test('accepts the passphrase typed with a combining accent', async () => {
  const decomposedPassphrase = 'cafe\u0301 by the frozen lake'

  expect(await decryptVaultKey(crypto, { userId, passphrase: decomposedPassphrase, keys: account.keys })).toEqual(account.vaultKeyBytes)
})

test('refuses another passphrase', async () => {
  await expect(decryptVaultKey(crypto, { userId, passphrase: 'other', keys: account.keys })).rejects.toMatchObject({ code: 'wrong_passphrase' })
})

test('refuses scrypt parameters that the server weakened', async () => {
  const keys = { ...account.keys, kdf: { ...account.keys.kdf, N: 1024 } }

  await expect(decryptVaultKey(crypto, { userId, passphrase, keys })).rejects.toMatchObject({ code: 'weak_kdf' })
})
