import { getDateSortKey } from '../../dates/calendarDate.js'
import { groupBy } from '../multimap.js'
import { createDisjointSets } from './disjointSets.js'

/**
 * @typedef {object} Vertex A person, or with a null `personId` an invisible point that lines are routed by.
 * @property {string | null} personId
 * @property {number} birthIndex The rank by birth date, with undated people last.
 * @property {Vertex[]} partners
 * @property {{ parent: Vertex, isDashed: boolean }[]} parentLinks
 * @property {{ parent: Vertex, child: Vertex }[]} childEdges Set by `assignRows`.
 * @property {Family[]} parentFamilies
 * @property {Family[]} childFamilies
 * @property {string[] | null} routedPersonIds For a waypoint, the people whom its line connects.
 * @property {Block} block
 * @property {number} offset From the centre of its block.
 *
 * @typedef {object} Family The children whom the same parents have in the same way.
 * @property {Vertex[]} parents
 * @property {Vertex[]} children In birth order.
 * @property {boolean} isDashed
 * @property {Vertex[]} hiddenChildren Those who are placed here by a sibling link, and get no line to the parents.
 *
 * @typedef {{ members: Vertex[], row: number, x: number, width: number }} Block Partners who stay side by side.
 */

export const compareText = (text, otherText) => Number(text > otherText) - Number(text < otherText)

// Coordinates start as null, so that the engine never changes how the objects store them.
export function createVertex (personId, birthIndex) {
  return { personId, birthIndex, routedPersonIds: null, partners: [], parentLinks: [], childEdges: [], parentFamilies: [], childFamilies: [], block: null, offset: null, x: null, y: null }
}

export const compareBirthOrder = (vertex, otherVertex) => vertex.birthIndex - otherVertex.birthIndex

export function listPersonIds (vertices) {
  const personIds = []
  for (const { personId, routedPersonIds } of vertices) {
    if (routedPersonIds) personIds.push(...routedPersonIds)
    else personIds.push(personId)
  }
  return personIds
}

/** The fields after `width` are the working state of the later steps. */
export function createBlock (members, row = 0) {
  return { members, row, x: null, width: null, targetX: null, pendingCount: 0, isInComponent: false, isSorted: false, olderBlocks: [], parentLinks: null, childLinks: null }
}

export function createFamily (parents, isDashed) {
  const family = { parents, children: [], isDashed, hiddenChildren: [] }
  for (const parent of parents) parent.childFamilies.push(family)
  return family
}

export function addChild (family, child) {
  family.children.push(child)
  child.parentFamilies.push(family)
}

/** The id breaks ties, so that every device draws the same picture. */
function createVertices (people) {
  const idsBySortKey = new Map()
  for (const { id, name, birthDate } of people) idsBySortKey.set(`${getDateSortKey(birthDate) || '~'} ${name} ${id}`, id)
  return [...idsBySortKey.keys()].sort().map((sortKey, index) => createVertex(idsBySortKey.get(sortKey), index))
}

/** Returns the two eldest of the parents whom `child` has in one way. */
function listParents ({ parentLinks }, isDashed) {
  const parents = []
  for (const link of parentLinks) if (link.isDashed === isDashed && !parents.includes(link.parent)) parents.push(link.parent)
  if (parents.length > 2) return parents.sort(compareBirthOrder).slice(0, 2)
  return parents.length === 2 && parents[0].birthIndex > parents[1].birthIndex ? [parents[1], parents[0]] : parents
}

function createFamilies (vertices) {
  const families = []

  function addToFamily (child, isDashed) {
    const parents = listParents(child, isDashed)
    if (parents.length === 0) return
    let family = parents[0].childFamilies.find((other) => other.parents[0] === parents[0] && other.parents[1] === parents[1] && other.isDashed === isDashed)
    if (!family) {
      family = createFamily(parents, isDashed)
      families.push(family)
    }
    addChild(family, child)
  }

  for (const child of vertices) {
    if (child.parentLinks.length === 0) continue
    addToFamily(child, false)
    addToFamily(child, true)
  }
  return families
}

/** Siblings without parents join the family of a sibling, or one with an invisible parent. */
function groupSiblings ({ vertices, families, siblingPairs }) {
  const siblingSets = createDisjointSets()
  for (const [vertex, sibling] of siblingPairs) siblingSets.mergeSets(vertex, sibling)
  for (const siblings of groupBy([...new Set(siblingPairs.flat())], siblingSets.findRoot).values()) {
    let family = siblings.find((sibling) => sibling.parentFamilies.length > 0)?.parentFamilies[0]
    if (!family) {
      family = createFamily([createVertex(null, siblings[0].birthIndex)], false)
      vertices.push(family.parents[0])
      families.push(family)
    }
    for (const sibling of siblings.filter(({ parentFamilies }) => parentFamilies.length === 0)) {
      addChild(family, sibling)
      family.hiddenChildren.push(sibling)
    }
    family.children.sort(compareBirthOrder)
  }
}

const comparePairs = (pair, otherPair) => pair[0].birthIndex - otherPair[0].birthIndex || pair[1].birthIndex - otherPair[1].birthIndex

/** Spouses are couples, and so are two parents of a child. */
function createCouples (pairs) {
  return pairs.filter(([vertex, partner]) => {
    if (!partner || vertex.partners.includes(partner)) return false
    vertex.partners.push(partner)
    partner.partners.push(vertex)
    return true
  })
}

/** @returns {{ vertices: Vertex[], verticesById: Map<string, Vertex>, families: Family[], couples: Vertex[][], siblingPairs: Vertex[][] }} */
export function createFamilyGraph (people, relations) {
  const vertices = createVertices(people)
  const verticesById = new Map()
  for (const vertex of vertices) verticesById.set(vertex.personId, vertex)
  const pairsByKind = { spouse: [], sibling: [] }
  for (const { kind, fromPersonId, toPersonId, parentType = 'birth' } of relations) {
    const from = verticesById.get(fromPersonId)
    const to = verticesById.get(toPersonId)
    if (!from || !to || from === to) continue
    if (kind === 'parent') to.parentLinks.push({ parent: from, isDashed: parentType !== 'birth' })
    else pairsByKind[kind].push([from, to])
  }

  const families = createFamilies(vertices)
  const couples = createCouples([...pairsByKind.spouse.sort(comparePairs), ...families.map((family) => family.parents)])
  const graph = { vertices, verticesById, families, couples, siblingPairs: pairsByKind.sibling.sort(comparePairs) }
  groupSiblings(graph)
  return graph
}
