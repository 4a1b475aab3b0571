import { createFakeBilling } from './fakeBilling.js'
import { createFakeConnectivity } from './fakeConnectivity.js'
import { createFakeNotifications } from './fakeNotifications.js'
import { createFakePush } from './fakePush.js'
import { createFakePrinter } from './fakePrinter.js'
import { createMemoryStore } from './memoryStore.js'
import { createNodeCrypto } from './nodeCrypto.js'
import { createNodeDatabase } from './nodeDatabase.js'
import { createNodeFiles } from './nodeFiles.js'
import { createNodeFileTransfer } from './nodeFileTransfer.js'
import { createNodeImages } from './nodeImages.js'

/**
 * The adapters of one device that runs in Node: for tests, the demo seed, evaluations and benchmarks.
 * @param {{ network?: Partial<import('../../src/api/index.js').NetworkAdapter>, scryptCost?: number }} [options]
 */
export function createNodeAdapters ({ network, scryptCost } = {}) {
  const files = createNodeFiles()
  return {
    app: { version: '0.0.0', deviceName: 'Node' },
    billing: createFakeBilling(),
    crypto: createNodeCrypto({ scryptCost }),
    database: createNodeDatabase(),
    files,
    images: createNodeImages(files),
    keyStore: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    printer: createFakePrinter(files),
    notifications: createFakeNotifications(),
    push: createFakePush(),
    network: { ...createFakeConnectivity(), fileTransfer: createNodeFileTransfer(network?.axiosAdapter), ...network }
  }
}
