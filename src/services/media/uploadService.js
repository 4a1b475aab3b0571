import pLimit from 'p-limit'
import { createObservable } from '../../domain/observable.js'
import { requeueFailedUploads, selectNextUpload, selectUnfinishedUploads, setUploadState } from '../../storage/localFiles.js'
import { MAX_ATTEMPT_COUNT, getBackoffDelayMs } from '../../sync/backoff.js'

/**
 * @typedef {object} UploadQueueState
 * @property {Awaited<ReturnType<typeof selectUnfinishedUploads>>} uploads The Media records that are `local`, `uploading` or `failed`. All others are `done`.
 */

/** The server will never accept this file as it is. Any other failure leaves it queued. */
const isRefusal = (error) => [400, 403, 413, 422].includes(error.statusCode)

/** Uploads the files made on this device, one at a time, once the server has their Media records. */
export function createUploadService ({ api, account, database, records, sync, socket, fileStore }) {
  const enqueue = pLimit(1)
  /** @type {import('../../domain/observable.js').Observable<UploadQueueState>} */
  const { getState, updateState, subscribe } = createObservable({ uploads: [] })
  let abortController = null
  let isRunQueued = false
  let failureCount = 0
  let retryTimer
  let unsubscribeCallbacks = []

  const refreshState = async () => updateState({ uploads: await selectUnfinishedUploads(database) })

  async function changeUploadState (fileId, uploadState, errorCode) {
    await setUploadState(database, fileId, uploadState, errorCode)
    await refreshState()
  }

  async function uploadFile ({ id, byteCount }) {
    await changeUploadState(id, 'uploading')
    try {
      await api.media.uploadFile({ fileId: id, byteCount, uri: fileStore.getEncryptedUri(id), signal: abortController?.signal })
    } catch (error) {
      if (isRefusal(error)) return changeUploadState(id, 'failed', error.code)
      await changeUploadState(id, 'local')
      throw error
    }
    await changeUploadState(id, 'done')
  }

  async function uploadQueuedFiles () {
    let file = await selectNextUpload(database)
    if (!file) return refreshState()
    for (; file; file = await selectNextUpload(database)) await uploadFile(file)
    await fileStore.evictCachedFiles()
    await account.refreshUser()
  }

  function requestRun () {
    if (isRunQueued) return
    isRunQueued = true
    enqueue(async () => {
      isRunQueued = false
      clearTimeout(retryTimer)
      if (abortController?.signal.aborted) return
      try {
        await (sync.getState().isOnline ? uploadQueuedFiles() : refreshState())
        failureCount = 0
      } catch {
        // The file is still queued, which the banner shows. There is no last attempt.
        failureCount = Math.min(failureCount + 1, MAX_ATTEMPT_COUNT)
        retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount))
      }
    })
  }

  async function retryFailedUploads () {
    await requeueFailedUploads(database)
    await refreshState()
    if (abortController) requestRun()
  }

  return {
    getState,
    subscribe,
    retryFailedUploads,

    /** Uploads what is ready, after any running upload, and rejects if the server cannot be reached. */
    uploadQueuedFiles: () => enqueue(uploadQueuedFiles),

    start () {
      abortController = new AbortController()
      // A new plan may have room for what was refused.
      socket.on('account:changed', retryFailedUploads)
      unsubscribeCallbacks = [
        sync.subscribe(({ phase }) => phase === 'idle' && requestRun()),
        records.subscribe(({ topics }) => topics.includes('media') && Promise.allSettled([refreshState()]))
      ]
      requestRun()
    },

    async stop () {
      abortController?.abort()
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe()
      await enqueue(() => clearTimeout(retryTimer))
    }
  }
}
