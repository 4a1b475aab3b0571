import { groupBy } from '../multimap.js'
import { updateOffsets } from './arrangePartners.js'
import { BLOCK_GAP } from './dimensions.js'
import { compareTargets, packRow, sortRow } from './rowPacking.js'

/**
 * A block's view of one family. It holds the family's outermost vertices, since every sweep reads their positions.
 * @typedef {Record<'member' | 'firstParent' | 'lastParent' | 'firstChild' | 'lastChild', import('./familyGraph.js').Vertex> & { family: object }} FamilyLink
 */

const ORDERING_SWEEP_COUNT = 4
/** For each centring sweep, how strongly children are also drawn together. The last sweeps only align. */
const COMPACTION_FACTORS = [0.4, 0.3, 0.1, 0, 0]
const MAX_ATTEMPT_COUNT = 12
const ATTEMPT_BLOCK_BUDGET = 600
const GOLDEN_RATIO = 1.618034

// Coordinates are integers; see rowPacking.js.
const getX = (vertex) => vertex.block.x + vertex.offset
const getParentsX = ({ firstParent, lastParent }) => (firstParent.block.x + firstParent.offset + lastParent.block.x + lastParent.offset) >> 1
const getChildrenX = ({ firstChild, lastChild }) => (firstChild.block.x + firstChild.offset + lastChild.block.x + lastChild.offset) >> 1

/** @returns {FamilyLink} */
function createLink (family, member) {
  const { parents, children } = family
  return { family, member, firstParent: parents[0], lastParent: parents[parents.length - 1], firstChild: children[0], lastChild: children[children.length - 1] }
}

/** Sets each block's `parentLinks`, `childLinks` and `olderBlocks`, which are those of its members' next older siblings. Returns all the families. */
function linkFamilies (blocks) {
  const families = []
  for (const block of blocks) {
    block.parentLinks = []
    block.childLinks = []
    for (const member of block.members) {
      for (const family of member.parentFamilies) block.parentLinks.push(createLink(family, member))
      for (const family of member.childFamilies) {
        const firstParent = family.parents[0]
        if (firstParent === member) families.push(family)
        if (firstParent === member || firstParent.block !== block) block.childLinks.push(createLink(family, member))
      }
    }
  }
  for (const { children } of families) {
    for (let index = 1; index < children.length; index++) {
      const { block } = children[index]
      if (children[index - 1].block.row === block.row) block.olderBlocks.push(children[index - 1].block)
    }
  }
  return families
}

/** Returns the truncated mean of `getValue` over `links`, which is not empty. */
function getMean (links, getValue) {
  let sum = 0
  for (let index = 0; index < links.length; index++) sum += getValue(links[index])
  return sum / links.length | 0
}

/** Turns a block so that each partner is on the side of their own parents. */
function orientBlock (block) {
  const meanParentsX = getMean(block.parentLinks, getParentsX)
  if (getMean(block.parentLinks, (link) => link.member.offset * (getParentsX(link) - meanParentsX)) >= 0) return
  block.members.reverse()
  updateOffsets(block)
}

function targetChildren (block) {
  block.targetX = block.childLinks.length > 0 ? getMean(block.childLinks, getChildrenX) : block.x
}

function targetParents (block) {
  if (block.parentLinks.length > 0) block.targetX = getMean(block.parentLinks, getParentsX)
  else targetChildren(block)
}

/** Reduces crossings by sorting each row by the positions of its children, then of its parents, until a sweep changes no order. */
function orderRows (rows) {
  const orientableRows = rows.map((row) => row.filter((block) => block.members.length > 1 && block.parentLinks.length > 1))

  function orderRow (rowIndex, setTargetX) {
    rows[rowIndex].forEach(setTargetX)
    rows[rowIndex] = sortRow(rows[rowIndex])
    packRow(rows[rowIndex])
  }

  for (let sweepIndex = 0; sweepIndex < ORDERING_SWEEP_COUNT; sweepIndex++) {
    const previousRows = rows.map((row) => [...row])
    for (let rowIndex = rows.length - 2; rowIndex >= 0; rowIndex--) orderRow(rowIndex, targetChildren)
    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
      orderRow(rowIndex, targetParents)
      orientableRows[rowIndex].forEach(orientBlock)
    }
    if (rows.every((row, rowIndex) => row.every((block, index) => block === previousRows[rowIndex][index]))) return
  }
}

function centerOverChildren (row) {
  for (let index = 0; index < row.length; index++) {
    const block = row[index]
    const links = block.childLinks
    let shift = 0
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++) shift += getChildrenX(links[linkIndex]) - getParentsX(links[linkIndex])
    block.targetX = block.x + (links.length > 1 ? shift / links.length | 0 : shift)
  }
  packRow(row)
}

function centerUnderParents (row, compactionFactor) {
  // Siblings are neighbours, so their family's positions are read once.
  let family, parentsX, childrenX
  for (let index = 0; index < row.length; index++) {
    const block = row[index]
    const links = block.parentLinks
    let shift = 0
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
      const link = links[linkIndex]
      if (link.family !== family) {
        family = link.family
        parentsX = getParentsX(link)
        childrenX = getChildrenX(link)
      }
      shift += parentsX - childrenX + (compactionFactor * (childrenX - block.x - link.member.offset) | 0)
    }
    block.targetX = block.x + (links.length > 1 ? shift / links.length | 0 : shift)
  }
  packRow(row)
}

/** Keeps the order, and moves parents over the middle of their children and children under their parents. */
function centerFamilies (rows) {
  for (const compactionFactor of COMPACTION_FACTORS) {
    for (let rowIndex = rows.length - 2; rowIndex >= 0; rowIndex--) centerOverChildren(rows[rowIndex])
    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) centerUnderParents(rows[rowIndex], compactionFactor)
  }
}

/** Returns the total horizontal length of the lines between parents and children. */
function measureLineLength (families) {
  return families.reduce((length, family) => {
    const xs = [getParentsX(createLink(family, null)), ...family.children.map(getX)]
    return length + Math.max(...xs) - Math.min(...xs)
  }, 0)
}

/** The first attempt starts from the given order, and each later one from a fixed scramble of it. */
const getStartFraction = (index, blockCount, attemptIndex) => attemptIndex === 0 ? index / blockCount : ((index + 1) * attemptIndex * GOLDEN_RATIO) % 1

/** Sets `x` on the blocks of one connected component, which arrive in depth-first order. */
export function assignColumns (blocks) {
  const families = linkFamilies(blocks)
  const rows = [...groupBy(blocks, (block) => block.row).values()].sort((row, otherRow) => row[0].row - otherRow[0].row)
  const widestRowWidth = rows.reduce((width, row) => Math.max(width, row.reduce((sum, block) => sum + block.width + BLOCK_GAP, 0)), 0)
  // The sweeps find a local optimum, so a small component, where every line is noticed, gets several starts.
  const attemptCount = Math.min(blocks.length, MAX_ATTEMPT_COUNT, Math.ceil(ATTEMPT_BLOCK_BUDGET / blocks.length))
  let best = null
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    blocks.forEach((block, index) => { block.targetX = getStartFraction(index, blocks.length, attemptIndex) * widestRowWidth | 0 })
    for (const row of rows) packRow(row.sort(compareTargets))
    orderRows(rows)
    centerFamilies(rows)
    if (attemptCount === 1) return
    const lineLength = Math.round(measureLineLength(families))
    if (!best || lineLength < best.lineLength) best = { lineLength, states: blocks.map(({ x, members }) => ({ x, members: [...members] })) }
  }
  blocks.forEach((block, index) => updateOffsets(Object.assign(block, best.states[index])))
}
