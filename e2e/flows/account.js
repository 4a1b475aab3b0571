import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'

export const PASSPHRASE = 'lantern otter marmalade voyage'

/** scrypt runs in JavaScript in the preview, which takes seconds on a busy machine. */
const KEY_DERIVATION_TIMEOUT_MS = 60_000

/** Returns an address that no other test uses, because a worker's tests share one server. */
export const createEmail = (name = 'maja') => `${name}.${randomUUID().slice(0, 8)}@example.com`

/** Goes from a blank page to the code step. */
export async function requestCode (page, email) {
  await page.goto('/')
  await page.getByRole('button', { name: 'Continue with e-mail' }).click()
  await page.getByLabel('E-mail address').fill(email)
  await page.getByRole('button', { name: 'Send me a code' }).click()
  await expect(page.getByLabel('Six-digit code')).toBeVisible()
}

export async function enterCode (page, server, email) {
  await page.getByLabel('Six-digit code').fill(await server.getLatestCode(email))
}

export async function enterName (page, name) {
  await page.getByLabel('Your name').fill(name)
  await page.getByRole('button', { name: 'Continue', exact: true }).click()
}

export async function createPassphrase (page, passphrase = PASSPHRASE) {
  await page.getByLabel('Recovery passphrase').fill(passphrase)
  await page.getByLabel('Type it again').fill(passphrase)
  await page.getByRole('button', { name: 'Create my album' }).click()
}

export async function enterPassphrase (page, passphrase = PASSPHRASE) {
  await page.getByLabel('Recovery passphrase').fill(passphrase)
  await page.getByRole('button', { name: 'Unlock' }).click()
}

export async function waitForHome (page) {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS })
}

/** Creates an account and ends on Home. Returns what `signIn` needs on another device. */
export async function signUp (page, server, { email = createEmail(), name = 'Maja Lind', passphrase = PASSPHRASE } = {}) {
  await requestCode(page, email)
  await enterCode(page, server, email)
  await enterName(page, name)
  await createPassphrase(page, passphrase)
  await waitForHome(page)
  return { email, name, passphrase }
}

/** Signs in to an existing account, unlocks it and ends on Home. */
export async function signIn (page, server, { email, passphrase = PASSPHRASE }) {
  await requestCode(page, email)
  await enterCode(page, server, email)
  await enterPassphrase(page, passphrase)
  await waitForHome(page)
}
