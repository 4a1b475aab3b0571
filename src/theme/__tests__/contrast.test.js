import { DARK_THEME, LIGHT_THEME } from '../themes.js'

const MIN_CONTRAST_RATIO = 4.5
const SURFACES = ['background', 'surface', 'surfaceMuted']
const CONTAINERS = ['primaryContainer', 'secondaryContainer', 'warningContainer', 'errorContainer']
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...SURFACES, ...CONTAINERS, 'surfaceRaised', 'highlight'],
  textSecondary: [...SURFACES, ...CONTAINERS],
  primary: ['background', 'surface', 'primaryContainer'],
  onPrimary: ['primary', 'error'],
  secondary: [...SURFACES, 'secondaryContainer'],
  warning: [...SURFACES, 'warningContainer'],
  error: [...SURFACES, 'errorContainer'],
  background: ['textPrimary'],
  onPhoto: ['photoScrim']
}
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
  .flatMap(([textColor, backgrounds]) => backgrounds.map((background) => [textColor, background]))

/** Relative luminance as WCAG 2 defines it. */
function getLuminance (hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((channel) => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio (color, otherColor) {
  const luminances = [getLuminance(color), getLuminance(otherColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([['light', LIGHT_THEME], ['dark', DARK_THEME]])('%s theme', (_, { colors, avatarTints }) => {
  test.each(COLOR_PAIRS)('%s text is readable on %s', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO)
  })

  test.each(avatarTints)('initials are readable on the avatar tint $background', ({ text, background }) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO)
  })
})
