import pLimit from 'p-limit'
import { createObservable } from '../../domain/observable.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { countQueuedPhotos, deleteQueueRows, requeueFailedPhotos, selectNextQueuedPhotoId, setQueueState } from '../../storage/faceQueue.js'
import { MAX_ATTEMPT_COUNT, getBackoffDelayMs } from '../../sync/backoff.js'

/**
 * @typedef {object} FaceQueueState
 * @property {'idle' | 'needsConsent' | 'paused' | 'offline' | 'busy' | 'running'} phase
 * @property {number} queuedCount
 * @property {number} doneCount
 * @property {number} failedCount
 */

const PAUSE_STATE_NAME = 'isFaceQueuePaused'
const MAX_UPLOAD_SIDE = 1600
/** Failures that say nothing about the photo. */
const PHASES_BY_ERROR_CODE = {
  consent_required: 'needsConsent',
  network_unreachable: 'offline',
  unauthorized: 'offline',
  database_unavailable: 'busy',
  rate_limited: 'busy',
  server_busy: 'busy'
}
const MAX_SERVER_ERROR_COUNT = 3

/** Sends the queued photos to the detector, one at a time. */
export function createFaceQueueService ({ api, database, records, sync, media, imageConsent, faces }) {
  const enqueue = pLimit(1)
  /** @type {import('../../domain/observable.js').Observable<FaceQueueState>} */
  const { getState, updateState, subscribe } = createObservable({ phase: 'idle', queuedCount: 0, doneCount: 0, failedCount: 0 })
  let abortController = null
  let unsubscribeCallbacks = []
  /** The wait after a failure, as `{ phase, timer }`, or null. */
  let backoff = null
  let failureCount = 0
  let serverErrorCount = 0

  /** Looks through one photo now. Resolves to the ids of the new faces. */
  async function detectFaces (mediaId) {
    const photo = await records.get('media', mediaId)
    const jpegBytes = await media.withTemporaryCopy(photo, 'content', ({ uri }) => imageConsent.createUploadBytes(uri, { maxSide: MAX_UPLOAD_SIDE }))
    return faces.addDetectedFaces(mediaId, await api.faces.detectFaces(jpegBytes, { signal: abortController?.signal }))
  }

  async function getPhase (queuedCount) {
    if (queuedCount === 0) return 'idle'
    if (!await imageConsent.hasConsent()) return 'needsConsent'
    if (await readDeviceState(database, PAUSE_STATE_NAME)) return 'paused'
    if (!sync.getState().isOnline) return 'offline'
    return backoff?.phase ?? 'running'
  }

  async function refreshState () {
    const counts = await countQueuedPhotos(database)
    if (counts.queuedCount === 0 && counts.doneCount > 0) await deleteQueueRows(database, 'done')
    updateState({ ...counts, phase: await getPhase(counts.queuedCount) })
  }

  function clearBackoff () {
    clearTimeout(backoff?.timer)
    backoff = null
  }

  function retryNow () {
    clearBackoff()
    requestRun()
  }

  function startBackoff (phase, { retryAfterSeconds }) {
    failureCount = Math.min(failureCount + 1, MAX_ATTEMPT_COUNT)
    const delayMs = retryAfterSeconds ? retryAfterSeconds * 1000 : getBackoffDelayMs(failureCount)
    backoff = { phase, timer: abortController && setTimeout(retryNow, delayMs) }
  }

  async function processPhoto (mediaId) {
    try {
      await detectFaces(mediaId)
      await setQueueState(database, mediaId, 'done')
    } catch (error) {
      const phase = PHASES_BY_ERROR_CODE[error.code]
      if (phase) return startBackoff(phase, error)
      // The cause may be the server or this photo, so the photo is set aside after a few attempts.
      if (error.code === 'server_error' && ++serverErrorCount < MAX_SERVER_ERROR_COUNT) return startBackoff('offline', error)
      await setQueueState(database, mediaId, 'failed')
    }
    failureCount = 0
    serverErrorCount = 0
  }

  async function processQueue () {
    await refreshState()
    while (getState().phase === 'running' && !abortController?.signal.aborted) {
      const mediaId = await selectNextQueuedPhotoId(database)
      if (mediaId) await processPhoto(mediaId)
      await refreshState()
    }
  }

  function requestRun () {
    if (!abortController || abortController.signal.aborted || enqueue.pendingCount > 0) return
    enqueue(() => processQueue().catch((error) => startBackoff('busy', error)))
  }

  async function changeQueue (writePromise) {
    await writePromise
    await refreshState()
    retryNow()
  }

  return {
    getState,
    subscribe,
    detectFaces,
    setPaused: (isPaused) => changeQueue(writeDeviceState(database, PAUSE_STATE_NAME, isPaused)),
    retryFailedPhotos: () => changeQueue(requeueFailedPhotos(database)),
    dismissFailedPhotos: () => changeQueue(deleteQueueRows(database, 'failed')),

    /** Works through the queue, without waiting out a backoff, until it is empty or cannot go on. */
    processQueue () {
      clearBackoff()
      return enqueue(processQueue)
    },

    start () {
      abortController = new AbortController()
      let wasOnline = sync.getState().isOnline
      unsubscribeCallbacks = [
        records.subscribe(({ topics }) => (topics.includes('media') || topics.includes('setting')) && requestRun()),
        sync.subscribe(({ isOnline }) => {
          if (isOnline !== wasOnline) retryNow()
          wasOnline = isOnline
        })
      ]
      requestRun()
    },

    async stop () {
      abortController?.abort()
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe()
      await enqueue(clearBackoff)
    }
  }
}
