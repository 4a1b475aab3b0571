import { createMasonryBlocks } from '../masonry.js'

function getColumnIds (items) {
  const blocks = createMasonryBlocks(items, { getSectionTitle: (item) => item.year ?? '2020', getHeight: (item) => item.height ?? 100 })
  return blocks.map((block) => block.columns.map((column) => column.map((item) => item.id)))
}

test('puts each item in the shorter column', () => {
  expect(getColumnIds([{ id: 'tall', height: 300 }, { id: 'a' }, { id: 'b' }])).toEqual([[['tall'], ['a', 'b']]])
})

test('starts a block for each section', () => {
  expect(getColumnIds([{ id: 'a', year: '2021' }, { id: 'b' }])).toEqual([[['a']], [['b']]])
})

test('ends a block where its columns are level', () => {
  expect(getColumnIds([...'abcde'].map((id) => ({ id })))).toEqual([[['a', 'c'], ['b', 'd']], [['e']]])
})
