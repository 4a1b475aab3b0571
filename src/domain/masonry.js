const MIN_BLOCK_ITEM_COUNT = 4
const MAX_BLOCK_ITEM_COUNT = 12
const LEVEL_TOLERANCE = 40

function isBlockComplete ({ columns, heights }) {
  const itemCount = columns[0].length + columns[1].length
  return itemCount >= (Math.abs(heights[0] - heights[1]) <= LEVEL_TOLERANCE ? MIN_BLOCK_ITEM_COUNT : MAX_BLOCK_ITEM_COUNT)
}

/**
 * Splits sorted `items` into sections, and each section into small blocks of two columns, which a list can virtualise.
 * Each item goes to the shorter column of its block, and a block ends where its columns are nearly level.
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @param {{ getSectionTitle: (item: Item) => string, getHeight: (item: Item) => number }} options
 * @returns {{ id: string, title: string, columns: Item[][] }[]} A block of one item has one column.
 */
export function createMasonryBlocks (items, { getSectionTitle, getHeight }) {
  const blocks = []
  for (const item of items) {
    const title = getSectionTitle(item)
    if (blocks.at(-1)?.title !== title || isBlockComplete(blocks.at(-1))) blocks.push({ id: item.id, title, columns: [[], []], heights: [0, 0] })
    const { columns, heights } = blocks.at(-1)
    const columnIndex = heights[1] < heights[0] ? 1 : 0
    columns[columnIndex].push(item)
    heights[columnIndex] += getHeight(item)
  }
  return blocks.map(({ id, title, columns }) => ({ id, title, columns: columns.filter((column) => column.length > 0) }))
}
