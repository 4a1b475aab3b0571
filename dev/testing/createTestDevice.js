import { randomUUID } from 'node:crypto'
import { createAccountService } from '../../src/services/account/accountService.js'
import { createFakeConnectivity } from '../adapters/fakeConnectivity.js'
import { createNodeAdapters } from '../adapters/nodeAdapters.js'

export const TEST_PASSPHRASE = 'seven herons cross the quiet lake'

/**
 * @typedef {object} TestServer From `createFakeServer`, `startRealServer` or the server's `startDevServer`.
 * @property {(email: string) => string | Promise<string>} getLatestCode
 * @property {string} [url]
 * @property {(connectivity?: object) => object} [createNetwork]
 */

/**
 * @typedef {object} DeviceOptions
 * @property {string} [email]
 * @property {string} [passphrase]
 * @property {boolean} [startsBackgroundWork] False by default: the test calls `library.sync.synchronize()`. If true, end with `account.close()`.
 * @property {number} [scryptCost] Every device of an account needs the same one.
 * @property {object} [adapters] Added to the Node adapters, or replacing some of them.
 */

export const createTestEmail = () => `${randomUUID()}@example.org`

/** Returns the transport part of a NetworkAdapter for any TestServer. */
export const createTransport = (server, connectivity) => server.createNetwork?.(connectivity) ?? { apiUrl: server.url }

/** Returns the adapters of a device with empty storage. `adapters.network.setOnline` switches its connectivity. */
export function createTestAdapters (server, { scryptCost = 2, adapters } = {}) {
  const connectivity = createFakeConnectivity()
  return { ...createNodeAdapters({ scryptCost, network: { ...connectivity, ...createTransport(server, connectivity) } }), ...adapters }
}

async function signInDevice (server, { email, startsBackgroundWork = false, ...adapterOptions }) {
  const adapters = createTestAdapters(server, adapterOptions)
  const account = createAccountService(adapters, { startsBackgroundWork })
  await account.requestCode(email)
  await account.signIn(email, await server.getLatestCode(email))
  return { adapters, account, email }
}

/**
 * Creates an account on a new device, and returns `{ adapters, account, library, email }`.
 * @param {TestServer} server
 * @param {DeviceOptions & { displayName?: string }} [options]
 */
export async function signUpDevice (server, { email = createTestEmail(), displayName = 'Maja', passphrase = TEST_PASSPHRASE, ...options } = {}) {
  const device = await signInDevice(server, { email, ...options })
  await device.account.setDisplayName(displayName)
  await device.account.createKeys(passphrase)
  return { ...device, library: device.account.getState().library }
}

/**
 * Signs a new device in to an existing account and unlocks it. Returns what `signUpDevice` does.
 * @param {TestServer} server
 * @param {DeviceOptions} options
 */
export async function unlockDevice (server, { passphrase = TEST_PASSPHRASE, ...options }) {
  const device = await signInDevice(server, options)
  await device.account.unlockVault(passphrase)
  return { ...device, library: device.account.getState().library }
}
