import { nestComments } from '../commentThread.js'

const getOutline = (comments) => nestComments(comments.map(([id, parentCommentId = null]) => ({ id, parentCommentId }))).map(({ id, depth }) => `${id}${depth}`)

test('puts a late reply under its parent', () => {
  expect(getOutline([['a'], ['b'], ['c', 'a'], ['d', 'c']])).toEqual(['a0', 'c1', 'd2', 'b0'])
})

test('shows a reply to a deleted comment at the top level', () => {
  expect(getOutline([['a', 'deleted']])).toEqual(['a0'])
})

test('shows two comments that name each other as parent', () => {
  expect(getOutline([['a', 'b'], ['b', 'a']])).toEqual(['a0', 'b1'])
})
