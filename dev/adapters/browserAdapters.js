import { TextInput } from 'react-native'
import packageJson from '../../package.json'
import { createBrowserConnectivity } from './browserConnectivity.js'
import { browserContacts } from './browserContacts.js'
import { createBrowserCrypto } from './browserCrypto.js'
import { createBrowserDatabase } from './browserDatabase.js'
import { browserDocumentPicker } from './browserDocumentPicker.js'
import { browserFileExport, browserFileTransfer, browserFiles } from './browserFiles.js'
import { browserImages } from './browserImages.js'
import { browserLogin } from './browserLogin.js'
import { browserMediaPicker } from './browserMediaPicker.js'
import { createBrowserNotifications } from './browserNotifications.js'
import { BrowserVideoPlayer, browserAudio } from './browserPlayback.js'
import { BrowserHtmlView, browserPrinter } from './browserPrinter.js'
import { createBrowserStore } from './browserStore.js'
import { createFakeBilling } from './fakeBilling.js'
import { createFakeHaptics } from './fakeHaptics.js'
import { createFakePush } from './fakePush.js'

/** The adapters of the browser preview. What they store is not encrypted, so the preview is for invented data. */
export function createBrowserAdapters ({ apiUrl }) {
  const push = createFakePush()
  return {
    app: { version: packageJson.version, deviceName: 'Browser preview' },
    audio: browserAudio,
    billing: createFakeBilling(createBrowserStore('billing')),
    contacts: browserContacts,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    crypto: createBrowserCrypto(),
    database: createBrowserDatabase(),
    documentPicker: browserDocumentPicker,
    fileExport: browserFileExport,
    files: browserFiles,
    images: browserImages,
    keyStore: createBrowserStore('keyStore'),
    keyValueStore: createBrowserStore('keyValueStore'),
    loginBrowser: browserLogin,
    mediaPicker: browserMediaPicker,
    printer: browserPrinter,
    network: { apiUrl, fileTransfer: browserFileTransfer, ...createBrowserConnectivity() },
    notifications: createBrowserNotifications(push),
    push,
    haptics: createFakeHaptics(),
    // BottomSheetTextInput throws on blur in a browser.
    components: { HtmlView: BrowserHtmlView, SheetTextInput: TextInput, VideoPlayer: BrowserVideoPlayer }
  }
}
