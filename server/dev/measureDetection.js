// Prints, for bench/faces, the CPU time of the detector and of face-api's SSD pipeline on photos with large and small faces.
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import sharp from 'sharp'
import { MAX_IMAGE_SIDE, detectFaces } from '../src/faces/detectFaces.js'
import { createTiles, suppressDuplicates } from '../src/faces/locateFaces.js'
import { loadModels, tf } from '../src/faces/models.js'
import { mapPoint, samplePatch } from '../src/faces/patches.js'
import { decodeImage } from '../src/images/decodeImage.js'

const require = createRequire(import.meta.url)
const faceApi = require('@vladmandic/face-api/dist/face-api.node-wasm.js')
const packageDirectory = path.dirname(require.resolve('@vladmandic/face-api/package.json'))

const SSD_SIDE = 512
/** Tried in order, until the peer finds as many faces. */
const PEER_ZOOM_LEVELS = [[1], [1, 1.5], [1, 2], [1, 2.5]]

/** Returns a 1600 x 1200 JPEG of two sample photos, whose faces are about 120 and 40 pixels wide. */
async function createPhoto ([largeNumber, smallNumber]) {
  const resizeSample = (number, width) => sharp(readFileSync(path.join(packageDirectory, `demo/sample${number}.jpg`))).resize(width).toBuffer()
  const layers = [{ input: await resizeSample(largeNumber, 1100), left: 0, top: 0 }, { input: await resizeSample(smallNumber, 360), left: 1180, top: 880 }]
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'gray' } }).composite(layers).jpeg({ quality: 90 }).toBuffer()
}

async function locateWithSsd (image, tile) {
  const input = tf.tensor3d(samplePatch(image, tile, { side: SSD_SIDE, maxValue: 255 }), [SSD_SIDE, SSD_SIDE, 3])
  const detections = await faceApi.detectAllFaces(input)
  input.dispose()
  return detections.map(({ relativeBox: { x, y, width, height }, score }) =>
    ({ center: mapPoint(tile, [x + width / 2, y + height / 2]), side: tile.a * Math.max(width, height), score }))
}

/** Aligns and embeds each face once, after duplicates are gone. */
async function detectWithSsd (photoBytes, zoomLevels) {
  const image = await decodeImage(photoBytes, { maxSide: MAX_IMAGE_SIDE })
  const detections = []
  for (const tile of createTiles(image, zoomLevels)) detections.push(...await locateWithSsd(image, tile))
  const input = tf.tensor3d(image.data, [image.height, image.width, 3], 'int32')
  const locatedFaces = Promise.resolve(suppressDuplicates(detections).map(({ center: [x, y], side, score }) => faceApi.extendWithFaceDetection(
    {}, new faceApi.FaceDetection(score, new faceApi.Rect((x - side / 2) / image.width, (y - side / 2) / image.height, side / image.width, side / image.height), image))))
  const faces = await new faceApi.DetectAllFaceLandmarksTask(locatedFaces, input, false).withFaceDescriptors()
  input.dispose()
  return faces
}

async function measurePipeline (name, photos, detect) {
  const startUsage = process.cpuUsage()
  let foundCount = 0
  for (const photo of photos) foundCount += (await detect(photo)).length
  const { user, system } = process.cpuUsage(startUsage)
  return { name, foundCount, cpuMsPerPhoto: Math.round((user + system) / 1000 / photos.length) }
}

const photos = await Promise.all([[1, 4], [2, 5], [3, 6]].map(createPhoto))
await loadModels()
for (const net of [faceApi.nets.ssdMobilenetv1, faceApi.nets.faceLandmark68Net, faceApi.nets.faceRecognitionNet]) await net.loadFromDisk(path.join(packageDirectory, 'model'))
// One unmeasured run of each compiles the WebAssembly.
await detectFaces(photos[0])
await detectWithSsd(photos[0], [1])

const kinleaf = await measurePipeline('Kinleaf', photos, detectFaces)
const peers = []
for (const zoomLevels of PEER_ZOOM_LEVELS) {
  peers.push(await measurePipeline(`SSD at zoom ${zoomLevels.join(' and ')}`, photos, (photo) => detectWithSsd(photo, zoomLevels)))
  if (peers.at(-1).foundCount >= kinleaf.foundCount) break
}
console.log(JSON.stringify({ kinleaf, peers }))
