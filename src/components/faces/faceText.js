import { formatCount } from '../formatCount.js'

export const getFirstName = (person) => person.name.split(/\s/)[0]

export const getSuggestionQuestion = (person) => `Is this ${getFirstName(person)}?`

export const getConfirmLabel = ({ faces }) => faces.length === 1 ? 'Yes' : `Yes, all ${faces.length.toLocaleString()}`

export const formatPhotoCount = ({ faces }) => formatCount(new Set(faces.map((face) => face.mediaId)).size, 'photo')

/** Returns the `label` and `detail` of the import or the face queue, and its `progress` from 0 to 1. Returns null while neither is at work. */
export function getQueueProgress (importState, queueState) {
  const createProgress = (label, doneCount, remainingCount) =>
    ({ label, detail: `${doneCount.toLocaleString()} of ${(doneCount + remainingCount).toLocaleString()}`, progress: doneCount / (doneCount + remainingCount) })
  const { remainingCount, savedCount, duplicateCount, failedCount } = importState
  if (remainingCount > 0) return createProgress('Saving photos. Keep Kinleaf open', savedCount + duplicateCount + failedCount, remainingCount)
  const label = { running: 'Looking through your album', busy: 'Waiting for its turn', offline: 'Needs connection', paused: 'Paused' }[queueState.phase]
  return label ? createProgress(label, queueState.doneCount, queueState.queuedCount) : null
}

/** Returns what a finished import left out, or ''. */
export function getImportOutcome ({ remainingCount, savedCount, duplicateCount, failedCount }) {
  if (remainingCount > 0 || duplicateCount + failedCount === 0) return ''
  return [
    `${formatCount(savedCount, 'photo')} added.`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'was', 'were')} already here.`,
    failedCount > 0 && `${formatCount(failedCount, 'file')} couldn’t be read.`
  ].filter(Boolean).join(' ')
}
