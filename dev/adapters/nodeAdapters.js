import { createFakeConnectivity } from './fakeConnectivity.js'
import { createMemoryStore } from './memoryStore.js'
import { createNodeCrypto } from './nodeCrypto.js'
import { createNodeDatabase } from './nodeDatabase.js'

/**
 * The adapters of one device that runs in Node: for tests, the demo seed, evaluations and benchmarks.
 * @param {{ network?: Partial<import('../../src/api/index.js').NetworkAdapter>, scryptCost?: number }} [options]
 */
export function createNodeAdapters ({ network, scryptCost } = {}) {
  return {
    app: { version: '0.0.0', deviceName: 'Node' },
    crypto: createNodeCrypto({ scryptCost }),
    database: createNodeDatabase(),
    keyStore: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    network: { ...createFakeConnectivity(), ...network }
  }
}
