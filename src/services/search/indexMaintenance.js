import { createObservable } from '../../domain/observable.js'
import { runCompactionStep, runRebuildStep } from '../../search/indexing/maintenance.js'

/** Compaction rewrites the index, so it waits until a series of edits has ended. */
const IDLE_DELAY_MS = 30_000

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0))

/** Rebuilds an outdated index and compacts it after deletions, in short transactions between which searches and edits run. */
export function createIndexMaintenance ({ database, records }) {
  const status = createObservable({ rebuildProgress: null, error: null })
  let isStopped = false
  let currentRun = Promise.resolve()
  let idleTimer
  let unsubscribe

  async function rebuildIndex () {
    while (true) {
      const progress = isStopped ? null : await database.transaction(runRebuildStep)
      if (!progress) break
      if (progress.totalCount > 0) status.updateState({ rebuildProgress: progress })
      await yieldToEventLoop()
    }
    if (!status.getState().rebuildProgress) return
    status.updateState({ rebuildProgress: null })
    if (!isStopped) records.notifyChange(['searchIndex'])
  }

  async function compactIndex () {
    while (true) {
      if (isStopped || !await database.transaction(runCompactionStep)) return
      await yieldToEventLoop()
    }
  }

  /** A failure is reported in `status`, and the next run continues from the last committed step. */
  function enqueueTask (task) {
    currentRun = currentRun.then(task).then(
      () => status.updateState({ error: null }),
      (error) => status.updateState({ error })
    )
    return currentRun
  }

  const maintainIndex = () => enqueueTask(() => rebuildIndex().then(compactIndex))

  function scheduleMaintenance () {
    clearTimeout(idleTimer)
    idleTimer = setTimeout(maintainIndex, IDLE_DELAY_MS)
  }

  return {
    status,
    maintainIndex,

    start () {
      enqueueTask(rebuildIndex)
      scheduleMaintenance()
      unsubscribe = records.subscribe(scheduleMaintenance)
    },

    stop () {
      isStopped = true
      clearTimeout(idleTimer)
      unsubscribe?.()
      return currentRun
    }
  }
}
