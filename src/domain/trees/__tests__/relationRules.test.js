import { parseFamily } from '../../../../dev/testing/parseFamily.js'
import { listLinkOptions } from '../linkOptions.js'
import { createRelationChecker } from '../relationRules.js'

const parseRelations = (text) => parseFamily(text).relations

test.each([
  ['a self-link', 'A', 'A+A', { code: 'relation_self_link', personIds: ['A', 'A'] }],
  ['a child as the parent of their parent', 'A>B', 'B>A', { code: 'relation_cycle', personIds: ['B', 'A'] }],
  ['a cycle over four generations', 'A>B B>C C>D', 'D>A', { code: 'relation_cycle', personIds: ['D', 'A'] }],
  ['the same couple in reverse', 'A+B', 'B+A', { code: 'relation_duplicate', personIds: ['B', 'A'] }],
  ['a second kind of link between two people', 'A>B', 'A=B', { code: 'relation_duplicate', personIds: ['A', 'B'] }],
  ['a third parent', 'A+B>C', 'D>C', { code: 'relation_parent_limit', personIds: ['C', 'A', 'B'] }],
  ['cousins who marry', 'A>B,C B>D C>E', 'D+E', null],
  ['a grandparent who adopts', 'A>B B>C', 'A>C:adoptive', null]
])('checks %s', (description, storedText, newText, expectedViolation) => {
  expect(createRelationChecker(parseRelations(storedText)).findViolation(parseRelations(newText)[0])).toEqual(expectedViolation)
})

test('finds a cycle through 50,000 generations', () => {
  const chain = Array.from({ length: 50_000 }, (_, index) => ({ kind: 'parent', fromPersonId: `${index}`, toPersonId: `${index + 1}` }))

  expect(createRelationChecker(chain).findViolation({ kind: 'parent', fromPersonId: '50000', toPersonId: '0' }).code).toBe('relation_cycle')
})

test.each([
  ['each partner as the other parent of a child', 'A+B A+C', 'A>D', [['A', 'B'], ['A', 'C'], ['A']]],
  ['no other parent for a child who has one', 'A+B C>D', 'A>D', [['A']]],
  ['both parents, each one, or none for a sibling', 'A+B>C', 'D=C', [['A', 'B'], ['A'], ['B'], []]]
])('offers %s', (description, storedText, newText, expectedParentIds) => {
  expect(listLinkOptions(parseRelations(storedText), parseRelations(newText)[0]).map((option) => option.parentIds)).toEqual(expectedParentIds)
})
