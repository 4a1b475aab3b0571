import sharp from 'sharp'

const BOX_WIDTH = 230
const BOX_HEIGHT = 90
const CELL_WIDTH = 150
const CELL_HEIGHT = 110
const PAGE_MARGIN = 200
const NAMES = [
  'Karl Lind', 'Ingrid Berg', 'Rosa Lind', 'Erik Holm', 'Maja Holm', 'Nils Holm', 'Amara Okafor', 'Thomas Whitfield',
  'Priya Raman', 'George Baker', 'Helen Murphy', 'Victor Novak', 'Sofia Marino', 'Daniel Cohen'
]

/**
 * A layout gives each person's cell as [column, row, birthYear], and each family as [parentIndexes, childIndexes].
 * The names and relations that these imply are model-labelled.
 */
export const CHART_LAYOUTS = {
  'three generations': {
    cells: [[2, 0, 1919], [4, 0, 1924], [1, 2, 1950], [3, 2, 1948], [0, 4, 1976], [2, 4, 1980], [4, 4, 1983], [6, 2, 1955]],
    families: [[[0, 1], [2, 7]], [[2, 3], [4, 5, 6]]]
  },
  'two marriages, skewed, with rounded and tinted boxes': {
    cells: [[1, 0, 1890], [4, 0, 1888], [7, 0, 1899], [0, 2, 1912], [2, 2, 1915], [5, 2, 1925], [7, 2, 1928], [9, 2, 1930], [7, 4, 1955], [9, 4, 1958]],
    families: [[[0, 1], [3, 4]], [[1, 2], [5, 6]], [[6, 7], [8, 9]]],
    style: { cornerRadius: 22, fill: '#dfeaf5', fontFamily: 'serif', skewDegrees: 6 }
  },
  'a sideways pedigree under a hard shadow': {
    cells: [[0, 3, 1980], [3, 1, 1950], [3, 5, 1952], [6, 0, 1920], [6, 2, 1923], [6, 4, 1918], [6, 6, 1926]],
    families: [[[1, 2], [0]], [[3, 4], [1]], [[5, 6], [2]]],
    style: { isSideways: true, hasShadow: true }
  },
  'descendants of one person in ovals, skewed and shadowed': {
    cells: [[5, 0, 1870], [1, 2, 1895], [5, 2, 1898], [9, 2, 1902], [0, 4, 1920], [2, 4, 1923], [4, 4, 1925], [6, 4, 1927], [8, 4, 1930], [10, 4, 1933], [3, 6, 1950], [5, 6, 1954]],
    families: [[[0], [1, 2, 3]], [[1], [4, 5]], [[2], [6, 7]], [[3], [8, 9]], [[6], [10, 11]]],
    style: { cornerRadius: 70, skewDegrees: -4, hasShadow: true }
  },
  'ancestors from both sides, in a frame, without years': {
    cells: [[0, 0], [2, 0], [5, 0], [7, 0], [1, 2], [6, 2], [1.5, 4], [3.5, 4], [5.5, 4]],
    families: [[[0, 1], [4]], [[2, 3], [5]], [[4, 5], [6, 7, 8]]],
    style: { hasFrame: true, skewDegrees: 2, fontFamily: 'serif' }
  }
}

const getCenter = ([column, row]) => ({ x: PAGE_MARGIN + column * CELL_WIDTH, y: PAGE_MARGIN + row * CELL_HEIGHT })

/** Lines run between centres, and the boxes are drawn over them. */
function drawFamily ([parentIndexes, childIndexes], { cells, style }) {
  const [parents, children] = [parentIndexes, childIndexes].map((indexes) => indexes.map((index) => getCenter(cells[index])))
  const middleX = (parents[0].x + parents.at(-1).x) / 2
  const path = style?.isSideways
    ? parents.map(({ x, y }) => `M${children[0].x} ${children[0].y}H${(children[0].x + x) / 2}V${y}H${x}`)
    : [`M${parents[0].x} ${parents[0].y}H${parents.at(-1).x}`, ...children.map(({ x, y }) => `M${middleX} ${parents[0].y}V${y - CELL_HEIGHT}H${x}V${y}`)]
  return `<path d="${path.join('')}" fill="none" stroke="#333" stroke-width="3"/>`
}

function drawPerson (cell, index, { cornerRadius = 0, fill = '#f7f3ea', fontFamily = 'sans-serif', hasBoxes = true }) {
  const { x, y } = getCenter(cell)
  const box = `<rect x="${x - BOX_WIDTH / 2}" y="${y - BOX_HEIGHT / 2}" width="${BOX_WIDTH}" height="${BOX_HEIGHT}" rx="${cornerRadius}" fill="${fill}" stroke="#333" stroke-width="3"/>`
  const drawText = (text, offsetY) => `<text x="${x}" y="${y + offsetY}" text-anchor="middle" font-family="${fontFamily}" font-size="22" fill="#222">${text}</text>`
  return [hasBoxes ? box : '', drawText(NAMES[index], -4), cell[2] ? drawText(`b. ${cell[2]}`, 24) : ''].join('')
}

/** Returns a JPEG of `layout`, and the people and links that a perfect reading gives. */
export async function generateChart (layout) {
  const { cells, families, style = {} } = layout
  const [width, height] = ['x', 'y'].map((axis) => Math.max(...cells.map((cell) => getCenter(cell)[axis])) + PAGE_MARGIN)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="light"><stop stop-opacity="0.1"/><stop offset="1" stop-opacity="0.4"/></linearGradient>
    <rect width="100%" height="100%" fill="#f7f3ea"/>
    <g transform="rotate(${style.skewDegrees ?? 0} ${width / 2} ${height / 2})">
      ${style.hasFrame ? `<rect x="40" y="60" width="${width - 80}" height="${height - 120}" fill="none" stroke="#333" stroke-width="4"/>` : ''}
      ${families.map((family) => drawFamily(family, layout)).join('')}
      ${cells.map((cell, index) => drawPerson(cell, index, style)).join('')}
    </g>
    ${style.hasShadow ? `<rect width="100%" height="100%" fill="url(#light)"/><path d="M0 0H${width * 0.7}L${width * 0.2} ${height}H0Z" opacity="0.4"/>` : ''}
  </svg>`
  return {
    jpegBytes: await sharp(Buffer.from(svg)).blur(0.7).jpeg({ quality: 70 }).toBuffer(),
    people: cells.map((cell, index) => ({ name: NAMES[index], birthYear: cell[2] ?? null })),
    links: families.flatMap(([parentIndexes, childIndexes]) => [
      ...parentIndexes.length === 2 ? [formatLink('spouse', ...parentIndexes.map((index) => NAMES[index]))] : [],
      ...parentIndexes.flatMap((parentIndex) => childIndexes.map((childIndex) => formatLink('parent', NAMES[parentIndex], NAMES[childIndex])))
    ])
  }
}

export const formatLink = (kind, ...names) => `${kind}: ${kind === 'parent' ? names : names.sort()}`
