/** A stand-in for the key store and for AsyncStorage. */
export function createMemoryStore () {
  const values = new Map()

  return {
    getItem: async (name) => values.get(name) ?? null,
    setItem: async (name, value) => { values.set(name, value) },
    removeItem: async (name) => { values.delete(name) }
  }
}
