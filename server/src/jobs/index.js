import { deleteClosedAccounts } from './deleteClosedAccounts.js'
import { pruneExpiredRows } from './pruneExpiredRows.js'
import { refreshExpiredSubscriptions } from './refreshExpiredSubscriptions.js'
import { removeOrphanedFiles } from './removeOrphanedFiles.js'

export const CRONTAB = [
  '*/10 * * * * deleteClosedAccounts',
  '17 * * * * pruneExpiredRows',
  '*/15 * * * * refreshExpiredSubscriptions',
  '37 * * * * removeOrphanedFiles'
].join('\n')

export function createTaskList (services) {
  return {
    deleteClosedAccounts: () => deleteClosedAccounts(services),
    pruneExpiredRows: () => pruneExpiredRows(services.pool),
    refreshExpiredSubscriptions: () => refreshExpiredSubscriptions(services),
    removeOrphanedFiles: () => removeOrphanedFiles(services)
  }
}
