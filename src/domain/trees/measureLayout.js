import { areAdjacent } from './layout/connectors.js'
import { CARD_HEIGHT, CARD_WIDTH } from './layout/dimensions.js'
import { groupBy } from './multimap.js'

const MAX_PARTNER_COUNT = 2

function countOverlaps (positions) {
  const sortedPositions = [...positions].sort((position, otherPosition) => position.x - otherPosition.x)
  let overlapCount = 0
  sortedPositions.forEach(({ x, y }, index) => {
    for (let otherIndex = index + 1; sortedPositions[otherIndex]?.x < x + CARD_WIDTH; otherIndex++) {
      if (Math.abs(sortedPositions[otherIndex].y - y) < CARD_HEIGHT) overlapCount++
    }
  })
  return overlapCount
}

/**
 * @param {import('./layoutTree.js').TreeLayout} layout
 * @param {import('./relationRules.js').Relation[]} relations
 * @returns {{ nodeCount: number, overlapCount: number, adjacentCoupleRatio: number }}
 *   The ratio covers the spouses of whom neither has more than two, since a card has two sides. It is 1 if there are none.
 */
export function measureLayout ({ positions }, relations) {
  const couples = relations.filter(({ kind }) => kind === 'spouse').map(({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId])
  const occurrencesById = groupBy(couples.flat(), (id) => id)
  const countedCouples = couples.filter((ids) => ids.every((id) => positions.has(id) && occurrencesById.get(id).length <= MAX_PARTNER_COUNT))
  const adjacentCount = countedCouples.filter(([id, otherId]) => areAdjacent(positions.get(id), positions.get(otherId))).length
  return {
    nodeCount: positions.size,
    overlapCount: countOverlaps(positions.values()),
    adjacentCoupleRatio: countedCouples.length > 0 ? adjacentCount / countedCouples.length : 1
  }
}
