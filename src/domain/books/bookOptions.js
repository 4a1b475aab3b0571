import { isPhoto } from './createChapters.js'

const MAX_FILE_NAME_LENGTH = 50

/** Returns the photos that can go on the cover of a BookSource, without those of `excludedIds`. */
export function listCoverPhotos ({ type, people, memories }, excludedIds = []) {
  const isIncluded = ({ id }) => !excludedIds.includes(id)
  const portraits = people.filter(isIncluded).flatMap((person) => person.portrait ?? [])
  const memoryPhotos = memories.filter((memory) => isIncluded(memory) && memory.people.every(isIncluded)).flatMap((memory) => memory.media.filter(isPhoto))
  const photos = type === 'person' ? [...portraits, ...memoryPhotos] : [...memoryPhotos, ...portraits]
  return [...new Map(photos.map((photo) => [photo.id, photo])).values()]
}

/** @returns {import('./layoutBook.js').BookOptions} */
export function getDefaultOptions (source) {
  return {
    title: source.title,
    coverStyle: getDefaultCoverStyle(source.type),
    coverPhoto: listCoverPhotos(source)[0] ?? null,
    paperSize: 'a4',
    includesPhotos: true,
    includesChart: true,
    excludedIds: []
  }
}

export const getDefaultCoverStyle = (sourceType) => ({ tree: 'forest', person: 'coral', collection: 'midnight', year: 'linen' })[sourceType]

/** Returns `options` with a title, and with a cover photo that is not from something excluded. */
export function normalizeOptions (source, options) {
  const coverPhotos = listCoverPhotos(source, options.excludedIds)
  const coverPhoto = options.coverPhoto && (coverPhotos.find((photo) => photo.id === options.coverPhoto.id) ?? coverPhotos[0] ?? null)
  return { ...options, title: options.title.trim() || source.title, coverPhoto }
}

/** Returns the name of a volume's file, without an extension. */
export function getFileBaseName (title, volumeIndex, volumeCount) {
  const name = [...title.replace(/[^\p{L}\p{M}\p{N}’'-]+/gu, ' ')].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Book'
  return volumeCount > 1 ? `${name} - Volume ${volumeIndex + 1}` : name
}
