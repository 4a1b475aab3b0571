import { filterBitmap, labelRegions } from './bitmaps.js'

/** Around a box's interior, this many pixels count as its outline. */
const OUTLINE_MARGIN = 10
const MAX_PARENT_COUNT = 2

function expandBounds ({ left, top, right, bottom }, margin, { width, height }) {
  return { left: Math.max(left - margin, 0), top: Math.max(top - margin, 0), right: Math.min(right + margin, width - 1), bottom: Math.min(bottom + margin, height - 1) }
}

/** Erases the boxes, and returns for each remaining line the boxes that it touches, as `{ index, side }`. */
function listLineContacts (page, boxes) {
  // Thickening the ink closes small gaps.
  const lines = filterBitmap(page, Math.min, [1])
  for (const { left, top, right, bottom } of boxes.map((box) => expandBounds(box, OUTLINE_MARGIN, page))) {
    for (let y = top; y <= bottom; y++) lines.data.fill(255, y * page.width + left, y * page.width + right + 1)
  }
  const { labels } = labelRegions(lines, { ofInk: true })

  const sidesByLabel = new Map()
  boxes.forEach((box, index) => {
    function addContact (side, x, y) {
      const label = labels[y * page.width + x]
      if (label !== 0) sidesByLabel.set(label, (sidesByLabel.get(label) ?? new Map()).set(index, side))
    }
    const ring = expandBounds(box, OUTLINE_MARGIN + 1, page)
    for (let y = ring.top; y <= ring.bottom; y++) for (const side of ['left', 'right']) addContact(side, ring[side], y)
    for (let x = ring.left; x <= ring.right; x++) for (const side of ['top', 'bottom']) addContact(side, x, ring[side])
  })
  return [...sidesByLabel.values()].filter((sides) => sides.size > 1).map((sides) => [...sides].map(([index, side]) => ({ index, side })))
}

function splitContacts (contacts, childSide) {
  const getIndexes = (isChild) => contacts.filter(({ side }) => (side === childSide) === isChild).map(({ index }) => index)
  return { childIndexes: getIndexes(true), parentIndexes: getIndexes(false) }
}

/** Returns the side of a box on which the line from its parents arrives. Birth years decide between opposite sides. */
function findChildSide (contactLists, people) {
  const hasSide = (sides) => contactLists.flat().some(({ side }) => sides.includes(side))
  const isSideways = !hasSide(['top', 'bottom']) && contactLists.some((contacts) => contacts.length > 2)
  // Without years, a sideways chart that only ever forks in two is a pedigree, which has its ancestors on the right.
  const isPedigree = contactLists.every((contacts) => splitContacts(contacts, 'right').parentIndexes.length <= MAX_PARENT_COUNT)
  const sidewaysSides = isPedigree ? ['right', 'left'] : ['left', 'right']
  const [usualSide, oppositeSide] = isSideways ? sidewaysSides : ['top', 'bottom']

  const countOlderParents = (childSide) => contactLists
    .map((contacts) => splitContacts(contacts, childSide))
    .flatMap(({ parentIndexes, childIndexes }) => parentIndexes.flatMap((parentIndex) => childIndexes.map((childIndex) => [people[parentIndex].birthYear, people[childIndex].birthYear])))
    .filter(([parentYear, childYear]) => parentYear && childYear)
    .reduce((sum, [parentYear, childYear]) => sum + Math.sign(childYear - parentYear), 0)
  return countOlderParents(usualSide) < 0 ? oppositeSide : usualSide
}

function createRelations ({ parentIndexes, childIndexes }) {
  if (parentIndexes.length === 0) return childIndexes.slice(1).map((toIndex, index) => ({ kind: 'sibling', fromIndex: childIndexes[index], toIndex }))
  if (parentIndexes.length > MAX_PARENT_COUNT) return []
  return [
    ...parentIndexes.length === MAX_PARENT_COUNT ? [{ kind: 'spouse', fromIndex: parentIndexes[0], toIndex: parentIndexes[1] }] : [],
    ...parentIndexes.flatMap((fromIndex) => childIndexes.map((toIndex) => ({ kind: 'parent', fromIndex, toIndex })))
  ]
}

/**
 * Reads each connected line as one family.
 * @param {{ bounds: import('./bitmaps.js').Bounds, birthYear: number | null }[]} people
 * @returns {{ kind: 'parent' | 'spouse' | 'sibling', fromIndex: number, toIndex: number }[]}
 */
export function traceLinks (page, people) {
  const contactLists = listLineContacts(page, people.map(({ bounds }) => bounds))
  const childSide = findChildSide(contactLists, people)
  return contactLists.flatMap((contacts) => createRelations(splitContacts(contacts, childSide)))
}
