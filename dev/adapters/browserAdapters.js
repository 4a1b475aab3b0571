import { TextInput } from 'react-native'
import packageJson from '../../package.json'
import { createBrowserConnectivity } from './browserConnectivity.js'
import { createBrowserCrypto } from './browserCrypto.js'
import { createBrowserDatabase } from './browserDatabase.js'
import { createBrowserStore } from './browserStore.js'
import { createFakeHaptics } from './fakeHaptics.js'

/** The adapters of the browser preview. What they store is not encrypted, so the preview is for invented data. */
export function createBrowserAdapters ({ apiUrl }) {
  return {
    app: { version: packageJson.version, deviceName: 'Browser preview' },
    crypto: createBrowserCrypto(),
    database: createBrowserDatabase(),
    keyStore: createBrowserStore('keyStore'),
    keyValueStore: createBrowserStore('keyValueStore'),
    network: { apiUrl, ...createBrowserConnectivity() },
    haptics: createFakeHaptics(),
    // BottomSheetTextInput throws on blur in a browser.
    components: { SheetTextInput: TextInput }
  }
}
