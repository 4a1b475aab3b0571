// The portraits are Open Peeps by Pablo Stanley (CC0).
import { createAvatar } from '@dicebear/core'
import * as openPeeps from '@dicebear/open-peeps'

const SKIN_COLORS = { fair: 'ffdbb4', olive: 'edb98a', brown: 'd08b5b', dark: 'ae5d29' }
const BACKGROUND_COLORS = ['F6C9B8', 'C9DDD6', 'F8E0A6', 'C5D3EC', 'DCCFEA', 'CFE3BC', 'E4D5BE']

/** [head, face, skin, facial hair, glasses] by person key. Those left out show initials. */
export const PORTRAIT_FEATURES = {
  rosa: ['grayBun', 'smile', 'fair', null, 'glasses'],
  erik: ['grayShort', 'calm', 'fair', 'moustache4'],
  maja: ['mediumBangs', 'smile', 'fair'],
  jose: ['short5', 'smile', 'brown', 'goatee1'],
  nils: ['pomp', 'smile', 'fair', null, 'glasses2'],
  leo: ['short4', 'cute', 'olive'],
  ida: ['buns', 'smileTeethGap', 'olive'],
  karl: ['noHair3', 'old', 'fair', 'moustache2'],
  ingrid: ['grayMedium', 'old', 'fair'],
  gustav: ['noHair2', 'serious', 'fair', 'moustache1', 'glasses3'],
  astrid: ['grayBun', 'calm', 'fair'],
  birgit: ['grayMedium', 'smileBig', 'fair', null, 'glasses4'],
  olof: ['hatBeanie', 'smile', 'fair', 'full'],
  sven: ['noHair1', 'cheeky', 'fair', 'full3'],
  carmen: ['bun2', 'smileBig', 'olive'],
  mateo: ['grayShort', 'smile', 'brown', 'moustache3'],
  amara: ['longAfro', 'smile', 'dark'],
  rosalia: ['longCurly', 'smile', 'brown'],
  elin: ['bangs', 'cheeky', 'fair'],
  yuki: ['mediumStraight', 'calm', 'olive'],
  tove: ['bantuKnots', 'smile', 'brown'],
  emeka: ['flatTop', 'smileTeethGap', 'brown'],
  hana: ['bangs2', 'cute', 'olive'],
  lukasz: ['short2', 'smile', 'fair', 'chin', 'sunglasses']
}

/** Returns a square SVG. `hasBackground` is false for a figure that goes into a scene. */
export function drawPortrait (personKey, { size, hasBackground = true }) {
  const [head, face, skin, facialHair, glasses] = PORTRAIT_FEATURES[personKey]
  const backgroundColor = BACKGROUND_COLORS[Object.keys(PORTRAIT_FEATURES).indexOf(personKey) % BACKGROUND_COLORS.length]
  return createAvatar(openPeeps, {
    seed: personKey,
    size,
    head: [head],
    headContrastColor: [/^(gray|bun2)/.test(head) ? 'e8e1e1' : '724133'],
    clothingColor: ['8fa7df'],
    face: [face],
    skinColor: [SKIN_COLORS[skin]],
    facialHair: [facialHair ?? 'chin'],
    facialHairProbability: facialHair ? 100 : 0,
    accessories: [glasses ?? 'glasses'],
    accessoriesProbability: glasses ? 100 : 0,
    maskProbability: 0,
    backgroundColor: [hasBackground ? backgroundColor : 'transparent']
  }).toString()
}
