import { createHash } from 'node:crypto'
import { createDrawingAsset } from './pictures/createAssets.js'
import { drawPortrait } from './pictures/portraits.js'
import { drawScene } from './pictures/scenes.js'

const WIDTH = 1200
const HEIGHT = 800
/** Where the face is in a portrait, as fractions of its side. */
const PORTRAIT_BOX = { x: 0.3, y: 0.27, side: 0.5 }

/** The people of `namedKeys` are confirmed. Those of `otherKeys` are suggested if they are confirmed elsewhere, and otherwise unnamed. */
const GROUP_PHOTOS = [
  { title: 'Outside the church', date: 'about 1972', paletteName: 'sepia', namedKeys: ['karl', 'ingrid', 'rosa'], otherKeys: ['gustav'] },
  { title: 'The cousins line up', date: '2024-07', paletteName: 'spring', namedKeys: ['leo', 'ida', 'tove', 'emeka'], otherKeys: [] },
  { title: 'After the crayfish', date: '2023-08', paletteName: 'sunset', namedKeys: ['maja', 'jose', 'nils', 'amara'], otherKeys: [] },
  { title: 'Visitors from Vigo', date: '2015', paletteName: 'autumn', namedKeys: ['erik', 'carmen', 'mateo'], otherKeys: ['rosa'] },
  { title: '', date: 'about 1975', paletteName: 'sepia', namedKeys: [], otherKeys: ['rosa', 'gustav', 'astrid'] },
  { title: '', date: 'about 1980', paletteName: 'sepia', namedKeys: ['erik'], otherKeys: ['astrid', 'gustav', 'rosa'] },
  { title: '', date: 'about 2005', paletteName: 'winter', namedKeys: ['birgit'], otherKeys: ['olof', 'rosa', 'sven'] },
  { title: '', date: 'about 2010', paletteName: 'spring', namedKeys: ['maja'], otherKeys: ['elin', 'rosa', 'olof'] }
]

/** No detector finds a drawn face, so each person has a fixed vector, unlike anyone else's. */
const createEmbedding = (personKey) => [...createHash('shake256', { outputLength: 256 }).update(personKey).digest()].map((byte) => byte - 128)

const embedSvg = (svg, { x, y, width, height }) => `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}"/>`

/** Returns the SVG of people in a row in front of a scene, and the box of each face. */
function drawGroupPhoto (personKeys, paletteName, seed) {
  const side = 1.1 * WIDTH / personKeys.length
  const frames = personKeys.map((key, index) => ({ x: index * (WIDTH - side) / (personKeys.length - 1), y: HEIGHT - side, width: side, height: side }))
  const scene = embedSvg(drawScene({ paletteName, subject: 'lake', seed, width: WIDTH, height: HEIGHT }), { x: 0, y: 0, width: WIDTH, height: HEIGHT })
  const figures = personKeys.map((key, index) => embedSvg(drawPortrait(key, { size: side, hasBackground: false }), frames[index]))
  const fadeFilter = `<filter id="fade"><feColorMatrix type="saturate" values="${paletteName === 'sepia' ? 0.35 : 1}"/></filter>`
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${fadeFilter}${scene}<g filter="url(#fade)">${figures.join('')}</g></svg>`,
    boxes: frames.map(({ x, y }) =>
      ({ x: (x + PORTRAIT_BOX.x * side) / WIDTH, y: (y + PORTRAIT_BOX.y * side) / HEIGHT, w: PORTRAIT_BOX.side * side / WIDTH, h: PORTRAIT_BOX.side * side / HEIGHT }))
  }
}

/** Adds drawn group photos with confirmed, suggested and unnamed faces. */
export async function seedFaces (library, personIdsByKey) {
  const { media, memories, faces } = library
  for (const [seed, { title, date, paletteName, namedKeys, otherKeys }] of GROUP_PHOTOS.entries()) {
    const personKeys = [...namedKeys, ...otherKeys]
    const { svg, boxes } = drawGroupPhoto(personKeys, paletteName, seed)
    const draft = await media.createDraft(await createDrawingAsset(library, svg))
    await memories.saveMemory({ type: 'photo', title, date, media: [draft] })
    const faceIds = await faces.addDetectedFaces(draft.id, personKeys.map((key, index) => ({ box: boxes[index], embedding: createEmbedding(key), modelVersion: 'demo' })))
    for (const [index, key] of namedKeys.entries()) await faces.confirmFaces([faceIds[index]], personIdsByKey[key])
  }
}
