import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

// THIS_DEVICE_ONLY keeps the keys out of backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const keyStore = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  removeItem: (name) => deleteItemAsync(name, OPTIONS)
}
