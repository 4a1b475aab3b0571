import { isLineal } from './familyLinks.js'

/**
 * The way from one person to a blood relative: up to a common ancestor, then down.
 * @typedef {{ upCount: number, downCount: number, isHalf: boolean }} BloodPath
 */

const getLength = (path) => path.upCount + path.downCount

/** Returns the shortest path, and of equal ones the first. Skips null. */
export function chooseClosest (paths) {
  return paths.filter(Boolean).sort((path, otherPath) => getLength(path) - getLength(otherPath))[0] ?? null
}

/**
 * Returns a function that lists a person's birth and adoptive parents. Linked siblings without parents take those of
 * a sibling, or else share an id that stands for their unknown parent.
 * @param {(personId: string) => import('./familyLinks.js').FamilyLinks} getLinks
 */
export function createParentLookup (getLinks) {
  const listOwnParentIds = (id) => [...getLinks(id).parents].filter(([, parentType]) => isLineal(parentType)).map(([parentId]) => parentId)
  return (personId) => {
    const siblingIds = new Set([personId])
    for (const id of siblingIds) {
      const parentIds = listOwnParentIds(id)
      if (parentIds.length > 0) return parentIds
      for (const siblingId of getLinks(id).siblings) siblingIds.add(siblingId)
    }
    return siblingIds.size > 1 ? [`parent of ${[...siblingIds].sort()[0]}`] : []
  }
}

/** Returns each ancestor's distance, and their child on the way, by id. `egoId` is included, at 0. */
function findAncestors (listParentIds, egoId, generationCount) {
  const ancestorsById = new Map([[egoId, { upCount: 0, childId: null }]])
  for (const [id, { upCount }] of ancestorsById) {
    for (const parentId of upCount < generationCount ? listParentIds(id) : []) {
      if (!ancestorsById.has(parentId)) ancestorsById.set(parentId, { upCount: upCount + 1, childId: id })
    }
  }
  return ancestorsById
}

/**
 * Returns a memoised function that finds the closest BloodPath from `egoId` to a person, or null.
 * It recurses at most `generationCount` deep, so a cycle between trees is harmless.
 */
export function createBloodPathFinder (listParentIds, egoId, generationCount) {
  const ancestorsById = findAncestors(listParentIds, egoId, generationCount)
  const pathCachesByDepth = Array.from({ length: generationCount + 1 }, () => new Map())

  /** An unknown second parent may be the same one, so it makes nobody a half-sibling. */
  function areHalfSiblings (id, siblingId) {
    const [parentIds, otherParentIds] = [listParentIds(id), listParentIds(siblingId)]
    return parentIds.length > 1 && otherParentIds.length > 1 && parentIds.filter((parentId) => otherParentIds.includes(parentId)).length === 1
  }

  function findPathThroughParent (personId, parentId, remainingDepth) {
    const path = findPath(parentId, remainingDepth - 1)
    if (!path) return null
    const branchesHere = path.downCount === 0 && path.upCount > 0
    return { upCount: path.upCount, downCount: path.downCount + 1, isHalf: branchesHere ? areHalfSiblings(personId, ancestorsById.get(parentId).childId) : path.isHalf }
  }

  function findPath (personId, remainingDepth) {
    if (ancestorsById.has(personId)) return { upCount: ancestorsById.get(personId).upCount, downCount: 0, isHalf: false }
    if (remainingDepth === 0) return null
    const cache = pathCachesByDepth[remainingDepth]
    if (!cache.has(personId)) cache.set(personId, chooseClosest(listParentIds(personId).map((parentId) => findPathThroughParent(personId, parentId, remainingDepth))))
    return cache.get(personId)
  }

  return (personId) => findPath(personId, generationCount)
}
