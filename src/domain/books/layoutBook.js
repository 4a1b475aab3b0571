import { formatLifeYears } from '../dates/formatDate.js'
import { getYear } from '../dates/calendarDate.js'
import { getNameSortKey } from '../entities/person.js'
import { groupBy } from '../trees/multimap.js'
import { createPhotoBlocks, createProfileBlocks, createStoryBlocks, createTextBlock } from './blocks.js'
import { getContentSize } from './bookDesign.js'
import { createFamilyChapters, createMemoryChapters, createStories } from './createChapters.js'
import { createChartBlocks } from './createCharts.js'
import { createFamilyIndex } from './familyIndex.js'
import { paginate } from './paginate.js'

/**
 * @typedef {object} BookSource
 * @property {'tree' | 'person' | 'collection' | 'year'} type
 * @property {string} id
 * @property {string} title
 * @property {object[]} people Those who get a page, each with their own `media`.
 * @property {object[]} relations
 * @property {object[]} memories
 *
 * @typedef {{ title: string, coverStyle: string, coverPhoto: object | null, paperSize: 'a4' | 'letter', includesPhotos: boolean, includesChart: boolean, excludedIds: string[] }} BookOptions
 * @typedef {{ number: number, blocks: import('./blocks.js').Block[], photos: object[], cover?: { volumeLabel: string } }} Page
 * @typedef {{ options: BookOptions, kindLabel: string, subtitle: string, pages: Page[], volumes: Page[][], pageNumbersByAnchor: Map<string, number> }} Book
 */

/** A volume is printed from one string, which holds its photos in base64. */
const VOLUME_LIMITS = { maxByteCount: 20e6, maxPageCount: 400 }
const CHART_HEADING_HEIGHT = 90

export const getKindLabel = (sourceType) => sourceType === 'tree' ? 'Family Book' : 'Memory Book'

const createPage = (blocks) => ({ blocks, photos: blocks.flatMap((block) => block.photos ?? []) })
const sumPhotoBytes = (photos) => photos.reduce((sum, photo) => sum + photo.files.content.byteCount, 0)
const createHeading = (title, anchor, width) => createTextBlock(title, 'chapter', width, { anchor, keepsWithNext: true })

/** Returns lists of blocks, each of which starts a page. A person starts one, and periods run on. */
function createChapterFlows (chapters, width) {
  const createChapterBody = (chapter) => chapter.stories.flatMap((story) => createStoryBlocks(story, width))
  return [
    ...chapters.filter((chapter) => chapter.profile).map((chapter) =>
      [...createProfileBlocks(chapter, width), ...createChapterBody(chapter), ...createPhotoBlocks(chapter.profile.photos, width)]),
    chapters.filter((chapter) => !chapter.profile).flatMap((chapter) => [createHeading(chapter.title, chapter.id, width), ...createChapterBody(chapter)])
  ]
}

function createContentsBlocks ({ chapters, hasChart, hasIndex }, width) {
  const createEntry = (text, targetAnchor, style = 'entry') => createTextBlock(text, style, width, { type: 'entry', targetAnchor })
  const createGroup = (title, targetAnchor, items) =>
    [{ ...createEntry(title, targetAnchor, 'entryHeading'), keepsWithNext: items.length > 0 }, ...items.map((item) => createEntry(item.title, item.id))]
  return [
    createHeading('Contents', 'contents', width),
    ...hasChart ? createGroup('Family chart', 'chart', []) : [],
    ...[...groupBy(chapters.filter((chapter) => chapter.profile), (chapter) => chapter.section)].flatMap(([section, members]) => createGroup(section, members[0].id, members)),
    ...chapters.filter((chapter) => !chapter.profile).flatMap((chapter) => createGroup(chapter.title, chapter.id, chapter.stories)),
    ...hasIndex ? createGroup('Index of names', 'index', []) : []
  ]
}

