// Usage: npm run -s eval:faces -- DIRECTORY, where DIRECTORY has one subdirectory of photos per person.
import { readFile, readdir } from 'node:fs/promises'
import path from 'node:path'
import { ApiError } from '../src/errors.js'
import { detectFaces } from '../src/faces/detectFaces.js'
import { loadModels } from '../src/faces/models.js'

const MATCH_THRESHOLD = 0.8

const getCenterDistance = ({ box }) => Math.hypot(box.x + box.w / 2 - 0.5, box.y + box.h / 2 - 0.5)

async function listPhotos (directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile() && /\.(jpe?g|png|webp)$/i.test(entry.name) && entry.parentPath !== directory)
    .map((entry) => ({ personName: path.relative(directory, entry.parentPath).split(path.sep)[0], photoPath: path.join(entry.parentPath, entry.name) }))
}

async function embedCentralFace (photoPath) {
  try {
    const faces = await detectFaces(await readFile(photoPath))
    return faces.sort((first, second) => getCenterDistance(first) - getCenterDistance(second))[0]?.embedding
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    console.error(`${photoPath}: ${error.message}`)
  }
}

/** A photo without a detected face matches nothing, so it lowers the true accept rate. */
function isMatch (first, second) {
  return Boolean(first && second) && first.reduce((sum, value, index) => sum + value * second[index], 0) >= MATCH_THRESHOLD
}

function getAcceptRates (photos) {
  const samePerson = { pairCount: 0, matchCount: 0 }
  const otherPerson = { pairCount: 0, matchCount: 0 }
  photos.forEach((photo, index) => {
    for (const otherPhoto of photos.slice(index + 1)) {
      const counts = photo.personName === otherPhoto.personName ? samePerson : otherPerson
      counts.pairCount += 1
      if (isMatch(photo.embedding, otherPhoto.embedding)) counts.matchCount += 1
    }
  })
  return { trueAcceptRate: samePerson.matchCount / samePerson.pairCount, falseAcceptRate: otherPerson.matchCount / otherPerson.pairCount }
}

function exitWithError (message) {
  console.error(`${message}\nusage: npm run -s eval:faces -- DIRECTORY`)
  process.exit(2)
}

if (!process.argv[2]) exitWithError('DIRECTORY is missing')
// npm runs a script in its package's directory, and names the caller's in INIT_CWD.
const directory = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2])
const photos = await listPhotos(directory).catch((error) => exitWithError(error.message))
if (photos.length === 0) exitWithError(`no subdirectory of ${directory} has a JPEG, PNG or WebP file`)

await loadModels()
const startTime = performance.now()
for (const photo of photos) photo.embedding = await embedCentralFace(photo.photoPath)
const millisecondsPerPhoto = Math.round((performance.now() - startTime) / photos.length)
const detectedCount = photos.filter((photo) => photo.embedding).length
console.log(JSON.stringify({ photoCount: photos.length, detectedCount, ...getAcceptRates(photos), millisecondsPerPhoto }))
