import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'

/** @returns {import('../api/index.js').NetworkAdapter} */
export function createNetwork ({ isReleaseBuild }) {
  const { apiUrl } = Constants.expoConfig.extra
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built')
  if (isReleaseBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is ${apiUrl}`)
  }
  // By default NetInfo polls a Google address to test the connection. Only the link's state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    apiUrl,
    // `isConnected` is null until it is known; a request then finds out.
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false))
  }
}
