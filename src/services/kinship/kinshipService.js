import { createKinshipFinder } from '../../domain/kinship/findKinship.js'
import { createFamilyCache } from './familyCache.js'

/** A common ancestor is looked for this far up, which reaches ninth cousins. */
const MAX_GENERATION_COUNT = 10

/** Loads what `createKinshipFinder` needs to know about `personIds`. */
async function loadAncestry (family, personIds, generationCount) {
  await family.expandIds(await family.expandIds(personIds, 'partners', 1), 'parents', generationCount)
}

/** Derives who people are to each other, from the relations of all trees. */
export function createKinshipService ({ database, records }) {
  const createCache = () => ({ family: createFamilyCache(database), egoId: null, findKinship: null, kinshipsById: new Map() })
  let cache = createCache()
  records.subscribe(({ topics }) => {
    if (topics.includes('relation')) cache = createCache()
  })

  return {
    /**
     * Results are kept until a relation changes or another `egoId` is given.
     * @returns {Promise<(import('../../domain/kinship/findKinship.js').Kinship | null)[]>} In the order of `personIds`.
     */
    async getKinships (egoId, personIds) {
      if (cache.egoId !== egoId) cache = { ...createCache(), egoId }
      // A change during this call replaces `cache`, and must not receive these results.
      const currentCache = cache
      const { family, kinshipsById } = currentCache
      const missingIds = personIds.filter((id) => !kinshipsById.has(id))
      if (missingIds.length > 0) {
        await loadAncestry(family, currentCache.findKinship ? missingIds : [egoId, ...missingIds], MAX_GENERATION_COUNT)
        currentCache.findKinship ??= createKinshipFinder(family.getLinks, egoId, MAX_GENERATION_COUNT)
        for (const id of missingIds) kinshipsById.set(id, currentCache.findKinship(id))
      }
      return personIds.map((id) => kinshipsById.get(id))
    },

    /**
     * Returns at least the relatives of `egoId` who are within `upCount` generations up and `downCount` down.
     * @returns {Promise<{ personId: string, kinship: import('../../domain/kinship/findKinship.js').Kinship, weddingDate: string | null }[]>}
     */
    async listRelatives (egoId, { upCount, downCount }) {
      const { family } = cache
      let personIds = [egoId]
      for (const [direction, stepCount] of [['partners', 1], ['parents', upCount], ['partners', 1], ['children', downCount], ['partners', 1]]) {
        personIds = await family.expandIds(personIds, direction, stepCount)
      }
      const generationCount = Math.max(upCount, downCount, 1)
      await loadAncestry(family, personIds, generationCount)
      const findKinship = createKinshipFinder(family.getLinks, egoId, generationCount)
      return personIds
        .map((personId) => ({ personId, kinship: findKinship(personId), weddingDate: family.getLinks(egoId).partners.get(personId)?.startDate ?? null }))
        .filter(({ kinship }) => kinship !== null)
    }
  }
}
