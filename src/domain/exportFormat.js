import { getDateSortKey } from './dates/calendarDate.js'
import { formatDate } from './dates/formatDate.js'
import { getMemoryTitle } from './memoryText.js'

export const EXPORT_FORMAT_VERSION = 1

const MAX_FILE_NAME_CHARACTER_COUNT = 50

export const EXPORT_README = `# Your Kinleaf export

Nothing in this archive is encrypted. Keep it somewhere safe.

- memories/ has each memory as a Markdown file, with links to its photos and recordings.
- media/ has every photo, video and recording. A name with ".original" is a photo exactly as it was added.
- trees/ has each family tree as GEDCOM, which other genealogy programs open.
- records/ has everything as JSON, one file for each kind of record.
- manifest.json has the format version, your account, your collections, and under "missingFiles" anything that could not be included.

## The records

Each record has an "id", an "ownerId", a "collectionId" (null unless it is shared), and "updatedAt" in milliseconds since 1970.
A field whose name ends in "Id" or "Ids" holds the ids of other records. A date is 1950-03-12, 1950-03, 1950 or --03-12,
and may start with "about", "before" or "after". A media record names its file under "files". Encryption keys are left out.
`

/** Returns a name that every file system accepts. The start of `id` keeps equal titles apart. */
export function createFileName (title, id, extension) {
  const safeTitle = [...title.replace(/[\\/:*?"<>|\p{Cc}]/gu, ' ').replace(/^[.\s]+/, '')].slice(0, MAX_FILE_NAME_CHARACTER_COUNT).join('').trim()
  return `${safeTitle} ${id.replace(/\W/g, '').slice(0, 8)}.${extension}`.trim()
}

export function getMemoryPath (memory) {
  const year = getDateSortKey(memory.date).slice(0, 4) || 'undated'
  return `memories/${year}/${createFileName(getMemoryTitle(memory), memory.id, 'md')}`
}

const escapeMarkdown = (text) => text.replace(/[\\`*_[\]<>#]/g, '\\$&')

/** @param {(media: object) => string} getMediaPath From the archive's root. */
export function formatMemoryMarkdown (memory, getMediaPath) {
  const names = [...memory.people.map((person) => person.name), ...memory.guestNames]
  const mediaLines = memory.media.map((media) => `${media.kind === 'photo' ? '!' : ''}[${escapeMarkdown(media.caption) || media.kind}](../../${getMediaPath(media)})`)
  const paragraphs = [`# ${escapeMarkdown(getMemoryTitle(memory))}`, formatDate(memory.date), names.length > 0 && `With ${escapeMarkdown(names.join(', '))}`, memory.body, ...mediaLines]
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`
}
