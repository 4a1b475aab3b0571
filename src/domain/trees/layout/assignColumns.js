import { appendValue, groupBy } from '../multimap.js'
import { updateOffsets } from './arrangePartners.js'
import { BLOCK_GAP } from './dimensions.js'

const ORDERING_SWEEP_COUNT = 4
/** For each centring sweep, how strongly children are also drawn together. The last sweeps only align. */
const COMPACTION_FACTORS = [0.3, 0.3, 0.3, 0.2, 0.1, 0, 0, 0]
const MAX_ATTEMPT_COUNT = 12
const ATTEMPT_BLOCK_BUDGET = 600
const GOLDEN_RATIO = 1.618034

const compareTargets = (block, otherBlock) => block.targetX - otherBlock.targetX
const getX = (vertex) => vertex.block.x + vertex.offset
const getParentsX = ({ parents }) => (getX(parents[0]) + getX(parents[parents.length - 1])) / 2
const getChildrenX = ({ children }) => (getX(children[0]) + getX(children[children.length - 1])) / 2

/** Lists on each block the families of its members, which every sweep reads. Returns all the families. */
function linkFamilies (blocks) {
  const families = new Set()
  for (const block of blocks) {
    block.parentLinks = []
    block.childLinks = []
    for (const member of block.members) {
      for (const family of member.parentFamilies) block.parentLinks.push({ family, member })
      for (const family of member.childFamilies) {
        if (family.parents[0] === member || family.parents[0].block !== block) block.childLinks.push({ family, member })
        families.add(family)
      }
    }
  }
  return [...families]
}

/** Returns the mean of `getValue(family, member)` over `links`, or `fallback` if there are none. */
function getMean (links, getValue, fallback) {
  if (links.length === 0) return fallback
  let sum = 0
  for (let index = 0; index < links.length; index++) sum += getValue(links[index].family, links[index].member)
  return sum / links.length
}

/** Moves the blocks as near to their `targetX` as their order and widths allow (isotonic regression by pooling neighbours). */
function packRow (row) {
  const poolShifts = new Float64Array(row.length)
  const poolSizes = new Int32Array(row.length)
  let poolCount = 0
  let packedX = 0
  for (let index = 0; index < row.length; index++) {
    const block = row[index]
    block.x = packedX + block.width / 2
    packedX += block.width + BLOCK_GAP
    let shift = block.targetX - block.x
    let size = 1
    while (poolCount > 0 && poolShifts[poolCount - 1] > shift) {
      poolCount--
      shift = (shift * size + poolShifts[poolCount] * poolSizes[poolCount]) / (size + poolSizes[poolCount])
      size += poolSizes[poolCount]
    }
    poolShifts[poolCount] = shift
    poolSizes[poolCount++] = size
  }
  for (let poolIndex = 0, index = 0; poolIndex < poolCount; poolIndex++) {
    for (const endIndex = index + poolSizes[poolIndex]; index < endIndex; index++) row[index].x += poolShifts[poolIndex]
  }
}

/** Turns a block so that each partner is on the side of their own parents. */
function orientBlock (block) {
  if (block.members.length === 1 || block.parentLinks.length < 2) return
  const meanParentsX = getMean(block.parentLinks, getParentsX)
  if (getMean(block.parentLinks, (family, member) => member.offset * (getParentsX(family) - meanParentsX)) >= 0) return
  block.members.reverse()
  updateOffsets(block)
}

function mapOlderSiblingBlocks (families) {
  const olderBlocksByBlock = new Map()
  for (const { children } of families) {
    children.slice(1).forEach(({ block }, index) => {
      if (children[index].block.row === block.row) appendValue(olderBlocksByBlock, block, children[index].block)
    })
  }
  return olderBlocksByBlock
}

/** Sorts by `targetX`, except that a block follows those of its older siblings. Marriages that make this contradictory break it locally. */
function sortRow (row, olderBlocksByBlock) {
  const sortedBlocks = []
  const visitedBlocks = new Set()
  const isUnvisited = (block) => !visitedBlocks.has(block)
  const stack = []
  for (const startBlock of row.sort(compareTargets)) {
    if (isUnvisited(startBlock)) stack.push(startBlock)
    while (stack.length > 0) {
      const block = stack[stack.length - 1]
      visitedBlocks.add(block)
      const olderBlock = olderBlocksByBlock.get(block)?.find(isUnvisited)
      if (olderBlock) stack.push(olderBlock)
      else sortedBlocks.push(stack.pop())
    }
  }
  return sortedBlocks
}

