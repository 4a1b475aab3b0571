/* global __DEV__ */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAppInfo } from './appInfo.js'
import { crypto } from './crypto.js'
import { database } from './database.js'
import { haptics } from './haptics.js'
import { keyStore } from './keyStore.js'
import { createNetwork } from './network.js'

/** Everything that needs a phone. `dev/` passes stand-ins with the same shapes. */
export function createDeviceAdapters () {
  return {
    app: createAppInfo(),
    components: { SheetTextInput: BottomSheetTextInput },
    crypto,
    database,
    haptics,
    keyStore,
    keyValueStore: AsyncStorage,
    network: createNetwork({ isReleaseBuild: !__DEV__ })
  }
}
