import { pruneExpiredRows } from './pruneExpiredRows.js'
import { removeOrphanedFiles } from './removeOrphanedFiles.js'

export const CRONTAB = [
  '17 * * * * pruneExpiredRows',
  '37 * * * * removeOrphanedFiles'
].join('\n')

export function createTaskList (services) {
  return {
    pruneExpiredRows: () => pruneExpiredRows(services.pool),
    removeOrphanedFiles: () => removeOrphanedFiles(services)
  }
}
