import { formatDate } from '../dates/formatDate.js'
import { capitalize, joinDetails } from '../personText.js'
import { FIGURE_GAP, PORTRAIT_SIZE, RULE_HEIGHT, TEXT_STYLES } from './bookDesign.js'
import { parseStory } from './parseStory.js'
import { wrapText } from './wrapText.js'

/**
 * A measured part of a page.
 * @typedef {object} Block
 * @property {'text' | 'entry' | 'portrait' | 'rule' | 'figures' | 'chart'} type
 * @property {number} height
 * @property {number} [minHeight] It may shrink to this, to fit the rest of a page.
 * @property {number} gap The space above it, except at the top of a page.
 * @property {boolean} [keepsWithNext]
 * @property {string} [anchor] The id by which the contents and the chart refer to its page.
 * @property {string[]} [personIds] The people whom the index lists on its page.
 * @property {object[]} [photos] The Media that it shows.
 */

const MAX_SHORT_NAME_LENGTH = 40
const MAX_SHORT_PARAGRAPH_LINE_COUNT = 6
const PHOTO_HEIGHT_RANGE = { min: 150, max: 310 }
const COLUMN_RATIO_RANGE = { min: 0.6, max: 2 }
const DEFAULT_ASPECT_RATIO = 4 / 3

export const formatList = (names) => names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('')

/** @param {string | import('./wrapText.js').Run[]} content @returns {Block} */
export function createTextBlock (content, style, width, fields) {
  const { lineHeight, gap } = TEXT_STYLES[style]
  const lines = wrapText(typeof content === 'string' ? [{ text: content }] : content, TEXT_STYLES[style], width)
  return { type: 'text', style, lines, height: lines.length * lineHeight, gap, ...fields }
}

function getColumnRatio ({ width, height }) {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO
  return Math.min(Math.max(aspectRatio, COLUMN_RATIO_RANGE.min), COLUMN_RATIO_RANGE.max)
}

/** A row of one or two uncropped photos of equal height, with their captions. */
function createFiguresBlock (photos, width) {
  const ratios = photos.map(getColumnRatio)
  const fullHeight = (width - FIGURE_GAP * (photos.length - 1)) / ratios.reduce((sum, ratio) => sum + ratio)
  const imageHeight = Math.min(fullHeight, PHOTO_HEIGHT_RANGE.max)
  const captions = photos.map((photo, index) => createTextBlock(photo.caption, 'caption', ratios[index] * fullHeight))
  const captionHeight = Math.max(...captions.map((caption) => caption.height && caption.height + caption.gap))
  const minHeight = Math.min(imageHeight, PHOTO_HEIGHT_RANGE.min) + captionHeight
  return { type: 'figures', photos, ratios, captions, captionHeight, minHeight, height: imageHeight + captionHeight, gap: FIGURE_GAP }
}

/** Returns rows of two photos. With an odd count, the first photo has a row of its own. */
export function createPhotoBlocks (photos, width) {
  const singleCount = photos.length % 2
  const rows = singleCount === 1 ? [photos.slice(0, 1)] : []
  for (let index = singleCount; index < photos.length; index += 2) rows.push(photos.slice(index, index + 2))
  return rows.map((row) => createFiguresBlock(row, width))
}

/** A heading stays with its text, and a short paragraph with the photo that follows it. */
function shouldKeepTogether (block, nextBlock) {
  if (!nextBlock || block.type !== 'text') return false
  return ['title', 'detail'].includes(block.style) || ((block.style === 'subheading' || nextBlock.type === 'figures') && block.lines.length <= MAX_SHORT_PARAGRAPH_LINE_COUNT)
}

/** @param {import('./createChapters.js').Story} story */
export function createStoryBlocks ({ id, title, date, names, personIds, body, photos }, width) {
  const content = [...parseStory(body).map(({ runs, style }) => createTextBlock(runs, style, width)), ...createPhotoBlocks(photos, width)]
  const details = createTextBlock(joinDetails([capitalize(formatDate(date)), formatList(names)]), 'detail', width)
  const storyBlocks = [createTextBlock(title, 'title', width, { anchor: id, personIds }), details, ...content].filter((block) => block.height > 0)
  return storyBlocks.map((block, index) => ({ ...block, keepsWithNext: shouldKeepTogether(block, storyBlocks[index + 1]) }))
}

/** @param {import('./createChapters.js').Chapter} chapter One that has a `profile`. */
export function createProfileBlocks ({ id, title, section, profile: { portrait, facts } }, width) {
  return [
    createTextBlock(section, 'kicker', width),
    { type: 'portrait', name: title, photos: portrait ? [portrait] : [], ...PORTRAIT_SIZE, anchor: id, personIds: [id] },
    createTextBlock(title, title.length > MAX_SHORT_NAME_LENGTH ? 'longName' : 'name', width),
    ...facts.map((fact) => createTextBlock(fact, 'fact', width)),
    { type: 'rule', height: RULE_HEIGHT, gap: 0 }
  ]
}
