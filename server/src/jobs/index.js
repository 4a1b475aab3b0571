import { pruneExpiredRows } from './pruneExpiredRows.js'
import { refreshExpiredSubscriptions } from './refreshExpiredSubscriptions.js'
import { removeOrphanedFiles } from './removeOrphanedFiles.js'

export const CRONTAB = [
  '17 * * * * pruneExpiredRows',
  '*/15 * * * * refreshExpiredSubscriptions',
  '37 * * * * removeOrphanedFiles'
].join('\n')

export function createTaskList (services) {
  return {
    pruneExpiredRows: () => pruneExpiredRows(services.pool),
    refreshExpiredSubscriptions: () => refreshExpiredSubscriptions(services),
    removeOrphanedFiles: () => removeOrphanedFiles(services)
  }
}
