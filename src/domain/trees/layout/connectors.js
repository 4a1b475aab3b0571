import { groupBy } from '../multimap.js'
import { CARD_HEIGHT, CARD_WIDTH, PARTNER_GAP, PARTNER_LINE_OFFSET } from './dimensions.js'
import { listPersonIds } from './familyGraph.js'

/**
 * A polyline of horizontal and vertical segments. Cards are drawn over its ends.
 * @typedef {{ kind: 'parent' | 'spouse' | 'sibling', personIds: (string | null)[], isDashed: boolean, points: { x: number, y: number }[] }} Connector
 */

/** Distances below a card's bottom edge, for the horizontal lines of families that would otherwise merge. */
const LANE_OFFSETS = [34, 44, 24, 52, 29, 39, 48, 19]
const LANE_MARGIN = 12
const BRACKET_OFFSET = 10
const BRACKET_INSET = 24
/** A child this close to the parents' line gets a straight one. */
const SNAP_DISTANCE = 20

const getBottom = (couple) => Math.max(couple[0].y, couple[couple.length - 1].y) + CARD_HEIGHT / 2

export const areAdjacent = (position, otherPosition) =>
  position.y === otherPosition.y && Math.abs(position.x - otherPosition.x) <= CARD_WIDTH + PARTNER_GAP + 1

/** Joins two cards by a line at `y`, off their centres, where the lines to parents and children attach. */
function createBracketPoints (vertex, otherVertex, y) {
  const inset = vertex.x < otherVertex.x ? BRACKET_INSET : -BRACKET_INSET
  const [x, otherX] = [vertex.x + inset, otherVertex.x - inset]
  return [{ x, y: vertex.y }, { x, y }, { x: otherX, y }, { x: otherX, y: otherVertex.y }]
}

function getCouplePoints (couple) {
  const [vertex, partner] = couple
  if (areAdjacent(vertex, partner)) return [{ x: vertex.x, y: vertex.y - PARTNER_LINE_OFFSET }, { x: partner.x, y: partner.y - PARTNER_LINE_OFFSET }]
  return createBracketPoints(vertex, partner, getBottom(couple) + BRACKET_OFFSET)
}

/** Returns the point on the parents' card or line from which their children descend. */
function getOrigin ({ parents }) {
  if (parents.length === 1) return { x: parents[0].x, y: parents[0].y }
  const points = getCouplePoints(parents)
  if (points.length === 2) return { x: (points[0].x + points[1].x) / 2, y: points[0].y }
  return parents[0].partners.length < parents[1].partners.length ? points[1] : points[2]
}

function createBus (family) {
  const origin = getOrigin(family)
  const children = family.hiddenChildren.length > 0 ? family.children.filter((child) => !family.hiddenChildren.includes(child)) : family.children
  const bus = { family, origin, children, top: getBottom(family.parents), left: origin.x, right: origin.x, y: 0 }
  for (const { x } of children) {
    if (x < bus.left) bus.left = x
    if (x > bus.right) bus.right = x
  }
  return bus
}

/** Interval colouring: each bus takes the first lane of its row gap that is free at its left end. */
function assignLanes (buses) {
  for (const rowBuses of groupBy(buses, (bus) => bus.top).values()) {
    const laneEnds = []
    for (const bus of rowBuses.sort((first, second) => first.left - second.left)) {
      const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd + LANE_MARGIN < bus.left)
      const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex
      laneEnds[laneIndex] = bus.right
      bus.y = bus.top + LANE_OFFSETS[laneIndex % LANE_OFFSETS.length]
    }
  }
}

function addChildConnectors (connectors, { family, origin, children, y }) {
  const parentIds = listPersonIds(family.parents)
  for (const child of children) {
    const isStraight = child.personId !== null && Math.abs(child.x - origin.x) <= SNAP_DISTANCE
    const points = isStraight ? [origin, { x: origin.x, y: child.y }] : [origin, { x: origin.x, y }, { x: child.x, y }, { x: child.x, y: child.y }]
    const personIds = child.routedPersonIds ? [...parentIds, ...child.routedPersonIds] : [...parentIds, child.personId]
    connectors.push({ kind: 'parent', personIds, isDashed: family.isDashed, points })
  }
}

const haveLineToSameParents = (siblings) => siblings[0].parentFamilies.some((family) =>
  siblings.every((sibling) => sibling.parentFamilies.includes(family) && !family.hiddenChildren.includes(sibling)))

/** @returns {Connector[]} */
export function createConnectors ({ families, couples, siblingPairs }) {
  const buses = families.map(createBus)
  assignLanes(buses)
  const connectors = couples.map((couple) => ({ kind: 'spouse', personIds: listPersonIds(couple), isDashed: false, points: getCouplePoints(couple) }))
  for (const bus of buses) addChildConnectors(connectors, bus)
  for (const [vertex, sibling] of siblingPairs.filter((siblings) => !haveLineToSameParents(siblings))) {
    const points = createBracketPoints(vertex, sibling, Math.min(vertex.y, sibling.y) - CARD_HEIGHT / 2 - BRACKET_OFFSET)
    connectors.push({ kind: 'sibling', personIds: listPersonIds([vertex, sibling]), isDashed: false, points })
  }
  return connectors
}
