import { arrangePartners } from './layout/arrangePartners.js'
import { assignColumns } from './layout/assignColumns.js'
import { assignRows } from './layout/assignRows.js'
import { createConnectors } from './layout/connectors.js'
import { BLOCK_GAP, CARD_HEIGHT, CARD_WIDTH, COMPONENT_GAP, ROW_PITCH } from './layout/dimensions.js'
import { createFamilyGraph } from './layout/familyGraph.js'

/**
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Bounds
 *
 * @typedef {object} TreeLayout
 * @property {Map<string, { x: number, y: number }>} positions The centre of each card, by person id.
 * @property {import('./layout/connectors.js').Connector[]} connectors
 * @property {Bounds} bounds Of all cards.
 */

const MIN_GRID_COLUMN_COUNT = 3

/** Returns the Bounds of the cards centred on `positions`. */
export function getCardBounds (positions) {
  const { x: firstX, y: firstY } = positions[0] ?? { x: 0, y: 0 }
  let [left, top, right, bottom] = [firstX, firstY, firstX, firstY]
  for (const { x, y } of positions) {
    if (x < left) left = x
    if (y < top) top = y
    if (x > right) right = x
    if (y > bottom) bottom = y
  }
  return { left: left - CARD_WIDTH / 2, top: top - CARD_HEIGHT / 2, right: right + CARD_WIDTH / 2, bottom: bottom + CARD_HEIGHT / 2 }
}

/** Pushes in reverse, so that the first of `vertices` is popped first. */
function pushUnvisitedBlocks (stack, vertices) {
  for (let index = vertices.length - 1; index >= 0; index--) if (!vertices[index].block.isInComponent) stack.push(vertices[index].block)
}

/** Returns the connected components, largest first, each in depth-first order so that relatives start near each other. */
function findComponents (blocks) {
  const components = []
  for (const startBlock of blocks) {
    if (startBlock.isInComponent) continue
    const component = []
    const stack = [startBlock]
    while (stack.length > 0) {
      const block = stack.pop()
      if (block.isInComponent) continue
      block.isInComponent = true
      component.push(block)
      for (const member of block.members) {
        pushUnvisitedBlocks(stack, member.partners)
        for (const family of member.parentFamilies) pushUnvisitedBlocks(stack, family.parents)
        for (const family of member.childFamilies) pushUnvisitedBlocks(stack, family.children)
      }
    }
    components.push(component)
  }
  return components.sort((component, otherComponent) => otherComponent.length - component.length)
}

/** Places the components side by side, with their top rows aligned. Returns the top of the free space below them. */
function placeComponents (components) {
  let nextLeft = 0
  let freeTop = 0
  for (const blocks of components) {
    assignColumns(blocks)
    const topRow = blocks.reduce((row, block) => block.members[0].personId === null ? row : Math.min(row, block.row), Infinity)
    const left = blocks.reduce((x, block) => Math.min(x, block.x - block.width / 2), Infinity)
    const vertices = []
    for (const block of blocks) {
      const x = Math.round(block.x - left) + nextLeft
      for (const vertex of block.members) {
        vertex.x = x + vertex.offset
        vertex.y = (block.row - topRow) * ROW_PITCH + CARD_HEIGHT / 2
        vertices.push(vertex)
      }
    }
    const { right, bottom } = getCardBounds(vertices)
    nextLeft = right + COMPONENT_GAP
    freeTop = Math.max(freeTop, bottom + COMPONENT_GAP)
  }
  return freeTop
}

/** Places people without relations in a grid that starts at `top`. */
function placeGrid (vertices, top) {
  const columnCount = Math.max(MIN_GRID_COLUMN_COUNT, Math.ceil(Math.sqrt(vertices.length)))
  vertices.forEach((vertex, index) => {
    vertex.x = (index % columnCount) * (CARD_WIDTH + BLOCK_GAP) + CARD_WIDTH / 2
    vertex.y = top + Math.floor(index / columnCount) * (CARD_HEIGHT + BLOCK_GAP) + CARD_HEIGHT / 2
  })
}

/**
 * Lays out everyone once, with generations in rows. No step recurses, and any set of relations is accepted.
 * @param {object} graph
 * @param {{ id: string, name?: string, birthDate?: string | null }[]} graph.people
 * @param {import('./relationRules.js').Relation[]} graph.relations
 * @param {{ personId: string, position: { x: number, y: number } | null }[]} [graph.nodes] A `position` overrides the automatic one.
 * @returns {TreeLayout}
 */
export function layoutTree ({ people, relations, nodes = [] }) {
  const graph = createFamilyGraph(people, relations)
  const blocks = assignRows(graph)
  arrangePartners(blocks, graph.couples)

  const isUnconnected = (vertex) => vertex.partners.length + vertex.parentFamilies.length + vertex.childFamilies.length === 0
  const personVertices = graph.vertices.filter((vertex) => vertex.personId !== null)
  const gridTop = placeComponents(findComponents(blocks.filter((block) => !isUnconnected(block.members[0]))))
  placeGrid(personVertices.filter(isUnconnected), gridTop)

  for (const { personId, position } of nodes) {
    if (position && graph.verticesById.has(personId)) Object.assign(graph.verticesById.get(personId), position)
  }
  const positions = new Map()
  for (const { personId, x, y } of personVertices) positions.set(personId, { x, y })
  return { positions, connectors: createConnectors(graph), bounds: getCardBounds(personVertices) }
}