function createIndexBlocks (people, pages, width) {
  const mentions = pages.flatMap((page, index) => page.blocks.flatMap((block) => block.personIds ?? []).map((id) => ({ id, pageNumber: index + 1 })))
  const mentionsById = groupBy(mentions, (mention) => mention.id)
  const entries = people.map((person) => ({ person, sortKey: getNameSortKey(person.name) })).sort((entry, other) => entry.sortKey.localeCompare(other.sortKey))
  return [createHeading('Index of names', 'index', width), ...entries.map(({ person }) => {
    const years = formatLifeYears(person)
    const pageNumbers = new Set(mentionsById.get(person.id).map((mention) => mention.pageNumber))
    // The left-to-right marks keep the numbers in order beside a right-to-left name.
    const runs = [{ text: `\u200e${person.name}\u200e`, isBold: true }, { text: years && `, ${years}`, isItalic: true }, { text: ` · ${[...pageNumbers].join(', ')}` }]
    return createTextBlock(runs, 'entry', width)
  })]
}

/** Splits `pages` into volumes, and starts each with a cover. */
function createVolumes (pages, coverPhotos, { maxByteCount, maxPageCount }) {
  const volumes = []
  let freeByteCount = -1
  for (const page of pages) {
    if (sumPhotoBytes(page.photos) > Math.max(freeByteCount, 0) || volumes.length === 0 || volumes.at(-1).length >= maxPageCount) {
      volumes.push([])
      freeByteCount = maxByteCount - sumPhotoBytes(coverPhotos)
    }
    volumes.at(-1).push(page)
    freeByteCount -= sumPhotoBytes(page.photos)
  }
  const getVolumeLabel = (index) => volumes.length > 1 ? `Volume ${index + 1} of ${volumes.length}` : ''
  return volumes.map((volume, index) => [{ blocks: [], photos: coverPhotos, cover: { volumeLabel: getVolumeLabel(index) } }, ...volume])
}

function formatYearSpan (dates) {
  const years = dates.map(getYear).filter(Boolean).sort((year, other) => year - other)
  return [...new Set([years[0], years.at(-1)])].join(' – ')
}

/**
 * Decides every page of a book. Page numbers run on across volumes.
 * @param {BookSource} source
 * @param {BookOptions} options
 * @returns {Book}
 */
export function layoutBook (source, options, volumeLimits = VOLUME_LIMITS) {
  const { width, height } = getContentSize(options.paperSize)
  const createPages = (blocks) => paginate(blocks, height).map(createPage)
  const people = source.people.filter((person) => !options.excludedIds.includes(person.id))
  const allStories = createStories(source.memories, options)
  const family = source.type === 'tree' ? createFamilyIndex(people, source.relations) : null
  const chapters = family ? createFamilyChapters(family, allStories, options) : createMemoryChapters(people, allStories, options)
  const stories = chapters.flatMap((chapter) => chapter.stories)
  const charts = family && options.includesChart ? createChartBlocks(family, { width, height: height - CHART_HEADING_HEIGHT }) : []

  const knownPeopleById = new Map([...source.memories.flatMap((memory) => memory.people), ...people].map((person) => [person.id, person]))
  const namedPeople = [...new Set([...people.map((person) => person.id), ...stories.flatMap((story) => story.personIds)])].map((id) => knownPeopleById.get(id))

  const flows = [
    createContentsBlocks({ chapters, hasChart: charts.length > 0, hasIndex: namedPeople.length > 0 }, width),
    charts.length > 0 ? [createHeading('Family chart', 'chart', width), ...charts] : [],
    ...createChapterFlows(chapters, width)
  ]
  const volumes = createVolumes(flows.flatMap(createPages), options.coverPhoto ? [options.coverPhoto] : [], volumeLimits)
  if (namedPeople.length > 0) volumes.at(-1).push(...createPages(createIndexBlocks(namedPeople, volumes.flat(), width)))

  const pages = volumes.flat()
  const pageNumbersByAnchor = new Map()
  pages.forEach((page, index) => {
    page.number = index + 1
    for (const { anchor } of page.blocks) if (anchor && !pageNumbersByAnchor.has(anchor)) pageNumbersByAnchor.set(anchor, page.number)
  })
  const subtitle = formatYearSpan([...people.map((person) => person.birthDate), ...stories.map((story) => story.date)])
  return { options, kindLabel: getKindLabel(source.type), subtitle, pages, volumes, pageNumbersByAnchor }
}
