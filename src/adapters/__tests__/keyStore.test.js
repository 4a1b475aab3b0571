import { setItemAsync } from 'expo-secure-store'
import { keyStore } from '../keyStore.js'

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly', setItemAsync: jest.fn() }))

test('stores a key for this device only', async () => {
  await keyStore.setItem('vaultKey', 'secret')

  expect(setItemAsync).toHaveBeenCalledWith('vaultKey', 'secret', { keychainAccessible: 'thisDeviceOnly' })
})
