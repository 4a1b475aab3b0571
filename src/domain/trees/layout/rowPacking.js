import { BLOCK_GAP } from './dimensions.js'

// These run ten to twenty times for each block. They use indexed loops, because an interpreter pays for each iterator step,
// and integer coordinates (`| 0` truncates), because it allocates each fractional number.

export const compareTargets = (block, otherBlock) => block.targetX - otherBlock.targetX

/** Moves the blocks as near to their `targetX` as their order and widths allow (isotonic regression by pooling neighbours). */
export function packRow (row) {
  const blockCount = row.length
  const poolShifts = new Array(blockCount)
  const poolShiftSums = new Array(blockCount)
  const poolSizes = new Array(blockCount)
  let poolCount = 0
  let packedX = 0
  for (let index = 0; index < blockCount; index++) {
    const block = row[index]
    const { width } = block
    const x = packedX + (width >> 1)
    block.x = x
    packedX += width + BLOCK_GAP
    let shift = block.targetX - x
    let shiftSum = shift
    let size = 1
    while (poolCount > 0 && poolShifts[poolCount - 1] > shift) {
      shiftSum += poolShiftSums[--poolCount]
      size += poolSizes[poolCount]
      shift = shiftSum / size | 0
    }
    poolShifts[poolCount] = shift
    poolShiftSums[poolCount] = shiftSum
    poolSizes[poolCount++] = size
  }
  for (let poolIndex = 0, index = 0; poolIndex < poolCount; poolIndex++) {
    const shift = poolShifts[poolIndex]
    for (const endIndex = index + poolSizes[poolIndex]; index < endIndex; index++) row[index].x += shift
  }
}

function findUnsortedBlock (blocks) {
  for (let index = 0; index < blocks.length; index++) if (!blocks[index].isSorted) return blocks[index]
  return null
}

/** Sorts by `targetX`, except that a block follows its `olderBlocks`. Marriages that make this contradictory break it locally. */
export function sortRow (row) {
  row.sort(compareTargets)
  for (let index = 0; index < row.length; index++) row[index].isSorted = false
  const sortedBlocks = []
  const waitingBlocks = []
  for (let index = 0; index < row.length; index++) {
    let block = row[index].isSorted ? null : row[index]
    while (block) {
      block.isSorted = true
      const olderBlock = findUnsortedBlock(block.olderBlocks)
      if (olderBlock) waitingBlocks.push(block)
      else sortedBlocks.push(block)
      block = olderBlock ?? waitingBlocks.pop()
    }
  }
  return sortedBlocks
}
