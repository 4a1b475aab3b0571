/* global __DEV__ */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAppInfo } from './appInfo.js'
import { audio } from './audio.js'
import { createBilling } from './billing.js'
import { contacts } from './contacts.js'
import { clipboard } from './clipboard.js'
import { crypto } from './crypto.js'
import { database } from './database.js'
import { documentPicker } from './documentPicker.js'
import { fileExport } from './fileExport.js'
import { files } from './files.js'
import { fileTransfer } from './fileTransfer.js'
import { haptics } from './haptics.js'
import { HtmlView } from './HtmlView.js'
import { images } from './images.js'
import { keyStore } from './keyStore.js'
import { loginBrowser } from './loginBrowser.js'
import { mediaPicker } from './mediaPicker.js'
import { createNetwork } from './network.js'
import { createNotifications, createPushService } from './notifications.js'
import { printer } from './printer.js'
import { VideoPlayer } from './VideoPlayer.js'

/** Everything that needs a phone. `dev/` passes stand-ins with the same shapes. */
export function createDeviceAdapters () {
  return {
    app: createAppInfo(),
    audio,
    billing: createBilling(),
    clipboard,
    components: { HtmlView, SheetTextInput: BottomSheetTextInput, VideoPlayer },
    contacts,
    crypto,
    database,
    documentPicker,
    fileExport,
    files,
    haptics,
    images,
    keyStore,
    keyValueStore: AsyncStorage,
    loginBrowser,
    mediaPicker,
    printer,
    notifications: createNotifications(),
    push: createPushService(),
    network: { ...createNetwork({ isReleaseBuild: !__DEV__ }), fileTransfer }
  }
}
