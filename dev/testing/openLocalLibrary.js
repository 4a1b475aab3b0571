import { createApi } from '../../src/api/index.js'
import { KEY_BYTE_COUNT, createRandomBytes } from '../../src/crypto/aead.js'
import { openLibrary } from '../../src/services/library/openLibrary.js'
import { createNodeAdapters } from '../adapters/nodeAdapters.js'

const USER = { id: '00000000-0000-4000-8000-000000000001', email: 'maja@example.org', displayName: 'Maja', tier: 'free', storageUsedBytes: 0 }

/** Opens an empty library that has no account and no server, for code that needs only local data. */
export function openLocalLibrary (adapters = createNodeAdapters()) {
  return openLibrary({
    adapters,
    api: createApi({ network: adapters.network, getToken: () => undefined }),
    account: { getUser: () => USER, refreshUser: async () => {} },
    userId: USER.id,
    vaultKeyBytes: createRandomBytes(adapters.crypto, KEY_BYTE_COUNT),
    databaseKey: ''
  })
}
