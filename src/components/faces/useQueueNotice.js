import { useLibrary } from '../../hooks/useLibrary.js'
import { useObservable } from '../../hooks/useObservable.js'
import { getQueueProgress } from './faceText.js'

/** Returns the app-wide banner's notice for the import and the face queue, or null. A queue that the user paused stays quiet. */
export function useQueueNotice () {
  const { photoImport, faceQueue } = useLibrary()
  const importState = useObservable(photoImport)
  const queueState = useObservable(faceQueue)
  const progress = getQueueProgress(importState, queueState)
  if (!progress || (queueState.phase === 'paused' && importState.remainingCount === 0)) return null
  return { icon: 'scan-outline', tone: 'warning', message: `${progress.label} · ${progress.detail}`, href: '/faces/review' }
}
