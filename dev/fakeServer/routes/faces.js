/** It has no detector: each request takes the next entry of `state.detectionResults`, or finds no face. */
export function createFaceRoutes ({ state }) {
  return [{ method: 'POST', path: '/faces/detect', handler: () => state.detectionResults.shift() ?? [] }]
}
