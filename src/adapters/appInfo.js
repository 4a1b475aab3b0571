import Constants from 'expo-constants'

export function createAppInfo () {
  return { version: Constants.expoConfig.version, deviceName: Constants.deviceName ?? 'Phone' }
}
