const BLOCK_ITEM_COUNT = 6

/**
 * Splits sorted `items` into sections, and each section into small blocks of two columns, which a list can virtualise.
 * Each item goes to the shorter column of its block.
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @param {{ getSectionTitle: (item: Item) => string, getHeight: (item: Item) => number }} options
 * @returns {{ id: string, title: string, columns: Item[][] }[]} A block of one item has one column.
 */
export function createMasonryBlocks (items, { getSectionTitle, getHeight }) {
  const groups = []
  for (const item of items) {
    const lastGroup = groups.at(-1)
    if (lastGroup?.length < BLOCK_ITEM_COUNT && getSectionTitle(lastGroup[0]) === getSectionTitle(item)) lastGroup.push(item)
    else groups.push([item])
  }

  return groups.map((group) => {
    const columns = [[], []]
    const heights = [0, 0]
    for (const item of group) {
      const columnIndex = heights[1] < heights[0] ? 1 : 0
      columns[columnIndex].push(item)
      heights[columnIndex] += getHeight(item)
    }
    return { id: group[0].id, title: getSectionTitle(group[0]), columns: columns.filter((column) => column.length > 0) }
  })
}
