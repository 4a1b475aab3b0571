import { formatLifeYears } from '../dates/formatDate.js'
import { BLOCK_GAP, CARD_HEIGHT, CARD_WIDTH } from '../trees/layout/dimensions.js'
import { layoutTree } from '../trees/layoutTree.js'
import { wrapText } from './wrapText.js'

export const CHART_TEXT_STYLE = { fontSize: 8, lineHeight: 9.5, widthScale: 1.06 }

const CHART_GAP = 28
const CARD_PADDING = 3
const CARD_WIDTH_RANGE = { min: 52, max: 150 }
const MIN_CARD_HEIGHT = 32
const MAX_TREE_CARD_HEIGHT = 60
const MAX_FAMILY_CARD_HEIGHT = 38
const MAX_NAME_LINE_COUNT = 2
const MAX_CHILD_COUNT_PER_CHART = 12

/** The full name is on the person's own page, whose number the card shows. */
function abbreviateName (name, width) {
  const lines = wrapText([{ text: name }], CHART_TEXT_STYLE, width)
  if (lines.length <= MAX_NAME_LINE_COUNT) return name
  const characters = [...lines.slice(0, MAX_NAME_LINE_COUNT).flat().map((run) => run.text).join('')]
  return `${characters.slice(0, -2).join('').trimEnd()}…`
}

/** Transposes the canvas's layout, so that generations run from left to right on an upright page. */
function createChartBlock (graph, size, maxCardHeight) {
  const { positions, connectors, bounds } = layoutTree(graph)
  const canvasHeight = bounds.right - bounds.left + BLOCK_GAP
  const xScale = Math.min(size.width / (bounds.bottom - bounds.top), CARD_WIDTH_RANGE.max / CARD_HEIGHT)
  const yScale = Math.min(size.height / canvasHeight, maxCardHeight / CARD_WIDTH)
  const xOffset = (size.width - (bounds.bottom - bounds.top) * xScale) / 2
  const transposePoint = ({ x, y }) => ({ x: Math.round((y - bounds.top) * xScale + xOffset), y: Math.round((x - bounds.left + BLOCK_GAP / 2) * yScale) })
  const cardSize = { width: CARD_HEIGHT * xScale, height: CARD_WIDTH * yScale }
  return {
    type: 'chart',
    gap: CHART_GAP,
    height: Math.floor(canvasHeight * yScale),
    cardSize,
    cards: graph.people.map((person) => ({
      ...transposePoint(positions.get(person.id)),
      personId: person.id,
      name: abbreviateName(person.name, cardSize.width - 2 * CARD_PADDING),
      years: formatLifeYears(person).replace('born', 'b.').replace('died', 'd.')
    })),
    connectors: connectors.map(({ isDashed, points }) => ({ isDashed, points: points.map(transposePoint) }))
  }
}

/** Returns the person ids of each couple or single parent, with their children. */
function listFamilies ({ people, relations, getParents }) {
  const childIdsByParents = new Map()
  const getChildIds = (parentIds) => {
    const key = JSON.stringify([...parentIds].sort())
    if (!childIdsByParents.has(key)) childIdsByParents.set(key, [])
    return childIdsByParents.get(key)
  }
  for (const { id } of people) {
    const parentIds = getParents(id).map((parent) => parent.id)
    if (parentIds.length > 0) getChildIds(parentIds).push(id)
  }
  for (const { kind, fromPersonId, toPersonId } of relations) {
    if (kind !== 'parent') getChildIds([fromPersonId, toPersonId])
  }
  return [...childIdsByParents].flatMap(([key, childIds]) =>
    Array.from({ length: Math.ceil(childIds.length / MAX_CHILD_COUNT_PER_CHART) || 1 }, (_, index) =>
      new Set([...JSON.parse(key), ...childIds.slice(index * MAX_CHILD_COUNT_PER_CHART, (index + 1) * MAX_CHILD_COUNT_PER_CHART)])))
}

/**
 * Returns one chart of the whole tree if its cards stay legible within `size`, otherwise one for each family.
 * @param {import('./familyIndex.js').FamilyIndex} family
 */
export function createChartBlocks (family, size) {
  if (family.relations.length === 0) return []
  const wholeChart = createChartBlock(family, size, MAX_TREE_CARD_HEIGHT)
  if (wholeChart.cardSize.width >= CARD_WIDTH_RANGE.min && wholeChart.cardSize.height >= MIN_CARD_HEIGHT) return [wholeChart]
  return listFamilies(family).map((ids) => createChartBlock({
    people: family.people.filter((person) => ids.has(person.id)),
    relations: family.relations.filter((relation) => ids.has(relation.fromPersonId) && ids.has(relation.toPersonId))
  }, size, MAX_FAMILY_CARD_HEIGHT))
}
