/** Sky top, sky bottom, sun, then the hills from far to near. */
const PALETTES = {
  sunset: ['#F9C9A0', '#EF8F6E', '#FFF0D2', '#8E5A78', '#5B4168', '#33345A'],
  spring: ['#C4E2EC', '#F3F1DA', '#FFF8DA', '#9CC08A', '#5E9670', '#2F6555'],
  winter: ['#9DB2D8', '#F0D5D6', '#FFFFFF', '#DCE4F2', '#AEBDDB', '#5A6C9C'],
  autumn: ['#F6DDB0', '#F3B983', '#FFF6E0', '#D9904F', '#AD5A35', '#6B3A2C'],
  night: ['#1F2850', '#5A4A7E', '#FCEFC7', '#3F4577', '#2B3160', '#191E40'],
  sepia: ['#E9D8BA', '#D9C197', '#F6ECD6', '#B59769', '#8C7049', '#5E4A31']
}

function drawHill ({ width, height }, { top, phase, color }) {
  const getY = (offset) => height * (top + 0.09 * Math.sin(phase + offset))
  return `<path fill="${color}" d="M0 ${getY(0)} C${width * 0.18} ${getY(-1.6)} ${width * 0.32} ${getY(1)} ${width / 2} ${getY(2)} S${width * 0.82} ${getY(5)} ${width} ${getY(4)} V${height} H0Z"/>`
}

function drawTree ({ x, bottom, treeHeight, color }) {
  return `<path fill="${color}" d="M${x} ${bottom - treeHeight} l${treeHeight * 0.2} ${treeHeight} h${-treeHeight * 0.4}Z"/>`
}

function drawLake ({ width, height }, { color, hullColor, boatX }) {
  const unit = width / 100
  return `<rect y="${height * 0.72}" width="${width}" height="${height}" fill="${color}"/>
    <g transform="translate(${boatX} ${height * 0.82}) scale(${unit})">
      <path d="M-9 0h18l-3 3.500h-12Z" fill="${hullColor}"/><path d="M0 -1v-15l7 15ZM-1 -1v-11l-5 11Z" fill="#FFFDF6"/>
    </g>`
}

function drawCabin ({ width, height }, { x, roofColor, wallColor, windowColor }) {
  return `<g transform="translate(${x} ${height * 0.86}) scale(${width / 100})">
    <path d="M-8 0v-9l8 -6l8 6v9Z" fill="${wallColor}"/><path d="M-10 -8l10 -7.500l10 7.5" fill="none" stroke="${roofColor}" stroke-width="1.6"/>
    <path d="M-5 -7h3.500v3.500h-3.500ZM1.5 -7h3.500v7h-3.500Z" fill="${windowColor}"/></g>`
}

/**
 * Returns the SVG of a landscape. `seed` moves its sun, hills and trees.
 * @param {{ paletteName: keyof PALETTES, subject?: 'lake' | 'cabin', seed: number, width: number, height: number }} scene
 */
export function drawScene ({ paletteName, subject, seed, ...size }) {
  const { width, height } = size
  const [skyTop, skyBottom, sun, ...hillColors] = PALETTES[paletteName]
  const getFraction = (salt) => (Math.sin(seed * 12.9898 + salt * 78.233) + 1) / 2
  const trees = [0.06, 0.14, 0.22, 0.8, 0.88, 0.95].map((fraction, index) =>
    drawTree({ x: width * fraction, bottom: height * 0.95, treeHeight: width * (0.12 + 0.12 * getFraction(index)), color: hillColors[2] }))
  const subjectX = width * (0.38 + 0.25 * getFraction(9))
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <circle cx="${width * (0.2 + 0.6 * getFraction(7))}" cy="${height * (0.24 + 0.14 * getFraction(8))}" r="${width * 0.085}" fill="${sun}"/>
    ${drawHill(size, { top: 0.52, phase: seed, color: hillColors[0] })}
    ${drawHill(size, { top: 0.68, phase: seed + 2.4, color: hillColors[1] })}
    ${subject === 'lake' ? drawLake(size, { color: skyTop, hullColor: hillColors[2], boatX: subjectX }) : ''}
    ${subject === 'cabin' ? drawCabin(size, { x: subjectX, roofColor: sun, wallColor: paletteName === 'sepia' ? hillColors[2] : '#B23A26', windowColor: sun }) : ''}
    ${drawHill(size, { top: subject ? 1 : 0.9, phase: seed + 4.1, color: hillColors[2] })}
    ${trees.join('')}
  </svg>`
}