/** Reduces crossings by sorting each row by the positions of its children, then of its parents. */
function orderRows (rows, olderBlocksByBlock) {
  const getXAboveChildren = (block) => getMean(block.childLinks, getChildrenX, block.x)
  const getXBelowParents = (block) => getMean(block.parentLinks, getParentsX, null) ?? getXAboveChildren(block)

  function orderRow (rowIndex, getTargetX) {
    for (const block of rows[rowIndex]) block.targetX = getTargetX(block)
    rows[rowIndex] = sortRow(rows[rowIndex], olderBlocksByBlock)
    packRow(rows[rowIndex])
  }

  for (let sweepIndex = 0; sweepIndex < ORDERING_SWEEP_COUNT; sweepIndex++) {
    for (let rowIndex = rows.length - 2; rowIndex >= 0; rowIndex--) orderRow(rowIndex, getXAboveChildren)
    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
      orderRow(rowIndex, getXBelowParents)
      rows[rowIndex].forEach(orientBlock)
    }
  }
}

/** Keeps the order, and moves parents over the middle of their children and children under their parents. */
function centerFamilies (rows) {
  const getMisalignment = (family) => getChildrenX(family) - getParentsX(family)
  const rowsFromBottom = [...rows].reverse()
  for (const compactionFactor of COMPACTION_FACTORS) {
    const getChildShift = (family, child) => compactionFactor * (getChildrenX(family) - getX(child)) - getMisalignment(family)
    for (const row of rowsFromBottom) {
      for (const block of row) block.targetX = block.x + getMean(block.childLinks, getMisalignment, 0)
      packRow(row)
    }
    for (const row of rows) {
      for (const block of row) block.targetX = block.x + getMean(block.parentLinks, getChildShift, 0)
      packRow(row)
    }
  }
}

/** Returns the total horizontal length of the lines between parents and children. */
function measureLineLength (families) {
  return families.reduce((length, family) => {
    const xs = [getParentsX(family), ...family.children.map(getX)]
    return length + Math.max(...xs) - Math.min(...xs)
  }, 0)
}

/** The first attempt starts from the given order, and each later one from a fixed scramble of it. */
const getStartFraction = (index, blockCount, attemptIndex) => attemptIndex === 0 ? index / blockCount : ((index + 1) * attemptIndex * GOLDEN_RATIO) % 1

/** Sets `x` on the blocks of one connected component, which arrive in depth-first order. */
export function assignColumns (blocks) {
  const families = linkFamilies(blocks)
  const olderBlocksByBlock = mapOlderSiblingBlocks(families)
  const rows = [...groupBy(blocks, (block) => block.row).values()].sort((row, otherRow) => row[0].row - otherRow[0].row)
  const widestRowWidth = rows.reduce((width, row) => Math.max(width, row.reduce((sum, block) => sum + block.width + BLOCK_GAP, 0)), 0)
  // The sweeps find a local optimum, so a small component, where every line is noticed, gets several starts.
  const attemptCount = Math.min(blocks.length, MAX_ATTEMPT_COUNT, Math.ceil(ATTEMPT_BLOCK_BUDGET / blocks.length))
  let best = null
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    blocks.forEach((block, index) => { block.targetX = getStartFraction(index, blocks.length, attemptIndex) * widestRowWidth })
    for (const row of rows) packRow(row.sort(compareTargets))
    orderRows(rows, olderBlocksByBlock)
    centerFamilies(rows)
    if (attemptCount === 1) return
    const lineLength = Math.round(measureLineLength(families))
    if (!best || lineLength < best.lineLength) best = { lineLength, states: blocks.map(({ x, members }) => ({ x, members: [...members] })) }
  }
  blocks.forEach((block, index) => updateOffsets(Object.assign(block, best.states[index])))
}
