import { createDrawingAsset, createMelodyAsset } from './pictures/createAssets.js'
import { PORTRAIT_FEATURES, drawPortrait } from './pictures/portraits.js'
import { drawScene } from './pictures/scenes.js'

const SIZES = { wide: { width: 1080, height: 720 }, tall: { width: 720, height: 900 } }

/** [palette, subject, shape, caption] of each photo, by the title of its memory. */
const SCENES_BY_TITLE = {
  'A boat nobody can place': [['sepia', 'lake', 'wide', 'The good one']],
  'Karl walks over the mountain': [['sepia', null, 'tall', 'The pass above Røsvik']],
  'Raising the lake house': [['sepia', 'cabin', 'wide', 'The third evening']],
  'The summer of the blue boat': [['sepia', 'lake', 'wide', 'Still wet'], ['sepia', 'cabin', 'tall']],
  'Snowed in': [['winter', 'cabin', 'wide', 'The second morning']],
  'Learning to swim': [['spring', 'lake', 'tall']],
  'Planting the rose garden': [['spring', 'cabin', 'wide', 'The south wall, before']],
  'Midnight on the ice': [['night', 'cabin', 'wide', 'Five to twelve']],
  'Our wedding, in two languages': [['sunset', 'lake', 'wide', 'The harbour at Cangas']],
  'Out to the mussel rafts': [['night', 'lake', 'tall', 'Leaving before dawn']],
  'First sauna of the year': [['sunset', null, 'wide', 'From the steps, afterwards'], ['winter', 'cabin', 'tall', 'Lighting the stove'], ['night', null, 'wide']],
  'The snow lantern record': [['night', 'cabin', 'tall', 'Number thirty-two']],
  'Left at the split birch': [['autumn', null, 'wide', 'Not saying where']],
  'Cherry blossom in the rain': [['spring', null, 'tall']],
  'Ida lets go of the rope': [['spring', 'lake', 'wide', 'Off the end of the jetty']],
  'Everyone at the lake': [['sunset', 'cabin', 'tall', 'Eleven at night, and still light'], ['spring', 'lake', 'wide']],
  'The bicycle comes up': [['spring', 'lake', 'wide', 'Six metres off the jetty']],
  'Launching the crooked boat again': [['autumn', 'lake', 'tall', 'Same lean']],
  'Ida’s museum': [['winter', null, 'wide', 'Where the exhibits come from']],
  'A call from Duluth': [['winter', 'cabin', 'tall', 'Sven’s red house']],
  'What Ida asked at bedtime': [['night', 'cabin', 'wide']]
}

async function attachDrafts (library, memoryId, drafts) {
  const memory = await library.memories.getMemory(memoryId)
  await library.memories.saveMemory({ media: [...memory.media, ...drafts] }, memory)
}

/** Gives the demo's people portraits, and its memories drawn photos and a recording. */
export async function seedMedia (library, { personIdsByKey, memoryIdsByTitle }) {
  const { media } = library
  await Promise.all(Object.keys(PORTRAIT_FEATURES).map(async (key) =>
    media.addPersonPhoto(personIdsByKey[key], await createDrawingAsset(library, drawPortrait(key, { size: 480 })), { isPortrait: true })))

  await Promise.all(Object.entries(SCENES_BY_TITLE).map(async ([title, scenes], memoryIndex) => {
    const drafts = await Promise.all(scenes.map(async ([paletteName, subject, shape, caption = ''], sceneIndex) => {
      const svg = drawScene({ paletteName, subject, seed: memoryIndex * 3 + sceneIndex, ...SIZES[shape] })
      return { ...await media.createDraft(await createDrawingAsset(library, svg)), caption }
    }))
    await attachDrafts(library, memoryIdsByTitle[title], drafts)
  }))

  const melody = await media.createDraft(await createMelodyAsset(library, [3, 2, 3, 7, 5, 3, 5, 7, 5, 3, 0, 2, 3, 3]))
  await attachDrafts(library, memoryIdsByTitle['Tove plays Farmor’s piano'], [{ ...melody, caption: 'The first few bars' }])
}
