import { createFamilyLinks } from '../../domain/kinship/familyLinks.js'
import { appendValue } from '../../domain/trees/multimap.js'
import { selectRelationsOfPeople } from '../../storage/personRelations.js'

const NO_LINKS = createFamilyLinks(null, [])

/** Reads the links of the people who are asked for, each once, so that no lookup depends on the size of the library. */
export function createFamilyCache (database) {
  const linksById = new Map()
  const getLinks = (personId) => linksById.get(personId) ?? NO_LINKS

  async function loadLinks (personIds) {
    const missingIds = personIds.filter((id) => !linksById.has(id))
    if (missingIds.length === 0) return
    const relationsById = new Map()
    for (const relation of await selectRelationsOfPeople(database, missingIds)) {
      appendValue(relationsById, relation.fromPersonId, relation)
      appendValue(relationsById, relation.toPersonId, relation)
    }
    for (const id of missingIds) linksById.set(id, relationsById.has(id) ? createFamilyLinks(id, relationsById.get(id)) : NO_LINKS)
  }

  /**
   * Returns `personIds` and everyone within `stepCount` steps of them, with all their links loaded. Linked siblings cost no step.
   * @param {'parents' | 'children' | 'partners'} direction
   */
  async function expandIds (personIds, direction, stepCount) {
    const reachedIds = new Set()
    let nextIds = personIds
    for (let stepIndex = 0; stepIndex <= stepCount && nextIds.length > 0; stepIndex++) {
      let pendingIds = nextIds
      nextIds = []
      while (pendingIds.length > 0) {
        const newIds = [...new Set(pendingIds)].filter((id) => !reachedIds.has(id))
        await loadLinks(newIds)
        for (const id of newIds) reachedIds.add(id)
        nextIds = nextIds.concat(newIds.flatMap((id) => [...getLinks(id)[direction].keys()]))
        pendingIds = newIds.flatMap((id) => [...getLinks(id).siblings])
      }
    }
    return [...reachedIds]
  }

  return { getLinks, expandIds }
}
