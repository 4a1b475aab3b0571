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
    left = Math.min(left, x)
    top = Math.min(top, y)
    right = Math.max(right, x)
    bottom = Math.max(bottom, y)
  }
  return { left: left - CARD_WIDTH / 2, top: top - CARD_HEIGHT / 2, right: right + CARD_WIDTH / 2, bottom: bottom + CARD_HEIGHT / 2 }
}

/** Returns the connected components, largest first, each in depth-first order so that relatives start near each other. */
function findComponents (blocks) {
  const visitedBlocks = new Set()
  const components = []
  for (const startBlock of blocks) {
    if (visitedBlocks.has(startBlock)) continue
    const component = []
    const stack = [startBlock]
    const pushBlocks = (vertices) => vertices.forEach((_, index) => stack.push(vertices[vertices.length - 1 - index].block))
    while (stack.length > 0) {
      const block = stack.pop()
      if (visitedBlocks.has(block)) continue
      visitedBlocks.add(block)
      component.push(block)
      for (const member of block.members) {
        pushBlocks(member.partners)
        for (const family of member.parentFamilies) pushBlocks(family.parents)
        for (const family of member.childFamilies) pushBlocks(family.children)
      }
    }
    components.push(component)
  }
  return components.sort((component, otherComponent) => otherComponent.length - component.length)
}

/** Places the components side by side, with their top rows aligned. */
function placeComponents (components) {
  let nextLeft = 0
  for (const blocks of components) {
    assignColumns(blocks)
    const vertices = blocks.flatMap((block) => block.members)
    const topRow = vertices.reduce((row, { personId, block }) => personId === null ? row : Math.min(row, block.row), Infinity)
    const left = blocks.reduce((x, block) => Math.min(x, block.x - block.width / 2), Infinity)
    for (const vertex of vertices) {
      vertex.x = Math.round(vertex.block.x - left) + vertex.offset + nextLeft
      vertex.y = (vertex.block.row - topRow) * ROW_PITCH + CARD_HEIGHT / 2
    }
    nextLeft = getCardBounds(vertices).right + COMPONENT_GAP
  }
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
  const connectedVertices = personVertices.filter((vertex) => !isUnconnected(vertex))
  placeComponents(findComponents(blocks.filter((block) => !isUnconnected(block.members[0]))))
  placeGrid(personVertices.filter(isUnconnected), connectedVertices.length > 0 ? getCardBounds(connectedVertices).bottom + COMPONENT_GAP : 0)

  const manualPositions = new Map(nodes.map((node) => [node.personId, node.position]))
  for (const vertex of personVertices) Object.assign(vertex, manualPositions.get(vertex.personId))
  return {
    positions: new Map(personVertices.map(({ personId, x, y }) => [personId, { x, y }])),
    connectors: createConnectors(graph),
    bounds: getCardBounds(personVertices)
  }
}
