/** A stand-in for the key store and for AsyncStorage, kept in localStorage under `namespace`. */
export function createBrowserStore (namespace) {
  const getStorageKey = (name) => `${namespace}:${name}`

  return {
    getItem: async (name) => window.localStorage.getItem(getStorageKey(name)),
    setItem: async (name, value) => window.localStorage.setItem(getStorageKey(name), value),
    removeItem: async (name) => window.localStorage.removeItem(getStorageKey(name))
  }
}
