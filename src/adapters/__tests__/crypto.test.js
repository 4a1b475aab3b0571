import { crypto } from '../crypto.js'

jest.mock('react-native-quick-crypto', () => ({ scrypt: jest.requireActual('node:crypto').scrypt }))

const encodeText = (text) => Buffer.from(text)

test('derives the scrypt key of RFC 7914', async () => {
  const key = await crypto.deriveScryptKey(encodeText('password'), encodeText('NaCl'), { N: 1024, r: 8, p: 16, keyLength: 8 })

  expect(Buffer.from(key).toString('hex')).toBe('fdbabe1c9d347200')
})

test('allows the memory that N = 2^17 needs', async () => {
  const key = await crypto.deriveScryptKey(encodeText('password'), encodeText('NaCl'), { N: 2 ** 17, r: 8, p: 1, keyLength: 32 })

  expect(key).toHaveLength(32)
})
