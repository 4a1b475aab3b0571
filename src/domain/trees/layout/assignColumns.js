import { appendValue, groupBy } from '../multimap.js'
import { updateOffsets } from './arrangePartners.js'
import { BLOCK_GAP } from './dimensions.js'

const ORDERING_SWEEP_COUNT = 4
const CENTERING_SWEEP_COUNT = 8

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

function mapOlderSiblingBlocks (blocks) {
  const olderBlocksByBlock = new Map()
  for (const { children } of new Set(blocks.flatMap((block) => block.members.flatMap((member) => member.childFamilies)))) {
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
  for (const startBlock of row.sort((block, otherBlock) => block.targetX - otherBlock.targetX)) {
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
  for (let sweepIndex = 0; sweepIndex < CENTERING_SWEEP_COUNT; sweepIndex++) {
    for (const row of rowsFromBottom) {
      for (const block of row) block.targetX = block.x + (getMean(block, 'childFamilies', getMisalignment) ?? 0)
      packRow(row)
    }
    for (const row of rows) {
      for (const block of row) block.targetX = block.x - (getMean(block, 'parentFamilies', getMisalignment) ?? 0)
      packRow(row)
    }
  }
}

/** Sets `x` on the blocks of one connected component, which arrive in depth-first order. */
export function assignColumns (blocks) {
  const rows = [...groupBy(blocks, (block) => block.row).values()].sort((row, otherRow) => row[0].row - otherRow[0].row)
  const widestRowWidth = rows.reduce((width, row) => Math.max(width, row.reduce((sum, block) => sum + block.width + BLOCK_GAP, 0)), 0)
  blocks.forEach((block, index) => { block.targetX = index / blocks.length * widestRowWidth })
  rows.forEach(packRow)
  orderRows(rows, mapOlderSiblingBlocks(blocks))
  centerFamilies(rows)
}
