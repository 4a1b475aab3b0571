import { decodeImage } from '../images/decodeImage.js'
import { embedFace } from './embedFace.js'
import { locateFaces } from './locateFaces.js'
import { loadModels } from './models.js'

/** Change it with any change to the alignment, the network or its mapping, since old embeddings then stop being comparable. */
const MODEL_VERSION = 'dlib-resnet-1'
export const MAX_IMAGE_SIDE = 1600
const MAX_FACE_COUNT = 100

const roundValue = (value) => Math.round(value * 1e4) / 1e4

function createBox ({ center: [centerX, centerY], side }, { width, height }) {
  const getFraction = (position, length) => Math.min(Math.max(position / length, 0), 1)
  const x = roundValue(getFraction(centerX - side / 2, width))
  const y = roundValue(getFraction(centerY - side / 2, height))
  return { x, y, w: roundValue(getFraction(centerX + side / 2, width) - x), h: roundValue(getFraction(centerY + side / 2, height) - y) }
}

/** Returns the body of `POST /faces/detect`. It blocks its thread for about a second, so the server runs it on a worker. */
export async function detectFaces (imageBytes) {
  const image = await decodeImage(imageBytes, { maxSide: MAX_IMAGE_SIDE })
  const models = await loadModels()
  const faces = []
  for (const detection of locateFaces(models, image).slice(0, MAX_FACE_COUNT)) {
    const embedding = await embedFace(models, image, detection)
    if (!embedding) continue
    faces.push({ box: createBox(detection, image), embedding: embedding.map(roundValue), modelVersion: MODEL_VERSION, score: roundValue(detection.score) })
  }
  return faces.sort((first, second) => first.box.x - second.box.x)
}
