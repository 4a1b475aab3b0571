import { groupBy } from '../multimap.js'
import { addChild, compareBirthOrder, createBlock, createFamily, createVertex, listPersonIds } from './familyGraph.js'

/** A block is a connected component of the partner links. */
function createBlocks (vertices) {
  const blocks = []
  for (const vertex of vertices) {
    if (vertex.block) continue
    const block = createBlock([vertex])
    vertex.block = block
    blocks.push(block)
    // The loop also visits the members that it appends.
    for (const member of block.members) {
      for (const partner of member.partners) {
        if (partner.block) continue
        partner.block = block
        block.members.push(partner)
      }
    }
    if (block.members.length > 2) block.members.sort(compareBirthOrder)
  }
  return blocks
}

/** Follows unresolved edges upwards from `startBlock` until a block repeats, and returns the edges of that cycle. */
function findCycle (startBlock, findPendingEdge) {
  const edges = []
  const edgeIndexesByBlock = new Map()
  let block = startBlock
  while (!edgeIndexesByBlock.has(block)) {
    edgeIndexesByBlock.set(block, edges.length)
    edges.push(findPendingEdge(block))
    block = edges.at(-1).parent.block
  }
  return edges.slice(edgeIndexesByBlock.get(block))
}

/** Gives rows to those of `candidateBlocks` whose parents all have one, and then to their descendants. */
function resolveBlocks (candidateBlocks) {
  const queue = candidateBlocks.filter((block) => block.pendingCount === 0)
  for (const block of queue) {
    for (const member of block.members) {
      for (const edge of member.childEdges) {
        if (edge.state !== 'pending') continue
        edge.state = 'resolved'
        const childBlock = edge.child.block
        childBlock.row = Math.max(childBlock.row, block.row + 1)
        if (--childBlock.pendingCount === 0) queue.push(childBlock)
      }
    }
  }
}

/**
 * Puts each block one row below its lowest parent, in topological order. Partners whose rows cannot be equal, as when
 * someone married a parent and later their child, are separated. An ancestry cycle, which sync removes, loses one edge.
 * @returns {object[]} The edges that the rows satisfy.
 */
function assignLowerBounds (blocks, edges) {
  for (const edge of edges) {
    edge.parent.childEdges.push(edge)
    edge.child.block.pendingCount++
  }
  resolveBlocks(blocks)
  if (blocks.every((block) => block.pendingCount === 0)) return edges

  const edgesByChild = groupBy(edges, (edge) => edge.child)
  const listPendingEdges = (block) => block.members.flatMap((member) => edgesByChild.get(member) ?? []).filter((edge) => edge.state === 'pending')

  function breakCycle (cycle) {
    const coupleEdge = cycle.find((edge, index) => edge.child !== cycle.at(index - 1).parent)
    const { child } = coupleEdge ?? cycle[0]
    const { block } = child
    if (!coupleEdge) {
      cycle[0].state = 'dropped'
      block.pendingCount--
      return [block]
    }
    block.members = block.members.filter((member) => member !== child)
    child.block = createBlock([child], block.row)
    child.block.pendingCount = listPendingEdges(child.block).length
    block.pendingCount -= child.block.pendingCount
    blocks.push(child.block)
    return [block, child.block]
  }

  for (const block of blocks) {
    while (block.pendingCount > 0) resolveBlocks(breakCycle(findCycle(block, (current) => listPendingEdges(current)[0])))
  }
  return edges.filter((edge) => edge.state === 'resolved')
}

/** Moves groups of blocks up or down until each touches a relative's row, which brings in-laws next to their generation. */
function tightenRows (blocks, edges) {
  const getSlack = ({ parent, child }) => child.block.row - parent.block.row - 1
  if (edges.every((edge) => getSlack(edge) === 0)) return
  const groupsByBlock = new Map(blocks.map((block) => [block, { blocks: [block], edges: [] }]))
  const getGroup = (vertex) => groupsByBlock.get(vertex.block)
  const isCrossing = (edge) => getGroup(edge.parent) !== getGroup(edge.child)

  function mergeGroups ({ parent, child }) {
    const [smallGroup, largeGroup] = [getGroup(parent), getGroup(child)].sort((group, otherGroup) => group.blocks.length - otherGroup.blocks.length)
    for (const block of smallGroup.blocks.splice(0)) {
      groupsByBlock.set(block, largeGroup)
      largeGroup.blocks.push(block)
    }
    for (const edge of smallGroup.edges.splice(0)) largeGroup.edges.push(edge)
  }

  for (const edge of edges) if (getSlack(edge) === 0 && isCrossing(edge)) mergeGroups(edge)
  for (const edge of edges.filter(isCrossing)) for (const vertex of [edge.parent, edge.child]) getGroup(vertex).edges.push(edge)

  let groups = [...new Set(groupsByBlock.values())]
  while (groups.length > 0) {
    for (const group of groups.sort((first, second) => first.blocks.length - second.blocks.length)) {
      group.edges = group.edges.filter(isCrossing)
      if (group.edges.length === 0) continue
      const closestEdge = group.edges.reduce((closest, edge) => getSlack(edge) < getSlack(closest) ? edge : closest)
      const shift = getSlack(closestEdge) * (getGroup(closestEdge.parent) === group ? 1 : -1)
      for (const block of group.blocks) block.row += shift
      mergeGroups(closestEdge)
    }
    groups = groups.filter((group) => group.edges.length > 0)
  }
}

/** Gives a line that skips rows an invisible vertex in each of them, so that it passes between the cards. */
function addWaypoints ({ families }, blocks) {
  // The loop also visits the families that it appends.
  for (const family of families) {
    const nextRow = Math.max(family.parents[0].block.row, family.parents.at(-1).block.row) + 1
    const isDistant = (child) => child.block.row > nextRow && !family.hiddenChildren.includes(child)
    if (!family.children.some(isDistant)) continue
    const distantChildren = family.children.filter(isDistant)
    const waypoint = createVertex(null, distantChildren[0].birthIndex)
    waypoint.routedPersonIds = [...new Set(listPersonIds([...family.parents, ...distantChildren]))]
    waypoint.block = createBlock([waypoint], nextRow)
    blocks.push(waypoint.block)
    family.children = family.children.filter((child) => !isDistant(child))
    addChild(family, waypoint)
    family.children.sort(compareBirthOrder)

    const continuation = createFamily([waypoint], family.isDashed)
    families.push(continuation)
    for (const child of distantChildren) {
      child.parentFamilies = child.parentFamilies.filter((parentFamily) => parentFamily !== family)
      addChild(continuation, child)
    }
  }
}

/** Groups partners into blocks and gives each block a row below those of its parents. @returns {import('./familyGraph.js').Block[]} */
export function assignRows (graph) {
  const blocks = createBlocks(graph.vertices)
  const edges = []
  for (const { parents, children } of graph.families) {
    for (const parent of parents) for (const child of children) edges.push({ parent, child, state: 'pending' })
  }
  tightenRows(blocks, assignLowerBounds(blocks, edges))
  addWaypoints(graph, blocks)
  return blocks
}
