import englishData from '@tesseract.js-data/eng'
import { dirname, join } from 'node:path'
import { OEM, PSM, createWorker } from 'tesseract.js'
import { decodeImage } from '../images/decodeImage.js'
import { findBoxes } from './findBoxes.js'
import { parseLabel } from './parseLabel.js'
import { openBitmap, preparePage } from './preparePage.js'
import { traceLinks } from './traceLinks.js'

const MAX_PHOTO_SIDE = 2400
const MAX_PERSON_COUNT = 200
const MIN_BOX_CONFIDENCE = 35
const MIN_LOOSE_TEXT_CONFIDENCE = 70
const LANGUAGE_DIRECTORY = join(dirname(englishData.langPath), '4.0.0_best_int')

/** Each box is read alone, because outlines and neighbours confuse the reading of a whole page. */
async function readBoxes (worker, boxes) {
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK })
  const people = []
  for (const { interior, ...bounds } of boxes) {
    const { data } = await worker.recognize(await openBitmap(interior).resize({ width: interior.width * 2 }).png().toBuffer())
    if (data.confidence >= MIN_BOX_CONFIDENCE) people.push({ ...parseLabel(data.text), bounds })
  }
  return people.filter(({ name }) => name)
}

const isDirectlyBelow = ({ bbox }, { bbox: above }) => bbox.x0 < above.x1 && bbox.x1 > above.x0 && bbox.y0 > above.y0 && bbox.y0 - above.y1 < 1.5 * (above.y1 - above.y0)

/** For a chart without boxes. A line of years belongs to the name above it. */
async function readLooseNames (worker, page) {
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT })
  const { data } = await worker.recognize(await openBitmap(page).png().toBuffer(), {}, { blocks: true })
  const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines).filter((line) => line.confidence >= MIN_LOOSE_TEXT_CONFIDENCE)
  const yearLines = lines.filter((line) => !parseLabel(line.text).name)
  return lines.filter((line) => /^\p{Lu}/u.test(parseLabel(line.text).name)).map((line) => ({
    ...parseLabel(`${line.text} ${yearLines.find((yearLine) => isDirectlyBelow(yearLine, line))?.text ?? ''}`),
    bounds: { left: line.bbox.x0, top: line.bbox.y0, right: line.bbox.x1, bottom: line.bbox.y1 }
  }))
}

/** Suggests the people and relations of a photographed chart. Nothing is written to disk. */
export async function readChart (imageBytes) {
  const photo = await decodeImage(imageBytes, { maxSide: MAX_PHOTO_SIDE })
  const { page, getPhotoBox } = await preparePage(photo)
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath: LANGUAGE_DIRECTORY, cacheMethod: 'none' })
  try {
    await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' })
    const boxedPeople = await readBoxes(worker, findBoxes(page).slice(0, MAX_PERSON_COUNT))
    // A single box is more likely a frame around the page than a family.
    const hasBoxes = boxedPeople.length > 1
    const people = hasBoxes ? boxedPeople : (await readLooseNames(worker, page)).slice(0, MAX_PERSON_COUNT)
    return {
      aspectRatio: photo.width / photo.height,
      people: people.map(({ bounds, ...label }) => ({ ...label, box: getPhotoBox(bounds) })),
      relations: hasBoxes ? traceLinks(page, people) : []
    }
  } finally {
    await worker.terminate()
  }
}
