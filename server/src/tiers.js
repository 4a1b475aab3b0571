const GIGABYTE = 1e9

/** The limits that the server enforces, from the lowest tier to the highest. */
export const TIERS = {
  free: { storageLimitBytes: 1 * GIGABYTE, maxMemberCount: 5 },
  memories: { storageLimitBytes: 50 * GIGABYTE, maxMemberCount: 25 },
  archive: { storageLimitBytes: 500 * GIGABYTE, maxMemberCount: 100 }
}

/** The monthly subscriptions, with the same ids in both stores. */
export const TIERS_BY_PRODUCT_ID = new Map([['app.kinleaf.memories.monthly', 'memories'], ['app.kinleaf.archive.monthly', 'archive']])
