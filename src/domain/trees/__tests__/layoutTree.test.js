import fc from 'fast-check'
import { parseFamily } from '../../../../dev/testing/parseFamily.js'
import { ROW_PITCH } from '../layout/dimensions.js'
import { layoutTree } from '../layoutTree.js'
import { measureLayout } from '../measureLayout.js'
import { createRelationChecker } from '../relationRules.js'
import { cullLayout } from '../viewport.js'

const getPositions = (text, fieldsByName) => Object.fromEntries(layoutTree(parseFamily(text, fieldsByName)).positions)
const measureGraph = (graph) => measureLayout(layoutTree(graph), graph.relations)
const sortFromLeft = (positions, names) => [...names].sort((name, otherName) => positions[name].x - positions[otherName].x)

test.each([
  ['cousins who marry', 'A+B>C,D C+E>G D+F>H G+H>I', 9],
  ['two marriages with half-siblings', 'A+B>C A+D>E', 5],
  ['three marriages', 'A+B>E A+C>F A+D>G', 7],
  ['a chain of remarriages', 'A+B C+D B+C D+E', 5],
  ['in-laws on both sides', 'A+B>C,D E+F>G,H C+G>I', 9],
  ['an uncle who marries his niece', 'A+B>C,D C+E>F D+F>G', 7],
  ['siblings without parents', 'A=B B=C A+D', 4],
  ['unconnected people and families', 'A B C+D E>F', 6]
])('shows everyone once, without overlaps and with couples adjacent: %s', (description, text, nodeCount) => {
  expect(measureGraph(parseFamily(text))).toEqual({ nodeCount, overlapCount: 0, adjacentCoupleRatio: 1 })
})

test('orders children by birth, with undated ones last', () => {
  const positions = getPositions('A+B>C,D,E,F', { D: { birthDate: '1960' }, E: { birthDate: 'about 1950' }, F: { birthDate: '1955-02-01' } })

  expect(sortFromLeft(positions, 'CDEF')).toEqual(['E', 'F', 'D', 'C'])
})

test('keeps birth order in both families of a couple', () => {
  const positions = getPositions('A+B>C,D E+F>G,H C+H', { C: { birthDate: '1950' }, D: { birthDate: '1953' }, G: { birthDate: '1945' }, H: { birthDate: '1948' } })

  expect(sortFromLeft(positions, 'CDGH')).toEqual(['G', 'H', 'C', 'D'])
})

test('centres parents over their children', () => {
  const { A, B, C, E } = getPositions('A+B>C,D,E')

  expect(A.x + B.x).toBe(C.x + E.x)
})

test('puts the parents of a partner in the row above them', () => {
  const { C, X } = getPositions('A>B B>C C>D X>Y,Z D+Y')

  expect(X.y).toBe(C.y)
})

test('keeps generations apart when someone married a parent and their child', () => {
  const { A, C } = getPositions('A>C A+B B+C')

  expect(C.y - A.y).toBe(ROW_PITCH)
})

test('dashes only the line to an adopted child', () => {
  const { connectors } = layoutTree(parseFamily('A+B>C A>D:adoptive B>D:adoptive'))

  expect(connectors.filter((connector) => connector.isDashed).map((connector) => connector.personIds)).toEqual([['A', 'B', 'D']])
})

test('uses the position of a moved node', () => {
  const { positions } = layoutTree({ ...parseFamily('A>B'), nodes: [{ personId: 'B', position: { x: 500, y: 700 } }] })

  expect(positions.get('B')).toEqual({ x: 500, y: 700 })
})

test('does not depend on the order of its input', () => {
  const { people, relations } = parseFamily('A+B>C,D C+E>G D+F>H G+H>I')

  expect(layoutTree({ people: [...people].reverse(), relations: [...relations].reverse() })).toEqual(layoutTree({ people, relations }))
})

test('lays out 20,000 generations', () => {
  const text = Array.from({ length: 20_000 }, (_, index) => `${index}>${index + 1}`).join(' ')

  expect(layoutTree(parseFamily(text)).positions.size).toBe(20_001)
})

test('culls the cards outside a region', () => {
  const { cards } = cullLayout(layoutTree(parseFamily('A>B B>C')), { left: 0, top: 0, right: 100, bottom: 100 })

  expect(cards.map((card) => card.personId)).toEqual(['A'])
})

describe('random relations', () => {
  const ids = [...'ABCDEFGHIJKLMN']
  const people = ids.map((id) => ({ id, name: id }))
  const createRelationsArbitrary = (...kinds) =>
    fc.array(fc.record({ kind: fc.constantFrom(...kinds), fromPersonId: fc.constantFrom(...ids), toPersonId: fc.constantFrom(...ids) }), { maxLength: 30, size: 'max' })

  test('never lose or overlap a card, even with cycles', () => {
    fc.assert(fc.property(createRelationsArbitrary('parent', 'spouse', 'sibling'), (relations) => {
      expect(measureGraph({ people, relations })).toMatchObject({ nodeCount: ids.length, overlapCount: 0 })
    }), { numRuns: 500 })
  })

  test('that follow the rules put each child below their parents', () => {
    fc.assert(fc.property(createRelationsArbitrary('parent', 'spouse'), (candidates) => {
      const checker = createRelationChecker([])
      const relations = []
      for (const relation of candidates) {
        if (checker.findViolation(relation)) continue
        checker.addRelation(relation)
        relations.push(relation)
      }
      const { positions } = layoutTree({ people, relations })

      expect(relations.filter(({ kind, fromPersonId, toPersonId }) => kind === 'parent' && positions.get(fromPersonId).y >= positions.get(toPersonId).y)).toEqual([])
    }), { numRuns: 500 })
  })
})
