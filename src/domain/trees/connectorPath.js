const CORNER_RADIUS = 12

const getDistance = (point, otherPoint) => Math.abs(point.x - otherPoint.x) + Math.abs(point.y - otherPoint.y)

function formatPointTowards (point, target, distance) {
  return `${point.x + Math.sign(target.x - point.x) * distance} ${point.y + Math.sign(target.y - point.y) * distance}`
}

function formatConnector ({ points }) {
  return points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]]
    if (!previous || !next) return `${previous ? 'L' : 'M'}${point.x} ${point.y}`
    const radius = Math.min(CORNER_RADIUS, getDistance(point, previous) / 2, getDistance(point, next) / 2)
    return `L${formatPointTowards(point, previous, radius)}Q${point.x} ${point.y} ${formatPointTowards(point, next, radius)}`
  }).join('')
}

/** Returns SVG path data with rounded corners. @param {import('./layout/connectors.js').Connector[]} connectors */
export const formatConnectorPath = (connectors) => connectors.map(formatConnector).join('')
