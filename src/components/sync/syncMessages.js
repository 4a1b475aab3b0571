import { formatCount } from '../formatCount.js'

const formatChanges = (count) => formatCount(count, 'change')

/**
 * Returns what the sync banner should say, or null while there is nothing to report. The most urgent notice wins.
 * @param {import('../../sync/syncEngine.js').SyncState} syncState
 * @returns {{ icon: string, message: string, tone?: string, remedy?: 'retry' | 'signIn' } | null}
 */
export function getSyncNotice ({ phase, hasSynced, pendingCount, receivedCount, otherVersionCount, quarantinedCount }) {
  if (phase === 'signInRequired') return { icon: 'key-outline', message: 'Sign in again to keep syncing.', remedy: 'signIn' }
  if (phase === 'failed') {
    const message = pendingCount > 0 ? `${formatChanges(pendingCount)} couldn’t sync.` : 'Couldn’t check for changes.'
    return { icon: 'alert-circle-outline', message, tone: 'error', remedy: 'retry' }
  }
  if (phase === 'offline') {
    const message = pendingCount > 0 ? `Offline. ${formatChanges(pendingCount)} will sync later.` : 'Offline. You can keep reading and writing.'
    return { icon: 'cloud-offline-outline', message }
  }
  if (phase === 'retrying') return { icon: 'sync-outline', message: 'Can’t reach Kinleaf. Trying again…' }
  if (!hasSynced && receivedCount > 0) {
    return { icon: 'cloud-download-outline', message: `Fetching your album… ${receivedCount.toLocaleString()} so far`, tone: 'secondary' }
  }
  if (otherVersionCount > 0) return { icon: 'git-compare-outline', message: `${formatCount(otherVersionCount, 'other version')} to look at.` }
  if (quarantinedCount > 0) return { icon: 'lock-closed-outline', message: `${formatCount(quarantinedCount, 'item')} can’t be opened yet.` }
  return null
}

/**
 * Returns the sync state in a few words.
 * @param {import('../../sync/syncEngine.js').SyncState} syncState
 * @returns {{ icon: string, label: string, tone: 'secondary' | 'warning', isSaved?: boolean }}
 */
export function getSyncSummary ({ phase, hasSynced, pendingCount }) {
  if (phase === 'offline') return { icon: 'cloud-offline', label: 'Offline', tone: 'warning' }
  if (['retrying', 'failed', 'signInRequired'].includes(phase)) return { icon: 'phone-portrait', label: 'Saved on this phone', tone: 'warning' }
  if (pendingCount > 0) return { icon: 'sync', label: 'Saving…', tone: 'secondary' }
  if (!hasSynced) return { icon: 'sync', label: 'Syncing…', tone: 'secondary' }
  return { icon: 'lock-closed', label: 'All saved', tone: 'secondary', isSaved: true }
}
