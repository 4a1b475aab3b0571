import { TEXT_STYLES } from './bookDesign.js'

/** A paragraph leaves at least this many lines on each side of a page break. */
const MIN_LINE_COUNT = 2
/** Bounds a run of blocks that keep together, such as a story that holds only headings. */
const MAX_CHAIN_LENGTH = 5

const isSplittable = (block) => block.type === 'text' && block.lines.length >= 2 * MIN_LINE_COUNT
const getLineHeight = (block) => TEXT_STYLES[block.style].lineHeight
const replaceLines = (block, lines) => ({ ...block, lines, height: lines.length * getLineHeight(block) })

/** Returns the height that must be free for the block at `index` to start, with the blocks that it keeps with. */
function getRequiredHeight (blocks, index, chainLength = 1) {
  const block = blocks[index]
  if (block.keepsWithNext && index + 1 < blocks.length && chainLength < MAX_CHAIN_LENGTH) {
    return block.gap + block.height + getRequiredHeight(blocks, index + 1, chainLength + 1)
  }
  return block.gap + (isSplittable(block) ? MIN_LINE_COUNT * getLineHeight(block) : block.minHeight ?? block.height)
}

/**
 * Fills pages of `pageHeight` with `blocks`, splitting paragraphs between lines. No page is empty.
 * @param {import('./blocks.js').Block[]} blocks
 * @returns {import('./blocks.js').Block[][]}
 */
export function paginate (blocks, pageHeight) {
  const pages = []
  let freeHeight = -1

  function appendBlock (block) {
    const gap = freeHeight < 0 ? 0 : block.gap
    if (freeHeight < 0) {
      pages.push([])
      freeHeight = pageHeight
    }
    pages.at(-1).push({ ...block, gap })
    freeHeight -= gap + block.height
  }

  const getAvailableHeight = (block) => freeHeight < 0 ? pageHeight : freeHeight - block.gap

  blocks.forEach((block, index) => {
    if (getRequiredHeight(blocks, index) > freeHeight) freeHeight = -1
    let remainder = block
    while (isSplittable(remainder) && remainder.height > getAvailableHeight(remainder)) {
      const lineCount = Math.min(Math.floor(getAvailableHeight(remainder) / getLineHeight(remainder)), remainder.lines.length - MIN_LINE_COUNT)
      appendBlock(replaceLines(remainder, remainder.lines.slice(0, lineCount)))
      remainder = replaceLines(remainder, remainder.lines.slice(lineCount))
      freeHeight = -1
    }
    appendBlock(block.minHeight ? { ...block, height: Math.min(block.height, getAvailableHeight(block)) } : remainder)
  })
  return pages
}
