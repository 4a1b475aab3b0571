import { getDateParts, getDateSortKey, getYear } from '../dates/calendarDate.js'
import { MONTH_NAMES } from '../dates/dateLocale.js'
import { formatDate } from '../dates/formatDate.js'
import { MEMORY_TYPE_LABELS } from '../memoryText.js'
import { groupBy } from '../trees/multimap.js'

/**
 * These hold only what is printed, so private notes and contact details cannot reach a page.
 * @typedef {{ id: string, title: string, date: string | null, names: string[], personIds: string[], body: string, photos: object[] }} Story
 * @typedef {{ id: string, title: string, section?: string, profile?: { portrait: object | null, facts: string[], photos: object[] }, stories: Story[] }} Chapter
 */

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth', 'Seventh', 'Eighth', 'Ninth', 'Tenth']
const MAX_YEAR_CHAPTER_COUNT = 8

export const isPhoto = (media) => media.kind === 'photo'

function getGenerationTitle (index) {
  if (index < 0) return 'Also in the family'
  return ORDINALS[index] ? `${ORDINALS[index]} generation` : `Generation ${index + 1}`
}

/** Returns the included memories, oldest first and undated last. One whose people are all excluded is excluded too. */
export function createStories (memories, { excludedIds, includesPhotos }) {
  const isIncluded = ({ id }) => !excludedIds.includes(id)
  const getSortKey = (memory) => getYear(memory.date) ? getDateSortKey(memory.date) : '9999'
  return memories
    .filter((memory) => isIncluded(memory) && (memory.people.length === 0 || memory.people.some(isIncluded)))
    .sort((memory, other) => getSortKey(memory).localeCompare(getSortKey(other)) || memory.createdAt - other.createdAt)
    .map((memory) => ({
      id: memory.id,
      title: memory.title || MEMORY_TYPE_LABELS[memory.type],
      date: memory.date,
      names: [...memory.people.filter(isIncluded).map((person) => person.name), ...memory.guestNames],
      personIds: memory.people.filter(isIncluded).map((person) => person.id),
      body: memory.body,
      photos: includesPhotos ? memory.media.filter(isPhoto) : []
    }))
}

function createProfile (person, relativeFacts, { includesPhotos }) {
  const birthText = [formatDate(person.birthDate), person.birthPlace && `in ${person.birthPlace}`].filter(Boolean).join(' ')
  const facts = [
    person.nickname && `known as ${person.nickname}`,
    (birthText || person.birthName) && `born ${[person.birthName, birthText].filter(Boolean).join(', ')}`,
    person.deathDate && `died ${formatDate(person.deathDate)}`,
    ...relativeFacts
  ].filter(Boolean)
  if (!includesPhotos) return { facts, portrait: null, photos: [] }
  return { facts, portrait: person.portrait, photos: person.media.filter((media) => isPhoto(media) && media.id !== person.portrait?.id) }
}

/** Returns a Chapter for each person. A story is printed once, under the first of its people who is in the tree. */
export function createFamilyChapters (family, stories, options) {
  const memberIds = new Set(family.people.map((person) => person.id))
  const storiesByPersonId = groupBy(stories, (story) => story.personIds.find((id) => memberIds.has(id)))
  return family.people.map((person) => ({
    id: person.id,
    title: person.name,
    section: getGenerationTitle(family.getGenerationIndex(person)),
    profile: createProfile(person, family.describeRelatives(person), options),
    stories: storiesByPersonId.get(person.id) ?? []
  }))
}

/** Returns the profile of each of `people`, then a Chapter for each month, year or decade, by the span of `stories`. */
export function createMemoryChapters (people, stories, options) {
  const yearCount = new Set(stories.map((story) => getYear(story.date)).filter(Boolean)).size
  function getPeriodTitle ({ date }) {
    const { year, month } = getDateParts(date) ?? {}
    if (!year) return 'Undated'
    if (yearCount === 1 && month) return `${MONTH_NAMES[month - 1]} ${year}`
    return yearCount > MAX_YEAR_CHAPTER_COUNT ? `The ${year - year % 10}s` : String(year)
  }
  return [
    ...people.map((person) => ({ id: person.id, title: person.name, section: 'A life in stories', profile: createProfile(person, [], options), stories: [] })),
    ...[...groupBy(stories, getPeriodTitle)].map(([title, periodStories]) => ({ id: `period:${title}`, title, stories: periodStories }))
  ]
}
