/* global afterEach */
import { cleanup, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { TextInput, View } from 'react-native'
import { AppProviders } from '../../src/components/shell/AppProviders.js'
import { createAccountService } from '../../src/services/account/accountService.js'
import { createFakeHaptics } from '../adapters/fakeHaptics.js'
import { createFakeServer } from '../fakeServer/index.js'
import { createTestAdapters, signUpDevice } from './createTestDevice.js'

const routeContext = getMockContext('./app')
const renderedAccounts = []

// With a cold cache, transforming the app can take a minute. At import time that counts against no test's timeout.
for (const routeKey of routeContext.keys()) routeContext(routeKey)

afterEach(async () => {
  cleanup()
  await Promise.all(renderedAccounts.splice(0).map((account) => account.close()))
})

/** The adapters that only screens use. */
const createScreenAdapters = () => ({ haptics: createFakeHaptics(), components: { HtmlView: View, SheetTextInput: TextInput } })

/**
 * Returns `{ server, adapters, account, library, email }` of a new account, to fill before `renderScreen`.
 * @param {import('./createTestDevice.js').DeviceOptions & { server?: object, displayName?: string }} [options]
 */
export async function createSignedInDevice ({ server = createFakeServer(), ...options } = {}) {
  return { server, ...await signUpDevice(server, options) }
}

/** Returns `{ server, adapters, account }` of a device on which the app has never run. */
export function createSignedOutDevice ({ server = createFakeServer(), adapters: extraAdapters } = {}) {
  const adapters = createTestAdapters(server, { adapters: extraAdapters })
  return { server, adapters, account: createAccountService(adapters, { startsBackgroundWork: false }) }
}

/**
 * Renders the whole app at `href`, with its real routes and services, and resolves to the device once start-up has ended.
 * @param {string} href Such as `/settings`.
 * @param {{ adapters: object, account: object }} [device] A new signed-in device by default.
 */
export async function renderScreen (href, device) {
  device ??= await createSignedInDevice()
  renderedAccounts.push(device.account)
  render(
    <AppProviders adapters={{ ...createScreenAdapters(), ...device.adapters }} account={device.account}>
      <ExpoRoot context={routeContext} location={href} />
    </AppProviders>
  )
  await waitFor(() => {
    if (screen.queryByLabelText('Opening Kinleaf')) throw new Error(`start-up has not ended at href ${href}`)
  })
  return device
}
