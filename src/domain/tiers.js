const GIGABYTE = 1e9

/** `maxImageSide` is the long side of the JPEG that is shown. The `original` quality also keeps the file as it was picked. */
export const TIERS = {
  free: { name: 'Free', storageLimitBytes: 1 * GIGABYTE, imageQuality: 'standard', maxImageSide: 1600, maxMemberCount: 5 },
  memories: { name: 'Memories', storageLimitBytes: 50 * GIGABYTE, imageQuality: 'high', maxImageSide: 3000, maxMemberCount: 25 },
  archive: { name: 'Archive', storageLimitBytes: 500 * GIGABYTE, imageQuality: 'original', maxImageSide: 3000, maxMemberCount: 100 }
}

/** The monthly subscription of each paid tier, with the same id in both stores. */
export const PRODUCT_IDS = { memories: 'app.kinleaf.memories.monthly', archive: 'app.kinleaf.archive.monthly' }

export const isLowerTier = (tier, otherTier) => TIERS[tier].storageLimitBytes < TIERS[otherTier].storageLimitBytes
