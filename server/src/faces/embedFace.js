import { runModel, tf } from './models.js'
import { createRegion, fitRegion, mapPoint, samplePatch } from './patches.js'

const MESH_SIDE = 192
const MESH_POINT_COUNT = 468
const MESH_CROP_SCALE = 1.5
const CHIP_SIDE = 150
const CHIP_PADDING = 0.25
const FREQUENCY = 14
const MIN_PRESENCE = 0.5
/** The mesh also doubts small and faded faces, so it may overrule the detector only from this side in pixels. */
const MIN_VERIFIED_SIDE = 120

/** The mesh's eye corners, nose base and mouth corners, and where dlib's network expects them in a chip without padding. */
const LANDMARKS = [
  { meshIndex: 33, chipPoint: [0.1217, 0.2164] },
  { meshIndex: 133, chipPoint: [0.3346, 0.2317] },
  { meshIndex: 362, chipPoint: [0.6456, 0.2317] },
  { meshIndex: 263, chipPoint: [0.8585, 0.2164] },
  { meshIndex: 2, chipPoint: [0.4901, 0.6215] },
  { meshIndex: 61, chipPoint: [0.2541, 0.7802] },
  { meshIndex: 291, chipPoint: [0.7261, 0.7802] }
]
const CHIP_POINTS = LANDMARKS.map(({ chipPoint }) => chipPoint.map((value) => (value + CHIP_PADDING) / (1 + 2 * CHIP_PADDING)))

/** Returns the mesh's points as fractions of `region`, and the probability that a face is present. */
function runMesh (mesh, image, region) {
  const pixels = samplePatch(image, region, { side: MESH_SIDE, maxValue: 1 })
  const [values, [presence]] = runModel(mesh, pixels, MESH_SIDE, ['output_mesh', 'output_faceflag'])
  const points = Array.from({ length: MESH_POINT_COUNT }, (value, index) => [values[3 * index] / MESH_SIDE, values[3 * index + 1] / MESH_SIDE])
  return { points, presence }
}

const getLandmarks = (region, meshPoints) => LANDMARKS.map(({ meshIndex }) => mapPoint(region, meshPoints[meshIndex]))

/** Returns the crop for the second pass: centred on the first pass's mesh, with the eyes level. */
function refineRegion (region, meshPoints) {
  const [rangeU, rangeV] = [0, 1].map((axis) => {
    const values = meshPoints.map((point) => point[axis])
    return { middle: (Math.min(...values) + Math.max(...values)) / 2, length: Math.max(...values) - Math.min(...values) }
  })
  const [[leftX, leftY], , , [rightX, rightY]] = getLandmarks(region, meshPoints)
  const side = MESH_CROP_SCALE * Math.max(rangeU.length, rangeV.length) * Math.hypot(region.a, region.b)
  return createRegion(mapPoint(region, [rangeU.middle, rangeV.middle]), side, Math.atan2(rightY - leftY, rightX - leftX))
}

/**
 * dlib's descriptors all point the same way, so most strangers have a cosine above 0.80.
 * The cosine of these unit vectors falls with the descriptors' Euclidean distance instead.
 */
function convertDescriptor (descriptor) {
  const length = Math.sqrt(descriptor.length)
  return [...descriptor].flatMap((value) => [Math.cos(FREQUENCY * value) / length, Math.sin(FREQUENCY * value) / length])
}

/** Aligns one face and returns its embedding, or null if it is no face. @param {import('./locateFaces.js').Detection} detection */
export async function embedFace ({ mesh, recognizer }, image, { center, side, angle }) {
  const firstRegion = createRegion(center, MESH_CROP_SCALE * side, angle)
  const region = refineRegion(firstRegion, runMesh(mesh, image, firstRegion).points)
  const { points, presence } = runMesh(mesh, image, region)
  if (side >= MIN_VERIFIED_SIDE && presence < MIN_PRESENCE) return null
  const chipRegion = fitRegion(CHIP_POINTS, getLandmarks(region, points))
  const chip = tf.tensor3d(samplePatch(image, chipRegion, { side: CHIP_SIDE, maxValue: 255 }), [CHIP_SIDE, CHIP_SIDE, 3])
  try {
    return convertDescriptor(await recognizer.computeFaceDescriptor(chip))
  } finally {
    chip.dispose()
  }
}
