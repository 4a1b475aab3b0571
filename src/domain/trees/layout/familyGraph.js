import { getDateSortKey } from '../../dates/calendarDate.js'
import { groupBy } from '../multimap.js'
import { createDisjointSets } from './disjointSets.js'

/**
 * @typedef {object} Vertex A person, or with a null `personId` an invisible point that lines are routed by.
 * @property {string | null} personId
 * @property {number} birthIndex The rank by birth date, with undated people last.
 * @property {Vertex[]} partners
 * @property {Family[]} parentFamilies
 * @property {Family[]} childFamilies
 * @property {string[] | null} routedPersonIds For a waypoint, the people whom its line connects.
 * @property {Block} block
 * @property {number} offset From the centre of its block.
 *
 * @typedef {object} Family The children whom the same parents have in the same way.
 * @property {Vertex[]} parents
 * @property {Vertex[]} children
 * @property {boolean} isDashed
 * @property {Vertex[]} hiddenChildren Those who are placed here by a sibling link, and get no line to the parents.
 *
 * @typedef {{ members: Vertex[], row: number, x: number, width: number }} Block Partners who stay side by side.
 */

export const compareText = (text, otherText) => Number(text > otherText) - Number(text < otherText)

// Coordinates start as NaN, so that the engine stores them as floats from the start and never converts the objects.
export function createVertex (personId, birthIndex) {
  return { personId, birthIndex, routedPersonIds: null, partners: [], parentFamilies: [], childFamilies: [], block: null, offset: NaN, x: NaN, y: NaN }
}

export const listPersonIds = (vertices) => [].concat(...vertices.map((vertex) => vertex.routedPersonIds ?? vertex.personId))

export const createBlock = (members, row = 0) => ({ members, row, x: NaN, width: NaN, targetX: NaN, pendingCount: 0, parentLinks: null, childLinks: null })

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
  return people
    .map((person) => ({ id: person.id, sortKey: `${getDateSortKey(person.birthDate) || '~'} ${person.name} ${person.id}` }))
    .sort((person, otherPerson) => compareText(person.sortKey, otherPerson.sortKey))
    .map(({ id }, index) => createVertex(id, index))
}

function createFamilies (parentLinks) {
  const familiesByKey = new Map()
  for (const [child, childLinks] of groupBy(parentLinks, (link) => link.to)) {
    for (const isDashed of [false, true]) {
      const parents = childLinks.filter((link) => link.isDashed === isDashed).map((link) => link.from).slice(0, 2)
      if (parents[0] === parents[1]) parents.pop()
      if (parents.length === 0) continue
      const key = `${parents[0].birthIndex} ${parents[1]?.birthIndex} ${isDashed}`
      if (!familiesByKey.has(key)) familiesByKey.set(key, createFamily(parents, isDashed))
      addChild(familiesByKey.get(key), child)
    }
  }
  return [...familiesByKey.values()]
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
  }
}

/** Spouses are couples, and so are two parents of a child. */
function createCouples (pairs) {
  return pairs.filter(([vertex, partner]) => {
    if (!partner || vertex.partners.includes(partner)) return false
    vertex.partners.push(partner)
    partner.partners.push(vertex)
    return true
  })
}

/** @returns {{ vertices: Vertex[], families: Family[], couples: Vertex[][], siblingPairs: Vertex[][] }} */
export function createFamilyGraph (people, relations) {
  const vertices = createVertices(people)
  const verticesById = new Map(vertices.map((vertex) => [vertex.personId, vertex]))
  const links = relations
    .map(({ kind, fromPersonId, toPersonId, parentType = 'birth' }) =>
      ({ kind, from: verticesById.get(fromPersonId), to: verticesById.get(toPersonId), isDashed: parentType !== 'birth' }))
    .filter(({ from, to }) => from && to && from !== to)
    .sort((link, otherLink) => link.from.birthIndex - otherLink.from.birthIndex || link.to.birthIndex - otherLink.to.birthIndex)
  const listPairs = (kind) => links.filter((link) => link.kind === kind).map(({ from, to }) => [from, to])

  const families = createFamilies(links.filter((link) => link.kind === 'parent'))
  const couples = createCouples([...listPairs('spouse'), ...families.map((family) => family.parents)])
  const graph = { vertices, families, couples, siblingPairs: listPairs('sibling') }
  groupSiblings(graph)
  return graph
}
