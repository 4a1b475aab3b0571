import { createTestEmail } from '../../testing/createTestDevice.js'
import { createClient, signInClient } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

const KEYS = {
  publicKey: 'cHVibGlj',
  encryptedPrivateKey: 'cHJpdmF0ZQ==',
  encryptedVaultKey: 'dmF1bHQ=',
  kdf: { algorithm: 'scrypt', N: 131072, r: 8, p: 1, salt: 'c2FsdA==' }
}

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server
  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())

  async function requestCode () {
    const { account } = createClient(server)
    const email = createTestEmail()
    await account.requestEmailCode(email)
    const code = await server.getLatestCode(email)
    const verifyCode = (typedCode) => account.verifyEmailCode({ email, code: typedCode, deviceName: 'Phone' })
    return { code, wrongCode: code === '000000' ? '111111' : '000000', verifyCode }
  }

  async function sendWrongCodes ({ verifyCode, wrongCode }, count) {
    const errorCodes = []
    while (errorCodes.length < count) errorCodes.push(await verifyCode(wrongCode).catch((error) => error.code))
    return errorCodes
  }

  test('the first sign-in creates a free account with no name and no keys', async () => {
    const email = createTestEmail()
    const { user } = await signInClient(server, email)
    expect(user).toEqual({ id: expect.any(String), email, displayName: null, tier: 'free', storageUsedBytes: 0, createdAt: expect.any(Number), keys: null })
  })

  test('an address in another case and with spaces signs in to the same account', async () => {
    const { user } = await signInClient(server)
    expect((await signInClient(server, ` ${user.email.toUpperCase()} `)).user).toEqual(user)
  })

  test('a malformed address is refused by field name', async () => {
    await expect(createClient(server).account.requestEmailCode('maja@'))
      .rejects.toMatchObject({ statusCode: 400, code: 'invalid_request', message: expect.stringContaining('body/email') })
  })

  test('a code works once', async () => {
    const { code, verifyCode } = await requestCode()
    await verifyCode(code)
    await expect(verifyCode(code)).rejects.toMatchObject({ statusCode: 400, code: 'code_expired' })
  })

  test('the right code is accepted on the fifth attempt', async () => {
    const request = await requestCode()
    expect(await sendWrongCodes(request, 4)).toEqual(Array(4).fill('code_invalid'))
    await expect(request.verifyCode(request.code)).resolves.toHaveProperty('token')
  })

  test('the right code is refused after five wrong ones', async () => {
    const request = await requestCode()
    expect((await sendWrongCodes(request, 5)).at(-1)).toBe('code_attempts_exceeded')
    await expect(request.verifyCode(request.code)).rejects.toMatchObject({ statusCode: 400, code: 'code_attempts_exceeded' })
  })

  test.each([undefined, 'unknown-token'])('a request with token %s gets 401', async (token) => {
    await expect(createClient(server, token).account.getUser()).rejects.toMatchObject({ statusCode: 401, code: 'unauthorized' })
  })

  test('sign-out ends only its own session', async () => {
    const firstClient = await signInClient(server)
    const secondClient = await signInClient(server, firstClient.user.email)
    await firstClient.api.account.signOut()
    await expect(firstClient.api.account.getUser()).rejects.toMatchObject({ statusCode: 401 })
    await expect(secondClient.api.account.getUser()).resolves.toEqual(firstClient.user)
  })

  test('stores the trimmed display name', async () => {
    const { api } = await signInClient(server)
    await api.account.updateUser({ displayName: " Zoë O'Brien 🌿 " })
    expect((await api.account.getUser()).displayName).toBe("Zoë O'Brien 🌿")
  })

  test.each([['blank', ' '], ['too long', 'a'.repeat(201)]])('a %s display name is refused by field name', async (description, displayName) => {
    const { api } = await signInClient(server)
    await expect(api.account.updateUser({ displayName }))
      .rejects.toMatchObject({ code: 'invalid_request', message: expect.stringContaining('displayName') })
  })

  test('a later sign-in returns the stored keys', async () => {
    const { api, user } = await signInClient(server)
    await api.account.createKeys(KEYS)
    expect((await signInClient(server, user.email)).user.keys).toEqual(KEYS)
  })

  test('keys cannot be replaced', async () => {
    const { api } = await signInClient(server)
    await api.account.createKeys(KEYS)
    await expect(api.account.createKeys({ ...KEYS, publicKey: 'b3RoZXI=' })).rejects.toMatchObject({ statusCode: 409, code: 'keys_exist' })
    expect((await api.account.getUser()).keys).toEqual(KEYS)
  })
})
