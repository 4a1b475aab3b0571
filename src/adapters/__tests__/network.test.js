import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'
import { createNetwork } from '../network.js'

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }))

function createNetworkFor (apiUrl, isReleaseBuild) {
  Constants.expoConfig.extra.apiUrl = apiUrl
  return createNetwork({ isReleaseBuild })
}

test('refuses HTTP in a release build', () => {
  expect(() => createNetworkFor('http://api.example.org', true)).toThrow('must use HTTPS')
})

test('accepts HTTP in a development build', () => {
  expect(createNetworkFor('http://localhost:3000', false).apiUrl).toBe('http://localhost:3000')
})

test('names the variable when the address is missing', () => {
  expect(() => createNetworkFor(undefined, false)).toThrow('EXPO_PUBLIC_API_URL')
})

test.each([[true, true], [null, true], [false, false]])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }))
  const listener = jest.fn()

  createNetworkFor('https://api.example.org', true).subscribeToConnectivity(listener)

  expect(listener).toHaveBeenCalledWith(isOnline)
})
