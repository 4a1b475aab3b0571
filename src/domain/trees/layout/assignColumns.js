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
const getParentsX = ({ parents }) => (getX(parents[0]) + getX(parents.at(-1))) / 2
const getChildrenX = ({ children }) => (getX(children[0]) + getX(children.at(-1))) / 2

/** Returns the mean of `getValue` over the families in `member[familyListName]` of the block's members, or null if there are none. */
function getMean (block, familyListName, getValue) {
  let sum = 0
  let count = 0
  for (const member of block.members) {
    for (const family of member[familyListName]) {
      sum += getValue(family, member)
      count++
    }
  }
  return count > 0 ? sum / count : null
}

/** Moves the blocks as near to their `targetX` as their order and widths allow (isotonic regression by pooling neighbours). */
function packRow (row) {
  const pools = []
  let packedX = 0
  for (const block of row) {
    block.x = packedX + block.width / 2
    packedX += block.width + BLOCK_GAP
    const pool = { shiftSum: block.targetX - block.x, count: 1 }
    while (pools.length > 0 && pools.at(-1).shiftSum / pools.at(-1).count > pool.shiftSum / pool.count) {
      const { shiftSum, count } = pools.pop()
      pool.shiftSum += shiftSum
      pool.count += count
    }
    pools.push(pool)
  }
  let index = 0
  for (const { shiftSum, count } of pools) {
    for (const endIndex = index + count; index < endIndex; index++) row[index].x += shiftSum / count
  }
}

/** Turns a block so that each partner is on the side of their own parents. */
function orientBlock (block) {
  if (block.members.length === 1) return
  const meanParentsX = getMean(block, 'parentFamilies', getParentsX)
  if (getMean(block, 'parentFamilies', (family, member) => member.offset * (getParentsX(family) - meanParentsX)) >= 0) return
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
  for (const startBlock of row.sort(compareTargets)) {
    const stack = visitedBlocks.has(startBlock) ? [] : [startBlock]
    while (stack.length > 0) {
      visitedBlocks.add(stack.at(-1))
      const olderBlock = olderBlocksByBlock.get(stack.at(-1))?.find((block) => !visitedBlocks.has(block))
      if (olderBlock) stack.push(olderBlock)
      else sortedBlocks.push(stack.pop())
    }
  }
  return sortedBlocks
}

/** Reduces crossings by sorting each row by the positions of its children, then of its parents. */
function orderRows (rows, olderBlocksByBlock) {
  const getXAboveChildren = (block) => getMean(block, 'childFamilies', getChildrenX)
  const getXBelowParents = (block) => getMean(block, 'parentFamilies', getParentsX)

  function orderRow (rowIndex, getTargetX) {
    for (const block of rows[rowIndex]) block.targetX = getTargetX(block) ?? block.x
    rows[rowIndex] = sortRow(rows[rowIndex], olderBlocksByBlock)
    packRow(rows[rowIndex])
  }

  for (let sweepIndex = 0; sweepIndex < ORDERING_SWEEP_COUNT; sweepIndex++) {
    for (let rowIndex = rows.length - 2; rowIndex >= 0; rowIndex--) orderRow(rowIndex, getXAboveChildren)
    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
      orderRow(rowIndex, (block) => getXBelowParents(block) ?? getXAboveChildren(block))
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
      for (const block of row) block.targetX = block.x + (getMean(block, 'childFamilies', getMisalignment) ?? 0)
      packRow(row)
    }
    for (const row of rows) {
      for (const block of row) block.targetX = block.x + (getMean(block, 'parentFamilies', getChildShift) ?? 0)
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
  const families = [...new Set(blocks.flatMap((block) => block.members.flatMap((member) => member.childFamilies)))]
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
    const lineLength = Math.round(measureLineLength(families))
    if (!best || lineLength < best.lineLength) best = { lineLength, states: blocks.map(({ x, members }) => ({ x, members: [...members] })) }
  }
  blocks.forEach((block, index) => updateOffsets(Object.assign(block, best.states[index])))
}
