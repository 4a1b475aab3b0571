import pLimit from 'p-limit'
import { createObservable } from '../domain/observable.js'
import { readDeviceState, writeDeviceState } from '../storage/deviceState.js'
import { countOtherVersions } from '../storage/otherVersions.js'
import { countQuarantinedRecords } from '../storage/quarantine.js'
import { countPendingRows } from '../storage/recordRows.js'
import { MAX_ATTEMPT_COUNT, getBackoffDelayMs } from './backoff.js'
import { createOpQueue } from './opQueue.js'
import { pullScope, retryQuarantinedRecords } from './pull.js'
import { pushChanges } from './push.js'

/**
 * @typedef {object} SyncState
 * @property {'idle' | 'syncing' | 'offline' | 'retrying' | 'failed' | 'signInRequired'} phase
 * @property {boolean} isOnline
 * @property {boolean} hasSynced Whether this device has completed its first sync.
 * @property {number} pendingCount Records that the server has not acknowledged.
 * @property {number} receivedCount Records pulled in the running cycle.
 * @property {number} otherVersionCount
 * @property {number} quarantinedCount
 * @property {Error | null} error The cause of `retrying`, `failed` or `signInRequired`.
 */

/** Decides when to push and pull, and reports the state. One cycle runs at a time. */
export async function createSyncEngine (context) {
  const { adapters, api, clock, collectionSync, database, directory, records, socket } = context
  const queue = createOpQueue(context)
  const enqueue = pLimit(1)
  const abortController = new AbortController()
  /** @type {import('../domain/observable.js').Observable<SyncState>} */
  const { getState, updateState, subscribe } = createObservable({
    phase: 'idle',
    isOnline: true,
    hasSynced: await readDeviceState(database, 'hasSynced') ?? false,
    receivedCount: 0,
    error: null,
    ...await readCounts()
  })
  let attemptCount = await queue.getAttemptCount()
  let retryTimer
  let isStarted = false
  let isCycleQueued = false
  let unsubscribeCallbacks = []

  async function readCounts () {
    const [pendingCount, otherVersionCount, quarantinedCount] = await Promise.all(
      [countPendingRows(database), countOtherVersions(database), countQuarantinedRecords(database)]
    )
    return { pendingCount, otherVersionCount, quarantinedCount }
  }

  const refreshCounts = async () => updateState(await readCounts())
  const reportError = (error) => updateState({ error })

  async function setAttemptCount (count) {
    attemptCount = count
    // The stored count only resumes the backoff after a restart. A storage error is reported, and retries go on.
    await queue.setAttemptCount(count).catch(reportError)
  }

  async function runCycle () {
    const { signal } = abortController
    const pushPendingRows = () => pushChanges(context, { queue, signal, onProgress: refreshCounts })
    const pullOptions = { signal, onProgress: (count) => updateState({ receivedCount: getState().receivedCount + count }) }
    await collectionSync.loadKeys()
    await pushPendingRows()

    const { serverTime, scopes: [vault, ...collectionScopes] } = await api.sync.listScopes({ signal })
    await clock.setServerTime(serverTime)
    await pullScope(context, vault, pullOptions)
    await collectionSync.reconcileCollections({ signal })
    for (const scope of collectionScopes.filter(({ collectionId }) => directory.isOpen(collectionId))) await pullScope(context, scope, pullOptions)
    await retryQuarantinedRecords(context)

    await collectionSync.runShareIntents()
    // New copies, new pins, and rows that waited for a new key.
    await pushPendingRows()
    if (!getState().hasSynced) await writeDeviceState(database, 'hasSynced', true)
    attemptCount = 0
    updateState({ ...await readCounts(), phase: getState().isOnline ? 'idle' : 'offline', hasSynced: true, receivedCount: 0, error: null })
  }

  async function handleFailure (error) {
    if (!isStarted) return
    if (error.statusCode === 401) return updateState({ phase: 'signInRequired', error })
    if (!getState().isOnline) return updateState({ phase: 'offline' })
    const isFailed = attemptCount + 1 >= MAX_ATTEMPT_COUNT
    if (!isFailed) retryTimer = setTimeout(requestCycle, getBackoffDelayMs(attemptCount + 1))
    await setAttemptCount(Math.min(attemptCount + 1, MAX_ATTEMPT_COUNT))
    updateState({ phase: isFailed ? 'failed' : 'retrying', error })
  }

  function requestCycle () {
    if (!isStarted || isCycleQueued) return
    isCycleQueued = true
    enqueue(async () => {
      isCycleQueued = false
      clearTimeout(retryTimer)
      if (!isStarted || !getState().isOnline) return
      if (attemptCount === 0) updateState({ phase: 'syncing' })
      await runCycle().catch(handleFailure)
    })
  }

  /** Starts a cycle at once, with all its attempts. */
  function retrySync () {
    enqueue(() => setAttemptCount(0))
    requestCycle()
  }

  function handleConnectivity (isOnline) {
    if (isOnline === getState().isOnline) return
    updateState({ isOnline, phase: isOnline ? 'syncing' : 'offline' })
    if (!isOnline) return socket.disconnect()
    socket.connect()
    retrySync()
  }

  function handleRecordChange ({ isLocalEdit }) {
    if (!isLocalEdit) return
    refreshCounts().catch(reportError)
    // An edit does not shorten a backoff delay or use up attempts.
    if (['idle', 'syncing'].includes(getState().phase)) requestCycle()
  }

  return {
    getState,
    subscribe,
    refreshCounts,
    retrySync,

    /** Runs one cycle after any that is running, and rejects if it fails. */
    synchronize: () => enqueue(runCycle),

    /** Syncs after each local edit, each `sync:changed` event and each reconnection. */
    start () {
      isStarted = true
      socket.on('connect', requestCycle).on('sync:changed', requestCycle).on('disconnect', (reason) => {
        // The server closes the socket of a revoked session. A cycle finds that out.
        if (reason === 'io server disconnect') requestCycle()
      })
      socket.connect()
      unsubscribeCallbacks = [records.subscribe(handleRecordChange), adapters.network.subscribeToConnectivity(handleConnectivity)]
      requestCycle()
    },

    /** Aborts the running cycle's request, and resolves when the cycle has ended. The engine cannot start again. */
    async stop () {
      isStarted = false
      abortController.abort()
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe()
      socket.disconnect()
      await enqueue(() => clearTimeout(retryTimer))
    }
  }
}
