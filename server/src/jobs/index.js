import { pruneExpiredRows } from './pruneExpiredRows.js'

export const CRONTAB = [
  '17 * * * * pruneExpiredRows'
].join('\n')

export function createTaskList ({ pool }) {
  return {
    pruneExpiredRows: () => pruneExpiredRows(pool)
  }
}
